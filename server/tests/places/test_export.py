import json
from io import StringIO

import pytest

from rolvia.places.export import write_places_geojson
from rolvia.places.models import PlaceStatus
from rolvia.users.models import User
from tests.factories import create_measurement, create_place


def export_text(session):
    output = StringIO()
    write_places_geojson(session, output)
    return output.getvalue()


def test_export_writes_point_feature_for_each_place(session):
    places = [create_place(session, lat=50.5, lng=lng) for lng in (4.1, 4.2)]

    features = json.loads(export_text(session))["features"]

    assert {feature["id"]: feature["geometry"] for feature in features} == {
        str(place.id): {"type": "Point", "coordinates": [place.lng, 50.5]} for place in places
    }


def test_export_includes_current_measurement(session, place):
    create_measurement(session, place, door_width_cm=78)

    [feature] = json.loads(export_text(session))["features"]

    assert feature["properties"]["currentMeasurement"]["doorWidthCm"] == 78


@pytest.mark.parametrize("status", [PlaceStatus.HIDDEN, PlaceStatus.CLOSED])
def test_export_omits_inactive_place(session, status):
    create_place(session, status=status)

    assert json.loads(export_text(session))["features"] == []


def test_export_links_the_licence(session):
    collection = json.loads(export_text(session))

    assert collection["licenseUrl"] == "https://opendatacommons.org/licenses/odbl/1-0/"


def test_export_credits_openstreetmap(session):
    assert "© OpenStreetMap contributors" in json.loads(export_text(session))["attribution"]


def test_export_omits_author(session):
    user = User(email="author@example.org", password_hash="")
    session.add(user)
    session.flush()
    place = create_place(session, created_by=user.id)
    create_measurement(session, place, door_width_cm=78, user_id=user.id)

    assert str(user.id) not in export_text(session)
