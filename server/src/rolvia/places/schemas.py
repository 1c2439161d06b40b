from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from rolvia.measurements.schemas import CurrentMeasurement
from rolvia.photos.schemas import PhotoSummary
from rolvia.places.categories import CategoryId
from rolvia.places.models import OsmWheelchairTag, PlaceStatus
from rolvia.schemas import ApiModel, LocalizedText


class CategoryRead(ApiModel):
    id: CategoryId
    key: str
    label: str
    icon: str
    is_parking: bool
    has_entrance: bool


class CategoryList(ApiModel):
    items: list[CategoryRead]


class PlaceSummary(ApiModel):
    """What a marker, a list row and the fit need. Each field is a column of Place."""

    id: UUID
    name: str = Field(description="Empty for an unnamed place.")
    localized_names: LocalizedText
    category_id: CategoryId
    function_type: str | None
    lat: float
    lng: float
    osm_id: str | None
    osm_wheelchair_tag: OsmWheelchairTag | None
    opening_hours: str | None
    details: dict[str, str] = Field(description="OSM tags that never change the fit.")
    is_disputed: bool
    is_measurement_questioned: bool
    thumbnail_photo_id: UUID | None
    current_measurement: Annotated[CurrentMeasurement, BeforeValidator(lambda value: value or {})]


class PlaceList(ApiModel):
    items: list[PlaceSummary]
    is_truncated: bool
    is_covered: bool = Field(description="An active place lies within 5 km of the bbox's centre.")


class PlaceRecord(PlaceSummary):
    """Every public column of Place."""

    address: str | None
    localized_addresses: LocalizedText
    city: str | None
    localized_cities: LocalizedText
    postal_code: str | None
    food_type: str | None
    phone: str | None
    website: str | None
    status: PlaceStatus
    created_at: datetime
    updated_at: datetime


class PlaceDetail(PlaceRecord):
    photos: list[PhotoSummary]
    contributor_count: int
    last_verified_at: datetime | None
