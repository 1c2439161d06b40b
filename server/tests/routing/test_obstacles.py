import pytest

from rolvia.measurements.models import MeasurementSource
from rolvia.places.categories import CategoryId
from rolvia.places.models import PlaceStatus
from tests.factories import create_measurement, create_place
from tests.routing.networks import create_point, create_route_parameters

DIRECT_M, DETOUR_M = 200, 600


@pytest.fixture(autouse=True)
def graph(network):
    network.add_direct_path()
    network.add_detour(DETOUR_M)
    return network.import_graph()


def create_obstacle(session, offset=(80, 3), **overrides):
    point = create_point(offset)._asdict()
    return create_place(session, category_id=CategoryId.OBSTACLE, **point, **overrides)


def get_route(client, **parameters):
    return client.get("/route", params=create_route_parameters(**parameters)).json()


def test_obstacle_affects_the_next_request(client, session):
    distance_before_m = get_route(client)["distanceM"]

    create_obstacle(session)

    assert (distance_before_m, get_route(client)["distanceM"]) == (DIRECT_M, DETOUR_M)


@pytest.mark.parametrize(
    "overrides",
    [
        {"status": PlaceStatus.HIDDEN},
        {"status": PlaceStatus.CLOSED},
        {"osm_id": "node/1"},
        {"offset": (80, 11)},
    ],
)
def test_route_ignores_an_inactive_imported_or_distant_obstacle(client, session, overrides):
    create_obstacle(session, **overrides)

    route = get_route(client)

    assert (route["distanceM"], route["warnings"]) == (DIRECT_M, [])


@pytest.mark.parametrize(
    ("values", "expected_distance_m"),
    [
        ({"door_width_cm": 75, "step_height_cm": 3}, DIRECT_M),
        ({"door_width_cm": 75, "step_height_cm": 9, "has_ramp": True}, DIRECT_M),
        ({"door_width_cm": 74, "step_height_cm": 0}, DETOUR_M),
        ({"door_width_cm": 75, "step_height_cm": 4}, DETOUR_M),
        ({"door_width_cm": 120}, DETOUR_M),
        ({"step_height_cm": 0}, DETOUR_M),
    ],
)
def test_obstacle_blocks_unless_its_measurement_fits(client, session, values, expected_distance_m):
    create_measurement(session, create_obstacle(session), **values)

    assert get_route(client)["distanceM"] == expected_distance_m


@pytest.mark.parametrize(
    ("source", "width_cm", "expected_distance_m"),
    [
        (MeasurementSource.CONTRIBUTOR, 60, DETOUR_M),
        (MeasurementSource.CONTRIBUTOR, 120, DIRECT_M),
        (MeasurementSource.OSM, 60, DIRECT_M),
    ],
)
def test_imported_obstacle_blocks_when_a_contributor_measurement_fails(
    client, session, source, width_cm, expected_distance_m
):
    obstacle = create_obstacle(session, osm_id="node/1")
    create_measurement(session, obstacle, source=source, door_width_cm=width_cm)

    assert get_route(client)["distanceM"] == expected_distance_m


def test_unavoidable_obstacle_is_a_blocking_warning(client, session):
    obstacle = create_obstacle(session, offset=(260, 3))

    route = get_route(client, destination=(300, 0))

    [warning] = route["warnings"]
    assert not route["isCompliant"]
    assert (warning["kind"], warning["placeId"]) == ("obstacle", str(obstacle.id))
    assert warning["distanceFromStartM"] == 260


def test_obstacle_beyond_the_destination_on_its_edge_does_not_block(client, session):
    create_obstacle(session, offset=(320, 0))

    assert get_route(client, destination=(300, 0))["warnings"] == []


def test_obstacle_on_a_sidewalk_does_not_block_the_way_beside_it(client, session, network):
    network.add_way([(50, 0), (50, 6), (150, 6), (150, 0)], "highway=footway")
    network.import_graph()
    create_obstacle(session, offset=(80, 5))

    assert get_route(client, mode="bike")["distanceM"] == DIRECT_M


@pytest.mark.parametrize("direction", [1, -1])
def test_obstacle_blocks_two_ways_over_the_same_nodes(client, session, network, direction):
    network.add_way([(50, 0), (100, 0), (150, 0)][::direction], "highway=pedestrian")
    network.import_graph()
    create_obstacle(session)

    assert get_route(client)["distanceM"] == DETOUR_M


def test_moved_obstacle_stops_blocking_its_previous_position(client, session):
    obstacle = create_obstacle(session)
    distance_before_m = get_route(client)["distanceM"]

    obstacle.lat, obstacle.lng = create_point((400, 0))
    session.flush()

    assert (distance_before_m, get_route(client)["distanceM"]) == (DETOUR_M, DIRECT_M)


def test_obstacle_is_snapped_again_on_a_new_graph(client, session, network):
    create_obstacle(session, offset=(80, 5))
    distance_before_m = get_route(client)["distanceM"]

    network.add_way([(50, 0), (50, 6), (150, 6)])
    network.import_graph()

    assert (distance_before_m, get_route(client)["distanceM"]) == (DETOUR_M, DIRECT_M)


def test_closed_obstacle_stops_blocking_on_the_next_request(client, session):
    obstacle = create_obstacle(session)
    distance_before_m = get_route(client)["distanceM"]

    obstacle.status = PlaceStatus.CLOSED
    session.flush()

    assert (distance_before_m, get_route(client)["distanceM"]) == (DETOUR_M, DIRECT_M)
