from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rolvia.columns import get_current_time
from rolvia.database import Base
from rolvia.places.models import Place
from rolvia.users.models import User


class OsmLink(Base):
    __tablename__ = "osm_links"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    osm_user_id: Mapped[int] = mapped_column(BigInteger, index=True)
    display_name: Mapped[str]
    # NULL once OSM has rejected the token.
    encrypted_token: Mapped[bytes | None]
    # Set by OSM's rate limit.
    paused_until: Mapped[datetime | None]


class OsmAuthorization(Base):
    """An OAuth flow that a user has started and not completed."""

    __tablename__ = "osm_authorizations"

    state_digest: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class RetryMixin:
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)


class OsmTokenRevocation(RetryMixin, Base):
    """The token of a removed link, until OSM has revoked it."""

    __tablename__ = "osm_token_revocations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    osm_user_id: Mapped[int] = mapped_column(BigInteger)
    encrypted_token: Mapped[bytes]
    expires_at: Mapped[datetime]


class OsmUpload(RetryMixin, Base):
    """An upload whose outcome is not stored yet. While it exists, its place gets no other."""

    __tablename__ = "osm_uploads"

    place_id: Mapped[UUID] = mapped_column(
        ForeignKey(Place.id, ondelete="CASCADE"), primary_key=True
    )
    changeset_id: Mapped[int] = mapped_column(BigInteger)
    # No foreign keys: the outcome is needed even after the user or the measurement is deleted.
    user_id: Mapped[UUID]
    measurement_id: Mapped[UUID]
    # The fields of MeasuredValues that were sent.
    pushed_values: Mapped[dict[str, Any]] = mapped_column(JSONB)
