"""Login sessions: creation, refresh token rotation and revocation."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from rolvia.auth.models import LoginSession
from rolvia.auth.tokens import TOKEN_LIFETIMES, TokenClaims, TokenType, create_token_error
from rolvia.columns import get_current_time
from rolvia.errors import ForbiddenError, UnauthorizedError
from rolvia.users.models import User

SESSION_LIFETIME = TOKEN_LIFETIMES[TokenType.REFRESH]


def reject_suspended_user(user: User) -> None:
    if user.is_suspended:
        raise ForbiddenError("account_suspended", f"user {user.id} is suspended")


def create_login_session(session: Session, user_id: UUID) -> TokenClaims:
    login_session = LoginSession(user_id=user_id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(login_session)
    session.flush()
    return TokenClaims(user_id, login_session.id, login_session.min_generation)


def get_session_user(session: Session, claims: TokenClaims) -> User:
    user = session.scalar(
        select(User).join(LoginSession).where(LoginSession.id == claims.login_session_id)
    )
    if user is None:
        raise create_token_error(TokenType.ACCESS, "is revoked")
    return user


def rotate_refresh_token(session: Session, claims: TokenClaims) -> TokenClaims:
    """Revoke the predecessors of the token with claims, and return its successor's claims.

    The token itself stays valid until its successor is used, so a client can repeat a refresh
    whose response was lost.
    """
    login_session_id = session.scalar(
        update(LoginSession)
        .where(
            LoginSession.id == claims.login_session_id,
            LoginSession.min_generation <= claims.generation,
        )
        .values(min_generation=claims.generation, expires_at=get_current_time() + SESSION_LIFETIME)
        .returning(LoginSession.id)
    )
    if login_session_id is None:
        # A distinct code tells the device to delete what it still holds of the account.
        if session.get(User, claims.user_id) is None:
            raise UnauthorizedError("account_deleted", f"user {claims.user_id} was deleted")
        raise create_token_error(TokenType.REFRESH, "is revoked")
    return replace(claims, generation=claims.generation + 1)


def revoke_login_session(session: Session, login_session_id: UUID) -> None:
    session.execute(delete(LoginSession).where(LoginSession.id == login_session_id))


def revoke_user_sessions(session: Session, user_id: UUID) -> None:
    session.execute(delete(LoginSession).where(LoginSession.user_id == user_id))
