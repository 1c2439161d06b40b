"""A loopback SMTP server that prints each message and saves it as a JSON file."""

import json
import socket
import time
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

SMTP_SINK_HOST = "127.0.0.1"


class FileMessageHandler:
    def __init__(self, output_directory: Path) -> None:
        self.output_directory = output_directory

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(preferencelist=("plain",))
        text = body.get_content() if body else ""
        print(f"Mail to {', '.join(envelope.rcpt_tos)}: {message['Subject']}\n{text}", flush=True)

        # Renaming is atomic, so a test that polls for *.json never reads a partial file.
        temporary_path = self.output_directory / f"{time.time_ns()}.tmp"
        temporary_path.write_text(
            json.dumps(
                {"recipients": envelope.rcpt_tos, "subject": message["Subject"], "text": text}
            )
        )
        temporary_path.replace(temporary_path.with_suffix(".json"))
        return "250 OK"


def find_free_port() -> int:
    with socket.create_server((SMTP_SINK_HOST, 0)) as server_socket:
        return int(server_socket.getsockname()[1])


@contextmanager
def run_smtp_sink(output_directory: Path) -> Iterator[int]:
    """Yield the ephemeral port of a sink that writes to output_directory."""
    output_directory.mkdir(parents=True, exist_ok=True)
    # Controller connects to its own port on start, so it cannot take port 0.
    port = find_free_port()
    controller = Controller(
        FileMessageHandler(output_directory),
        hostname=SMTP_SINK_HOST,
        port=port,
        server_hostname="localhost",
        ready_timeout=30,
    )
    controller.start()
    try:
        yield port
    finally:
        controller.stop()
