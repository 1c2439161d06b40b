"""The environment variables of the development server, and their defaults."""

import os
import secrets
from pathlib import Path

from pydantic import SecretStr, field_validator
from sqlalchemy import make_url

from rolvia.settings import EnvironmentSettings, Settings

DEFAULT_DATA_ROOT = Path(__file__).parents[2] / ".data"


class DevSettings(EnvironmentSettings):
    database_url: str | None = None
    data_directory: Path | None = None
    osm_extract: Path | None = None
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    preview_port: int = 5173
    # 0 selects a free port.
    fake_osm_port: int = 0
    # Defaults to the preview. On a phone, it has to be rolvia://osm-link.
    osm_app_redirect_uri: str | None = None

    @field_validator("data_directory", "osm_extract")
    @classmethod
    def resolve_path(cls, path: Path | None) -> Path | None:
        # This process runs in server/. npm sets INIT_CWD to the directory of the user's shell.
        return path and Path(os.environ.get("INIT_CWD", "."), path.expanduser()).resolve()


def load_secret_key(data_directory: Path) -> SecretStr:
    """Return a random key that is kept in data_directory, so that sign-ins survive a restart."""
    path = data_directory / "secret_key"
    if not path.exists():
        path.touch(mode=0o600)
        path.write_text(secrets.token_urlsafe(48))
    return SecretStr(path.read_text())


def get_database_url(dev_settings: DevSettings) -> str:
    # Separate defaults keep the seed data out of a database that holds a real extract.
    default_name = "rolvia_dev" if dev_settings.osm_extract else "rolvia_sample"
    return dev_settings.database_url or f"postgresql:///{default_name}"


def create_settings(dev_settings: DevSettings, database_url: str) -> Settings:
    database_name = str(make_url(database_url).database)
    data_directory = dev_settings.data_directory or DEFAULT_DATA_ROOT / database_name
    data_directory.mkdir(parents=True, exist_ok=True)
    return Settings(
        database_url=database_url,
        data_directory=data_directory,
        secret_key=load_secret_key(data_directory),
        passkey_domain="localhost",
        passkey_extra_origins=[f"http://localhost:{dev_settings.preview_port}"],
    )
