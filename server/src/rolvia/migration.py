"""Runs the Alembic migrations."""

from importlib.resources import files

from alembic import command
from alembic.config import Config


def migrate_database(database_url: str) -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(files("migrations")))
    command.upgrade(config, "head")
