"""A moderator's decisions, followed by the import of a newer extract."""

import pytest
from sqlalchemy import select

from rolvia.osm.importer import import_extract
from rolvia.places.models import Place
from tests.contributions.api_calls import fetch_place

EXTRACT_TEMPLATE = """<osm version="0.6">
  <node id="1" version="{version}" timestamp="2024-0{version}-01T00:00:00Z" lat="50.85" lon="4.35">
    <tag k="amenity" v="restaurant"/>
    <tag k="name" v="Version {version}"/>
    <tag k="entrance:width" v="2"/>
  </node>
  <node id="2" version="1" lat="50.851" lon="4.35"/>
  <way id="1" version="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="footway"/></way>
</osm>"""


@pytest.fixture
def import_version(session_factory, tmp_path):
    def run_import(version):
        extract_path = tmp_path / "extract.osm"
        extract_path.write_text(EXTRACT_TEMPLATE.format(version=version))
        import_extract(session_factory, extract_path, tmp_path)

    return run_import


@pytest.fixture
def place(session_factory, import_version):
    import_version(1)
    with session_factory() as session:
        return session.scalars(select(Place)).one()


def test_import_does_not_restore_removed_measurement(
    client, moderator_headers, place, import_version
):
    evidence = client.get(f"/moderation/places/{place.id}", headers=moderator_headers).json()
    [measurement] = evidence["measurements"]
    client.post(f"/moderation/measurements/{measurement['id']}/remove", headers=moderator_headers)

    import_version(2)

    detail = fetch_place(client, place)
    assert (detail["name"], detail["currentMeasurement"]["doorWidthCm"]) == ("Version 2", None)


def test_import_keeps_edit(client, moderator_headers, place, import_version):
    client.patch(f"/places/{place.id}", json={"name": "De Kelder"}, headers=moderator_headers)

    import_version(2)

    assert fetch_place(client, place)["name"] == "De Kelder"


def test_import_does_not_reopen_closed_place(client, moderator_headers, place, import_version):
    client.post(f"/moderation/places/{place.id}/close", headers=moderator_headers)

    import_version(2)

    assert fetch_place(client, place)["status"] == "closed"
