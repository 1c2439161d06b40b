"""A WebAuthn authenticator with one discoverable ES256 credential."""

import json
import secrets
from hashlib import sha256

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40


class SoftwareAuthenticator:
    def __init__(self):
        self.origin = "https://rolvia.test"
        self.rp_id = "rolvia.test"
        self.flags = USER_PRESENT | USER_VERIFIED
        self.credential_id = secrets.token_bytes(16)
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        # Synced passkeys always report 0.
        self.sign_count = 0
        self.user_handle = None

    def create_credential(self, options):
        self.user_handle = options["user"]["id"]
        point = self.private_key.public_key().public_numbers()
        # COSE labels: key type EC2, algorithm ES256, curve P-256, x, y.
        public_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        authenticator_data = (
            self._build_authenticator_data(self.flags | HAS_CREDENTIAL_DATA)
            + bytes(16)  # AAGUID
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + encode_cbor(public_key)
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self._build_credential(
            clientDataJSON=self._build_client_data("webauthn.create", options),
            attestationObject=encode_cbor(attestation),
        )

    def get_assertion(self, options):
        client_data = self._build_client_data("webauthn.get", options)
        authenticator_data = self._build_authenticator_data(self.flags)
        signed_data = authenticator_data + sha256(client_data).digest()
        credential = self._build_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256())),
        )
        credential["response"]["userHandle"] = self.user_handle
        return credential

    def _build_authenticator_data(self, flags):
        return sha256(self.rp_id.encode()).digest() + bytes([flags]) + self.sign_count.to_bytes(4)

    def _build_client_data(self, ceremony_type, options):
        values = {"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(values).encode()

    def _build_credential(self, **response):
        return {
            "id": bytes_to_base64url(self.credential_id),
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }


def register_passkey(client, headers, authenticator, **fields):
    options = client.post("/me/passkeys/options", headers=headers).json()
    body = {"credential": authenticator.create_credential(options), **fields}
    return client.post("/me/passkeys", json=body, headers=headers)


def create_assertion(client, authenticator):
    return authenticator.get_assertion(client.post("/auth/passkey/options").json())


def log_in_with_passkey(client, authenticator):
    return client.post("/auth/passkey", json=create_assertion(client, authenticator))
