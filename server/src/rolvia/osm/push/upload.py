"""Uploads one measurement as one changeset with one element."""

from collections import Counter
from contextlib import suppress

from sqlalchemy.orm import Session, sessionmaker

from rolvia.measurements.models import OsmSyncReason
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
                delete_upload(session, push.place.id)
        else:
            with self._session_factory.begin() as session:
                record_success(session, push.place.id, push.measurement_id, push.values, element)
        if self._changeset_id is not None:
            # An open changeset closes itself after an hour.
            with suppress(OsmApiError):
                self._client.close_changeset(self._changeset_id)

    def _merge_and_upload(self) -> OsmElement:
        """Return the element as it is in OSM afterwards."""
        error_counts = Counter[type[OsmApiError]]()
        while True:
            element, needs_upload = prepare_change(self._client, self._push)
            if not needs_upload:
                return element
            if self._changeset_id is None:
                self._changeset_id = self._client.create_changeset(
                    _create_changeset_tags(self._push, element)
                )
                self._commit_upload_row(self._changeset_id)
            try:
                return self._client.upload_element(self._changeset_id, element)
            except OsmApiError as error:
                error_counts[type(error)] += 1
                if error_counts[type(error)] > _MAX_REPEAT_COUNTS.get(type(error), 0):
                    raise
                if isinstance(error, ChangesetClosedError):
                    self._changeset_id = None

    def _commit_upload_row(self, changeset_id: int) -> None:
        push = self._push
        with self._session_factory.begin() as session:
            if find_place(session, push.place.id, for_update=True) is None:
                raise PushStoppedError(OsmSyncReason.PLACE_INACTIVE)
            delete_upload(session, push.place.id)
            session.add(
                OsmUpload(
                    place_id=push.place.id,
                    changeset_id=changeset_id,
                    user_id=push.link.user_id,
                    measurement_id=push.measurement_id,
                    pushed_values=push.values,
                )
            )
