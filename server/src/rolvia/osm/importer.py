"""Imports an OpenStreetMap extract: places, measurements, addresses and the routing graph."""

from collections.abc import Iterator, Sequence
from contextlib import ExitStack, contextmanager
from pathlib import Path
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session, sessionmaker

from rolvia.advisory_locks import try_acquire_lock
from rolvia.osm.extract.contents import ExtractContents, read_extract
from rolvia.osm.extract.files import validate_extract
from rolvia.osm.graph_build import delete_built_graph, start_graph_build
from rolvia.osm.import_errors import ConcurrentImportError
from rolvia.osm.import_steps import ImportStep, StepReporter
from rolvia.osm.import_summary import ImportSummary
from rolvia.osm.merge.measurements import merge_measurements
from rolvia.osm.merge.places import (
    close_missing_places,
    insert_new_places,
    reopen_returned_places,
    update_changed_places,
)
from rolvia.osm.merge.staging import stage_places
from rolvia.routing.storage import activate_graph
from rolvia.search.indexing import index_places, replace_addresses, replace_postal_codes

IMPORT_LOCK_NAME = "rolvia.osm.importer"
# Each id is one of the at most 65,535 parameters of a PostgreSQL statement.
INDEX_BATCH_SIZE = 20_000


@contextmanager
def _acquire_import_lock(session_factory: sessionmaker[Session]) -> Iterator[None]:
    # In a transaction of its own, because the graph is activated after the import's commit.
    with session_factory.begin() as session:
        if not try_acquire_lock(session, IMPORT_LOCK_NAME):
            raise ConcurrentImportError("another import is running on this database")
        yield


def _index_written_places(session: Session, place_ids: Sequence[UUID]) -> None:
    # This transaction holds the locks of place_ids only: a request can change any other place.
    for start in range(0, len(place_ids), INDEX_BATCH_SIZE):
        index_places(session, place_ids[start : start + INDEX_BATCH_SIZE])


def _write_places(
    session: Session, contents: ExtractContents, *, allow_mass_closure: bool
) -> ImportSummary:
    staged = stage_places(session, contents.places)
    closed_ids = close_missing_places(session, staged, allow_mass_closure=allow_mass_closure)
    reopened_ids = reopen_returned_places(session, staged)
    updated_ids = update_changed_places(session, staged)
    inserted_ids = insert_new_places(session, staged)
    new_measurement_count = merge_measurements(session, staged, contents.places)
    _index_written_places(session, [*updated_ids, *inserted_ids])
    return ImportSummary(
        place_count=len(contents.places),
        closed_count=len(closed_ids),
        reopened_count=len(reopened_ids),
        updated_count=len(updated_ids),
        inserted_count=len(inserted_ids),
        new_measurement_count=new_measurement_count,
        address_count=sum(address.house_number is not None for address in contents.addresses),
        postal_code_count=len(contents.postal_codes),
        skipped_counts=contents.skipped_counts,
    )


def import_extract(
    session_factory: sessionmaker[Session],
    extract_path: Path,
    data_directory: Path,
    *,
    allow_mass_closure: bool = False,
    report_step: StepReporter = lambda _step: None,
) -> ImportSummary:
    """Import extract_path in one transaction, or raise OsmImportError and change nothing."""
    with _acquire_import_lock(session_factory), ExitStack() as failure_cleanup:
        report_step(ImportStep.VALIDATE_FILE)
        validate_extract(extract_path)
        report_step(ImportStep.BUILD_GRAPH)
        with start_graph_build(extract_path, data_directory) as graph_future:
            failure_cleanup.callback(delete_built_graph, graph_future)
            contents = read_extract(extract_path, report_step)
            graph_directory = graph_future.result()

        with session_factory.begin() as session:
            report_step(ImportStep.WRITE_PLACES)
            summary = _write_places(session, contents, allow_mass_closure=allow_mass_closure)
            report_step(ImportStep.WRITE_ADDRESSES)
            replace_addresses(session, contents.addresses)
            replace_postal_codes(session, contents.postal_codes)
            report_step(ImportStep.ANALYZE_TABLES)
            # Before the commit, so that no request is planned on the old statistics.
            session.execute(
                text("ANALYZE places, measurements, addresses, search_entries, search_words")
            )
        failure_cleanup.pop_all()
        activate_graph(graph_directory)
    return summary
