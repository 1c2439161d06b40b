"""Password reset: the request, the job that mails the code, and the code's verification."""

import hmac
import logging
import re
import secrets
from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from rolvia.auth.models import Passkey, PasswordReset
from rolvia.auth.reset_mail import build_reset_message
from rolvia.auth.schemas import ForgotPasswordRequest, ResetPasswordRequest
from rolvia.auth.sessions import revoke_user_sessions
from rolvia.columns import get_current_time
from rolvia.errors import ServiceUnavailableError, UnauthorizedError
from rolvia.keys import calculate_digest
from rolvia.services import AppContext, Job, JobQueue, enqueue_after_commit
from rolvia.settings import Settings
from rolvia.users.credentials import hash_password
from rolvia.users.models import User

logger = logging.getLogger(__name__)

CODE_DIGIT_COUNT = 8
CODE_LIFETIME_MINUTES = 15
MAX_GUESS_COUNT = 5
DELIVERY_TIMEOUT = timedelta(hours=24)
MAX_RETRY_DELAY = timedelta(minutes=5)


def request_reset_code(session: Session, job_queue: JobQueue, body: ForgotPasswordRequest) -> None:
    """Store the request. Only the job reads users, so the response time reveals no account."""
    now = get_current_time()
    reset = PasswordReset(
        email=body.email,
        language=body.language,
        next_attempt_at=now,
        expires_at=now + DELIVERY_TIMEOUT,
    )
    session.add(reset)
    session.flush()
    enqueue_after_commit(session, job_queue, SEND_RESET_CODE_JOB, reset.id)


def send_reset_code(context: AppContext, reset_id: UUID) -> None:
    with context.session_factory.begin() as session:
        reset = session.get(PasswordReset, reset_id, with_for_update={"skip_locked": True})
        if reset is None or reset.code_hash is not None:
            return
        has_account = session.scalar(select(exists().where(User.email == reset.email)))
        if has_account and not _has_newer_request(session, reset):
            _mail_new_code(context, reset)
        else:
            session.delete(reset)


def list_unsent_reset_ids(session: Session) -> Iterable[UUID]:
    now = get_current_time()
    return session.scalars(
        select(PasswordReset.id).where(
            PasswordReset.code_hash.is_(None),
            PasswordReset.next_attempt_at <= now,
            PasswordReset.expires_at > now,
        )
    )


SEND_RESET_CODE_JOB = Job("send_reset_code", send_reset_code, list_unsent_reset_ids)


def reset_password(session: Session, context: AppContext, body: ResetPasswordRequest) -> User:
    """Set the password, and revoke every other credential of the account."""
    # The guess count commits on its own, because the request rolls back after a wrong code.
    with context.session_factory.begin() as guess_session:
        reset_id = _record_guess(guess_session, context.settings, body)
    if reset_id is None:
        raise _create_code_error()
    deleted_ids = session.scalars(
        delete(PasswordReset).where(PasswordReset.email == body.email).returning(PasswordReset.id)
    ).all()
    user = session.scalar(select(User).where(User.email == body.email))
    # A concurrent request can use the code, or delete the account, first.
    if reset_id not in deleted_ids or user is None:
        raise _create_code_error()
    user.password_hash = hash_password(body.password)
    session.flush()
    # Anyone who knew the previous password could have registered a passkey.
    session.execute(delete(Passkey).where(Passkey.user_id == user.id))
    revoke_user_sessions(session, user.id)
    return user


def _has_newer_request(session: Session, reset: PasswordReset) -> bool:
    condition = exists().where(
        PasswordReset.email == reset.email, PasswordReset.created_at > reset.created_at
    )
    return session.scalars(select(condition)).one()


def _mail_new_code(context: AppContext, reset: PasswordReset) -> None:
    """Generate the code here, so that neither the database nor the broker ever holds it."""
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    message = build_reset_message(reset.email, reset.language, code, CODE_LIFETIME_MINUTES)
    now = get_current_time()
    try:
        context.services.mailer.send_message(message)
    except ServiceUnavailableError as error:
        logger.warning("password reset %s was not mailed: %s", reset.id, error.detail)
        # Exponential backoff: the delay equals the age of the request.
        reset.next_attempt_at = now + min(now - reset.created_at, MAX_RETRY_DELAY)
    else:
        reset.code_hash = _hash_code(context.settings, reset.id, code)
        reset.expires_at = now + timedelta(minutes=CODE_LIFETIME_MINUTES)


def _record_guess(session: Session, settings: Settings, body: ResetPasswordRequest) -> UUID | None:
    """Count a guess of the code last mailed to body.email. Return its row's id on a match."""
    reset = session.scalar(
        select(PasswordReset)
        .where(
            PasswordReset.email == body.email,
            PasswordReset.code_hash.is_not(None),
            PasswordReset.expires_at > get_current_time(),
        )
        .order_by(PasswordReset.expires_at.desc())
        .limit(1)
        .with_for_update()
    )
    if reset is None or reset.code_hash is None or reset.guess_count >= MAX_GUESS_COUNT:
        return None
    reset.guess_count += 1
    guess_hash = _hash_code(settings, reset.id, re.sub(r"\D", "", body.code))
    return reset.id if hmac.compare_digest(guess_hash, reset.code_hash) else None


def _hash_code(settings: Settings, reset_id: UUID, code: str) -> bytes:
    return calculate_digest(settings, "reset_code", f"{reset_id}:{code}")


def _create_code_error() -> UnauthorizedError:
    # One error for every cause: a distinct one would reveal that the account exists.
    detail = f"code is wrong, expired, already used or past its {MAX_GUESS_COUNT} guesses"
    return UnauthorizedError("invalid_reset_code", detail, field="code")
