"""The relying party's id, and the origins from which it accepts a credential."""

from webauthn.helpers import bytes_to_base64url

from rolvia.errors import NotFoundError
from rolvia.settings import Settings

RELYING_PARTY_NAME = "Rolvia"


def get_relying_party_id(settings: Settings) -> str:
    if settings.passkey_domain is None:
        raise NotFoundError("passkeys_unavailable", "PASSKEY_DOMAIN is not set on this server")
    return settings.passkey_domain


def parse_android_fingerprints(settings: Settings) -> list[bytes]:
    return [
        bytes.fromhex(fingerprint.replace(":", ""))
        for fingerprint in settings.android_certificate_fingerprints
    ]


def list_expected_origins(settings: Settings) -> list[str]:
    """iOS reports the domain as its origin. Android reports the app's signing certificate."""
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(fingerprint)}"
        for fingerprint in parse_android_fingerprints(settings)
    ]
    domain_origin = f"https://{get_relying_party_id(settings)}"
    return [domain_origin, *android_origins, *settings.passkey_extra_origins]
