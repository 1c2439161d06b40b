"""The processes of docs/operations.md, started through the product's entry points."""

import json
import os
import secrets
import subprocess
from contextlib import contextmanager
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg
from pydantic import SecretStr

from dev.fake_osm.server import create_fake_osm_app, create_osm_settings, serve_on_loopback
from dev.fake_osm.state import FakeOsm
from dev.seed_data import write_seed_extract
from dev.smtp_sink import find_free_port, run_smtp_sink
from fault_tests.backing_services import prepare_object_storage, prepare_postgresql, prepare_redis
from fault_tests.processes import TIMEOUT_S, ManagedProcess
from tests.adapters.processes import LOOPBACK_HOST, is_port_open, wait_until

API_COMMAND = ["uvicorn", "--factory", "rolvia.main:create_production_app", "--ws-max-size=1024"]
CELERY_COMMAND = ["celery", "--app=rolvia.worker"]
WORKER_COMMAND = [*CELERY_COMMAND, "worker", "--without-gossip", "--without-mingle"]


class Deployment:
    """Everything runs until stack exits. Each process has a log in output_directory."""

    def __init__(self, output_directory, stack):
        self.output_directory = output_directory
        self.bucket_directory = output_directory / "buckets" / "rolvia"
        self.mail_directory = output_directory / "mail"
        self.extract_path = output_directory / "seed_data.osm"
        api_ports = [find_free_port(), find_free_port()]
        self.api_urls = [f"http://{LOOPBACK_HOST}:{port}" for port in api_ports]
        self.osm = FakeOsm(f"{self.api_urls[0]}/osm/callback")

        self.postgresql, database_settings = prepare_postgresql(
            Path(stack.enter_context(TemporaryDirectory())), output_directory / "postgresql.log"
        )
        self.redis, redis_settings = prepare_redis(output_directory / "redis.log")
        self.object_storage, storage_settings = prepare_object_storage(
            self.bucket_directory, output_directory / "object_storage.log"
        )
        self.settings = {
            "DATA_DIRECTORY": str(output_directory / "data"),
            "SECRET_KEY": secrets.token_hex(),
            "SWEEP_INTERVAL_S": "3",
            **database_settings | redis_settings | storage_settings,
            **self._start_smtp_sink(stack) | self._start_fake_osm(stack),
        }
        self.apis = [self._create_api(index, port) for index, port in enumerate(api_ports)]
        worker_command = [*WORKER_COMMAND, "--concurrency=2", "--loglevel=INFO"]
        self.workers = [self.create_process(f"worker{index}", worker_command) for index in (0, 1)]
        self.mail_worker = self.create_process(
            "mail_worker", [*WORKER_COMMAND, "--concurrency=1", "--queues=send_reset_code"]
        )
        self.beat = self.create_process("beat", [*CELERY_COMMAND, "beat"])
        self.product_processes = [*self.apis, *self.workers, self.mail_worker, self.beat]

    def start_processes(self, stack):
        self._start_all([self.postgresql, self.redis, self.object_storage], stack)
        self.run_command("migrate")
        write_seed_extract(self.extract_path)
        self.run_command("import-osm", self.extract_path)
        self._start_all(self.product_processes, stack)

    def create_process(self, name, arguments, is_ready=lambda: True):
        """name is also the process's application_name in PostgreSQL."""
        return ManagedProcess(
            arguments,
            self.output_directory / f"{name}.log",
            is_ready,
            cwd=self.output_directory,
            env=os.environ | self.settings | {"PGAPPNAME": name},
        )

    def run_command(self, *arguments):
        subprocess.run(["rolvia", *arguments], env=os.environ | self.settings, check=True)

    def fetch_rows(self, query, *parameters):
        with psycopg.connect(self.settings["DATABASE_URL"]) as connection:
            return connection.execute(query, parameters).fetchall()

    def count_mails(self, recipient):
        messages = [json.loads(path.read_text()) for path in self.mail_directory.glob("*.json")]
        return sum(message["recipients"] == [recipient] for message in messages)

    @contextmanager
    def block_write(self, name_pattern, table_name, trigger=lambda: None):
        """Enter once a process whose name is LIKE name_pattern waits to write to table_name."""
        query = """
            SELECT 1 FROM pg_locks JOIN pg_stat_activity USING (pid)
            WHERE NOT granted AND application_name LIKE %s AND relation = %s::regclass
        """
        connection = psycopg.connect(self.settings["DATABASE_URL"])
        try:
            connection.execute(f"LOCK TABLE {table_name} IN SHARE MODE")
            trigger()
            wait_until(lambda: self.fetch_rows(query, name_pattern, table_name), TIMEOUT_S)
            yield
        finally:
            # Without a commit, which would fail after a restart of PostgreSQL.
            connection.close()

    def _create_api(self, index, port):
        arguments = [*API_COMMAND, f"--host={LOOPBACK_HOST}", f"--port={port}"]
        return self.create_process(f"api{index}", arguments, partial(is_port_open, port))

    def _start_all(self, processes, stack):
        for process in processes:
            stack.callback(process.kill_process)
            process.start_process()
        for process in processes:
            process.wait_until_ready()

    def _start_smtp_sink(self, stack):
        return {
            "SMTP_HOST": LOOPBACK_HOST,
            "SMTP_PORT": str(stack.enter_context(run_smtp_sink(self.mail_directory))),
            "SMTP_SECURITY": "none",
            "SMTP_USERNAME": "",
            "SMTP_SENDER": "no-reply@rolvia.test",
        }

    def _start_fake_osm(self, stack):
        url = stack.enter_context(serve_on_loopback(create_fake_osm_app(self.osm)))
        return {
            name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else value
            for name, value in create_osm_settings(self.osm, url).items()
        }
