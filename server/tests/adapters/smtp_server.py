from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.smtp_sink import find_free_port
from tests.adapters.processes import LOOPBACK_HOST

REJECTED_RECIPIENT = "rejected@example.org"


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):
        if REJECTED_RECIPIENT in envelope.rcpt_tos:
            return f"550 {REJECTED_RECIPIENT} does not exist"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(**options):
    """Yield the server's port and the list of the messages that it receives."""
    handler = RecordingHandler()
    controller = Controller(handler, hostname=LOOPBACK_HOST, port=find_free_port(), **options)
    controller.start()
    try:
        yield controller.port, handler.messages
    finally:
        controller.stop()
