"""The external services that an entry point passes to create_app, and the context holding them."""

import logging
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from email.message import EmailMessage
from typing import Annotated, Protocol
from uuid import UUID

from fastapi import Depends
from sqlalchemy import event
from sqlalchemy.orm import Session, sessionmaker
from starlette.requests import HTTPConnection

from rolvia.errors import ServiceUnavailableError
from rolvia.settings import Settings

logger = logging.getLogger(__name__)


class ObjectStorage(Protocol):
    """Each method raises ServiceUnavailableError when the store cannot be reached."""

    def put_object(self, key: str, content: bytes, content_type: str) -> None: ...

    def get_object(self, key: str) -> bytes | None:
        """Return None when key does not exist."""

    def delete_object(self, key: str) -> None:
        """Do nothing when key does not exist."""


class Mailer(Protocol):
    def send_message(self, message: EmailMessage) -> None:
        """Set the From header and send. Raise ServiceUnavailableError when sending fails."""


@dataclass(frozen=True)
class Job:
    """Background work on one database row.

    The row, not the broker, records that work is due. Workers periodically enqueue every id of
    list_due_ids, which retries failures and recovers lost messages, so run must be idempotent.
    """

    name: str
    run: Callable[["AppContext", UUID], None]
    list_due_ids: Callable[[Session], Iterable[UUID]]


class JobQueue(Protocol):
    def enqueue_job(self, job: Job, row_id: UUID) -> None:
        """Raise ServiceUnavailableError when the broker cannot be reached."""


@dataclass(frozen=True)
class Services:
    storage: ObjectStorage
    mailer: Mailer
    job_queue: JobQueue


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    services: Services
    session_factory: sessionmaker[Session]


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


RequestContext = Annotated[AppContext, Depends(get_context)]


def enqueue_after_commit(session: Session, job_queue: JobQueue, job: Job, row_id: UUID) -> None:
    """Enqueue job once session has committed. A broker failure only delays it (see Job)."""

    def enqueue_job(_session: Session) -> None:
        try:
            job_queue.enqueue_job(job, row_id)
        except ServiceUnavailableError:
            logger.warning("job %s was not enqueued: the broker is unavailable", job.name)

    event.listen(session, "after_commit", enqueue_job, once=True)
