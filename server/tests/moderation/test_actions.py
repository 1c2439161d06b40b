from uuid import uuid4

import pytest

from rolvia.places.models import PlaceStatus
from tests.auth.fixtures import create_user
from tests.auth.requests import get_error
from tests.contributions.api_calls import fetch_pages, fetch_place, post_measurement, post_report
from tests.contributions.factories import create_photo, create_report
from tests.factories import create_measurement, create_place

REVERSIBLE_ACTIONS = [
    ("place", "hide", "unhide"),
    ("place", "close", "reopen"),
    ("photo", "hide", "unhide"),
    ("measurement", "remove", "restore"),
    ("user", "suspend", "reinstate"),
]


@pytest.fixture
def targets(session, services, user, place):
    return {
        "place": place,
        "photo": create_photo(session, services.storage, place, user),
        "measurement": create_measurement(session, place, user_id=user.id, door_width_cm=200),
        "report": create_report(session, place, user),
        "user": user,
    }


@pytest.fixture
def post_action(client, moderator_headers):
    def send_post(action, target):
        url = f"/moderation/{target.__tablename__}/{target.id}/{action}"
        return client.post(url, headers=moderator_headers)

    return send_post


@pytest.fixture
def fetch_actions(client, moderator_headers):
    def select_fields(*names):
        pages = fetch_pages(client, "/moderation/actions", moderator_headers, limit=1)
        return [tuple(item[name] for name in names) for page in pages for item in page]

    return select_fields


@pytest.mark.parametrize(("noun", "action", "inverse"), REVERSIBLE_ACTIONS)
def test_repeated_action_is_recorded_once(
    moderator, targets, post_action, fetch_actions, noun, action, inverse
):
    for name in (action, action, inverse, inverse):
        post_action(name, targets[noun]).raise_for_status()

    ids = (str(targets[noun].id), str(moderator.id))
    assert fetch_actions("kind", "targetId", "actorId") == [
        (f"{inverse}_{noun}", *ids),
        (f"{action}_{noun}", *ids),
    ]


@pytest.mark.parametrize(("noun", "action", "inverse"), REVERSIBLE_ACTIONS)
def test_can_undo_is_true_until_action_is_undone(
    targets, post_action, fetch_actions, noun, action, inverse
):
    post_action(action, targets[noun])
    assert fetch_actions("canUndo") == [(True,)]

    post_action(inverse, targets[noun])
    assert fetch_actions("canUndo") == [(False,), (False,)]


@pytest.mark.parametrize("action", ["resolve", "reject"])
def test_repeated_report_decision_is_recorded_once(targets, post_action, fetch_actions, action):
    for _ in range(2):
        post_action(action, targets["report"]).raise_for_status()

    assert fetch_actions("kind") == [(f"{action}_report",)]


@pytest.mark.parametrize("action", ["resolve", "reject"])
def test_closed_report_does_not_dispute_place(client, session, place, post_action, action):
    reports = [create_report(session, place, create_user(session)) for _ in range(3)]

    post_action(action, reports[0])

    assert fetch_place(client, place)["isDisputed"] is False


def test_reject_returns_409_for_resolved_report(targets, post_action):
    post_action("resolve", targets["report"])

    assert get_error(post_action("reject", targets["report"])) == (409, "report_closed")


def test_edit_is_recorded_with_previous_values(client, moderator_headers, place, fetch_actions):
    client.patch(f"/places/{place.id}", json={"categoryId": 2}, headers=moderator_headers)

    assert fetch_actions("kind", "previousValues") == [("edit_place", {"categoryId": 1})]


def test_deletion_is_recorded(client, moderator_headers, place, fetch_actions):
    client.delete(f"/places/{place.id}", headers=moderator_headers)

    assert fetch_actions("kind", "targetId") == [("delete_place", str(place.id))]


@pytest.mark.parametrize("noun", ["place", "photo"])
@pytest.mark.parametrize("suffix", ["", "/thumb"])
def test_only_moderator_sees_image_after_hide(
    client, moderator_headers, targets, post_action, noun, suffix
):
    path = f"/photos/{targets['photo'].id}"

    post_action("hide", targets[noun])

    assert client.get(f"{path}{suffix}").status_code == 404
    response = client.get(f"/moderation{path}/thumb", headers=moderator_headers)
    assert (response.status_code, response.headers["Cache-Control"]) == (200, "private, no-store")


def test_place_omits_hidden_photo(client, place, targets, post_action):
    post_action("hide", targets["photo"])

    detail = fetch_place(client, place)
    assert (detail["photos"], detail["thumbnailPhotoId"]) == ([], None)


@pytest.mark.parametrize("status", [PlaceStatus.ACTIVE, PlaceStatus.CLOSED])
def test_unhide_restores_previous_status(client, session, post_action, status):
    place = create_place(session, status=status)
    post_action("hide", place).raise_for_status()

    post_action("unhide", place)

    assert fetch_place(client, place)["status"] == status


@pytest.mark.parametrize(
    ("actions", "expected"),
    [(["hide"], ["status"]), (["hide", "unhide"], []), (["close", "hide", "unhide"], ["status"])],
)
def test_status_is_protected_from_imports_until_actions_are_undone(
    session, place, post_action, actions, expected
):
    for action in actions:
        post_action(action, place)

    session.refresh(place)
    assert place.edited_columns == expected


@pytest.mark.parametrize("action", ["close", "reopen"])
def test_only_unhide_publishes_hidden_place(place, post_action, action):
    post_action("hide", place)

    assert get_error(post_action(action, place)) == (409, "place_hidden")


def test_removed_measurement_does_not_count(client, place, targets, post_action):
    post_action("remove", targets["measurement"])

    detail = fetch_place(client, place)
    assert detail["currentMeasurement"]["doorWidthCm"] is None
    assert (detail["contributorCount"], detail["lastVerifiedAt"]) == (0, None)


def test_repeated_post_does_not_restore_removed_measurement(
    client, auth_headers, place, targets, post_action
):
    post_action("remove", targets["measurement"])

    response = post_measurement(
        client, auth_headers, place, id=str(targets["measurement"].id), doorWidthCm=200
    )

    assert response.json()["status"] == "removed"


@pytest.mark.parametrize(
    ("actions", "expected"), [(["suspend"], 403), (["suspend", "reinstate"], 201)]
)
def test_suspension_applies_to_next_request(
    client, user, auth_headers, place, post_action, actions, expected
):
    for action in actions:
        post_action(action, user)

    assert post_report(client, auth_headers, place).status_code == expected


def test_suspend_returns_409_for_moderator(moderator, post_action):
    assert get_error(post_action("suspend", moderator)) == (409, "user_is_moderator")


@pytest.mark.parametrize(("noun", "action"), [row[:2] for row in REVERSIBLE_ACTIONS])
def test_action_returns_404_for_unknown_target(client, moderator_headers, noun, action):
    response = client.post(f"/moderation/{noun}s/{uuid4()}/{action}", headers=moderator_headers)

    assert get_error(response) == (404, f"{noun}_not_found")
