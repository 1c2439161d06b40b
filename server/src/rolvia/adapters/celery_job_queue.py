from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError
from pydantic import PositiveInt, SecretStr

from rolvia.errors import ServiceUnavailableError
from rolvia.services import Job
from rolvia.settings import EnvironmentSettings

RUN_JOB_TASK = "rolvia.run_job"
BROKER_TIMEOUT_S = 1
# Each sweep enqueues every due row again. Expiry bounds the backlog during a long outage.
MESSAGE_LIFETIME_S = 300


class CelerySettings(EnvironmentSettings):
    redis_url: SecretStr
    sweep_interval_s: PositiveInt = 30


def create_celery_app(settings: CelerySettings) -> Celery:
    return Celery("rolvia", broker=settings.redis_url.get_secret_value(), set_as_current=False)


class CeleryJobQueue:
    """Publishes to the queue named job.name, so that a worker can be reserved for one job."""

    def __init__(self, settings: CelerySettings) -> None:
        self._app = create_celery_app(settings)
        # No retries: a request waits for enqueue_job, and the sweep recovers a lost message.
        self._app.conf.update(
            task_publish_retry=False,
            broker_transport_options={
                "max_retries": 0,
                "socket_connect_timeout": BROKER_TIMEOUT_S,
                "socket_timeout": BROKER_TIMEOUT_S,
            },
        )

    def enqueue_job(self, job: Job, row_id: UUID) -> None:
        try:
            self._app.send_task(
                RUN_JOB_TASK,
                args=(job.name, str(row_id)),
                queue=job.name,
                expires=MESSAGE_LIFETIME_S,
            )
        except OperationalError as error:
            detail = f"job {job.name} could not be published to Redis"
            raise ServiceUnavailableError("broker_unavailable", detail) from error
