"""Sign-up, password login and the token responses."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from rolvia.auth import sessions
from rolvia.auth.schemas import LoginRequest, SignupRequest, TokenResponse
from rolvia.auth.tokens import TokenClaims, TokenType, decode_token, encode_token
from rolvia.errors import UnauthorizedError
from rolvia.settings import Settings
from rolvia.users.credentials import verify_password
from rolvia.users.models import User
from rolvia.users.schemas import Account
from rolvia.users.service import create_user, save_synced_profile


def register_user(session: Session, body: SignupRequest) -> User:
    user = create_user(session, body.email, body.password)
    if body.profile is not None:
        save_synced_profile(session, user.id, body.profile)
    return user


def authenticate_password(session: Session, body: LoginRequest) -> User:
    # The lock makes a concurrent password reset wait, so that it also revokes this login.
    user = session.scalar(select(User).where(User.email == body.email).with_for_update(read=True))
    is_password_valid = verify_password(body.password, user.password_hash if user else None)
    if user is None or not is_password_valid:
        raise UnauthorizedError("invalid_credentials", "email and password match no account")
    return user


def issue_tokens(session: Session, settings: Settings, user: User) -> TokenResponse:
    """Start a login session for a user whose credential has been verified."""
    sessions.reject_suspended_user(user)
    return _build_token_response(settings, user, sessions.create_login_session(session, user.id))


def refresh_tokens(session: Session, settings: Settings, refresh_token: str) -> TokenResponse:
    claims = decode_token(settings, TokenType.REFRESH, refresh_token)
    next_claims = sessions.rotate_refresh_token(session, claims)
    return _build_token_response(settings, session.get_one(User, claims.user_id), next_claims)


def revoke_tokens(session: Session, settings: Settings, refresh_token: str) -> None:
    claims = decode_token(settings, TokenType.REFRESH, refresh_token)
    sessions.revoke_login_session(session, claims.login_session_id)


def _build_token_response(settings: Settings, user: User, claims: TokenClaims) -> TokenResponse:
    return TokenResponse(
        access_token=encode_token(settings, TokenType.ACCESS, claims),
        refresh_token=encode_token(settings, TokenType.REFRESH, claims),
        user=Account.model_validate(user),
    )
