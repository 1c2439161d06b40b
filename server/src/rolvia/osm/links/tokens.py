"""Encrypts OSM tokens at rest, and reads the state of a link."""

from base64 import urlsafe_b64encode
from uuid import UUID

from cryptography.fernet import Fernet, InvalidToken
from sqlalchemy.orm import Session

from rolvia.keys import derive_key
from rolvia.osm.api.config import find_osm_config
from rolvia.osm.models import OsmLink, OsmTokenRevocation
from rolvia.osm.schemas import OsmLinkState
from rolvia.settings import Settings


def _create_cipher(settings: Settings) -> Fernet:
    return Fernet(urlsafe_b64encode(derive_key(settings, "osm_token")))


def encrypt_token(settings: Settings, token: str) -> bytes:
    return _create_cipher(settings).encrypt(token.encode())


def decrypt_token(settings: Settings, row: OsmLink | OsmTokenRevocation | None) -> str | None:
    """Return None when row has no token, or SECRET_KEY has changed since it was encrypted."""
    if row is None or row.encrypted_token is None:
        return None
    try:
        return _create_cipher(settings).decrypt(row.encrypted_token).decode()
    except InvalidToken:
        return None


def get_link_state(settings: Settings, link: OsmLink | None) -> OsmLinkState:
    if find_osm_config(settings) is None:
        return OsmLinkState.UNAVAILABLE
    if link is None:
        return OsmLinkState.NOT_LINKED
    return OsmLinkState.LINKED if decrypt_token(settings, link) else OsmLinkState.REVOKED


def is_user_linked(session: Session, settings: Settings, user_id: UUID) -> bool:
    return get_link_state(settings, session.get(OsmLink, user_id)) is OsmLinkState.LINKED
