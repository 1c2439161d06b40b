import socket
from datetime import timedelta
from functools import partial

import pytest

from dev.fake_osm.faults import Fault
from rolvia.columns import get_current_time
from rolvia.osm.push import job
from rolvia.osm.push.outcomes import MAX_ATTEMPT_COUNT
from tests.factories import create_place
from tests.osm.sync.helpers import (
    RESTAURANT,
    add_element,
    count_edits,
    get_retry_delay_s,
    get_sync_outcome,
    list_uploads,
)

pytestmark = pytest.mark.usefixtures("linked_client")


@pytest.mark.parametrize("path", ["/node/", "/create", "/upload"])
@pytest.mark.parametrize(
    ("status", "text", "expected_reason"),
    [
        (400, "Cannot parse valid osmChange", "rejected"),
        (401, "", "link_revoked"),
        (403, "Votre accès à l’API a été bloqué", "account_restricted"),
        (404, "", "element_not_found"),
        (409, "The user doesn't own that changeset", "rejected"),
        (409, "Changeset mismatch: Provided 1 but only 2 is allowed", "rejected"),
        (410, "", "element_deleted"),
        (413, "", "rejected"),
    ],
)
def test_push_stops_on_permanent_error(
    push_measurement, place, osm, path, status, text, expected_reason
):
    osm.faults.append(Fault(path, status, text))

    assert get_sync_outcome(push_measurement(place)) == ("failed", expected_reason)
    assert not any(map(osm.is_open, osm.changesets.values()))


@pytest.mark.parametrize("path", ["/node/", "/create", "/upload"])
@pytest.mark.parametrize(
    ("status", "text"),
    [
        (200, "<html>Maintenance</html>"),
        (400, "Server is currently in read only mode"),
        (408, ""),
        (409, "Changeset 555 is currently locked by another process."),
        (500, ""),
        (503, ""),
    ],
)
def test_push_retries_after_temporary_error(
    push_measurement, place, osm, run_jobs, path, status, text
):
    osm.faults.append(Fault(path, status, text))
    measurement = push_measurement(place)
    assert get_sync_outcome(measurement) == ("pending", "osm_unavailable")

    run_jobs(after_backoff=True)

    assert (measurement.synced_to_osm, count_edits(osm)) == (True, 1)


def test_push_treats_timeout_as_temporary(push_measurement, place, osm, monkeypatch):
    monkeypatch.setattr(job, "API_TIMEOUT_S", 0.01)
    osm.faults.append(Fault("/node/", delay_s=1))

    assert get_sync_outcome(push_measurement(place)) == ("pending", "osm_unavailable")


def test_push_treats_connection_failure_as_temporary(push_measurement, place, settings):
    with socket.socket() as non_listening_socket:
        non_listening_socket.bind(("127.0.0.1", 0))
        settings.osm_api_url = f"http://127.0.0.1:{non_listening_socket.getsockname()[1]}"

        assert get_sync_outcome(push_measurement(place)) == ("pending", "osm_unavailable")


def test_retry_delay_doubles(push_measurement, place, osm, run_jobs):
    osm.faults.append(Fault("/node/", 503, count=3))
    measurement = push_measurement(place)

    run_jobs(after_backoff=True)
    run_jobs(after_backoff=True)

    assert 60 < get_retry_delay_s(measurement) <= 120


def test_push_fails_after_last_attempt(save_measurement, place, osm, run_jobs):
    osm.faults.append(Fault("/node/", 503))
    measurement = save_measurement(place)
    measurement.osm_attempt_count = MAX_ATTEMPT_COUNT - 1

    run_jobs()

    assert get_sync_outcome(measurement) == ("failed", "osm_unavailable")


@pytest.mark.parametrize(
    ("status", "headers", "expected_delay_s"),
    [(429, {}, 900), (429, {"Retry-After": "300"}, 300), (509, {"Retry-After": "300"}, 300)],
)
def test_rate_limit_pauses_all_pushes_of_user(
    push_measurement, place, session, osm, status, headers, expected_delay_s
):
    osm.faults.append(Fault("/upload", status, headers=headers))
    add_element(osm, "node/2", RESTAURANT)

    for measurement in (
        push_measurement(place),
        push_measurement(create_place(session, osm_id="node/2")),
    ):
        assert get_sync_outcome(measurement) == ("pending", "rate_limited")
        assert get_retry_delay_s(measurement) == pytest.approx(expected_delay_s, abs=60)


def test_revoked_token_fails_each_pending_push(save_measurement, place, osm, run_jobs):
    measurements = [
        save_measurement(place),
        save_measurement(place, doorWidthCm=None, toiletDoorCm=90),
    ]
    osm.users_by_token.clear()

    run_jobs()

    assert set(map(get_sync_outcome, measurements)) == {("failed", "link_revoked")}


def test_revoked_token_marks_link_as_revoked(linked_client, push_measurement, place, osm):
    osm.users_by_token.clear()

    push_measurement(place)

    assert linked_client.get("/osm/link").json()["state"] == "revoked"
    assert linked_client.get("/me").json()["osmLinked"] is False


def test_blocked_user_keeps_link(linked_client, push_measurement, place, osm):
    osm.users["TestMapper"].is_blocked = True

    assert get_sync_outcome(push_measurement(place)) == ("failed", "account_restricted")
    assert linked_client.get("/osm/link").json()["state"] == "linked"


@pytest.mark.parametrize(
    ("status", "expected"), [(401, "link_revoked"), (403, "account_restricted")]
)
def test_push_stops_without_write_scope(push_measurement, place, osm, status, expected):
    osm.users["TestMapper"].scopes, osm.missing_scope_status = ("read_prefs",), status

    assert get_sync_outcome(push_measurement(place)) == ("failed", expected)


def test_deleted_element_is_reported_to_moderators_once(
    client, push_measurement, place, osm, moderator_headers
):
    osm.edit_element("node/1", visible=False)

    push_measurement(place)
    push_measurement(place)

    evidence = client.get(f"/moderation/places/{place.id}", headers=moderator_headers).json()
    [report] = evidence["reports"]
    assert (report["reason"], report["status"], report["author"]) == ("closed", "open", None)


def test_element_deleted_between_read_and_upload_is_not_restored(push_measurement, place, osm):
    osm.faults.append(Fault("/upload", callback=partial(osm.edit_element, "node/1", visible=False)))

    assert get_sync_outcome(push_measurement(place)) == ("failed", "element_deleted")
    assert count_edits(osm) == 0


def test_version_mismatch_merges_again_in_same_changeset(push_measurement, place, osm):
    new_tags = RESTAURANT | {"cuisine": "belgian"}
    osm.faults.append(Fault("/upload", callback=partial(osm.edit_element, "node/1", tags=new_tags)))

    push_measurement(place)

    assert osm.elements["node/1"]["tags"] == new_tags | {"entrance:width": "0.78"}
    assert len(osm.changesets) == 1


def test_version_mismatch_keeps_value_edited_during_push(push_measurement, place, osm):
    new_tags = RESTAURANT | {"entrance:width": "0.7"}
    osm.faults.append(Fault("/upload", callback=partial(osm.edit_element, "node/1", tags=new_tags)))

    push_measurement(place)

    assert osm.elements["node/1"]["tags"] == new_tags


def test_version_mismatch_backs_off_after_three_repeats(push_measurement, place, osm):
    osm.faults.append(Fault("/upload", callback=partial(osm.edit_element, "node/1"), count=9))

    assert push_measurement(place).osm_sync_state == "pending"
    assert len(list_uploads(osm)) == 4


@pytest.mark.parametrize(("fault_count", "expected"), [(1, "synced"), (2, "failed")])
def test_missing_reference_is_repeated_once(push_measurement, place, osm, fault_count, expected):
    osm.faults.append(Fault("/upload", 412, count=fault_count))

    assert push_measurement(place).osm_sync_state == expected


def test_changeset_closed_by_idle_timeout_is_replaced(push_measurement, place, osm):
    def advance_clock():
        osm.get_time = lambda: get_current_time() + timedelta(hours=2)

    osm.faults.append(Fault("/upload", callback=advance_clock))

    assert push_measurement(place).synced_to_osm
    assert [len(changeset.changes) for changeset in osm.changesets.values()] == [0, 1]


def test_failed_close_does_not_fail_push(push_measurement, place, osm):
    osm.faults.append(Fault("/close", 500))

    assert push_measurement(place).synced_to_osm
