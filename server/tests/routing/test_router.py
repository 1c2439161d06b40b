import pytest

from rolvia.routing.schemas import Route
from tests.routing.networks import create_route_parameters


@pytest.fixture
def graph(network):
    network.add_direct_path(node_tags="kerb:height=0.04")
    network.add_way([(-300, 1000), (500, 1000)])
    return network.import_graph()


@pytest.mark.usefixtures("graph")
def test_get_route_returns_the_documented_schema(client):
    response = client.get("/route", params=create_route_parameters())

    validated = Route.model_validate_json(response.content, strict=True, by_name=False)
    assert validated.model_dump(mode="json", by_alias=True) == response.json()


@pytest.mark.usefixtures("graph")
def test_get_route_forbids_caching(client):
    response = client.get("/route", params=create_route_parameters())

    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.usefixtures("graph")
def test_get_route_applies_the_limits_of_each_request(client):
    routes = [
        client.get("/route", params=create_route_parameters(maxStepCm=max_step_cm)).json()
        for max_step_cm in (3, 4, 3)
    ]

    assert [route["isCompliant"] for route in routes] == [False, True, False]


@pytest.mark.usefixtures("graph")
@pytest.mark.parametrize(
    ("parameters", "expected_status", "expected_code"),
    [
        ({"origin": (0, -310)}, 422, "origin_off_network"),
        ({"destination": (0, -50_000)}, 422, "destination_off_network"),
        ({"from": "90,180", "to": "90,-180"}, 422, "origin_off_network"),
        ({"destination": (0, 61_000)}, 422, "route_too_long"),
        ({"destination": (0, 1000)}, 404, "route_not_found"),
    ],
)
def test_get_route_returns_error_code(client, parameters, expected_status, expected_code):
    response = client.get("/route", params=create_route_parameters(**parameters))

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


@pytest.mark.parametrize(
    ("name", "value"),
    [("from", "50.8"), ("to", "nan,4"), ("mode", "car"), ("chairWidthCm", 121), ("maxStepCm", -1)],
)
def test_get_route_names_the_invalid_parameter(client, name, value):
    response = client.get("/route", params=create_route_parameters(**{name: value}))

    assert (response.status_code, response.json()["field"]) == (422, name)


def test_get_route_returns_503_without_a_graph(client):
    response = client.get("/route", params=create_route_parameters())

    assert (response.status_code, response.json()["code"]) == (503, "routing_unavailable")


def test_get_route_widens_the_search_when_the_first_ellipse_holds_no_path(client, network):
    network.add_way([(0, 0), (0, 3000)])
    network.add_way([(0, 3000), (200, 3000), (200, 0)])
    network.import_graph()

    assert client.get("/route", params=create_route_parameters()).json()["distanceM"] == 6200


@pytest.fixture
def empty_graph(network):
    network.add_node((0, 0), "amenity=bench")
    return network.import_graph()


@pytest.mark.usefixtures("empty_graph")
def test_server_starts_on_a_graph_without_ways(committing_client):
    response = committing_client.get("/route", params=create_route_parameters())

    assert response.json()["code"] == "origin_off_network"


@pytest.mark.usefixtures("graph")
def test_server_starts_on_a_graph(committing_client):
    assert committing_client.get("/route", params=create_route_parameters()).status_code == 200
