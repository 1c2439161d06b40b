"""Runs real servers and workers for the adapter tests."""

import socket
import subprocess
import time
from contextlib import contextmanager

LOOPBACK_HOST = "127.0.0.1"


def wait_until(condition, timeout_s=60):
    deadline = time.monotonic() + timeout_s
    while not condition():
        assert time.monotonic() < deadline, f"condition is still false after {timeout_s} s"
        time.sleep(0.05)


def is_port_open(port):
    with socket.socket() as client_socket:
        return client_socket.connect_ex((LOOPBACK_HOST, port)) == 0


@contextmanager
def run_process(arguments, **options):
    with subprocess.Popen(arguments, **options) as process:
        try:
            yield
        finally:
            process.terminate()


@contextmanager
def run_redis_server(port):
    with run_process(["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""]):
        wait_until(lambda: is_port_open(port))
        yield
