from datetime import timedelta

import pytest
from sqlalchemy import select, text, update

from rolvia.auth.models import PasswordReset
from rolvia.auth.password_reset import MAX_RETRY_DELAY, send_reset_code
from tests.auth.fixtures import create_user
from tests.auth.requests import (
    EMAIL,
    NEW_PASSWORD,
    get_error,
    get_user_profile,
    log_in,
    parse_reset_code,
    receive_reset_code,
    refresh_tokens,
    request_reset_code,
    reset_password,
)
from tests.osm.sync.helpers import run_due_jobs

INVALID_CODE = (401, "invalid_reset_code")


@pytest.fixture(autouse=True)
def user(session):
    return create_user(session, email=EMAIL)


def backdate_resets(session, duration):
    session.execute(
        update(PasswordReset).values(
            created_at=PasswordReset.created_at - duration,
            next_attempt_at=PasswordReset.next_attempt_at - duration,
            expires_at=PasswordReset.expires_at - duration,
        )
    )
    session.commit()


def test_reset_replaces_the_password(client):
    reset_password(client, receive_reset_code(client))

    assert log_in(client).status_code == 401
    assert log_in(client, password=NEW_PASSWORD).status_code == 200


def test_reset_returns_tokens_of_a_new_session(client):
    tokens = reset_password(client, receive_reset_code(client)).json()

    assert get_user_profile(client, tokens).json()["email"] == EMAIL


def test_reset_revokes_every_earlier_session(client, auth_headers):
    tokens = log_in(client).json()

    reset_password(client, receive_reset_code(client))

    assert refresh_tokens(client, tokens).status_code == 401
    assert client.get("/me", headers=auth_headers).status_code == 401


def test_reset_ignores_separators_in_the_code(client):
    code = receive_reset_code(client)

    assert reset_password(client, f" {code[:4]}-{code[4:]}\n").status_code == 200


def test_reset_code_is_single_use(client):
    code = receive_reset_code(client)
    reset_password(client, code)

    assert get_error(reset_password(client, code)) == INVALID_CODE


@pytest.mark.parametrize(("age_minutes", "status_code"), [(14, 200), (15, 401)])
def test_reset_code_expires_in_15_minutes(client, session, age_minutes, status_code):
    code = receive_reset_code(client)
    backdate_resets(session, timedelta(minutes=age_minutes))

    assert reset_password(client, code).status_code == status_code


@pytest.mark.parametrize(("wrong_guess_count", "status_code"), [(4, 200), (5, 401)])
def test_reset_code_allows_5_guesses(client, wrong_guess_count, status_code):
    code = receive_reset_code(client)
    for _ in range(wrong_guess_count):
        reset_password(client, "0")

    assert reset_password(client, code).status_code == status_code


def test_reset_code_stays_valid_after_a_too_short_password(client):
    code = receive_reset_code(client)
    reset_password(client, code, password="short")

    assert reset_password(client, code).status_code == 200


def test_new_reset_code_replaces_the_previous_one(client):
    previous_code, code = receive_reset_code(client), receive_reset_code(client)

    assert get_error(reset_password(client, previous_code)) == INVALID_CODE
    assert reset_password(client, code).status_code == 200


def test_reset_code_is_invalid_for_another_account(client, other_user):
    receive_reset_code(client, other_user.email)

    response = reset_password(client, receive_reset_code(client), other_user.email)

    assert get_error(response) == INVALID_CODE


def test_reset_code_is_not_stored_in_clear(client, session):
    code = receive_reset_code(client)

    assert code not in repr(tuple(session.execute(text("TABLE password_resets")).one()))


def test_reset_returns_the_same_error_for_unknown_email_and_wrong_code(client):
    request_reset_code(client)

    response = reset_password(client, "0", "nobody@example.org")

    assert response.json() == reset_password(client, "0").json()


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.org"])
def test_forgot_returns_204_and_enqueues_one_job_for_any_email(client, services, email):
    response = client.post("/auth/forgot", json={"email": email})

    assert (response.status_code, len(services.job_queue.pending_jobs)) == (204, 1)


def test_job_discards_the_request_for_unknown_email(client, session, services):
    request_reset_code(client, "nobody@example.org")

    assert services.mailer.messages == []
    assert session.scalar(select(PasswordReset)) is None


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("en", "password"), ("nl", "wachtwoord"), ("fr", "mot de passe"), ("de", "Passwort")],
)
def test_forgot_mails_in_the_requested_language(client, services, language, expected_text):
    request_reset_code(client, language=language)

    [message] = services.mailer.messages
    assert message["To"] == EMAIL
    assert expected_text in message["Subject"]
    assert expected_text in message.get_content()


def test_repeated_job_sends_no_second_mail(client, session, context):
    request_reset_code(client)

    send_reset_code(context, session.scalar(select(PasswordReset.id)))

    assert len(context.services.mailer.messages) == 1


@pytest.mark.parametrize("service_name", ["mailer", "job_queue"])
def test_sweep_mails_one_valid_code_after_an_outage(client, session, context, service_name):
    service = getattr(context.services, service_name)
    service.is_available = False
    request_reset_code(client)
    request_reset_code(client)
    backdate_resets(session, timedelta(hours=1))
    service.is_available = True

    run_due_jobs(context)

    [message] = context.services.mailer.messages
    assert reset_password(client, parse_reset_code(message)).status_code == 200


@pytest.mark.parametrize(("delay", "message_count"), [(timedelta(0), 0), (MAX_RETRY_DELAY, 1)])
def test_sweep_retries_failed_mail_after_backoff(client, session, context, delay, message_count):
    context.services.mailer.is_available = False
    request_reset_code(client)
    backdate_resets(session, timedelta(hours=1))
    run_due_jobs(context)
    context.services.mailer.is_available = True
    backdate_resets(session, delay)

    run_due_jobs(context)

    assert len(context.services.mailer.messages) == message_count
