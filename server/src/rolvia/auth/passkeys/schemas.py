"""Passkeys, and the members of WebAuthn's JSON types that the server sends or verifies."""

from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from rolvia.schemas import ApiModel, RequestModel

Base64Url = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]+={0,2}$", max_length=16_384)]
PasskeyName = Annotated[str, StringConstraints(strip_whitespace=True, max_length=60)]


class RelyingPartyEntity(ApiModel):
    id: str
    name: str


class PasskeyUserEntity(ApiModel):
    id: Base64Url
    name: str
    display_name: str


class CredentialParameters(ApiModel):
    type: Literal["public-key"]
    alg: int


class CredentialDescriptor(ApiModel):
    type: Literal["public-key"]
    id: Base64Url


class AuthenticatorSelection(ApiModel):
    resident_key: Literal["required"]
    require_resident_key: bool
    user_verification: Literal["required"]


class PasskeyRegistrationOptions(ApiModel):
    """WebAuthn's PublicKeyCredentialCreationOptionsJSON."""

    challenge: Base64Url
    rp: RelyingPartyEntity
    user: PasskeyUserEntity
    pub_key_cred_params: list[CredentialParameters]
    timeout: int
    exclude_credentials: list[CredentialDescriptor]
    authenticator_selection: AuthenticatorSelection
    attestation: Literal["none"]


class PasskeyLoginOptions(ApiModel):
    """WebAuthn's PublicKeyCredentialRequestOptionsJSON, for a discoverable credential."""

    challenge: Base64Url
    rp_id: str
    timeout: int
    user_verification: Literal["required"]


class AuthenticatorResponse(RequestModel):
    client_data_json: Base64Url = Field(alias="clientDataJSON")


class AttestationResponse(AuthenticatorResponse):
    attestation_object: Base64Url


class AssertionResponse(AuthenticatorResponse):
    authenticator_data: Base64Url
    signature: Base64Url
    user_handle: Base64Url | None = None


class PasskeyCredential(RequestModel):
    id: Base64Url

    def dump_webauthn_json(self) -> dict[str, Any]:
        """Add rawId and type, which are redundant and optional in react-native-passkey."""
        return self.model_dump(by_alias=True) | {"rawId": self.id, "type": "public-key"}


class PasskeyRegistrationCredential(PasskeyCredential):
    """WebAuthn's RegistrationResponseJSON."""

    response: AttestationResponse


class PasskeyLoginCredential(PasskeyCredential):
    """WebAuthn's AuthenticationResponseJSON."""

    response: AssertionResponse


class PasskeyCreate(RequestModel):
    credential: PasskeyRegistrationCredential
    name: PasskeyName | None = Field(default=None, description="A label, such as the device model.")


class PasskeyRead(ApiModel):
    id: UUID
    name: str | None
    created_at: datetime
    last_used_at: datetime | None


class PasskeyList(ApiModel):
    items: list[PasskeyRead]
