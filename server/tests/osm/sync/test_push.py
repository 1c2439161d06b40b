import pytest

from dev.extract_builder import convert_offset
from rolvia.places.categories import CategoryId
from tests.factories import CENTER, create_place, offset_latitude
from tests.osm.extracts import create_square
from tests.osm.sync.helpers import RESTAURANT, add_element, count_edits, get_sync_outcome

pytestmark = pytest.mark.usefixtures("linked_client")

EDIT_METADATA_KEYS = ("version", "timestamp", "changeset", "user", "uid")
# After the timestamp of add_element, and before that of osm.edit_element.
SURVEY_TIME = "2021-01-01T00:00:00Z"
MEMBERS = [{"type": "way", "ref": 9, "role": "outer"}, {"type": "node", "ref": 3, "role": ""}]


def get_content(element):
    return {key: value for key, value in element.items() if key not in EDIT_METADATA_KEYS}


@pytest.fixture
def new_place(session, user):
    return create_place(
        session,
        created_by=user.id,
        is_position_surveyed=True,
        address="Rue 1",
        opening_hours="late",
    )


@pytest.mark.parametrize(
    ("osm_id", "fields"),
    [
        ("node/7", {"lat": 50.8467001, "lon": 4.3524999}),
        ("way/7", {"nodes": [3, 1, 2, 3]}),
        ("relation/7", {"members": MEMBERS}),
    ],
)
def test_push_changes_only_measurement_tags(push_measurement, session, osm, osm_id, fields):
    tags = RESTAURANT | {"wheelchair": "no", "note": " Thé & <Co>\t\"1\"\r\n'2' 🦽"}
    add_element(osm, osm_id, tags, **fields)
    expected = get_content(osm.elements[osm_id])
    expected["tags"] = tags | {"entrance:width": "0.78", "entrance:kerb:height": "0"}

    push_measurement(create_place(session, osm_id=osm_id), stepHeightCm=0, entranceNote="Side door")

    assert get_content(osm.elements[osm_id]) == expected


def test_push_stores_version_and_values(push_measurement, place):
    measurement = push_measurement(place)

    assert get_sync_outcome(measurement) == ("synced", None)
    assert (place.osm_version, place.osm_values) == (2, {"door_width_cm": 78})


def test_push_closes_changeset_with_specific_tags(push_measurement, place, osm):
    push_measurement(place, toiletAccessible=False)

    [changeset] = osm.changesets.values()
    assert not osm.is_open(changeset)
    assert changeset.tags == {
        "created_by": "Rolvia 1.0.0",
        "comment": "Add entrance and toilet measurements of Maison Orla",
        "source": "survey",
    }


def test_push_identifies_application_and_user_on_each_request(push_measurement, place, osm):
    osm.requests.clear()

    push_measurement(place)

    [token] = osm.users_by_token
    assert {
        (request.headers["user-agent"], request.headers["authorization"])
        for request in osm.requests
    } == {("Rolvia/1.0.0 (+https://rolvia.test)", f"Bearer {token}")}


def test_push_of_equal_value_opens_no_changeset(push_measurement, place, osm):
    osm.edit_element("node/1", tags=RESTAURANT | {"entrance:width": "78 cm"})

    assert push_measurement(place, measuredAt=SURVEY_TIME).synced_to_osm
    assert osm.changesets == {}


@pytest.mark.parametrize(
    "changes",
    [
        {"tags": {"shop": "books"}},
        {"tags": {}},
        {"tags": RESTAURANT | {"disused": "yes"}},
        {"lat": offset_latitude(31)},
    ],
)
def test_push_stops_when_element_is_another_place(push_measurement, place, osm, changes):
    osm.edit_element("node/1", **changes)

    assert get_sync_outcome(push_measurement(place)) == ("failed", "place_changed")


def test_push_accepts_node_that_moved_within_30_m(push_measurement, place, osm):
    osm.edit_element("node/1", lat=offset_latitude(29))

    assert push_measurement(place).synced_to_osm


@pytest.mark.parametrize(
    "edited_tags",
    [
        {"entrance:width": "0.7"},
        {"door:width": "0.7"},
        {"entrance:step_count": "3"},
        {"toilets:wheelchair": "limited"},
    ],
)
def test_push_keeps_tag_edited_after_survey(push_measurement, place, osm, edited_tags):
    place.osm_values = {"door_width_cm": 90}
    osm.edit_element("node/1", tags=RESTAURANT | {"entrance:width": "0.9"} | edited_tags)

    measurement = push_measurement(
        place, stepHeightCm=0, toiletAccessible=True, measuredAt=SURVEY_TIME
    )

    assert get_sync_outcome(measurement) == ("failed", "newer_value_in_osm")
    assert count_edits(osm) == 0


def test_push_does_not_restore_tag_removed_after_survey(push_measurement, place, osm):
    add_element(osm, "node/1", RESTAURANT | {"entrance:width": "0.9"})
    place.osm_values = {"door_width_cm": 90}
    osm.edit_element("node/1", tags=RESTAURANT)

    measurement = push_measurement(place, measuredAt=SURVEY_TIME)

    assert get_sync_outcome(measurement) == ("failed", "newer_value_in_osm")


def test_push_keeps_newer_tag_after_push_of_other_group(push_measurement, place, osm):
    osm.edit_element("node/1", tags=RESTAURANT | {"entrance:width": "narrow"})
    push_measurement(place, doorWidthCm=None, toiletAccessible=True)

    measurement = push_measurement(place, measuredAt=SURVEY_TIME)

    assert get_sync_outcome(measurement) == ("failed", "newer_value_in_osm")


def test_push_keeps_newer_tag_of_imported_version(push_measurement, place, osm):
    osm.edit_element("node/1", tags=RESTAURANT | {"entrance:width": "narrow"})
    place.osm_version = 2

    measurement = push_measurement(place, measuredAt=SURVEY_TIME)

    assert get_sync_outcome(measurement) == ("failed", "newer_value_in_osm")


def test_push_keeps_unimported_value_of_element_edited_after_survey(push_measurement, place, osm):
    add_element(osm, "node/1", RESTAURANT | {"entrance:width": "0.9"})
    osm.edit_element("node/1")

    measurement = push_measurement(place, measuredAt=SURVEY_TIME)

    assert get_sync_outcome(measurement) == ("failed", "newer_value_in_osm")


def test_push_replaces_unparsable_tag_that_predates_survey(push_measurement, place, osm):
    tags = RESTAURANT | {"entrance:width": "narrow"}
    osm.edit_element("node/1", tags=tags, timestamp="2020-06-01T00:00:00Z")
    osm.edit_element("node/1", tags=tags | {"cuisine": "thai"})

    assert push_measurement(place, measuredAt=SURVEY_TIME).synced_to_osm


def test_push_does_not_treat_value_of_entrance_node_as_removed(push_measurement, place, osm):
    place.osm_values = {"door_width_cm": 90}
    osm.edit_element("node/1", tags=RESTAURANT | {"cuisine": "thai"})

    assert push_measurement(place, measuredAt=SURVEY_TIME).synced_to_osm


def test_push_ignores_other_tag_edited_after_survey(push_measurement, place, osm):
    place.osm_values = {"door_width_cm": 90}
    osm.edit_element("node/1", tags=RESTAURANT | {"entrance:width": "0.9", "cuisine": "thai"})

    assert push_measurement(place, measuredAt=SURVEY_TIME).synced_to_osm


def test_push_replaces_value_edited_before_survey(push_measurement, place, osm):
    osm.edit_element("node/1", tags=RESTAURANT | {"entrance:width": "0.9"})

    push_measurement(place)

    assert osm.elements["node/1"]["tags"]["entrance:width"] == "0.78"


def test_push_creates_node_without_address_or_hours(push_measurement, new_place, osm):
    push_measurement(new_place)

    node = osm.elements[new_place.osm_id]
    assert (node["lat"], node["lon"]) == CENTER
    assert node["tags"] == RESTAURANT | {"entrance:width": "0.78"}


def test_push_creates_no_node_for_place_of_other_user(push_measurement, new_place, other_user):
    new_place.created_by = other_user.id

    assert get_sync_outcome(push_measurement(new_place)) == ("excluded", "position_not_surveyed")


def test_later_push_modifies_created_node(push_measurement, new_place, osm):
    push_measurement(new_place)

    push_measurement(new_place, doorWidthCm=80)

    assert [element["version"] for element in osm.elements.values()] == [2]


@pytest.mark.parametrize(
    ("tags", "distance_m", "expected_reason"),
    [
        ({"amenity": "fast_food"}, 14, "possible_duplicate"),
        ({"amenity": "fast_food"}, 16, None),
        ({"amenity": "restaurant", "name": "MAISON ORLA"}, 45, "possible_duplicate"),
        ({"amenity": "restaurant", "name": "Maison Orla"}, 55, None),
        ({"shop": "books"}, 1, None),
    ],
)
def test_push_checks_nearby_nodes_for_duplicate(
    push_measurement, new_place, osm, tags, distance_m, expected_reason
):
    add_element(osm, "node/5", tags, lat=offset_latitude(distance_m))

    assert push_measurement(new_place).osm_sync_reason == expected_reason


@pytest.mark.parametrize("tagged_id", ["way/9", "relation/1"])
def test_push_treats_surrounding_area_as_duplicate(push_measurement, new_place, osm, tagged_id):
    for node_id, point in enumerate(map(convert_offset, create_square(30)[:4]), start=1):
        add_element(osm, f"node/{node_id}", {}, lat=point.lat, lon=point.lng)
    add_element(osm, "way/9", {}, nodes=[1, 2, 3, 4, 1])
    add_element(osm, "relation/1", {}, members=MEMBERS)
    osm.edit_element(tagged_id, tags={"amenity": "food_court"})

    assert get_sync_outcome(push_measurement(new_place)) == ("failed", "possible_duplicate")


def test_push_creates_unnamed_bay_beside_another(push_measurement, new_place, osm):
    bay_tags = {"amenity": "parking_space", "parking_space": "disabled"}
    add_element(osm, "node/5", bay_tags, lat=offset_latitude(30))
    new_place.name, new_place.category_id = "", CategoryId.PARKING

    push_measurement(new_place, bayWidthCm=360)

    assert osm.elements[new_place.osm_id]["tags"] == bay_tags | {"parking_space:width": "3.6"}
