from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from rolvia.columns import CreationTime
from rolvia.database import Base
from rolvia.places.models import Place
from rolvia.users.models import User


class MeasurementSource(StrEnum):
    CONTRIBUTOR = "contributor"
    OSM = "osm"


class MeasurementStatus(StrEnum):
    ACTIVE = "active"
    # By a moderator. The row stays, so that neither a retry nor an import creates it again.
    REMOVED = "removed"


class Measurement(Base):
    __tablename__ = "measurements"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    place_id: Mapped[UUID] = mapped_column(ForeignKey(Place.id, ondelete="CASCADE"), index=True)
    # NULL for an imported measurement, and once its author's account is deleted.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    source: Mapped[MeasurementSource]
    status: Mapped[MeasurementStatus] = mapped_column(
        default=MeasurementStatus.ACTIVE, server_default="active"
    )
    door_width_cm: Mapped[int | None]
    step_height_cm: Mapped[int | None]
    has_ramp: Mapped[bool | None]
    has_portable_ramp: Mapped[bool] = mapped_column(default=False, server_default=false())
    entrance_note: Mapped[str | None]
    toilet_accessible: Mapped[bool | None]
    toilet_door_cm: Mapped[int | None]
    bay_width_cm: Mapped[int | None]
    bay_length_cm: Mapped[int | None]
    measured_at: Mapped[datetime]
    created_at: Mapped[CreationTime]
    synced_to_osm: Mapped[bool] = mapped_column(default=False, server_default=false())
