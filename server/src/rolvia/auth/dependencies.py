"""The dependencies that authenticate, authorize and rate-limit a request."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from rolvia.auth.sessions import get_session_user, reject_suspended_user
from rolvia.auth.tokens import TokenClaims, TokenType, decode_token
from rolvia.database import RequestSession
from rolvia.errors import ForbiddenError, UnauthorizedError
from rolvia.rate_limits.limits import EXPORTS_PER_USER, WRITES_PER_USER
from rolvia.rate_limits.service import enforce_rate_limit
from rolvia.services import RequestContext
from rolvia.users.models import User, UserRole

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def decode_access_token(bearer: BearerCredentials, context: RequestContext) -> TokenClaims:
    if bearer is None:
        raise UnauthorizedError("missing_token", "the Authorization header has no bearer token")
    return decode_token(context.settings, TokenType.ACCESS, bearer.credentials)


AccessClaims = Annotated[TokenClaims, Depends(decode_access_token)]


def load_user(claims: AccessClaims, session: RequestSession) -> User:
    # Read on each request, so that a logout, role change or suspension applies immediately.
    return get_session_user(session, claims)


# Only for the data rights that a suspension does not remove: export and deletion.
ActiveOrSuspendedUser = Annotated[User, Depends(load_user)]


async def require_active_user(user: ActiveOrSuspendedUser) -> User:
    reject_suspended_user(user)
    return user


AuthenticatedUser = Annotated[User, Depends(require_active_user)]


async def require_moderator(user: AuthenticatedUser) -> User:
    if user.role != UserRole.MODERATOR:
        raise ForbiddenError("moderator_required", f"role must be moderator, got {user.role}")
    return user


AuthenticatedModerator = Annotated[User, Depends(require_moderator)]


def limit_write_rate(claims: AccessClaims, context: RequestContext) -> None:
    enforce_rate_limit(context, WRITES_PER_USER, str(claims.user_id))


def limit_export_rate(claims: AccessClaims, context: RequestContext) -> None:
    enforce_rate_limit(context, EXPORTS_PER_USER, str(claims.user_id))


# List a limit first in a route's dependencies, so that it runs before the request's first query.
WriteRateLimit = Depends(limit_write_rate)
ExportRateLimit = Depends(limit_export_rate)
