from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rolvia.columns import CreationTime
from rolvia.database import Base
from rolvia.places.models import Place
from rolvia.users.models import User


class ModerationActionKind(StrEnum):
    RESOLVE_REPORT = "resolve_report"
    REJECT_REPORT = "reject_report"
    EDIT_PLACE = "edit_place"
    DELETE_PLACE = "delete_place"
    HIDE_PLACE = "hide_place"
    UNHIDE_PLACE = "unhide_place"
    CLOSE_PLACE = "close_place"
    REOPEN_PLACE = "reopen_place"
    HIDE_PHOTO = "hide_photo"
    UNHIDE_PHOTO = "unhide_photo"
    REMOVE_MEASUREMENT = "remove_measurement"
    RESTORE_MEASUREMENT = "restore_measurement"
    SUSPEND_USER = "suspend_user"
    REINSTATE_USER = "reinstate_user"


class ModerationAction(Base):
    __tablename__ = "moderation_actions"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    kind: Mapped[ModerationActionKind]
    # A moderator, or the creator whose deletion of a place hid it.
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    # The report, place, photo, measurement or user that kind names. The action outlives it.
    target_id: Mapped[UUID] = mapped_column(index=True)
    place_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Place.id, ondelete="SET NULL"), index=True
    )
    # The values of a place's fields that the action replaced, with camelCase keys.
    previous_values: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[CreationTime]

    place: Mapped[Place | None] = relationship(lazy="raise")
