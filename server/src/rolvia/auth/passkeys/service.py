"""The WebAuthn registration and authentication ceremonies."""

from uuid import UUID

import webauthn
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session
from webauthn.helpers import base64url_to_bytes, options_to_json_dict
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from rolvia.auth.models import Passkey
from rolvia.auth.passkeys.challenges import (
    CHALLENGE_TIMEOUT_MS,
    consume_challenge,
    create_challenge,
)
from rolvia.auth.passkeys.relying_party import (
    RELYING_PARTY_NAME,
    get_relying_party_id,
    list_expected_origins,
)
from rolvia.auth.passkeys.schemas import (
    PasskeyCreate,
    PasskeyLoginCredential,
    PasskeyLoginOptions,
    PasskeyRead,
    PasskeyRegistrationOptions,
)
from rolvia.columns import get_current_time
from rolvia.errors import ConflictError, ForbiddenError, InvalidInputError, UnauthorizedError
from rolvia.settings import Settings
from rolvia.users.models import User

# webauthn raises built-in exceptions for some malformed base64, JSON and CBOR values.
VERIFICATION_ERRORS = (WebAuthnException, ValueError, LookupError, TypeError, RecursionError)


def create_registration_options(
    session: Session, settings: Settings, user: User
) -> PasskeyRegistrationOptions:
    credential_ids = session.scalars(
        select(Passkey.credential_id).where(Passkey.user_id == user.id)
    )
    options = webauthn.generate_registration_options(
        rp_id=get_relying_party_id(settings),
        rp_name=RELYING_PARTY_NAME,
        user_id=user.id.bytes,
        user_name=user.email,
        challenge=create_challenge(session, user_id=user.id),
        timeout=CHALLENGE_TIMEOUT_MS,
        exclude_credentials=[PublicKeyCredentialDescriptor(id=value) for value in credential_ids],
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
    )
    return PasskeyRegistrationOptions.model_validate(options_to_json_dict(options))


def register_passkey(
    session: Session, settings: Settings, body: PasskeyCreate, *, user_id: UUID
) -> Passkey:
    try:
        verification = webauthn.verify_registration_response(
            credential=body.credential.dump_webauthn_json(),
            expected_rp_id=get_relying_party_id(settings),
            expected_origin=list_expected_origins(settings),
            expected_challenge=consume_challenge(
                session, body.credential.response, user_id=user_id
            ),
            require_user_verification=True,
        )
    except VERIFICATION_ERRORS as error:
        # Not 401, which a client answers by refreshing its valid access token.
        raise InvalidInputError("invalid_passkey", _describe_error(error)) from None
    passkey = session.scalar(
        insert(Passkey)
        .values(
            user_id=user_id,
            name=body.name or None,
            credential_id=verification.credential_id,
            public_key=verification.credential_public_key,
            sign_count=verification.sign_count,
        )
        .on_conflict_do_nothing(index_elements=[Passkey.credential_id])
        .returning(Passkey)
    )
    if passkey is None:
        raise ConflictError("passkey_exists", "credential.id is already registered")
    return passkey


def create_login_options(session: Session, settings: Settings) -> PasskeyLoginOptions:
    options = webauthn.generate_authentication_options(
        rp_id=get_relying_party_id(settings),
        challenge=create_challenge(session, user_id=None),
        timeout=CHALLENGE_TIMEOUT_MS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return PasskeyLoginOptions.model_validate(options_to_json_dict(options))


def authenticate_passkey(
    session: Session, settings: Settings, credential: PasskeyLoginCredential
) -> User:
    try:
        passkey = _lock_passkey(session, credential)
        verification = webauthn.verify_authentication_response(
            credential=credential.dump_webauthn_json(),
            expected_rp_id=get_relying_party_id(settings),
            expected_origin=list_expected_origins(settings),
            expected_challenge=consume_challenge(session, credential.response, user_id=None),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    except VERIFICATION_ERRORS as error:
        raise UnauthorizedError("invalid_passkey", _describe_error(error)) from None
    passkey.sign_count = verification.new_sign_count
    passkey.last_used_at = get_current_time()
    return session.get_one(User, passkey.user_id)


def list_passkeys(session: Session, user_id: UUID) -> list[PasskeyRead]:
    statement = select(Passkey).where(Passkey.user_id == user_id).order_by(Passkey.created_at)
    return [PasskeyRead.model_validate(passkey) for passkey in session.scalars(statement)]


def delete_passkey(session: Session, passkey_id: UUID, *, user_id: UUID) -> None:
    owner_id = session.scalar(select(Passkey.user_id).where(Passkey.id == passkey_id))
    if owner_id not in (None, user_id):
        raise ForbiddenError("not_owner", f"passkey {passkey_id} belongs to another user")
    session.execute(delete(Passkey).where(Passkey.id == passkey_id))


def _describe_error(error: Exception) -> str:
    # The message can quote a lone surrogate from clientDataJSON, which UTF-8 cannot encode.
    return f"credential is invalid: {error!a}"


def _lock_passkey(session: Session, credential: PasskeyLoginCredential) -> Passkey:
    credential_id = base64url_to_bytes(credential.id)
    passkey = session.scalar(
        select(Passkey).where(Passkey.credential_id == credential_id).with_for_update()
    )
    if passkey is None:
        raise UnauthorizedError("unknown_passkey", "id matches no registered passkey")
    user_handle = credential.response.user_handle
    if user_handle is not None and base64url_to_bytes(user_handle) != passkey.user_id.bytes:
        raise ValueError("userHandle does not match the owner of id")
    return passkey
