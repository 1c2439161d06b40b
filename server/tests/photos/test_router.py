from dataclasses import replace
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from rolvia.photos.objects import DELETE_PHOTO_OBJECTS_JOB
from tests.auth.requests import get_error
from tests.contributions.api_calls import fetch_place, post_photo
from tests.contributions.factories import create_photo, encode_image
from tests.fakes import FakeStorage


class InterruptibleStorage(FakeStorage):
    fails_after_next_put = False

    def put_object(self, key, content, content_type):
        super().put_object(key, content, content_type)
        self.is_available = not self.fails_after_next_put
        self.fails_after_next_put = False


@pytest.fixture
def services(services):
    return replace(services, storage=InterruptibleStorage())


@pytest.fixture
def photo(session, services, user, place):
    return create_photo(session, services.storage, place, user)


@pytest.fixture
def interrupted_photo_id(client, services, auth_headers, place):
    """The id of an upload that stored its image and failed on its thumbnail."""
    photo_id = str(uuid4())
    services.storage.fails_after_next_put = True
    assert post_photo(client, auth_headers, place, id=photo_id).status_code == 503
    services.storage.is_available = True
    return photo_id


@pytest.mark.parametrize(("suffix", "expected_size"), [("", (1600, 800)), ("/thumb", (640, 320))])
def test_uploaded_photo_is_public(client, auth_headers, place, suffix, expected_size):
    content = encode_image(Image.new("RGB", (2000, 1000)), "PNG")
    photo_id = post_photo(client, auth_headers, place, content).json()["id"]

    response = client.get(f"/photos/{photo_id}{suffix}")

    assert response.headers["Content-Type"] == "image/jpeg"
    assert "Content-Encoding" not in response.headers
    assert Image.open(BytesIO(response.content)).size == expected_size


def test_create_stores_nothing_for_non_image(client, services, auth_headers, place):
    response = post_photo(client, auth_headers, place, b"%PDF-1.7")

    assert get_error(response) == (422, "invalid_image")
    assert services.storage.objects == {}


def test_create_returns_503_and_no_photo_when_storage_is_down(
    client, services, auth_headers, place
):
    services.storage.is_available = False

    response = post_photo(client, auth_headers, place)

    assert get_error(response) == (503, "storage_unavailable")
    assert fetch_place(client, place)["photos"] == []


@pytest.mark.usefixtures("interrupted_photo_id")
def test_job_deletes_objects_of_interrupted_upload(context, services):
    services.job_queue.run_pending_jobs(context)

    assert services.storage.objects == {}


def test_job_keeps_objects_of_retried_upload(
    client, context, services, auth_headers, place, interrupted_photo_id
):
    post_photo(client, auth_headers, place, id=interrupted_photo_id)

    services.job_queue.run_pending_jobs(context)

    assert client.get(f"/photos/{interrupted_photo_id}").status_code == 200


def test_delete_removes_objects(client, session, context, services, auth_headers, photo):
    client.delete(f"/photos/{photo.id}", headers=auth_headers)

    services.job_queue.run_pending_jobs(context)

    assert services.storage.objects == {}
    assert DELETE_PHOTO_OBJECTS_JOB.list_due_ids(session) == []


def test_deletion_stays_due_when_broker_is_down(client, session, services, auth_headers, photo):
    services.job_queue.is_available = False

    client.delete(f"/photos/{photo.id}", headers=auth_headers).raise_for_status()

    assert DELETE_PHOTO_OBJECTS_JOB.list_due_ids(session) == [photo.id]


@pytest.mark.parametrize(("action", "expected"), [("unhide", 304), ("hide", 404)])
def test_revalidation_follows_photo_status(client, moderator_headers, photo, action, expected):
    etag = client.get(f"/photos/{photo.id}").headers["ETag"]
    client.post(f"/moderation/photos/{photo.id}/{action}", headers=moderator_headers)

    response = client.get(f"/photos/{photo.id}", headers={"If-None-Match": etag})

    assert response.status_code == expected


def test_thumbnail_prefers_entrance_to_newer_photo(client, auth_headers, place, photo):
    post_photo(client, auth_headers, place, tag="interior").raise_for_status()

    assert fetch_place(client, place)["thumbnailPhotoId"] == str(photo.id)


def test_thumbnail_follows_changed_tag(client, auth_headers, place, photo):
    newer_id = post_photo(client, auth_headers, place, tag="interior").json()["id"]

    client.patch(f"/photos/{photo.id}", json={"tag": "toilet"}, headers=auth_headers)

    assert fetch_place(client, place)["thumbnailPhotoId"] == newer_id
