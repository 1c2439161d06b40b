import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult

from dev.smtp_sink import find_free_port
from rolvia.adapters.smtp_mailer import SmtpMailer, SmtpSettings
from rolvia.auth.reset_mail import build_reset_message
from rolvia.errors import ServiceUnavailableError
from tests.adapters.processes import LOOPBACK_HOST
from tests.adapters.smtp_server import REJECTED_RECIPIENT, run_smtp_server

SENDER = "Rolvia <no-reply@rolvia.test>"


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context with a self-signed certificate that SSL_CERT_FILE makes clients trust."""
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
        f" -subj /CN=smtp -addext subjectAltName=IP:{LOOPBACK_HOST}"
    )
    subprocess.run(command.split(), cwd=tmp_path, check=True)
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")
    return context


def send_message(port, recipient="user@example.org", **overrides):
    settings = SmtpSettings(
        smtp_host=LOOPBACK_HOST, smtp_port=port, smtp_sender=SENDER, **overrides
    )
    SmtpMailer(settings).send_message(build_reset_message(recipient, "fr", "12345678", 15))


def authenticate_client(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"rolvia", b"smtp-password"), handled=False)


def test_send_message_preserves_non_ascii_text():
    with run_smtp_server() as (port, messages):
        send_message(port, smtp_security="none")

    assert "réinitialiser" in messages[0]["Subject"]
    assert "clés d’accès" in messages[0].get_content()


def test_send_message_adds_the_origin_headers():
    with run_smtp_server() as (port, messages):
        send_message(port, smtp_security="none")

    assert messages[0]["From"] == SENDER
    assert messages[0]["Message-ID"].endswith("@rolvia.test>")
    assert messages[0]["Date"].datetime is not None


def test_send_message_authenticates_after_starttls(tls_context):
    server = run_smtp_server(
        tls_context=tls_context, auth_required=True, authenticator=authenticate_client
    )
    with server as (port, messages):
        send_message(port, smtp_username="rolvia", smtp_password="smtp-password")

    assert len(messages) == 1


def test_send_message_supports_implicit_tls(tls_context):
    with run_smtp_server(ssl_context=tls_context) as (port, messages):
        send_message(port, smtp_security="tls")

    assert len(messages) == 1


def test_send_message_requires_starttls_by_default():
    with run_smtp_server() as (port, _messages), pytest.raises(ServiceUnavailableError):
        send_message(port)


def test_send_message_raises_when_the_server_is_down():
    with pytest.raises(ServiceUnavailableError, match="SMTPConnectError"):
        send_message(find_free_port())


def test_send_message_omits_the_recipient_from_its_error():
    with run_smtp_server() as (port, _messages), pytest.raises(ServiceUnavailableError) as error:
        send_message(port, REJECTED_RECIPIENT, smtp_security="none")

    assert error.value.detail == "the SMTP delivery failed with SMTPDataError"
