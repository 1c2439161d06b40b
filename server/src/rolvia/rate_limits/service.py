"""Fixed-window counters in PostgreSQL, shared by all API processes."""

import math

from sqlalchemy import delete, text
from sqlalchemy.orm import Session

from rolvia.columns import get_current_time
from rolvia.errors import RateLimitError
from rolvia.keys import calculate_digest
from rolvia.rate_limits.limits import RateLimit
from rolvia.rate_limits.models import RateLimitCounter
from rolvia.services import AppContext
from rolvia.settings import Settings

INCREMENT_COUNTER = text("""
    INSERT INTO rate_limit_counters AS counter (key, request_count, expires_at)
    VALUES (:key, 1, :expires_at)
    ON CONFLICT (key) DO UPDATE SET
        request_count = CASE WHEN counter.expires_at > :now
            THEN counter.request_count + 1 ELSE 1 END,
        expires_at = CASE WHEN counter.expires_at > :now
            THEN counter.expires_at ELSE excluded.expires_at END
    RETURNING request_count, expires_at
""")


def enforce_rate_limit(context: AppContext, limit: RateLimit, subject: str) -> None:
    """Count one request of subject, and raise RateLimitError when the count exceeds limit.

    The counter commits in its own transaction, because a failing request rolls back. Call this
    before the request's first query, so that a request never holds two pooled connections.
    """
    now = get_current_time()
    key = calculate_digest(context.settings, limit.name, subject)
    with context.session_factory.begin() as session:
        request_count, expires_at = session.execute(
            INCREMENT_COUNTER, {"key": key, "now": now, "expires_at": now + limit.window}
        ).one()
    if request_count > limit.max_request_count:
        raise RateLimitError(
            f"{limit.name} allows {limit.max_request_count} requests"
            f" in {limit.window.total_seconds():.0f} s",
            retry_after_s=math.ceil((expires_at - now).total_seconds()),
        )


def clear_counter(session: Session, settings: Settings, limit: RateLimit, subject: str) -> None:
    key = calculate_digest(settings, limit.name, subject)
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))
