from rolvia.measurements.models import MeasurementSource
from rolvia.photos.models import PhotoStatus
from rolvia.reports.models import ReportStatus
from tests.auth.fixtures import create_user
from tests.contributions.api_calls import fetch_pages
from tests.contributions.factories import create_photo, create_report
from tests.factories import create_measurement, create_place


def test_queue_keeps_reports_of_one_place_together(client, session, user, moderator_headers):
    places = {name: create_place(session, name=name) for name in "ABC"}
    for name in "BACAB":
        create_report(session, places[name], user)

    pages = fetch_pages(client, "/moderation/reports", moderator_headers, limit=2)

    assert ["".join(item["place"]["name"] for item in page) for page in pages] == ["BBAA", "C"]


def test_queue_holds_only_open_reports(client, session, user, moderator_headers, place):
    for status in ReportStatus:
        create_report(session, place, user, status=status)

    [[item]] = fetch_pages(client, "/moderation/reports", moderator_headers)

    assert (item["status"], item["placeId"]) == ("open", str(place.id))


def test_evidence_includes_hidden_and_closed_records(
    client, session, services, user, moderator_headers, place
):
    create_photo(session, services.storage, place, user, status=PhotoStatus.HIDDEN)
    create_report(session, place, user, status=ReportStatus.RESOLVED)
    client.post(f"/moderation/places/{place.id}/hide", headers=moderator_headers)

    evidence = client.get(f"/moderation/places/{place.id}", headers=moderator_headers).json()

    records = [evidence["place"], *evidence["photos"], *evidence["reports"]]
    assert [record["status"] for record in records] == ["hidden", "hidden", "resolved"]


def test_evidence_lists_only_actions_on_its_place(client, session, moderator_headers, place):
    for hidden_place in (place, create_place(session)):
        client.post(f"/moderation/places/{hidden_place.id}/hide", headers=moderator_headers)

    evidence = client.get(f"/moderation/places/{place.id}", headers=moderator_headers).json()

    assert [action["kind"] for action in evidence["actions"]["items"]] == ["hide_place"]


def test_evidence_identifies_authors_without_email(client, session, moderator_headers, place):
    author = create_user(session, is_suspended=True)
    create_measurement(session, place, source=MeasurementSource.OSM, door_width_cm=80)
    create_measurement(session, place, user_id=author.id, door_width_cm=200)

    evidence = client.get(f"/moderation/places/{place.id}", headers=moderator_headers).json()

    assert [measurement["author"] for measurement in evidence["measurements"]] == [
        {"id": str(author.id), "role": "contributor", "isSuspended": True},
        None,
    ]
