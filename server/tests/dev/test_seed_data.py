import pytest
from sqlalchemy import select

from dev.seed_data import write_seed_extract
from rolvia.osm.extract.contents import read_extract
from rolvia.osm.importer import import_extract
from rolvia.places.categories import CategoryId
from rolvia.places.models import Place
from tests.factories import CENTER


@pytest.fixture(scope="module")
def seed_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("seed") / "seed.osm"
    write_seed_extract(path)
    return path


@pytest.fixture
def places_by_name(seed_path, session, session_factory, settings):
    import_extract(session_factory, seed_path, settings.data_directory)
    return {place.name: place for place in session.scalars(select(Place))}


def get_route_from_center(client, place, mode="walk"):
    points = {"from": f"{CENTER.lat},{CENTER.lng}", "to": f"{place.lat},{place.lng}"}
    return client.get("/route", params=points | {"mode": mode}).json()


def get_compliance_by_bay_name(client, place):
    items = client.get(f"/places/{place.id}/parking").json()["items"]
    return {item["place"]["name"]: item["isCompliant"] for item in items}


def test_write_seed_extract_is_deterministic(seed_path, tmp_path):
    write_seed_extract(tmp_path / "second.osm")

    assert (tmp_path / "second.osm").read_bytes() == seed_path.read_bytes()


def test_seed_data_has_every_category(seed_path):
    assert {place.category_id for place in read_extract(seed_path).places} == set(CategoryId)


def test_only_terrace_and_courtyard_lack_compliant_route(client, places_by_name):
    names = {
        name
        for name, place in places_by_name.items()
        if not get_route_from_center(client, place)["isCompliant"]
    }

    assert names == {"Café Belvédère", "Belvédère", "Bay Cour Haute"}


def test_route_to_museum_passes_cobbles_and_unknown_kerbs(client, places_by_name):
    route = get_route_from_center(client, places_by_name["Print Museum"])

    assert {warning["kind"] for warning in route["warnings"]} == {"rough_surface", "unknown_kerb"}


def test_museum_is_reachable_by_bike(client, places_by_name):
    assert get_route_from_center(client, places_by_name["Print Museum"], "bike")["isCompliant"]


def test_nearest_bay_of_theatre_is_behind_steps(client, places_by_name):
    is_compliant = get_compliance_by_bay_name(client, places_by_name["Théâtre des Vanniers"])

    assert (is_compliant["Bay Cour Haute"], is_compliant["Bay Rue des Vanniers"]) == (False, True)


def test_remote_restaurant_has_no_bay(client, places_by_name):
    assert get_compliance_by_bay_name(client, places_by_name["Auberge du Moulin"]) == {}
