from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, Text, false, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rolvia.columns import CreationTime, PointMixin, TextMapping
from rolvia.database import Base
from rolvia.places.categories import CategoryId
from rolvia.users.models import User

# The obstacles that routing reads for each request: those that a contributor added or measured.
IS_CONTRIBUTED_OBSTACLE = text(
    f"category_id = {CategoryId.OBSTACLE.value} AND status = 'active' AND "
    "(osm_id IS NULL OR current_measurement -> 'entrance' ->> 'source' = 'contributor')"
)


class PlaceStatus(StrEnum):
    ACTIVE = "active"
    HIDDEN = "hidden"
    CLOSED = "closed"


class OsmWheelchairTag(StrEnum):
    YES = "yes"
    LIMITED = "limited"
    NO = "no"


class Category(Base):
    __tablename__ = "categories"

    id: Mapped[int] = mapped_column(SmallInteger, primary_key=True, autoincrement=False)
    key: Mapped[str]
    label: Mapped[str]
    icon: Mapped[str]
    is_parking: Mapped[bool]

    @property
    def has_entrance(self) -> bool:
        return CategoryId(self.id).has_entrance


class Place(PointMixin, Base):
    __tablename__ = "places"
    __table_args__ = (
        Index(None, "geom", postgresql_using="gist"),
        Index(None, "category_id", "geom", postgresql_using="gist"),
        Index(
            "ix_places_obstacle_geom",
            "geom",
            postgresql_using="gist",
            postgresql_where=IS_CONTRIBUTED_OBSTACLE,
        ),
        Index("ix_places_inactive_id", "id", postgresql_where=text("status <> 'active'")),
        Index(
            "ix_places_measured_geom",
            "geom",
            postgresql_using="gist",
            postgresql_where=text("current_measurement IS NOT NULL"),
        ),
        Index(
            "ix_places_measured_category_id_geom",
            "category_id",
            "geom",
            postgresql_using="gist",
            postgresql_where=text("current_measurement IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Empty for an unnamed place, which the app shows under its category's label.
    name: Mapped[str]
    localized_names: Mapped[TextMapping]
    # Searchable, never displayed.
    alternative_names: Mapped[list[str]] = mapped_column(
        ARRAY(Text), default=list, server_default="{}"
    )
    category_id: Mapped[int] = mapped_column(SmallInteger, ForeignKey(Category.id))
    # Street and house number.
    address: Mapped[str | None]
    localized_addresses: Mapped[TextMapping]
    city: Mapped[str | None]
    localized_cities: Mapped[TextMapping]
    postal_code: Mapped[str | None]
    opening_hours: Mapped[str | None]
    function_type: Mapped[str | None]
    food_type: Mapped[str | None]
    phone: Mapped[str | None]
    website: Mapped[str | None]
    # OSM tags, unchanged, that are shown to users and never change the fit.
    details: Mapped[TextMapping]
    status: Mapped[PlaceStatus] = mapped_column(default=PlaceStatus.ACTIVE, server_default="active")
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]
    # Names of the columns that a user or moderator set, which an import must not overwrite.
    edited_columns: Mapped[list[str]] = mapped_column(
        ARRAY(Text), default=list, server_default="{}"
    )
    # True when lat and lng are an unmoved device fix, accurate to 10 m: only these go to OSM.
    is_position_surveyed: Mapped[bool] = mapped_column(default=False, server_default=false())

    osm_id: Mapped[str | None] = mapped_column(unique=True)
    # True from the push that created the node until an extract has it. The extract may be older
    # than the node or not cover its position, so its absence does not close the place.
    is_awaiting_import: Mapped[bool] = mapped_column(default=False, server_default=false())
    osm_wheelchair_tag: Mapped[OsmWheelchairTag | None]
    # The element's version and its non-null MeasuredValues (snake_case keys), as last imported
    # or pushed.
    osm_version: Mapped[int | None]
    osm_values: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict, server_default="{}")

    # Derived from other tables on each write, so that the map query needs no join.
    # current_measurement is a CurrentMeasurement with camelCase keys, or NULL when unmeasured.
    current_measurement: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    is_disputed: Mapped[bool] = mapped_column(default=False, server_default=false())
    is_measurement_questioned: Mapped[bool] = mapped_column(default=False, server_default=false())
    thumbnail_photo_id: Mapped[UUID | None]
