"""Seeded random grids, small enough to lie inside every search ellipse."""

import math
import random
from itertools import pairwise, product
from uuid import uuid4

import numpy as np
import pytest
from scipy.sparse.csgraph import dijkstra

from rolvia.geometry import Point, calculate_distance_m
from rolvia.measurements.schemas import MeasuredValues
from rolvia.routing.attributes import ACCESS_BY_MODE, Access
from rolvia.routing.costs import BLOCKING_COST, calculate_fixed_cost
from rolvia.routing.line import build_route_line
from rolvia.routing.obstacles import Obstacle
from rolvia.routing.paths import ELLIPSE_MARGIN_M, PathFinder
from rolvia.routing.route_steps import list_route_steps
from rolvia.routing.rules import RouteProfile
from rolvia.routing.schemas import RouteMode
from rolvia.routing.service import summarize_route
from rolvia.routing.snapping import Endpoint, snap_endpoint
from tests.routing.networks import NetworkBuilder, create_point

GRID_SIZE = 8
SPACING_M = 60
QUERY_COUNT = 40
WAY_TAGS = (
    *["highway=path", "highway=residential"] * 4,
    "highway=footway",
    "highway=footway|footway=crossing",
    "highway=steps|bicycle=yes",
    "highway=path|width=0.9",
    "highway=path|surface=sett",
    "highway=path|incline=10%|oneway:foot=yes",
    "highway=residential|oneway=yes",
    "highway=secondary|oneway=-1|sidewalk=separate",
    "highway=service|access=private",
)
NODE_TAGS = (
    *[""] * 12,
    "kerb=raised",
    "kerb=lowered",
    "highway=crossing|kerb:height=0.06",
    "highway=elevator",
    "barrier=gate|width=0.8|wheelchair=limited",
    "barrier=gate|locked=yes",
)


def create_random_point(generator):
    return create_point([generator.uniform(0, (GRID_SIZE - 1) * SPACING_M) for _ in range(2)])


def import_random_grid(network, generator):
    offsets = {}
    for cell in product(range(GRID_SIZE), repeat=2):
        offsets[cell] = tuple(index * SPACING_M + generator.uniform(-15, 15) for index in cell)
        network.add_node(offsets[cell], generator.choice(NODE_TAGS))
    for (column, row), start in offsets.items():
        for end in filter(None, (offsets.get((column + 1, row)), offsets.get((column, row + 1)))):
            for _ in range(generator.choice((0, 1, 1, 1, 1, 2))):
                bend = tuple(np.mean((start, end), axis=0) + generator.uniform(-9, 9))
                network.add_way([start, bend, end], generator.choice(WAY_TAGS))
    return network.import_graph()


@pytest.fixture(scope="module", params=range(12))
def queries(request, tmp_path_factory):
    """Return (finder, origin, destination) for random profiles and obstacles on one grid."""
    generator = random.Random(request.param)
    graph = import_random_grid(NetworkBuilder(tmp_path_factory.mktemp("grid")), generator)
    queries = []
    for _ in range(QUERY_COUNT):
        mode = generator.choice(list(RouteMode))
        profile = RouteProfile(mode, generator.randint(30, 120), generator.randint(0, 20))
        obstacles = [
            Obstacle(uuid4(), create_random_point(generator), MeasuredValues(), is_imported=False)
            for _ in range(generator.randint(0, 20))
        ]
        positions = [
            snap_endpoint(graph, create_random_point(generator), profile).position for _ in range(2)
        ]
        queries.append((PathFinder(graph, profile, obstacles), *positions))
    return queries


def calculate_section_cost(finder, edge_index, start_m, end_m):
    edge, table = finder.graph.arrays.edges[edge_index], finder.cost_table
    point_costs = [
        (0, table.edge_end_costs[edge["start_attributes"]]),
        (edge["length_m"], table.edge_end_costs[edge["end_attributes"]]),
    ]
    for position, finding in finder.obstacles_by_edge.get(edge_index, []):
        point_costs.append((position.offset_m, calculate_fixed_cost(finding, finder.profile)))
    return (
        (end_m - start_m) * table.costs_per_m[edge["way_attributes"]]
        + table.fixed_costs[edge["way_attributes"]]
        + sum(cost for offset_m, cost in point_costs if start_m <= offset_m <= end_m)
    )


def calculate_dijkstra_cost(finder, origin, destination):
    """Search the whole graph, with the origin and the destination as two more nodes."""
    node_count = len(finder.graph.arrays.node_points)
    matrix = np.full((node_count + 2, node_count + 2), np.inf)
    for edge_index, edge in enumerate(finder.graph.arrays.edges):
        access = Access(int(edge["access"])) & ACCESS_BY_MODE[finder.profile.mode]
        nodes = [(edge["start_node"], 0), (edge["end_node"], edge["length_m"])]
        for node, position in enumerate((origin, destination), start=node_count):
            if position.edge_index == edge_index:
                nodes.append((node, position.offset_m))
        for (tail, tail_m), (head, head_m) in product(nodes, repeat=2):
            if tail_m == head_m:
                matrix[tail, head] = 0
            elif access & (Access.FORWARD if tail_m < head_m else Access.BACKWARD):
                cost = calculate_section_cost(finder, edge_index, *sorted((tail_m, head_m)))
                matrix[tail, head] = min(matrix[tail, head], cost)
    return dijkstra(np.ma.masked_invalid(matrix), indices=node_count)[node_count + 1]


def test_path_cost_equals_that_of_dijkstra(queries):
    paths = [finder.find_path(*positions, ELLIPSE_MARGIN_M) for finder, *positions in queries]

    expected_costs = [calculate_dijkstra_cost(*query) for query in queries]
    costs = [path.cost if path else math.inf for path in paths]
    assert costs == pytest.approx(expected_costs, abs=0.01)


@pytest.fixture(scope="module")
def lines(queries):
    return [
        (finder, path, build_route_line(finder.graph.arrays, path))
        for finder, *positions in queries
        if (path := finder.find_path(*positions, ELLIPSE_MARGIN_M))
    ]


def test_route_is_compliant_exactly_when_its_cost_has_no_blocking_part(lines):
    compliance = [
        summarize_route(
            finder, line, Endpoint(path.origin), Endpoint(path.destination)
        ).is_compliant
        for finder, path, line in lines
    ]

    assert compliance == [path.cost < BLOCKING_COST / 2 for _finder, path, _line in lines]


def test_distance_equals_the_length_of_the_geometry(lines):
    for _finder, _path, line in lines:
        segments = pairwise(Point(*point) for point in line.points)

        expected_m = sum(calculate_distance_m(*segment) for segment in segments)
        assert line.distances_m[-1] == pytest.approx(expected_m, abs=0.05)


def test_steps_add_up_to_the_distance(lines):
    for finder, _path, line in lines:
        steps = list_route_steps(finder.graph, line)

        assert sum(step.distance_m for step in steps) == round(line.distances_m[-1])
