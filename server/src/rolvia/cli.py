"""The `rolvia` command."""

import typer

from rolvia.migration import migrate_database
from rolvia.settings import DataSettings

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.callback()
def describe_program() -> None:
    """Operate a Rolvia server. Commands read DATABASE_URL and DATA_DIRECTORY."""


@app.command("migrate")
def run_migrations() -> None:
    """Upgrade the database to the current schema."""
    migrate_database(DataSettings().database_url)
