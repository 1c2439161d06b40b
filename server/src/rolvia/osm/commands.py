"""The `rolvia import-osm` command."""

import gc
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
from rolvia.osm.import_summary import format_summary

# An import keeps millions of objects alive. At the default threshold, the garbage collector
# traverses them again and again.
GC_ALLOCATION_THRESHOLD = 200_000

_MASS_CLOSURE_HELP = "Confirm an import that was refused because it closes many places."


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


def import_osm(
    file: Annotated[Path, typer.Argument(help="An .osm.pbf or .osm extract.")],
    allow_mass_closure: Annotated[
        bool, typer.Option("--allow-mass-closure", help=_MASS_CLOSURE_HELP)
    ] = False,
) -> None:
    """Import an OpenStreetMap extract. It defines the whole covered area."""
    # Loaded here, because numba and scipy would double the startup time of the other commands.
    from rolvia.osm.importer import import_extract

    settings = load_data_settings()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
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
    typer.echo(format_summary(summary))
