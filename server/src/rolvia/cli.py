"""The `rolvia` command."""

import typer

from rolvia.command_support import load_data_settings, report_system_errors
from rolvia.migration import migrate_database
from rolvia.osm.commands import import_osm
from rolvia.places.commands import export_places
from rolvia.users.commands import grant_moderator

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.callback()
def describe_program() -> None:
    """Operate a Rolvia server. Commands read DATABASE_URL and DATA_DIRECTORY."""


@app.command("migrate")
def run_migrations() -> None:
    """Upgrade the database to the current schema."""
    with report_system_errors():
        migrate_database(load_data_settings().database_url)


app.command("import-osm")(import_osm)
app.command("export-places")(export_places)
app.command("grant-moderator")(grant_moderator)
