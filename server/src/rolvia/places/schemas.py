from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, BeforeValidator, Field, StringConstraints

from rolvia.contributions.fields import EmptyAsNone
from rolvia.measurements.schemas import CurrentMeasurement
from rolvia.photos.schemas import PhotoSummary
from rolvia.places.categories import CategoryId
from rolvia.places.models import OsmWheelchairTag, PlaceStatus
from rolvia.schemas import ApiModel, Latitude, LocalizedText, Longitude, RequestModel

# The limit of an OpenStreetMap tag value.
PlaceText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=255)]
OptionalPlaceText = Annotated[PlaceText | None, EmptyAsNone]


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


class PlaceReference(ApiModel):
    """What a list row needs to name the place that it is about."""

    id: UUID
    name: str
    localized_names: LocalizedText
    category_id: CategoryId
    status: PlaceStatus


class PlacePermissions(ApiModel):
    can_edit: bool
    can_delete: bool
    own_photo_ids: list[UUID]


class OptionalPlaceFields(RequestModel):
    address: OptionalPlaceText = None
    city: OptionalPlaceText = None
    postal_code: OptionalPlaceText = None
    opening_hours: OptionalPlaceText = Field(default=None, description="OSM opening_hours syntax.")
    function_type: OptionalPlaceText = None
    food_type: OptionalPlaceText = None


class PlaceCreate(OptionalPlaceFields):
    id: UUID
    name: PlaceText = Field(description="May be empty only where the category has no entrance.")
    category_id: CategoryId
    lat: Latitude
    lng: Longitude
    is_position_surveyed: bool = Field(
        default=False, description="lat and lng are an unmoved device fix, accurate to 10 m."
    )


class PlaceUpdate(OptionalPlaceFields):
    """An omitted field keeps its value, and null clears it."""

    name: PlaceText | MISSING = MISSING
    category_id: CategoryId | MISSING = MISSING
    lat: Latitude | MISSING = MISSING
    lng: Longitude | MISSING = MISSING
