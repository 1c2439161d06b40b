"""Run these tests with `npm run test:faults`. They share one deployment."""

import shutil
from contextlib import ExitStack

import pytest

from fault_tests.deployment import Deployment
from fault_tests.processes import TIMEOUT_S
from fault_tests.reads import fetch_reads

pytest_plugins = ["fault_tests.workload"]


@pytest.fixture(scope="session")
def deployment(tmp_path_factory):
    for program in ("pg_config", "redis-server", "rclone"):
        if shutil.which(program) is None:
            pytest.exit(f"{program} is not on PATH; see docs/operations.md")
    with ExitStack() as stack:
        deployment = Deployment(tmp_path_factory.mktemp("deployment"), stack)
        deployment.start_processes(stack)
        # The first route of a process compiles the search.
        fetch_reads(deployment, TIMEOUT_S)
        yield deployment


@pytest.fixture(autouse=True)
def assert_no_process_exited(deployment):
    yield
    for process in deployment.product_processes:
        assert process.is_running(), f"the process exited; see {process.log_path}"
