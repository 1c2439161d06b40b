import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import select

from rolvia.users.credentials import normalize_email
from rolvia.users.models import User
from tests.auth.fixtures import create_user
from tests.auth.requests import EMAIL, get_error, get_user_profile, log_in, sign_up


def test_signup_returns_tokens_of_the_new_account(client):
    tokens = sign_up(client).json()

    user_id = get_user_profile(client, tokens).json()["id"]

    assert tokens["user"] == {"id": user_id, "email": EMAIL, "role": "contributor"}


def test_signup_stores_an_argon2id_hash(client, session):
    sign_up(client)

    assert session.scalar(select(User.password_hash)).startswith("$argon2id$v=19$m=19456,t=2,")


def test_signup_ignores_role_in_the_body(client):
    assert sign_up(client, role="moderator").json()["user"]["role"] == "contributor"


def test_signup_returns_409_for_email_differing_in_case_and_spaces(client, user):
    assert get_error(sign_up(client, f" {user.email.upper()} ")) == (409, "email_taken")


@pytest.mark.parametrize(("length", "status_code"), [(9, 422), (10, 201), (128, 201), (129, 422)])
def test_signup_requires_password_of_10_to_128_characters(client, length, status_code):
    assert sign_up(client, password="a" * length).status_code == status_code


@pytest.mark.parametrize(
    "email", ["", "user", "a@b", "a b@example.org", "a@example.org\nBcc: b@example.org", "é@x.be"]
)
def test_signup_names_the_field_for_invalid_email(client, email):
    response = sign_up(client, email)

    assert (response.status_code, response.json()["field"]) == (422, "email")


@given(st.from_regex(r"[a-z0-9+_]{1,20}@[a-z]{1,20}\.(be|org|test)", fullmatch=True))
def test_normalize_email_ignores_case_and_outer_spaces(email):
    assert normalize_email(f" {email.upper()}\t") == email


def test_login_ignores_email_case_and_outer_spaces(client, user):
    tokens = log_in(client, f" {user.email.upper()} ").json()

    assert get_user_profile(client, tokens).json()["id"] == str(user.id)


def test_login_accepts_another_unicode_form_of_the_password(client):
    sign_up(client, password="crème brûlée")

    assert log_in(client, password=unicodedata.normalize("NFD", "crème brûlée")).status_code == 200


def test_login_returns_401_for_wrong_password(client, user):
    assert get_error(log_in(client, user.email, "wrong")) == (401, "invalid_credentials")


def test_login_returns_the_same_error_for_unknown_email_and_wrong_password(client, user):
    assert log_in(client, "nobody@example.org").json() == log_in(client, user.email, "wrong").json()


def test_login_returns_403_for_suspended_user(client, session):
    create_user(session, email=EMAIL, is_suspended=True)

    assert get_error(log_in(client)) == (403, "account_suspended")


def test_login_does_not_reveal_suspension_for_wrong_password(client, session):
    create_user(session, email=EMAIL, is_suspended=True)

    assert get_error(log_in(client, password="wrong")) == (401, "invalid_credentials")
