from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from rolvia.columns import CreationTime, get_current_time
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


class OsmSyncState(StrEnum):
    """not_requested: saved without a link. declined: saved with pushToOsm false.
    excluded: stays in Rolvia by rule, which is not a failure. failed: only the user retries.
    """

    NOT_REQUESTED = "not_requested"
    DECLINED = "declined"
    EXCLUDED = "excluded"
    PENDING = "pending"
    SYNCED = "synced"
    FAILED = "failed"


class OsmSyncReason(StrEnum):
    # With the state excluded.
    CATEGORY_UNSUPPORTED = "category_unsupported"
    POSITION_NOT_SURVEYED = "position_not_surveyed"
    PLACE_INACTIVE = "place_inactive"
    SUPERSEDED = "superseded"
    MEASUREMENT_REMOVED = "measurement_removed"
    # With the state pending. After about a day, osm_unavailable becomes a failure.
    RATE_LIMITED = "rate_limited"
    OSM_UNAVAILABLE = "osm_unavailable"
    # With the state failed.
    LINK_REVOKED = "link_revoked"
    ACCOUNT_RESTRICTED = "account_restricted"
    PLACE_CHANGED = "place_changed"
    NEWER_VALUE_IN_OSM = "newer_value_in_osm"
    POSSIBLE_DUPLICATE = "possible_duplicate"
    ELEMENT_DELETED = "element_deleted"
    ELEMENT_NOT_FOUND = "element_not_found"
    REJECTED = "rejected"


class Measurement(Base):
    __tablename__ = "measurements"
    __table_args__ = (
        Index(
            None, "osm_next_attempt_at", postgresql_where=text("osm_next_attempt_at IS NOT NULL")
        ),
    )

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

    osm_sync_state: Mapped[OsmSyncState] = mapped_column(
        default=OsmSyncState.NOT_REQUESTED, server_default="not_requested"
    )
    osm_sync_reason: Mapped[OsmSyncReason | None]
    osm_attempt_count: Mapped[int] = mapped_column(default=0, server_default="0")
    # Set exactly while osm_sync_state is pending.
    osm_next_attempt_at: Mapped[datetime | None]

    @property
    def synced_to_osm(self) -> bool:
        return self.osm_sync_state is OsmSyncState.SYNCED

    def set_osm_sync_state(self, state: OsmSyncState, reason: OsmSyncReason | None = None) -> None:
        self.osm_sync_state = state
        self.osm_sync_reason = reason
        self.osm_attempt_count = 0
        self.osm_next_attempt_at = get_current_time() if state is OsmSyncState.PENDING else None
