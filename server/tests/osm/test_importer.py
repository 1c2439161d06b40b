from datetime import UTC, datetime
from uuid import NAMESPACE_URL, uuid5

import pytest
from sqlalchemy import func, select

from rolvia.columns import get_current_time
from rolvia.database import create_session_factory
from rolvia.measurements.models import Measurement
from rolvia.osm.import_errors import ConcurrentImportError
from rolvia.osm.import_steps import ImportStep
from rolvia.osm.importer import import_extract
from rolvia.places.models import Place
from rolvia.routing.storage import GRAPHS_DIRECTORY_NAME, load_active_graph
from tests.osm.extracts import CAFE, create_extract, parse_tags

PLACE_ID = uuid5(NAMESPACE_URL, "https://www.openstreetmap.org/node/100")


def interrupt_last_step(step):
    if step is ImportStep.ANALYZE_TABLES:
        raise KeyboardInterrupt


def test_import_serves_place_under_id_derived_from_osm_id(run_import, client):
    tags = CAFE | parse_tags(
        "name:nl=Lumen cuisine=tea opening_hours=24/7 contact:phone=020000001 wheelchair=limited"
        " website=https://lumen.example wheelchair:description=Ring addr:street=Hoogstraat"
        " addr:housenumber=12A addr:postcode=1000 addr:city=Brussel"
    )
    builder = create_extract(tags)
    street_tags = {"highway": "residential", "name": "Hoogstraat", "name:fr": "Rue Haute"}
    builder.add_way([(0, 9), (90, 9)], street_tags)
    expected = {
        "osmId": "node/100",
        "name": "Café Lumen",
        "localizedNames": {"nl": "Lumen"},
        "categoryId": 2,
        "functionType": "cafe",
        "foodType": "tea",
        "lat": 50.8467,
        "lng": 4.3525,
        "openingHours": "24/7",
        "phone": "020000001",
        "website": "https://lumen.example",
        "osmWheelchairTag": "limited",
        "details": {"wheelchair:description": "Ring"},
        "address": "Hoogstraat 12A",
        "localizedAddresses": {"fr": "Rue Haute 12A"},
        "postalCode": "1000",
        "city": "Brussel",
    }

    run_import(builder)

    body = client.get(f"/places/{PLACE_ID}").json()
    assert {key: body[key] for key in expected} == expected


def test_import_stores_special_characters_as_text(run_import, session):
    text = 'a\tb\\N\n\'); "{c,d}" %s 🦽'

    run_import(create_extract(CAFE | {"name": text, "alt_name": '{"x",\\}', "name:fr": text}))

    place = session.get(Place, PLACE_ID)
    assert (place.name, place.localized_names) == (text, {"fr": text})
    assert place.alternative_names == ['{"x",\\}']


def test_import_indexes_place_for_search(run_import, client):
    run_import(create_extract(CAFE | {"alt_name": "Lantern;Lichtje"}))

    items = client.get("/search", params={"q": "lichtje"}).json()["items"]

    assert [item["label"] for item in items] == ["Café Lumen"]


def test_import_dates_measurement_by_element_timestamp(run_import, session):
    run_import(create_extract(CAFE | {"entrance:width": "0.8"}, timestamp="2021-02-03T00:00:00Z"))

    measurement = session.scalars(select(Measurement)).one()
    assert (measurement.source, measurement.door_width_cm) == ("osm", 80)
    assert measurement.measured_at == datetime(2021, 2, 3, tzinfo=UTC)


def test_import_caps_future_timestamp_at_current_time(run_import, session):
    run_import(create_extract(CAFE | {"entrance:width": "0.8"}, timestamp="2099-01-01T00:00:00Z"))

    assert session.scalar(select(Measurement.measured_at)) <= get_current_time()


def test_import_reports_each_step_in_order(run_import):
    steps = []

    run_import(create_extract(CAFE), report_step=steps.append)

    assert steps == list(ImportStep)


def test_import_that_fails_at_last_step_changes_nothing(engine, session, extract_path, tmp_path):
    create_extract(CAFE).write_file(extract_path)
    # On the fixture's single connection, the import lock's rollback would undo a commit too.
    session_factory = create_session_factory(engine)

    with pytest.raises(KeyboardInterrupt):
        import_extract(session_factory, extract_path, tmp_path, report_step=interrupt_last_step)

    assert session.scalar(select(func.count(Place.id))) == 0
    assert load_active_graph(tmp_path) is None


def test_failed_reimport_leaves_only_previous_graph(run_import, tmp_path):
    run_import(create_extract(CAFE))
    expected_paths = set((tmp_path / GRAPHS_DIRECTORY_NAME).rglob("*"))

    with pytest.raises(KeyboardInterrupt):
        run_import(create_extract(CAFE), report_step=interrupt_last_step)

    assert set((tmp_path / GRAPHS_DIRECTORY_NAME).rglob("*")) == expected_paths


def test_import_refuses_concurrent_import(run_import, engine, extract_path, tmp_path):
    def start_second_import(_step):
        with pytest.raises(ConcurrentImportError):
            import_extract(create_session_factory(engine), extract_path, tmp_path)

    assert run_import(create_extract(CAFE), report_step=start_second_import).inserted_count == 1
