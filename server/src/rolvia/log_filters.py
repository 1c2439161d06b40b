"""Keeps personal data out of the logs."""

import logging


def redact_access_record(record: logging.LogRecord) -> bool:
    """Remove the client address, and the query string with its coordinates and profile values."""
    if isinstance(record.args, tuple):
        _client_address, method, target, http_version, status_code = record.args
        record.args = ("-", method, str(target).partition("?")[0], http_version, status_code)
    return True


def install_log_filters() -> None:
    logging.getLogger("uvicorn.access").addFilter(redact_access_record)
    # At INFO, httpx logs each URL, and a request to OSM can hold a contributor's position.
    logging.getLogger("httpx").setLevel(logging.WARNING)
