"""Keeps personal data out of the logs."""

import logging


def redact_access_record(record: logging.LogRecord) -> bool:
    """Remove the client address, and the query string with its coordinates and profile values."""
    if isinstance(record.args, tuple):
        _client_address, method, target, http_version, status_code = record.args
        record.args = ("-", method, str(target).partition("?")[0], http_version, status_code)
    return True


def redact_websocket_record(record: logging.LogRecord) -> bool:
    """Remove the same values from a WebSocket handshake, which uvicorn logs as uvicorn.error."""
    if str(record.msg).startswith('%s - "WebSocket %s"') and isinstance(record.args, tuple):
        _client_address, target, *other_arguments = record.args
        record.args = ("-", str(target).partition("?")[0], *other_arguments)
    return True


def install_log_filters() -> None:
    logging.getLogger("uvicorn.access").addFilter(redact_access_record)
    logging.getLogger("uvicorn.error").addFilter(redact_websocket_record)
    # At INFO, httpx logs each URL, and a request to OSM can hold a contributor's position.
    logging.getLogger("httpx").setLevel(logging.WARNING)
