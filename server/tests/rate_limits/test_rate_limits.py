from functools import partial

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import update

from rolvia.columns import get_current_time
from rolvia.rate_limits import limits
from rolvia.rate_limits.dependencies import normalize_client_ip
from rolvia.rate_limits.models import RateLimitCounter
from tests.auth.requests import (
    EMAIL,
    get_error,
    log_in,
    request_reset_code,
    reset_password,
    sign_up,
)
from tests.rate_limits.counters import exhaust_rate_limit

CLIENT_IP = "testclient"


@pytest.fixture
def exhaust_limit(session, settings):
    return partial(exhaust_rate_limit, session, settings)


def send_wrong_passwords(client, email, request_count):
    return [log_in(client, email, "wrong").status_code for _ in range(request_count)]


@pytest.mark.parametrize(
    ("limit", "subject", "send_request"),
    [
        (limits.SIGNUPS_PER_IP, CLIENT_IP, sign_up),
        (limits.LOGINS_PER_IP, CLIENT_IP, log_in),
        (limits.LOGINS_PER_IP, CLIENT_IP, lambda client: client.post("/auth/passkey/options")),
        (limits.LOGINS_PER_EMAIL, EMAIL, log_in),
        (limits.RESET_REQUESTS_PER_IP, CLIENT_IP, request_reset_code),
        (limits.RESET_REQUESTS_PER_EMAIL, EMAIL, request_reset_code),
        (limits.RESET_ATTEMPTS_PER_IP, CLIENT_IP, lambda client: reset_password(client, "0")),
    ],
)
def test_exhausted_limit_returns_429_with_retry_after(
    client, exhaust_limit, limit, subject, send_request
):
    exhaust_limit(limit, subject)

    response = send_request(client)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= limit.window.total_seconds()


@pytest.mark.parametrize(
    ("limit", "method", "path"),
    [
        (limits.WRITES_PER_USER, "DELETE", "/me/profile"),
        (limits.EXPORTS_PER_USER, "GET", "/me/export"),
    ],
)
def test_limit_is_per_user(
    client, exhaust_limit, user, auth_headers, other_auth_headers, limit, method, path
):
    exhaust_limit(limit, str(user.id))

    assert client.request(method, path, headers=auth_headers).status_code == 429
    assert client.request(method, path, headers=other_auth_headers).is_success


def test_failed_logins_count_although_their_requests_roll_back(client, user):
    assert send_wrong_passwords(client, user.email, 11) == [401] * 10 + [429]


def test_counter_restarts_after_its_window(client, session, user):
    send_wrong_passwords(client, user.email, 11)
    session.execute(update(RateLimitCounter).values(expires_at=get_current_time()))

    assert send_wrong_passwords(client, user.email, 11) == [401] * 10 + [429]


def test_successful_login_clears_the_failure_count(client, user):
    send_wrong_passwords(client, user.email, 9)
    log_in(client, user.email)

    assert send_wrong_passwords(client, user.email, 10) == [401] * 10


def test_failed_logins_from_one_ip_do_not_block_another_ip(client, user):
    send_wrong_passwords(client, user.email, limits.LOGINS_PER_EMAIL.max_request_count)
    other_client = TestClient(client.app, client=("192.0.2.1", 50000))

    assert log_in(other_client, user.email).status_code == 200


def test_40_users_behind_one_ip_can_sign_up(client):
    responses = [sign_up(client, f"student{index}@example.org") for index in range(40)]

    assert {response.status_code for response in responses} == {201}


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_normalize_client_ip_groups_ipv6_by_network(host, expected):
    assert normalize_client_ip(host) == expected
