"""Columns that the tables of several features share."""

from datetime import UTC, datetime
from typing import Annotated, Any

from geoalchemy2 import Geometry
from sqlalchemy import Computed, Double, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rolvia.geometry import WGS84_SRID, Point


def get_current_time() -> datetime:
    return datetime.now(UTC)


CreationTime = Annotated[
    datetime, mapped_column(default=get_current_time, server_default=func.now())
]
TextMapping = Annotated[dict[str, str], mapped_column(JSONB, default=dict, server_default="{}")]


class PointMixin:
    """lat and lng, with a generated PostGIS point. A table that queries geom adds a GiST index."""

    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    geom: Mapped[Any] = mapped_column(
        Geometry("POINT", WGS84_SRID, spatial_index=False),
        Computed(f"ST_SetSRID(ST_MakePoint(lng, lat), {WGS84_SRID})", persisted=True),
        deferred=True,
    )

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)
