"""Schedules the build of the routing graph, according to the size of the extract."""

import multiprocessing
import os
import shutil
from collections.abc import Iterator
from concurrent.futures import Future, ProcessPoolExecutor, ThreadPoolExecutor
from contextlib import contextmanager
from pathlib import Path
from threading import Thread

from rolvia.routing.building.builder import build_graph_directory

# Below this size, starting a process takes longer than the build.
MIN_SUBPROCESS_EXTRACT_BYTES = 2_000_000
# Above this size, the build and the caller's work need too much memory to run at the same time.
MAX_CONCURRENT_EXTRACT_BYTES = 250_000_000


def _exit_with_parent_process() -> None:
    """Without this, the worker of a killed import waits for its next task forever."""

    def wait_and_exit() -> None:
        if parent_process := multiprocessing.parent_process():
            parent_process.join()
            os._exit(1)

    Thread(target=wait_and_exit, daemon=True).start()


@contextmanager
def start_graph_build(extract_path: Path, data_directory: Path) -> Iterator[Future[Path]]:
    """Yield the future result of build_graph_directory."""
    size_bytes = extract_path.stat().st_size
    with (
        ThreadPoolExecutor(1)
        if size_bytes < MIN_SUBPROCESS_EXTRACT_BYTES
        # A forked worker would inherit the database connection that holds the import lock.
        else ProcessPoolExecutor(1, multiprocessing.get_context("spawn"), _exit_with_parent_process)
    ) as executor:
        future = executor.submit(build_graph_directory, extract_path, data_directory)
        if size_bytes > MAX_CONCURRENT_EXTRACT_BYTES:
            future.result()
        yield future


def delete_built_graph(future: Future[Path]) -> None:
    """Wait for the build, and delete its directory if it wrote one."""
    if future.exception() is None:
        shutil.rmtree(future.result())
