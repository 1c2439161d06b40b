import pytest
from typer.testing import CliRunner

from rolvia.cli import app
from tests.auth.requests import EMAIL, get_user_profile, sign_up


def grant_moderator(database_url, email):
    return CliRunner().invoke(app, ["grant-moderator", email], env={"DATABASE_URL": database_url})


def test_grant_moderator_changes_the_role_of_a_signed_in_user(committing_client):
    tokens = sign_up(committing_client).json()

    grant_moderator(committing_client.app.state.context.settings.database_url, EMAIL.upper())

    assert get_user_profile(committing_client, tokens).json()["role"] == "moderator"


@pytest.mark.parametrize(("email", "expected"), [(EMAIL, "has no account"), ("user", "@-sign")])
def test_grant_moderator_fails_and_names_the_cause(database_url, email, expected):
    result = grant_moderator(database_url, email)

    assert result.exit_code == 1
    [line] = result.stderr.splitlines()
    assert expected in line
