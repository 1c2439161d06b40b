"""The `rolvia export-places` command."""

from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer

from rolvia.command_support import exit_with_error, load_data_settings, open_migrated_database
from rolvia.places.export import write_places_geojson


def export_places(file: Annotated[Path, typer.Argument(help="The GeoJSON file to write.")]) -> None:
    """Export all active places with their current measurements, under the ODbL."""
    output_path = file.resolve()
    if file.exists() and not file.is_file():
        exit_with_error(f"{file} is not a regular file")
    if not output_path.parent.is_dir():
        exit_with_error(f"the directory {output_path.parent} does not exist")

    # The rename keeps the previous export complete for its readers, also when this one fails.
    with (
        open_migrated_database(load_data_settings()) as session_factory,
        TemporaryDirectory(dir=output_path.parent) as temporary_directory,
    ):
        temporary_path = Path(temporary_directory, output_path.name)
        with session_factory() as session, temporary_path.open("w", encoding="utf-8") as output:
            feature_count = write_places_geojson(session, output)
        temporary_path.replace(output_path)
    typer.echo(f"Wrote {feature_count:,} places to {file}")
