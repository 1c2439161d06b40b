"""What create_fixture.py and the tests share. The constants must stay valid for old fixtures."""

from pathlib import Path

from cryptography.hazmat.primitives.asymmetric import ec

from tests.auth.software_authenticator import SoftwareAuthenticator

# It has one directory for each release.
FIXTURES_DIRECTORY = Path(__file__).parent / "data"
DUMP_FILE_NAME = "database.sql.gz"
OBJECTS_DIRECTORY_NAME = "objects"
EXPECTED_FILE_NAME = "expected.json"

FIXTURE_SETTINGS = {
    "secret_key": "release-fixture-key-of-at-least-32-characters",
    "passkey_domain": "rolvia.test",
}
CREDENTIALS = {"email": "contributor@example.org", "password": "release fixture password"}


def create_fixed_authenticator():
    authenticator = SoftwareAuthenticator()
    authenticator.credential_id = b"release-fixture-"
    authenticator.private_key = ec.derive_private_key(1_000_003, ec.SECP256R1())
    return authenticator
