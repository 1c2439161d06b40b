"""The test logins. They are JSON because the Playwright tests and the bundle check read them."""

import json
from contextlib import suppress
from pathlib import Path

from sqlalchemy.orm import Session

from rolvia.errors import ConflictError
from rolvia.users.models import UserRole
from rolvia.users.service import create_user

TEST_LOGINS = json.loads(Path(__file__).with_suffix(".json").read_text())


def create_test_users(session: Session) -> None:
    for email, role in TEST_LOGINS["roles"].items():
        with suppress(ConflictError):
            create_user(session, email, TEST_LOGINS["password"], UserRole(role))


def format_test_logins() -> str:
    emails = ", ".join(TEST_LOGINS["roles"])
    return f"Test logins, with the password {TEST_LOGINS['password']}:\n  {emails}"
