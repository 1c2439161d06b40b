from fastapi import APIRouter

from rolvia.auth import password_reset, service
from rolvia.auth.passkeys.association_router import router as association_router
from rolvia.auth.passkeys.router import router as passkeys_router
from rolvia.auth.schemas import (
    ForgotPasswordRequest,
    LoginRequest,
    RefreshTokenRequest,
    ResetPasswordRequest,
    SignupRequest,
    TokenResponse,
)
from rolvia.database import RequestSession
from rolvia.rate_limits import limits
from rolvia.rate_limits.dependencies import ClientIp
from rolvia.rate_limits.service import clear_counter, enforce_rate_limit
from rolvia.services import RequestContext

router = APIRouter(tags=["auth"])
router.include_router(passkeys_router)
router.include_router(association_router)


@router.post("/auth/signup", status_code=201)
def sign_up(
    body: SignupRequest, client_ip: ClientIp, session: RequestSession, context: RequestContext
) -> TokenResponse:
    enforce_rate_limit(context, limits.SIGNUPS_PER_IP, client_ip)
    return service.issue_tokens(session, context.settings, service.register_user(session, body))


@router.post("/auth/login")
def log_in(
    body: LoginRequest, client_ip: ClientIp, session: RequestSession, context: RequestContext
) -> TokenResponse:
    enforce_rate_limit(context, limits.LOGINS_PER_IP, client_ip)
    # Counted before the verification and cleared after it, so that parallel guesses count too.
    guess_counters = [
        (limits.LOGINS_PER_EMAIL_AND_IP, f"{body.email} {client_ip}"),
        (limits.LOGINS_PER_EMAIL, body.email),
    ]
    for limit, subject in guess_counters:
        enforce_rate_limit(context, limit, subject)
    user = service.authenticate_password(session, body)
    for limit, subject in guess_counters:
        clear_counter(session, context.settings, limit, subject)
    return service.issue_tokens(session, context.settings, user)


@router.post("/auth/refresh")
def refresh_tokens(
    body: RefreshTokenRequest, session: RequestSession, context: RequestContext
) -> TokenResponse:
    """Return new tokens. refreshToken stays valid until the returned one is first used."""
    return service.refresh_tokens(session, context.settings, body.refresh_token)


@router.post("/auth/logout", status_code=204)
def log_out(body: RefreshTokenRequest, session: RequestSession, context: RequestContext) -> None:
    """Revoke the access and refresh tokens of this login session."""
    service.revoke_tokens(session, context.settings, body.refresh_token)


@router.post("/auth/forgot", status_code=204)
def request_reset_code(
    body: ForgotPasswordRequest,
    client_ip: ClientIp,
    session: RequestSession,
    context: RequestContext,
) -> None:
    """Mail a reset code if email has an account. The response is the same either way."""
    enforce_rate_limit(context, limits.RESET_REQUESTS_PER_IP, client_ip)
    enforce_rate_limit(context, limits.RESET_REQUESTS_PER_EMAIL, body.email)
    password_reset.request_reset_code(session, context.services.job_queue, body)


@router.post("/auth/reset")
def reset_password(
    body: ResetPasswordRequest,
    client_ip: ClientIp,
    session: RequestSession,
    context: RequestContext,
) -> TokenResponse:
    """Set a new password, revoke every login session and passkey, and start a new session."""
    enforce_rate_limit(context, limits.RESET_ATTEMPTS_PER_IP, client_ip)
    user = password_reset.reset_password(session, context, body)
    return service.issue_tokens(session, context.settings, user)
