"""Builds the routing graph of an OSM extract."""

from pathlib import Path

import numpy as np

from rolvia.routing.attributes import NO_ATTRIBUTES, Access
from rolvia.routing.building.connectivity import (
    build_lower_bound_matrix,
    calculate_landmark_costs,
    close_isolated_edges,
    label_components,
    list_arcs,
)
from rolvia.routing.building.edges import calculate_point_distances, split_ways
from rolvia.routing.building.extract import ValueTable, read_network
from rolvia.routing.building.sidewalks import mark_parallel_sidewalks
from rolvia.routing.building.street_names import assign_street_names
from rolvia.routing.graph import MODES, Graph, GraphArrays
from rolvia.routing.spatial_index import build_spatial_index
from rolvia.routing.storage import write_graph


def build_graph(extract_path: Path) -> Graph:
    network = read_network(extract_path)
    distances_m = calculate_point_distances(network)
    attribute_table = ValueTable(NO_ATTRIBUTES)
    edges, node_points = split_ways(network, distances_m, attribute_table)
    for mode in MODES:
        close_isolated_edges(edges, len(node_points), mode)
    edges = edges[edges["access"] != Access.NONE]
    assign_street_names(network, distances_m, edges)
    mark_parallel_sidewalks(network, distances_m, edges, attribute_table)

    arcs, tails, _heads = list_arcs(edges, Access.ALL)
    arc_order = np.argsort(tails, kind="stable")
    cell_keys, cell_edges = build_spatial_index(network.points, edges)
    names = [name.encode() for name in network.names]
    matrices = [
        build_lower_bound_matrix(edges, len(node_points), attribute_table.values, mode)
        for mode in MODES
    ]
    arrays = GraphArrays(
        points=network.points,
        point_distances_m=distances_m,
        edges=edges,
        node_points=node_points,
        arc_offsets=tails[arc_order].searchsorted(np.arange(len(node_points) + 1)).astype(np.int32),
        arcs=arcs[arc_order].astype(np.int32),
        components=np.stack([label_components(matrix) for matrix in matrices]),
        landmark_costs=np.stack(
            [calculate_landmark_costs(matrix, node_points) for matrix in matrices]
        ),
        cell_keys=cell_keys,
        cell_edges=cell_edges,
        name_bytes=np.frombuffer(b"".join(names), np.uint8),
        name_offsets=np.cumsum([0, *map(len, names)]),
    )
    return Graph(arrays, attribute_table.values)


def build_graph_directory(extract_path: Path, data_directory: Path) -> Path:
    """Return a new directory under data_directory, to pass to storage.activate_graph."""
    return write_graph(build_graph(extract_path), data_directory)
