"""Writes the active places as GeoJSON. PostgreSQL renders each feature, and a cursor streams it."""

import json
from typing import Any, TextIO

from sqlalchemy import ColumnElement, Text, cast, func, select
from sqlalchemy.orm import Session

from rolvia.places.models import Place, PlaceStatus
from rolvia.places.schemas import PlaceRecord

FETCH_SIZE = 2000

_COLLECTION_MEMBERS = {
    "type": "FeatureCollection",
    "license": "Open Database License (ODbL) 1.0",
    "licenseUrl": "https://opendatacommons.org/licenses/odbl/1-0/",
    "attribution": "© OpenStreetMap contributors and Rolvia contributors",
    "attributionUrl": "https://www.openstreetmap.org/copyright",
}
# PlaceRecord has only public columns. Of those, photos are outside the licensed database.
_EXCLUDED_FIELDS = ("lat", "lng", "status", "thumbnail_photo_id")


def _build_json_object(**members: Any) -> ColumnElement[Any]:
    return func.json_build_object(*(item for member in members.items() for item in member))


def _build_feature() -> ColumnElement[Any]:
    properties = {
        field.alias or name: Place.__table__.columns[name]
        for name, field in PlaceRecord.model_fields.items()
        if name not in _EXCLUDED_FIELDS
    }
    coordinates = func.json_build_array(Place.lng, Place.lat)
    return _build_json_object(
        type="Feature",
        id=Place.id,
        geometry=_build_json_object(type="Point", coordinates=coordinates),
        properties=_build_json_object(**properties),
    )


def write_places_geojson(session: Session, output: TextIO) -> int:
    """Write a FeatureCollection with one feature on each line, and return the feature count."""
    statement = select(cast(_build_feature(), Text)).where(Place.status == PlaceStatus.ACTIVE)
    header = json.dumps(_COLLECTION_MEMBERS, ensure_ascii=False).removesuffix("}")
    output.write(f'{header}, "features": [')
    feature_count = 0
    for feature in session.scalars(statement.execution_options(yield_per=FETCH_SIZE)):
        output.write(f",\n{feature}" if feature_count else f"\n{feature}")
        feature_count += 1
    output.write("\n]}\n")
    return feature_count
