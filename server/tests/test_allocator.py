import platform
import subprocess
import sys

import pytest

# malloc_stats(3) prints one section for each arena.
SCRIPT = """
import ctypes
from threading import Thread

from rolvia.allocator import limit_malloc_arenas

limit_malloc_arenas()
thread = Thread(target=bytearray, args=[10_000])
thread.start()
thread.join()
ctypes.CDLL(None).malloc_stats()
"""


@pytest.mark.skipif(platform.libc_ver()[0] != "glibc", reason="requires glibc")
def test_new_thread_allocates_from_the_main_arena():
    result = subprocess.run([sys.executable, "-c", SCRIPT], capture_output=True, check=True)

    assert result.stderr.count(b"Arena") == 1
