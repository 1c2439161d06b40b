from collections import Counter

from sqlalchemy import select

from rolvia.auth.models import PasswordReset
from tests.auth.fixtures import build_bearer_headers
from tests.auth.requests import (
    log_in,
    receive_reset_code,
    refresh_tokens,
    reset_password,
    run_in_parallel,
    sign_up,
)
from tests.auth.software_authenticator import (
    SoftwareAuthenticator,
    create_assertion,
    register_passkey,
)


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


def test_parallel_signups_create_one_account(committing_client):
    responses = run_in_parallel(lambda: sign_up(committing_client), 4)

    assert count_status_codes(responses) == {201: 1, 409: 3}


def test_parallel_refreshes_all_return_valid_tokens(committing_client):
    tokens = sign_up(committing_client).json()

    successors = run_in_parallel(lambda: refresh_tokens(committing_client, tokens).json(), 8)

    responses = [refresh_tokens(committing_client, successor) for successor in successors]
    assert count_status_codes(responses) == {200: 8}


def test_parallel_password_guesses_stop_at_the_limit(committing_client):
    sign_up(committing_client)

    responses = run_in_parallel(lambda: log_in(committing_client, password="wrong"), 25)

    assert count_status_codes(responses) == {401: 10, 429: 15}


def test_parallel_code_guesses_are_each_counted(committing_client):
    sign_up(committing_client)
    code = receive_reset_code(committing_client)

    run_in_parallel(lambda: reset_password(committing_client, "0"), 5)

    with committing_client.app.state.context.session_factory() as session:
        assert session.scalar(select(PasswordReset.guess_count)) == 5
    assert reset_password(committing_client, code).status_code == 401


def test_parallel_resets_use_the_code_once(committing_client):
    sign_up(committing_client)
    code = receive_reset_code(committing_client)

    responses = run_in_parallel(lambda: reset_password(committing_client, code), 4)

    assert count_status_codes(responses) == {200: 1, 401: 3}


def test_parallel_passkey_logins_use_the_challenge_once(committing_client):
    headers = build_bearer_headers(sign_up(committing_client).json()["accessToken"])
    authenticator = SoftwareAuthenticator()
    register_passkey(committing_client, headers, authenticator)
    assertion = create_assertion(committing_client, authenticator)

    responses = run_in_parallel(lambda: committing_client.post("/auth/passkey", json=assertion), 4)

    assert count_status_codes(responses) == {200: 1, 401: 3}


def test_200_parallel_writes_exhaust_neither_the_pool_nor_the_rate_limit(committing_client):
    headers = build_bearer_headers(sign_up(committing_client).json()["accessToken"])

    responses = run_in_parallel(
        lambda: committing_client.delete("/me/profile", headers=headers), 200
    )

    assert count_status_codes(responses) == {204: 200}
