import asyncio

import httpx
import pytest

from tests.auth.requests import get_error
from tests.contributions.api_calls import post_photo, post_report
from tests.contributions.factories import SMALL_JPEG


def test_json_body_over_limit_returns_413(client, auth_headers, place):
    response = post_report(client, auth_headers, place, note="x" * 64_000)

    assert get_error(response) == (413, "body_too_large")


def test_declared_length_is_refused_without_reading_body(client):
    response = client.post("/reports", headers={"Content-Length": "64001"})

    assert get_error(response) == (413, "body_too_large")


def test_chunked_body_over_limit_returns_413(client, auth_headers):
    chunks = (b" " * 1000 for _ in range(65))

    response = client.post("/reports", content=chunks, headers=auth_headers)

    assert get_error(response) == (413, "body_too_large")


def test_chunked_body_is_not_read_past_the_limit(client):
    # TestClient would join the chunks before it sends them.
    transport = httpx.ASGITransport(client.app)
    chunk_count = 0

    async def generate_chunks():
        nonlocal chunk_count
        while chunk_count < 1000:
            chunk_count += 1
            yield b" " * 1000

    request = httpx.Request("POST", "http://testserver/reports", content=generate_chunks())
    asyncio.run(transport.handle_async_request(request))

    assert chunk_count == 65


@pytest.mark.parametrize(("byte_count", "expected"), [(4_990_000, 201), (5_000_000, 413)])
def test_photo_upload_has_larger_limit(client, auth_headers, place, byte_count, expected):
    response = post_photo(client, auth_headers, place, SMALL_JPEG.ljust(byte_count))

    assert response.status_code == expected
