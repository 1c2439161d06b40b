from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.fake_osm.seeding import load_place_elements
from rolvia.measurements.models import Measurement
from rolvia.places.models import Place, PlaceStatus
from tests.factories import CENTER, create_place
from tests.osm.extracts import BENCH, CAFE, create_extract, create_square

pytestmark = pytest.mark.usefixtures("linked_client")


@pytest.fixture
def import_place(run_import, extract_path, session, osm):
    def import_place(builder):
        run_import(builder)
        osm.elements.update(load_place_elements(extract_path))
        return session.scalars(select(Place)).one()

    return import_place


@pytest.fixture
def pushed_place(session, user, push_measurement):
    place = create_place(session, created_by=user.id, is_position_surveyed=True)
    push_measurement(place)
    return place


def create_extract_of_fake(osm):
    [node] = osm.elements.values()
    return create_extract(node["tags"], id=node["id"], version=node["version"])


def test_push_reaches_way_of_imported_extract(import_place, builder, push_measurement, osm):
    builder.add_way(create_square(10), CAFE)

    push_measurement(import_place(builder))

    assert osm.elements["way/1"]["tags"] == CAFE | {"entrance:width": "0.78"}


def test_pushed_values_do_not_return_as_measurement(
    import_place, push_measurement, run_import, session, osm
):
    push_measurement(import_place(create_extract(CAFE | {"entrance:kerb:height": "0.02"})))
    expected_ids = set(session.scalars(select(Measurement.id)))

    run_import(create_extract_of_fake(osm))

    assert set(session.scalars(select(Measurement.id))) == expected_ids


def test_push_does_not_hide_mapper_change_of_other_group(
    import_place, push_measurement, run_import, osm
):
    place = import_place(create_extract(CAFE | {"toilets:wheelchair": "yes"}))
    osm.edit_element(place.osm_id, tags=CAFE | {"toilets:wheelchair": "no"})
    push_measurement(place)

    run_import(create_extract_of_fake(osm))

    assert place.current_measurement["toiletAccessible"] is False


def test_created_place_returns_without_duplicate_or_loss(
    linked_client, push_measurement, run_import, session, osm
):
    place_id = uuid4()
    body = {"id": str(place_id), "name": "De Kelder", "categoryId": 2, "openingHours": "24/7"}
    linked_client.post("/places", json=body | CENTER._asdict() | {"isPositionSurveyed": True})
    push_measurement(session.get(Place, place_id))

    summary = run_import(create_extract_of_fake(osm))

    assert summary.new_measurement_count == 0
    assert session.execute(select(Place.id, Place.opening_hours)).all() == [(place_id, "24/7")]


def test_import_keeps_created_place_outside_of_extract(pushed_place, run_import, osm):
    run_import(create_extract(BENCH, id=next(osm.new_ids)))

    assert pushed_place.status == PlaceStatus.ACTIVE


def test_import_closes_created_place_that_left_extract(pushed_place, run_import, osm):
    run_import(create_extract_of_fake(osm))

    run_import(create_extract(BENCH))

    assert pushed_place.status == PlaceStatus.CLOSED


def test_deletion_of_pushed_measurement_does_not_restore_value_that_it_replaced_in_osm(
    linked_client, import_place, push_measurement, run_import, osm
):
    place = import_place(create_extract(CAFE | {"entrance:width": "0.9"}))
    measurement = push_measurement(place, doorWidthCm=60)

    linked_client.delete(f"/measurements/{measurement.id}")
    run_import(create_extract_of_fake(osm))

    assert place.current_measurement is None
