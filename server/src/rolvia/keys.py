"""Keys and digests derived from SECRET_KEY."""

import hmac

from rolvia.settings import Settings


def derive_key(settings: Settings, purpose: str) -> bytes:
    """Return a 32-byte key that is independent of the key of any other purpose."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), purpose.encode(), "sha256")


def calculate_digest(settings: Settings, purpose: str, value: str) -> bytes:
    """Return a keyed hash, so that a database dump is not enough to enumerate a short value."""
    return hmac.digest(derive_key(settings, purpose), value.encode(), "sha256")
