from rolvia.columns import get_current_time
from rolvia.keys import calculate_digest
from rolvia.rate_limits.models import RateLimitCounter


def exhaust_rate_limit(session, settings, limit, subject):
    counter = RateLimitCounter(
        key=calculate_digest(settings, limit.name, subject),
        request_count=limit.max_request_count,
        expires_at=get_current_time() + limit.window,
    )
    session.add(counter)
    session.commit()
