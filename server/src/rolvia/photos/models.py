from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rolvia.columns import CreationTime
from rolvia.database import Base
from rolvia.places.models import Place
from rolvia.users.models import User


class PhotoTag(StrEnum):
    ENTRANCE = "entrance"
    INTERIOR = "interior"
    TOILET = "toilet"
    PARKING = "parking"


class PhotoStatus(StrEnum):
    """A photo is "uploading" or "failed" only in the app's queue, so neither is stored."""

    ACTIVE = "active"
    HIDDEN = "hidden"


class Photo(Base):
    __tablename__ = "photos"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    place_id: Mapped[UUID] = mapped_column(ForeignKey(Place.id), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    object_key: Mapped[str]
    tag: Mapped[PhotoTag]
    width: Mapped[int]
    height: Mapped[int]
    status: Mapped[PhotoStatus] = mapped_column(default=PhotoStatus.ACTIVE)
    created_at: Mapped[CreationTime]


class PendingPhotoDeletion(Base):
    """A photo whose objects may still be in storage, after a deletion or a failed upload."""

    __tablename__ = "pending_photo_deletions"

    photo_id: Mapped[UUID] = mapped_column(primary_key=True)
