import pytest
from sqlalchemy import select, text

from dev.extract_builder import ORIGIN
from dev.seed_data import write_seed_extract
from rolvia.database import Base
from rolvia.osm.import_errors import MassClosureError
from rolvia.osm.importer import import_extract
from rolvia.places.categories import CategoryId
from rolvia.places.models import Place, PlaceStatus
from tests.factories import create_measurement, create_place
from tests.osm.extracts import CAFE, create_bench_extract, create_extract, parse_tags


@pytest.fixture
def imported_place(run_import, session):
    run_import(create_extract(CAFE))
    return session.scalars(select(Place)).one()


@pytest.fixture
def pushed_place(session):
    """A user's place, for which a push created node/100."""
    return create_place(
        session,
        osm_id="node/100",
        osm_version=1,
        opening_hours="24/7",
        edited_columns=["name", "opening_hours"],
    )


def get_row_locations(session):
    """Return the physical location of every row, which each insert or update changes."""
    return {
        table: set(session.scalars(text(f"SELECT ctid FROM {table}")))
        for table in Base.metadata.tables
    }


def test_reimport_of_same_extract_changes_no_row(session, session_factory, extract_path, tmp_path):
    write_seed_extract(extract_path)
    import_extract(session_factory, extract_path, tmp_path)
    expected = get_row_locations(session)

    import_extract(session_factory, extract_path, tmp_path)

    assert get_row_locations(session) == expected


def test_reimport_updates_renamed_moved_and_retagged_place(run_import, imported_place):
    summary = run_import(create_extract({"shop": "books", "name": "Atlas"}, (0, 50), version=2))

    assert (summary.inserted_count, summary.updated_count) == (0, 1)
    assert (imported_place.name, imported_place.category_id) == ("Atlas", CategoryId.SHOP)
    assert imported_place.lat > ORIGIN.lat


@pytest.mark.usefixtures("imported_place")
def test_reimport_indexes_new_name(run_import, client):
    run_import(create_extract(CAFE | {"name": "Atlas"}))

    items = client.get("/search", params={"q": "atlas"}).json()["items"]

    assert [item["label"] for item in items] == ["Atlas"]


@pytest.mark.parametrize("tags", [None, {"disused:amenity": "cafe"}, CAFE | {"access": "private"}])
def test_reimport_closes_place_that_left_osm(run_import, imported_place, tags):
    run_import(create_extract(tags))

    assert imported_place.status == PlaceStatus.CLOSED


def test_reimport_reopens_returned_place_with_its_measurement(run_import, session, imported_place):
    create_measurement(session, imported_place, door_width_cm=78)
    run_import(create_extract())

    run_import(create_extract(CAFE))

    assert imported_place.status == PlaceStatus.ACTIVE
    assert imported_place.current_measurement["doorWidthCm"] == 78


def test_reimport_updates_only_unedited_columns(run_import, imported_place):
    imported_place.name, imported_place.edited_columns = "Corrected", ["name"]

    run_import(create_extract(CAFE | {"name": "Other", "name:nl": "Ander", "phone": "02"}))

    assert (imported_place.name, imported_place.localized_names) == ("Corrected", {})
    assert imported_place.phone == "02"


@pytest.mark.parametrize(
    ("edited_column", "dependent_column"),
    [("lat", "lng"), ("category_id", "function_type"), ("address", "localized_addresses")],
)
def test_reimport_keeps_column_that_depends_on_edited_one(
    run_import, imported_place, edited_column, dependent_column
):
    imported_place.edited_columns = [edited_column]
    expected = getattr(imported_place, dependent_column)
    builder = create_extract(parse_tags("shop=books addr:street=Dam addr:housenumber=1"), (9, 9))
    builder.add_way([(0, 0), (90, 0)], parse_tags("highway=residential name=Dam name:fr=Digue"))

    run_import(builder)

    assert getattr(imported_place, dependent_column) == expected


@pytest.mark.parametrize("status", PlaceStatus)
@pytest.mark.parametrize("tags", [CAFE, None])
def test_reimport_keeps_status_set_by_moderator(run_import, imported_place, status, tags):
    imported_place.status, imported_place.edited_columns = status, ["status"]

    run_import(create_extract(tags))

    assert imported_place.status == status


def test_import_keeps_place_without_osm_id_active(run_import, place):
    run_import(create_extract(CAFE))

    assert place.status == PlaceStatus.ACTIVE


def test_import_merges_pushed_place_without_duplicate(run_import, session, pushed_place):
    run_import(create_extract({"amenity": "restaurant", "name": "Maison Orla"}))

    assert session.execute(select(Place.id, Place.opening_hours)).all() == [
        (pushed_place.id, "24/7")
    ]


def test_reimport_refuses_mass_closure(run_import, session):
    run_import(create_bench_extract(150))

    with pytest.raises(MassClosureError, match="101 of 150"):
        run_import(create_bench_extract(49))

    assert set(session.scalars(select(Place.status))) == {PlaceStatus.ACTIVE}


def test_reimport_performs_confirmed_mass_closure(run_import):
    run_import(create_bench_extract(150))

    assert run_import(create_bench_extract(49), allow_mass_closure=True).closed_count == 101


@pytest.mark.parametrize(("place_count", "closed_count"), [(150, 100), (1010, 101)])
def test_reimport_closes_places_within_either_limit(run_import, place_count, closed_count):
    run_import(create_bench_extract(place_count))

    assert run_import(create_bench_extract(place_count - closed_count)).closed_count == closed_count
