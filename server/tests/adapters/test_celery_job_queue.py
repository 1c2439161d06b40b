import socket
from uuid import uuid4

import pytest
from redis import Redis

from dev.smtp_sink import find_free_port
from rolvia.adapters.celery_job_queue import CeleryJobQueue, CelerySettings
from rolvia.auth.password_reset import SEND_RESET_CODE_JOB
from rolvia.errors import ServiceUnavailableError
from tests.adapters.processes import LOOPBACK_HOST, run_redis_server


def create_job_queue(port):
    return CeleryJobQueue(CelerySettings(redis_url=f"redis://{LOOPBACK_HOST}:{port}"))


def test_enqueue_job_raises_while_redis_is_down_and_recovers_afterwards():
    port = find_free_port()
    job_queue = create_job_queue(port)
    with run_redis_server(port):
        job_queue.enqueue_job(SEND_RESET_CODE_JOB, uuid4())

    with pytest.raises(ServiceUnavailableError):
        job_queue.enqueue_job(SEND_RESET_CODE_JOB, uuid4())

    with run_redis_server(port), Redis(LOOPBACK_HOST, port) as redis:
        job_queue.enqueue_job(SEND_RESET_CODE_JOB, uuid4())
        assert redis.llen("celery") == 1


def test_enqueue_job_raises_when_redis_does_not_respond():
    with socket.create_server((LOOPBACK_HOST, 0)) as unresponsive_server:
        job_queue = create_job_queue(unresponsive_server.getsockname()[1])

        with pytest.raises(ServiceUnavailableError):
            job_queue.enqueue_job(SEND_RESET_CODE_JOB, uuid4())
