"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

Sha256Fingerprint = Annotated[str, Field(pattern=r"^([0-9A-Fa-f]{2}:?){32}$")]


class EnvironmentSettings(BaseSettings):
    # A validation error would otherwise print the other settings, secrets included.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DataSettings(EnvironmentSettings):
    """The settings that the `rolvia` commands need."""

    database_url: str
    data_directory: Path = Path("data")


class Settings(DataSettings):
    """The settings of an API or worker process. Each service adapter declares its own."""

    secret_key: SecretStr = Field(min_length=32)

    # Passkeys are unavailable while passkey_domain is None.
    passkey_domain: str | None = None
    passkey_extra_origins: list[str] = []
    ios_app_id: str | None = None
    android_package_name: str = "be.rolvia.app"
    android_certificate_fingerprints: list[Sha256Fingerprint] = []

    # OpenStreetMap linking is unavailable unless all of these are set.
    osm_auth_url: str | None = None
    osm_api_url: str | None = None
    osm_client_id: str | None = None
    osm_client_secret: SecretStr | None = None
    osm_redirect_uri: str | None = None
    osm_contact_url: str | None = None
    # The deep link to which GET /osm/callback sends the browser.
    osm_app_redirect_uri: str = "rolvia://osm-link"
