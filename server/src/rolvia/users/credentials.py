"""The rules for e-mail addresses and passwords, and password hashing."""

import unicodedata
from typing import Annotated

from email_validator import validate_email
from passlib.context import CryptContext
from pydantic import AfterValidator, Field

# OWASP's recommended Argon2id parameters: 19 MiB, 2 iterations, 1 lane.
PASSWORD_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19_456, argon2__rounds=2, argon2__parallelism=1
)


def normalize_email(email: str) -> str:
    """Return email in lower case and without outer spaces. Raise ValueError if it is invalid."""
    validated = validate_email(
        email.strip(),
        check_deliverability=False,
        # Not every SMTP relay can deliver a reset code to a non-ASCII local part.
        allow_smtputf8=False,
        # Accepts the reserved .test domain.
        test_environment=True,
    )
    return f"{validated.local_part}@{validated.ascii_domain}".lower()


EmailAddress = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
Password = Annotated[str, Field(min_length=1, max_length=128, repr=False)]
NewPassword = Annotated[Password, Field(min_length=10)]


def _normalize_password(password: str) -> str:
    # Keyboards differ in whether they send an accented letter as one code point or two.
    return unicodedata.normalize("NFC", password)


def hash_password(password: str) -> str:
    return PASSWORD_CONTEXT.hash(_normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """When password_hash is None, return False after the time that a verification takes."""
    return PASSWORD_CONTEXT.verify(_normalize_password(password), password_hash)
