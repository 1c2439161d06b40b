"""Runs rolvia.worker as a Celery process, between a Redis server and an SMTP server."""

import os
import sys
from uuid import uuid4

import pytest
from redis import Redis

from dev.smtp_sink import find_free_port
from rolvia.adapters.celery_job_queue import CeleryJobQueue, CelerySettings
from rolvia.auth.password_reset import list_unsent_reset_ids
from rolvia.osm.push.job import PUSH_PLACE_JOB
from tests.adapters.processes import LOOPBACK_HOST, run_process, run_redis_server, wait_until
from tests.adapters.smtp_server import run_smtp_server
from tests.auth.requests import EMAIL, parse_reset_code, reset_password, sign_up

WORKER_COMMAND = [
    sys.executable,
    "-m",
    "celery",
    "--app=rolvia.worker",
    "worker",
    "--concurrency=1",
    "--without-gossip",
    "--without-mingle",
]


@pytest.fixture
def redis_url():
    port = find_free_port()
    with run_redis_server(port):
        yield f"redis://{LOOPBACK_HOST}:{port}"


@pytest.fixture
def run_worker_until_mailed(committing_client, redis_url):
    context = committing_client.app.state.context

    def is_every_code_mailed():
        with context.session_factory() as session:
            return not list(list_unsent_reset_ids(session))

    def run_worker(*arguments):
        with run_smtp_server() as (smtp_port, messages):
            environment = os.environ | {
                "DATABASE_URL": context.settings.database_url,
                "SECRET_KEY": context.settings.secret_key.get_secret_value(),
                "REDIS_URL": redis_url,
                "SWEEP_INTERVAL_S": "1",
                "SMTP_HOST": LOOPBACK_HOST,
                "SMTP_PORT": str(smtp_port),
                "SMTP_SECURITY": "none",
                "SMTP_SENDER": "no-reply@rolvia.test",
                "S3_ENDPOINT_URL": f"http://{LOOPBACK_HOST}:{find_free_port()}",
                "S3_BUCKET": "unused",
                "S3_REGION": "unused",
                "S3_ACCESS_KEY_ID": "unused",
                "S3_SECRET_ACCESS_KEY": "unused",
            }
            with run_process([*WORKER_COMMAND, *arguments], env=environment):
                wait_until(is_every_code_mailed)
        return messages

    return run_worker


@pytest.fixture(autouse=True)
def pending_reset(committing_client):
    sign_up(committing_client)
    committing_client.post("/auth/forgot", json={"email": EMAIL})


def test_worker_runs_an_enqueued_job(
    committing_client, services, redis_url, run_worker_until_mailed
):
    [(job, row_id)] = services.job_queue.pending_jobs
    CeleryJobQueue(CelerySettings(redis_url=redis_url)).enqueue_job(job, row_id)

    [message] = run_worker_until_mailed()

    assert reset_password(committing_client, parse_reset_code(message)).status_code == 200


def test_mail_worker_consumes_no_osm_push(services, redis_url, run_worker_until_mailed):
    job_queue = CeleryJobQueue(CelerySettings(redis_url=redis_url))
    for job, row_id in [(PUSH_PLACE_JOB, uuid4()), *services.job_queue.pending_jobs]:
        job_queue.enqueue_job(job, row_id)

    run_worker_until_mailed("--queues=send_reset_code")

    with Redis.from_url(redis_url) as redis:
        assert redis.llen(PUSH_PLACE_JOB.name) == 1


def test_beat_recovers_a_job_that_never_reached_redis(run_worker_until_mailed, tmp_path):
    [message] = run_worker_until_mailed("--beat", f"--schedule={tmp_path / 'schedule'}")

    assert message["To"] == EMAIL
