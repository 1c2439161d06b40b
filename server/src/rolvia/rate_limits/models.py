from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from rolvia.database import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"
    # A commit to an unlogged table does not wait for the disk. A crash resets the counters.
    __table_args__ = {"prefixes": ["UNLOGGED"]}

    # A keyed hash, so that the table holds no IP address and no e-mail address.
    key: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
