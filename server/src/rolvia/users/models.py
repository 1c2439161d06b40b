from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rolvia.columns import CreationTime
from rolvia.database import Base


class UserRole(StrEnum):
    CONTRIBUTOR = "contributor"
    MODERATOR = "moderator"


class MobilityType(StrEnum):
    WHEELCHAIR = "wheelchair"
    REDUCED = "reduced"
    PRAM = "pram"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    role: Mapped[UserRole] = mapped_column(default=UserRole.CONTRIBUTOR)
    is_suspended: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class SyncedProfile(Base):
    """Health-related values. The row exists only while its user has profile sync enabled."""

    __tablename__ = "synced_profiles"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    mobility_type: Mapped[MobilityType]
    chair_width_cm: Mapped[int]
    max_step_cm: Mapped[int]
    park_width_cm: Mapped[int | None]
    park_length_cm: Mapped[int | None]
    # The POSIX timestamp of the latest merged change, by column name.
    change_timestamps: Mapped[dict[str, float]] = mapped_column(JSONB)
    updated_at: Mapped[datetime]
