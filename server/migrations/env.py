import importlib
import pkgutil

from alembic import context
from geoalchemy2 import alembic_helpers

import rolvia
from rolvia.database import Base, create_database_engine
from rolvia.settings import DataSettings


def import_models() -> None:
    """Register the tables of every feature's models module on Base.metadata."""
    for module in pkgutil.walk_packages(rolvia.__path__, "rolvia."):
        if module.name.endswith(".models"):
            importlib.import_module(module.name)


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or DataSettings().database_url
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        context.configure(
            connection,
            target_metadata=Base.metadata,
            include_object=alembic_helpers.include_object,
            render_item=alembic_helpers.render_item,
        )
        context.run_migrations()
    engine.dispose()


import_models()
run_migrations()
