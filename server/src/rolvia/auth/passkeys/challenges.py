"""Single-use WebAuthn challenges."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session
from webauthn.helpers import base64url_to_bytes, generate_challenge, parse_client_data_json

from rolvia.auth.models import PasskeyChallenge
from rolvia.auth.passkeys.schemas import AuthenticatorResponse
from rolvia.columns import get_current_time

# WebAuthn's recommended default, which leaves time for users of assistive technology.
CHALLENGE_TIMEOUT_MS = 300_000


def create_challenge(session: Session, *, user_id: UUID | None) -> bytes:
    """Store a challenge: for a registration by user_id, or for a login when it is None."""
    value = generate_challenge()
    expires_at = get_current_time() + timedelta(milliseconds=CHALLENGE_TIMEOUT_MS)
    session.add(PasskeyChallenge(value=value, user_id=user_id, expires_at=expires_at))
    return value


def consume_challenge(
    session: Session, response: AuthenticatorResponse, *, user_id: UUID | None
) -> bytes:
    """Delete and return the challenge of response. Raise ValueError if it is not valid."""
    client_data = parse_client_data_json(base64url_to_bytes(response.client_data_json))
    value = session.scalar(
        delete(PasskeyChallenge)
        .where(
            PasskeyChallenge.value == client_data.challenge,
            PasskeyChallenge.user_id.is_not_distinct_from(user_id),
            PasskeyChallenge.expires_at > get_current_time(),
        )
        .returning(PasskeyChallenge.value)
    )
    if value is None:
        raise ValueError("challenge is unknown, expired or already used")
    return value
