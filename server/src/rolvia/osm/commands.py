"""The `rolvia import-osm` command."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import BarColumn, MofNCompleteColumn, Progress, TimeElapsedColumn

from rolvia.command_support import exit_with_error, load_data_settings, open_migrated_database
from rolvia.osm.import_errors import OsmImportError
from rolvia.osm.import_steps import ImportStep, StepReporter
from rolvia.osm.importer import ImportSummary, import_extract
from rolvia.osm.merge.places import MAX_CLOSED_COUNT, MAX_CLOSED_PERCENT
from rolvia.osm.tags.categories import SkipReason

_MASS_CLOSURE_HELP = (
    f"Confirm closing more than {MAX_CLOSED_PERCENT}% of the imported places"
    f" and more than {MAX_CLOSED_COUNT}."
)


@contextmanager
def _show_progress() -> Iterator[StepReporter]:
    """Show a progress bar on standard error, or one line for each step when that is a log."""
    console = Console(stderr=True)
    columns = (BarColumn(), MofNCompleteColumn(), TimeElapsedColumn(), "{task.description}")
    progress = Progress(*columns, console=console, transient=True, disable=not console.is_terminal)
    task_id = progress.add_task("", total=len(ImportStep))

    def report_step(step: ImportStep) -> None:
        step_index = list(ImportStep).index(step)
        progress.update(task_id, description=step, completed=step_index)
        # An invalid file leaves only its error in the log.
        if not console.is_terminal and step is not ImportStep.VALIDATE_FILE:
            typer.echo(f"{step_index / len(ImportStep):4.0%} {step}", err=True)

    with progress:
        yield report_step


def _format_summary(summary: ImportSummary) -> str:
    rows = [
        ("Places", sum(summary.place_counts.values())),
        ("  new", summary.inserted_count),
        ("  updated", summary.updated_count),
        ("  reopened", summary.reopened_count),
        ("Closed places", summary.closed_count),
        ("New measurements", summary.new_measurement_count),
        ("Addresses", summary.address_count),
        ("Postal codes", summary.postal_code_count),
        ("Skipped places", sum(summary.skipped_counts.values())),
        *((f"  {reason}", summary.skipped_counts.get(reason, 0)) for reason in SkipReason),
    ]
    return "\n".join(f"{label:<36}{count:>10,}" for label, count in rows)


def import_osm(
    file: Annotated[Path, typer.Argument(help="An .osm.pbf or .osm extract.")],
    allow_mass_closure: Annotated[
        bool, typer.Option("--allow-mass-closure", help=_MASS_CLOSURE_HELP)
    ] = False,
) -> None:
    """Import an OpenStreetMap extract. It defines the whole covered area."""
    settings = load_data_settings()
    try:
        with open_migrated_database(settings) as session_factory, _show_progress() as report_step:
            summary = import_extract(
                session_factory,
                file,
                settings.data_directory,
                allow_mass_closure=allow_mass_closure,
                report_step=report_step,
            )
    except OsmImportError as error:
        exit_with_error(str(error))
    typer.echo(_format_summary(summary))
