from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from rolvia.columns import CreationTime
from rolvia.database import Base
from rolvia.schemas import Language
from rolvia.users.models import User


class LoginSession(Base):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "login_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    # The generation of the newest refresh token that was used. Lower generations are revoked.
    min_generation: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class PasswordReset(Base):
    """A request for a reset code. It is stored whether or not email has an account."""

    __tablename__ = "password_resets"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(index=True)
    language: Mapped[Language] = mapped_column(Text)
    # NULL until the mail is sent.
    code_hash: Mapped[bytes | None]
    guess_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
    next_attempt_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class Passkey(Base):
    __tablename__ = "passkeys"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    name: Mapped[str | None]
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[datetime | None]


class PasskeyChallenge(Base):
    __tablename__ = "passkey_challenges"

    value: Mapped[bytes] = mapped_column(primary_key=True)
    # The registering user, or NULL for a login challenge.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    expires_at: Mapped[datetime]
