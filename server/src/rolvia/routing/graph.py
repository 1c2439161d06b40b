"""The routing graph's data structures."""

from collections.abc import Sequence
from functools import lru_cache, partial
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from rolvia.routing.arrays import FloatArray, IntArray, RecordArray
from rolvia.routing.attributes import Attributes
from rolvia.routing.costs import build_cost_table
from rolvia.routing.schemas import RouteMode, WayType
from rolvia.schemas import LANGUAGES, LocalizedText

COST_TABLE_CACHE_SIZE = 256
NAME_CACHE_SIZE = 10_000

# The arrays refer to these by index.
MODES = tuple(RouteMode)
WAY_TYPES = tuple(WayType)
NO_ATTRIBUTES_INDEX = 0
NO_NAME_INDEX = 0

# A stored name is the values of these tags, joined by the separator.
NAME_KEYS = ("name", *(f"name:{language}" for language in LANGUAGES))
NAME_SEPARATOR = "\0"

# The part of a way between two nodes. A node is a junction, an end, or a point with attributes.
EDGE_DTYPE = np.dtype(
    [
        ("length_m", np.float64),
        ("start_node", np.int64),
        ("end_node", np.int64),
        ("start_point", np.int32),
        ("end_point", np.int32),
        ("way_attributes", np.int32),
        # Stored on the edge, because a crossing's kerb applies to only some edges of its node.
        ("start_attributes", np.int32),
        ("end_attributes", np.int32),
        ("name", np.int32),
        ("access", np.int8),
        ("way_type", np.int8),
    ],
    align=True,
)


class GraphArrays(NamedTuple):
    """An arc is an edge with a direction: 2 * edge index, plus 1 against the node order."""

    # Rows of (lat, lng), way after way.
    points: FloatArray
    # Cumulative, so the difference between two points of one way is the distance along it.
    point_distances_m: FloatArray
    edges: RecordArray
    node_points: FloatArray
    # arcs[arc_offsets[node] : arc_offsets[node + 1]] leave that node.
    arc_offsets: IntArray
    arcs: IntArray
    # Indexed by mode and node. No path connects two nodes with different values.
    components: IntArray
    # Lower bounds of the cost to each landmark, indexed by mode, node and landmark.
    landmark_costs: FloatArray
    # Pairs of a grid cell and an edge that can pass through it, sorted by cell.
    cell_keys: IntArray
    cell_edges: IntArray
    # UTF-8. Name i is name_bytes[name_offsets[i] : name_offsets[i + 1]].
    name_bytes: NDArray[np.uint8]
    name_offsets: IntArray


def _decode_name(arrays: GraphArrays, name_index: int) -> tuple[str | None, LocalizedText]:
    """Return the name, or None for an unnamed way, and its translations."""
    start, end = arrays.name_offsets[name_index : name_index + 2].tolist()
    name, *translations = arrays.name_bytes[start:end].tobytes().decode().split(NAME_SEPARATOR)
    pairs = zip(LANGUAGES, translations, strict=True)
    return name or None, {language: value for language, value in pairs if value}


class Graph:
    def __init__(self, arrays: GraphArrays, attribute_table: Sequence[Attributes]) -> None:
        self.arrays = arrays
        self.attribute_table = attribute_table
        # Indexed like attribute_table.
        self.has_steps = np.array([row.steps is not None for row in attribute_table])
        self.is_underground = np.array([row.is_underground for row in attribute_table])
        self.get_cost_table = lru_cache(COST_TABLE_CACHE_SIZE)(
            partial(build_cost_table, attribute_table)
        )
        self.get_name = lru_cache(NAME_CACHE_SIZE)(partial(_decode_name, arrays))
