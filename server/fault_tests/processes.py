"""Child processes that a test can kill, suspend and start again."""

import os
import signal
import subprocess
from contextlib import contextmanager

from tests.adapters.processes import wait_until

# Only a failing test waits this long.
TIMEOUT_S = 300


class ManagedProcess:
    """Leads a process group, so that a signal also reaches the children that it forks."""

    def __init__(self, arguments, log_path, is_ready, *, kill_signal=signal.SIGKILL, **options):
        self.arguments = arguments
        self.log_path = log_path
        self.is_ready = is_ready
        self.kill_signal = kill_signal
        self.options = options
        self.process = None

    def is_running(self):
        return self.process is not None and self.process.poll() is None

    def start_process(self):
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(
                self.arguments, stdout=log, stderr=log, process_group=0, **self.options
            )

    def wait_until_ready(self):
        wait_until(lambda: not self.is_running() or self.is_ready(), TIMEOUT_S)
        assert self.is_running(), f"the process exited; see {self.log_path}"

    def kill_process(self, signal_number=None):
        if self.is_running():
            os.killpg(self.process.pid, signal_number or self.kill_signal)
            self.process.wait()

    @contextmanager
    def simulate_crash(self, signal_number=None):
        """Kill the process, and start it again on exit, as its supervisor would."""
        self.kill_process(signal_number)
        try:
            yield
        finally:
            self.start_process()
            self.wait_until_ready()

    @contextmanager
    def simulate_hang(self):
        """The process keeps its sockets open and answers nothing."""
        os.killpg(self.process.pid, signal.SIGSTOP)
        try:
            yield
        finally:
            os.killpg(self.process.pid, signal.SIGCONT)
