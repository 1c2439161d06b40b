"""The delay before a failed request to OpenStreetMap is repeated."""

from datetime import datetime, timedelta

from rolvia.columns import get_current_time

FIRST_DELAY_S = 30
MAX_DELAY_S = 3600


def calculate_next_attempt_time(attempt_count: int) -> datetime:
    """Double the delay with each of attempt_count failures, up to MAX_DELAY_S."""
    delay_s = min(FIRST_DELAY_S * 2 ** (attempt_count - 1), MAX_DELAY_S)
    return get_current_time() + timedelta(seconds=delay_s)
