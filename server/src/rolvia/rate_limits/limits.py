"""Every rate limit. Those per IP address allow a class of 40 behind one address, with retries."""

from dataclasses import dataclass
from datetime import timedelta


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


SIGNUPS_PER_IP = RateLimit("signups_per_ip", 300, timedelta(hours=1))
LOGINS_PER_IP = RateLimit("logins_per_ip", 600, timedelta(minutes=15))

# A successful login clears both. The first is lower, so one client cannot lock out an account.
LOGINS_PER_EMAIL_AND_IP = RateLimit("logins_per_email_and_ip", 10, timedelta(minutes=15))
LOGINS_PER_EMAIL = RateLimit("logins_per_email", 100, timedelta(hours=1))

RESET_REQUESTS_PER_IP = RateLimit("reset_requests_per_ip", 120, timedelta(hours=1))
RESET_REQUESTS_PER_EMAIL = RateLimit("reset_requests_per_email", 5, timedelta(hours=1))
RESET_ATTEMPTS_PER_IP = RateLimit("reset_attempts_per_ip", 200, timedelta(minutes=15))

WRITES_PER_USER = RateLimit("writes_per_user", 600, timedelta(minutes=1))
EXPORTS_PER_USER = RateLimit("exports_per_user", 20, timedelta(hours=1))
