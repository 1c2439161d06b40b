"""Uploads one measurement as one changeset with one element."""

from collections import Counter
from contextlib import suppress

from sqlalchemy.orm import Session, sessionmaker

from rolvia.measurements.models import Measurement, OsmSyncState
from rolvia.osm.api.client import OsmClient
from rolvia.osm.api.elements import GENERATOR, OsmElement
from rolvia.osm.api.errors import (
    ChangesetClosedError,
    MissingReferenceError,
    OsmApiError,
    TemporaryOsmError,
    VersionMismatchError,
)
from rolvia.osm.models import OsmUpload
from rolvia.osm.push.changes import Push, PushStoppedError, prepare_change
from rolvia.osm.push.outcomes import delete_upload, record_failure, record_success
from rolvia.osm.push.rules import find_exclusion_reason, select_pushable_values
from rolvia.osm.tags.measurements import select_group_values
from rolvia.osm.tags.writing import format_tag_text
from rolvia.places.service import find_place

# How often each of these errors is answered by reading, merging and uploading again.
_MAX_REPEAT_COUNTS: dict[type[OsmApiError], int] = {
    VersionMismatchError: 3,
    ChangesetClosedError: 1,
    MissingReferenceError: 1,
}
_GROUP_LABELS = {"entrance": "entrance", "toilet": "toilet", "bay": "parking bay"}


def _create_changeset_tags(push: Push, element: OsmElement) -> dict[str, str]:
    subject = " and ".join(
        label for group, label in _GROUP_LABELS.items() if select_group_values(push.values, group)
    )
    name = element.tags.get("name", "an unnamed place")
    if element.version:
        comment = f"Add {subject} measurements of {name}"
    else:
        comment = f"Add {name} with {subject} measurements"
    return {"created_by": GENERATOR, "comment": format_tag_text(comment), "source": "survey"}


def _is_push_current(session: Session, push: Push) -> bool:
    """Lock the place, and return whether the snapshot in push still describes the database.

    The user can have withdrawn the measurement. Another worker can have taken the place over,
    because a lost database connection releases the job's advisory lock.
    """
    place = find_place(session, push.place.id, for_update=True)
    measurement = session.get(Measurement, push.measurement_id)
    other_upload = session.get(OsmUpload, push.place.id)
    if place is None or measurement is None or other_upload is not None:
        return False
    return (
        place.osm_id == push.place.osm_id
        and measurement.osm_sync_state is OsmSyncState.PENDING
        and find_exclusion_reason(measurement, place) is None
        and select_pushable_values(measurement, place) == push.values
    )


class MeasurementUploader:
    def __init__(
        self, session_factory: sessionmaker[Session], client: OsmClient, push: Push
    ) -> None:
        self._session_factory = session_factory
        self._client = client
        self._push = push
        self._changeset_id: int | None = None

    def run_push(self) -> None:
        """Upload the values and store the outcome."""
        push = self._push
        try:
            element = self._merge_and_upload()
        except TemporaryOsmError as error:
            # The OsmUpload row stays, since only recovery can tell whether it was applied.
            with self._session_factory.begin() as session:
                record_failure(session, push, error)
            return
        except (OsmApiError, PushStoppedError) as error:
            with self._session_factory.begin() as session:
                record_failure(session, push, error)
                self._delete_upload_row(session)
        else:
            with self._session_factory.begin() as session:
                if element:
                    record_success(
                        session, push.place.id, push.measurement_id, push.values, element
                    )
                self._delete_upload_row(session)
        if self._changeset_id is not None:
            # An open changeset closes itself after an hour.
            with suppress(OsmApiError):
                self._client.close_changeset(self._changeset_id)

    def _merge_and_upload(self) -> OsmElement | None:
        """Return the element as it is in OSM afterwards, or None if the push became stale."""
        error_counts = Counter[type[OsmApiError]]()
        while True:
            element, needs_upload = prepare_change(self._client, self._push)
            if not needs_upload:
                return element
            if self._changeset_id is None:
                self._changeset_id = self._client.create_changeset(
                    _create_changeset_tags(self._push, element)
                )
                if not self._try_commit_upload_row(self._changeset_id):
                    return None
            try:
                return self._client.upload_element(self._changeset_id, element)
            except OsmApiError as error:
                error_counts[type(error)] += 1
                if error_counts[type(error)] > _MAX_REPEAT_COUNTS.get(type(error), 0):
                    raise
                if isinstance(error, ChangesetClosedError):
                    with self._session_factory.begin() as session:
                        self._delete_upload_row(session)
                    self._changeset_id = None

    def _try_commit_upload_row(self, changeset_id: int) -> bool:
        push = self._push
        with self._session_factory.begin() as session:
            if not _is_push_current(session, push):
                return False
            session.add(
                OsmUpload(
                    place_id=push.place.id,
                    changeset_id=changeset_id,
                    user_id=push.link.user_id,
                    measurement_id=push.measurement_id,
                    pushed_values=push.values,
                )
            )
        return True

    def _delete_upload_row(self, session: Session) -> None:
        if self._changeset_id is not None:
            delete_upload(session, self._changeset_id)
