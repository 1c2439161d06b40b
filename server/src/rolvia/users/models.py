from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from rolvia.columns import CreationTime
from rolvia.database import Base


class UserRole(StrEnum):
    CONTRIBUTOR = "contributor"
    MODERATOR = "moderator"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    role: Mapped[UserRole] = mapped_column(default=UserRole.CONTRIBUTOR)
    is_suspended: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
