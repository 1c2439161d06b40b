import pytest

from rolvia.places.categories import CategoryId
from rolvia.places.models import PlaceStatus
from tests.factories import create_place
from tests.routing.networks import DESTINATION, ORIGIN, create_point, create_route_parameters


@pytest.fixture(autouse=True)
def graph(network):
    """Steps lie east of ORIGIN, cobbles north of it, and a separate network south of it."""
    network.add_direct_path(way_tags="highway=steps")
    network.add_way([ORIGIN, (0, 200)], "highway=path|surface=sett")
    network.add_way([(-400, -100), (400, -100)])
    return network.import_graph()


@pytest.fixture
def place(session):
    return create_place(session, **create_point(ORIGIN)._asdict())


def create_bay(session, offset, **overrides):
    point = create_point(offset)._asdict()
    return create_place(session, category_id=CategoryId.PARKING, **point, **overrides)


def list_options(client, place, **parameters):
    return client.get(f"/places/{place.id}/parking", params=parameters).json()["items"]


def test_nearest_bay_behind_steps_is_not_compliant_while_a_farther_one_is(client, session, place):
    create_bay(session, (-300, 0), name="Far")
    create_bay(session, DESTINATION, name="Near")

    options = list_options(client, place)

    assert [
        (
            item["place"]["name"],
            item["distanceM"],
            item["isCompliant"],
            item["blockingWarningKinds"],
        )
        for item in options
    ] == [("Near", 200, False, ["steps"]), ("Far", 300, True, [])]


def test_option_lists_the_warning_kinds_of_a_compliant_route(client, session, place):
    create_bay(session, (0, 150))

    [option] = list_options(client, place)

    assert (option["isCompliant"], option["warningKinds"]) == (True, ["rough_surface"])


def test_option_equals_the_route_from_the_bay(client, session, place):
    create_bay(session, (60, 150))
    route = client.get("/route", params=create_route_parameters((60, 150), ORIGIN)).json()

    [option] = list_options(client, place)

    keys = ("distanceM", "durationS", "isCompliant", "unknownKerbCount", "originOffsetM")
    assert [option[key] for key in keys] == [route[key] for key in keys]


def test_option_is_blocked_by_an_obstacle(client, session, place):
    create_bay(session, (-300, 0))
    create_place(session, category_id=CategoryId.OBSTACLE, **create_point((-90, 0))._asdict())

    assert list_options(client, place)[0]["blockingWarningKinds"] == ["obstacle"]


@pytest.mark.parametrize(("chair_width_cm", "expected"), [(85, True), (86, False)])
def test_option_follows_the_requested_width(
    client, session, place, network, chair_width_cm, expected
):
    network.add_node((-300, 50), "barrier=gate|width=0.9")
    network.add_way([(-300, 0), (-300, 50), (-300, 100)])
    network.import_graph()
    create_bay(session, (-300, 100))

    assert list_options(client, place, chairWidthCm=chair_width_cm)[0]["isCompliant"] is expected


@pytest.mark.parametrize("offset", [(0, -100), (0, 590)], ids=["unconnected", "off_network"])
def test_bay_without_a_route_has_null_values(client, session, place, offset):
    create_bay(session, offset)

    [option] = list_options(client, place)

    assert (option["distanceM"], option["durationS"], option["isCompliant"]) == (None, None, None)


def test_list_is_empty_without_an_active_bay_within_600_m(client, session, place):
    create_bay(session, (0, 610))
    create_bay(session, (0, 100), status=PlaceStatus.HIDDEN)
    create_bay(session, (0, 120), status=PlaceStatus.CLOSED)

    assert list_options(client, place) == []


def test_bay_does_not_list_itself(client, session):
    assert list_options(client, create_bay(session, ORIGIN)) == []


def test_list_returns_404_for_a_hidden_place(client, session):
    place = create_place(session, status=PlaceStatus.HIDDEN)

    assert client.get(f"/places/{place.id}/parking").json()["code"] == "place_not_found"
