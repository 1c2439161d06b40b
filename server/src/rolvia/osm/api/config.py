from dataclasses import dataclass, fields

from pydantic import SecretStr

from rolvia.settings import Settings


@dataclass(frozen=True)
class OsmConfig:
    """Each field is the setting of that name with the prefix `osm_`."""

    auth_url: str
    api_url: str
    client_id: str
    client_secret: SecretStr
    redirect_uri: str
    contact_url: str


def find_osm_config(settings: Settings) -> OsmConfig | None:
    """Return None unless every OSM setting is present."""
    values = {field.name: getattr(settings, f"osm_{field.name}") for field in fields(OsmConfig)}
    return OsmConfig(**values) if all(values.values()) else None
