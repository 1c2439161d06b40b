"""Runs contributors around a fault, and compares what was acknowledged with what is stored."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager
from threading import Event

import pytest

from fault_tests.contributor import Contributor
from fault_tests.processes import TIMEOUT_S
from rolvia.photos.objects import build_image_key, build_thumbnail_key
from tests.adapters.processes import wait_until

CONTRIBUTOR_COUNT = 5
AUTHOR_COLUMNS_BY_TABLE = {
    "places": "created_by",
    "measurements": "user_id",
    "photos": "user_id",
    "reports": "user_id",
}
UNFINISHED_JOBS_QUERY = """
    SELECT id FROM measurements WHERE osm_sync_state = 'pending'
    UNION ALL SELECT place_id FROM osm_uploads
    UNION ALL SELECT photo_id FROM pending_photo_deletions
"""
JPEG_END_MARKER = b"\xff\xd9"


class Workload:
    def __init__(self, deployment):
        self.deployment = deployment
        urls = deployment.api_urls
        # Both orders, so that each API process receives every kind of write.
        self.contributors = [
            Contributor(urls[::-1] if index % 2 else urls) for index in range(CONTRIBUTOR_COUNT)
        ]
        self._futures = []

    @contextmanager
    def run_writes(self):
        """Write before, during and after the block."""
        stop_event = Event()

        def run_contributor(contributor):
            with closing(contributor.client):
                while not stop_event.is_set():
                    contributor.contribute_place()

        with ThreadPoolExecutor(CONTRIBUTOR_COUNT) as executor:
            self._futures = [
                executor.submit(run_contributor, contributor) for contributor in self.contributors
            ]
            try:
                self.wait_for_outcomes("acknowledged")
                yield
                self.wait_for_outcomes("acknowledged")
            finally:
                stop_event.set()
        self._raise_contributor_error()

    def count_outcomes(self, outcome):
        """outcome is "acknowledged", "network_error", "timeout" or the code of a 503 response."""
        return sum(contributor.outcome_counts[outcome] for contributor in self.contributors)

    def wait_for_outcomes(self, outcome, additional_count=20):
        expected_count = self.count_outcomes(outcome) + additional_count

        def has_expected_count():
            self._raise_contributor_error()
            return self.count_outcomes(outcome) >= expected_count

        wait_until(has_expected_count, TIMEOUT_S)

    def assert_each_write_applied_once(self):
        wait_until(lambda: not self.deployment.fetch_rows(UNFINISHED_JOBS_QUERY), TIMEOUT_S)
        self._assert_rows_match_acknowledgements()
        self._assert_objects_match_photos()
        self._assert_each_place_has_one_osm_edit()

    def _raise_contributor_error(self):
        for future in self._futures:
            if future.done():
                future.result()

    def _assert_rows_match_acknowledgements(self):
        for contributor in self.contributors:
            for table_name, column_name in AUTHOR_COLUMNS_BY_TABLE.items():
                query = f"SELECT id FROM {table_name} WHERE {column_name} = %s"
                ids = {row[0] for row in self.deployment.fetch_rows(query, contributor.user_id)}
                assert ids == contributor.acknowledged_ids_by_table[table_name]

    def _assert_objects_match_photos(self):
        bucket_directory = self.deployment.bucket_directory
        expected_paths = {
            bucket_directory / build_key(photo_id)
            for [photo_id] in self.deployment.fetch_rows("SELECT id FROM photos")
            for build_key in (build_image_key, build_thumbnail_key)
        }
        assert set(bucket_directory.glob("*/*")) == expected_paths
        assert all(path.read_bytes().endswith(JPEG_END_MARKER) for path in expected_paths)

    def _assert_each_place_has_one_osm_edit(self):
        query = "SELECT name, osm_id FROM places WHERE created_by IS NOT NULL"
        edits = [
            (node["tags"]["name"], f"node/{node['id']}")
            for changeset in self.deployment.osm.changesets.values()
            for _action, node in changeset.changes
        ]
        assert sorted(edits) == sorted(self.deployment.fetch_rows(query))


@pytest.fixture
def workload(deployment):
    return Workload(deployment)
