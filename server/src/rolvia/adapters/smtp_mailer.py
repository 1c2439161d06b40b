import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal

import aiosmtplib
from pydantic import SecretStr

from rolvia.errors import ServiceUnavailableError
from rolvia.settings import EnvironmentSettings

SMTP_TIMEOUT_S = 15


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        message["From"] = settings.smtp_sender
        # Large providers reject a message without these two headers.
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        try:
            asyncio.run(
                aiosmtplib.send(
                    message,
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=settings.smtp_password.get_secret_value(),
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                    timeout=SMTP_TIMEOUT_S,
                )
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # Only the type: the server's reply can quote the recipient, and detail is logged.
            detail = f"the SMTP delivery failed with {type(error).__name__}"
            raise ServiceUnavailableError("mail_unavailable", detail) from None
