"""Encodes and decodes the JWTs of a login session."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

import jwt

from rolvia.columns import get_current_time
from rolvia.errors import UnauthorizedError
from rolvia.keys import derive_key
from rolvia.settings import Settings

ALGORITHM = "HS256"


class TokenType(StrEnum):
    """Each type has its own signing key, so one is never accepted as the other."""

    ACCESS = "access_token"
    REFRESH = "refresh_token"


TOKEN_LIFETIMES = {TokenType.ACCESS: timedelta(hours=1), TokenType.REFRESH: timedelta(days=180)}


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    login_session_id: UUID
    # The number of refreshes between the login and this token.
    generation: int


def _load_signing_key(settings: Settings, token_type: TokenType) -> jwt.Key:
    return jwt.Key.from_secret(derive_key(settings, token_type), ALGORITHM)


def encode_token(settings: Settings, token_type: TokenType, claims: TokenClaims) -> str:
    payload = {
        "sub": str(claims.user_id),
        "sid": str(claims.login_session_id),
        "generation": claims.generation,
        "exp": get_current_time() + TOKEN_LIFETIMES[token_type],
    }
    return jwt.encode(payload, _load_signing_key(settings, token_type), ALGORITHM)


def decode_token(settings: Settings, token_type: TokenType, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(token, _load_signing_key(settings, token_type), [ALGORITHM])
    except jwt.ExpiredSignatureError:
        raise create_token_error(token_type, "has expired") from None
    except jwt.InvalidTokenError:
        raise create_token_error(token_type, "is malformed or has an invalid signature") from None
    return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]), payload["generation"])


def create_token_error(token_type: TokenType, reason: str) -> UnauthorizedError:
    return UnauthorizedError("invalid_token", f"{token_type} {reason}")
