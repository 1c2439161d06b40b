import socket
from contextlib import suppress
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


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def disconnected_job_queue(port):
    """A job queue whose Redis server stopped after the first job."""
    job_queue = create_job_queue(port)
    with run_redis_server(port):
        job_queue.enqueue_job(SEND_RESET_CODE_JOB, uuid4())
    return job_queue


def test_enqueue_job_raises_while_redis_is_down(disconnected_job_queue):
    with pytest.raises(ServiceUnavailableError):
        disconnected_job_queue.enqueue_job(SEND_RESET_CODE_JOB, uuid4())


def test_enqueue_job_reconnects_after_a_failure(disconnected_job_queue, port):
    with suppress(ServiceUnavailableError):
        disconnected_job_queue.enqueue_job(SEND_RESET_CODE_JOB, uuid4())

    with run_redis_server(port), Redis(LOOPBACK_HOST, port) as redis:
        disconnected_job_queue.enqueue_job(SEND_RESET_CODE_JOB, uuid4())

        assert redis.llen(SEND_RESET_CODE_JOB.name) == 1


def test_enqueue_job_raises_when_redis_does_not_respond():
    with socket.create_server((LOOPBACK_HOST, 0)) as unresponsive_server:
        job_queue = create_job_queue(unresponsive_server.getsockname()[1])

        with pytest.raises(ServiceUnavailableError):
            job_queue.enqueue_job(SEND_RESET_CODE_JOB, uuid4())
