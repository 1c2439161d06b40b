"""Classifies the error responses of both OSM implementations, the website and CGImap."""

from datetime import timedelta

import httpx

DEFAULT_RETRY_AFTER = timedelta(minutes=15)
MAX_RETRY_AFTER_S = 86_400
MAX_MESSAGE_LENGTH = 200


class OsmApiError(Exception):
    """OSM refused a request. Unless a subclass says otherwise, repeating it does not help."""


class TokenRejectedError(OsmApiError):
    pass


class AccountRestrictedError(OsmApiError):
    pass


class ResourceNotFoundError(OsmApiError):
    pass


class ElementDeletedError(OsmApiError):
    pass


class MissingReferenceError(OsmApiError):
    pass


class TemporaryOsmError(OsmApiError):
    """A later attempt can succeed. The failed request may have been applied."""


class VersionMismatchError(TemporaryOsmError):
    pass


class ChangesetClosedError(TemporaryOsmError):
    pass


class RateLimitedError(TemporaryOsmError):
    def __init__(self, message: str, retry_after: timedelta) -> None:
        super().__init__(message)
        self.retry_after = retry_after


# The first row whose status code matches, and whose text the body contains, applies.
_ERROR_CLASSES = (
    (400, "read only mode", TemporaryOsmError),
    (401, "", TokenRejectedError),
    (403, "", AccountRestrictedError),
    (404, "", ResourceNotFoundError),
    (408, "", TemporaryOsmError),
    (409, "Version mismatch", VersionMismatchError),
    (409, "was closed at", ChangesetClosedError),
    (409, "is currently locked", TemporaryOsmError),
    (410, "", ElementDeletedError),
    (412, "", MissingReferenceError),
)


def _parse_retry_after(header: str) -> timedelta:
    if not header.isdecimal():
        return DEFAULT_RETRY_AFTER
    return timedelta(seconds=min(max(int(header), 1), MAX_RETRY_AFTER_S))


def create_response_error(response: httpx.Response) -> OsmApiError:
    text = response.text or response.headers.get("Error", "")
    message = f"OSM answered {response.status_code}: {text[:MAX_MESSAGE_LENGTH]!r}"
    if response.status_code in (429, 509):
        return RateLimitedError(
            message, _parse_retry_after(response.headers.get("Retry-After", ""))
        )
    for status_code, expected_text, error_class in _ERROR_CLASSES:
        if response.status_code == status_code and expected_text in text:
            return error_class(message)
    return TemporaryOsmError(message) if response.is_server_error else OsmApiError(message)
