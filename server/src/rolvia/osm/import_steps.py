"""The steps of an import, for progress reports."""

from collections.abc import Callable
from enum import StrEnum


class ImportStep(StrEnum):
    """Members are in order of execution."""

    VALIDATE_FILE = "Checking the file"
    BUILD_GRAPH = "Building the routing graph"
    READ_GEOMETRY = "Reading geometry"
    READ_PLACES = "Reading places"
    READ_BUILDINGS = "Reading buildings"
    READ_ENTRANCES = "Reading entrances"
    READ_ADDRESSES = "Reading addresses"
    WRITE_PLACES = "Writing places"
    WRITE_ADDRESSES = "Writing addresses"
    ANALYZE_TABLES = "Updating table statistics"


StepReporter = Callable[[ImportStep], None]
