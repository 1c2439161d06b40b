from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rolvia.database import Base
from rolvia.users.models import User


class Tombstone(Base):
    """An id that a user deleted, kept so that a delayed POST does not create it again."""

    __tablename__ = "tombstones"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    contribution_id: Mapped[UUID] = mapped_column(primary_key=True)
