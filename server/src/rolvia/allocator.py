"""Configures the C library's memory allocator."""

import ctypes
import platform

# A parameter of mallopt(3), from glibc's malloc.h.
M_ARENA_MAX = -8


def limit_malloc_arenas() -> None:
    """Make the threads that start after this call share one heap, as MALLOC_ARENA_MAX=1 does.

    By default glibc creates up to 8 arenas for each core, and each retains the memory of its
    largest request, such as a photo upload. The GIL already serialises most allocations.
    """
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL(None).mallopt(M_ARENA_MAX, 1)
