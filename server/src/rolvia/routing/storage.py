"""Stores graphs under DATA_DIRECTORY. API processes share the active one through memory maps."""

import mmap
import os
import shutil
import time
from collections.abc import Iterator
from contextlib import contextmanager
from functools import lru_cache
from pathlib import Path
from typing import BinaryIO

import numpy as np
from pydantic import TypeAdapter

from rolvia.routing.attributes import Attributes
from rolvia.routing.graph import Graph, GraphArrays

# A server ignores graphs of another version, so an upgrade that changes it needs a new import.
FORMAT_VERSION = 2

GRAPHS_DIRECTORY_NAME = "routing"
POINTER_FILE_NAME = f"active-v{FORMAT_VERSION}"
ATTRIBUTES_FILE_NAME = "attributes.json"

_attribute_table_adapter = TypeAdapter(list[Attributes])


@contextmanager
def _create_synced_file(path: Path) -> Iterator[BinaryIO]:
    with path.open("wb") as file:
        yield file
        file.flush()
        os.fsync(file.fileno())


def write_graph(graph: Graph, data_directory: Path) -> Path:
    """Write graph to a new directory, which is not served until activate_graph."""
    graph_directory = data_directory / GRAPHS_DIRECTORY_NAME / str(time.time_ns())
    graph_directory.mkdir(parents=True)
    for name, array in graph.arrays._asdict().items():
        with _create_synced_file(graph_directory / f"{name}.npy") as file:
            np.save(file, np.ascontiguousarray(array))
    with _create_synced_file(graph_directory / ATTRIBUTES_FILE_NAME) as file:
        file.write(_attribute_table_adapter.dump_json(list(graph.attribute_table)))
    return graph_directory


def _read_active_name(graphs_directory: Path) -> str | None:
    try:
        return (graphs_directory / POINTER_FILE_NAME).read_bytes().decode()
    except FileNotFoundError:
        return None


def activate_graph(graph_directory: Path) -> None:
    """Atomically make graph_directory the graph that servers use, and delete older ones."""
    graphs_directory = graph_directory.parent
    previous_name = _read_active_name(graphs_directory)
    staged_pointer = graph_directory / POINTER_FILE_NAME
    with _create_synced_file(staged_pointer) as file:
        file.write(graph_directory.name.encode())
    staged_pointer.replace(graphs_directory / POINTER_FILE_NAME)

    # The previous graph stays, because a server can be about to open it.
    for path in graphs_directory.iterdir():
        if path.is_dir() and path.name < graph_directory.name and path.name != previous_name:
            shutil.rmtree(path)


@lru_cache(maxsize=1)
def load_graph(graph_directory: Path) -> Graph:
    # asarray keeps the mapping and drops the np.memmap subclass, whose indexing is slower.
    arrays = [
        np.asarray(np.load(graph_directory / f"{name}.npy", mmap_mode="r"))
        for name in GraphArrays._fields
    ]
    attributes_json = (graph_directory / ATTRIBUTES_FILE_NAME).read_bytes()
    return Graph(GraphArrays(*arrays), _attribute_table_adapter.validate_json(attributes_json))


def preload_graph_pages(graph: Graph) -> None:
    """Read one byte of each mapped page, so that no search waits for the disk."""
    for array in graph.arrays:
        np.frombuffer(array, np.uint8)[:: mmap.PAGESIZE].sum()


def load_active_graph(data_directory: Path) -> Graph | None:
    """Return None before the first import. Each call reads the pointer file again."""
    graphs_directory = data_directory / GRAPHS_DIRECTORY_NAME
    name = _read_active_name(graphs_directory)
    return load_graph(graphs_directory / name) if name else None
