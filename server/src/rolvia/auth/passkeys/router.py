from uuid import UUID

from fastapi import APIRouter

from rolvia.auth.dependencies import AuthenticatedUser, WriteRateLimit
from rolvia.auth.passkeys import service
from rolvia.auth.passkeys.schemas import (
    PasskeyCreate,
    PasskeyList,
    PasskeyLoginCredential,
    PasskeyLoginOptions,
    PasskeyRead,
    PasskeyRegistrationOptions,
)
from rolvia.auth.schemas import TokenResponse
from rolvia.auth.service import issue_tokens
from rolvia.database import RequestSession
from rolvia.rate_limits.dependencies import ClientIp
from rolvia.rate_limits.limits import LOGINS_PER_IP
from rolvia.rate_limits.service import enforce_rate_limit
from rolvia.services import RequestContext

router = APIRouter()


@router.post("/auth/passkey/options")
def create_passkey_login_options(
    client_ip: ClientIp, session: RequestSession, context: RequestContext
) -> PasskeyLoginOptions:
    enforce_rate_limit(context, LOGINS_PER_IP, client_ip)
    return service.create_login_options(session, context.settings)


@router.post("/auth/passkey")
def log_in_with_passkey(
    body: PasskeyLoginCredential,
    client_ip: ClientIp,
    session: RequestSession,
    context: RequestContext,
) -> TokenResponse:
    enforce_rate_limit(context, LOGINS_PER_IP, client_ip)
    user = service.authenticate_passkey(session, context.settings, body)
    return issue_tokens(session, context.settings, user)


@router.post("/me/passkeys/options", dependencies=[WriteRateLimit])
def create_passkey_registration_options(
    user: AuthenticatedUser, session: RequestSession, context: RequestContext
) -> PasskeyRegistrationOptions:
    return service.create_registration_options(session, context.settings, user)


@router.post("/me/passkeys", status_code=201, dependencies=[WriteRateLimit])
def register_passkey(
    body: PasskeyCreate, user: AuthenticatedUser, session: RequestSession, context: RequestContext
) -> PasskeyRead:
    passkey = service.register_passkey(session, context.settings, body, user_id=user.id)
    return PasskeyRead.model_validate(passkey)


@router.get("/me/passkeys")
def list_passkeys(user: AuthenticatedUser, session: RequestSession) -> PasskeyList:
    return PasskeyList(items=service.list_passkeys(session, user.id))


@router.delete("/me/passkeys/{id}", status_code=204, dependencies=[WriteRateLimit])
def delete_passkey(id: UUID, user: AuthenticatedUser, session: RequestSession) -> None:
    service.delete_passkey(session, id, user_id=user.id)
