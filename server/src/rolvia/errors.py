"""The errors that services raise, and the handlers that write them as {"code", "detail"}."""

from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from rolvia.schemas import ErrorResponse


class ApiError(Exception):
    status_code: int
    headers: Mapping[str, str] = {}

    def __init__(self, code: str, detail: str, *, field: str | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.field = field


class UnauthorizedError(ApiError):
    status_code = 401
    headers = {"WWW-Authenticate": "Bearer"}


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class ContentTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, detail: str, *, retry_after_s: int) -> None:
        super().__init__("rate_limited", detail)
        self.headers = {"Retry-After": str(retry_after_s)}


class ServiceUnavailableError(ApiError):
    status_code = 503


def create_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        body = ErrorResponse(code=error.code, detail=error.detail, field=error.field)
        return create_error_response(error.status_code, body, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        first_error = error.errors()[0]
        request_part, *path = first_error["loc"]
        field = ".".join(name for name in path if isinstance(name, str)) or None
        detail = f"{field or request_part}: {first_error['msg']}"
        return create_error_response(
            422, ErrorResponse(code="validation_error", detail=detail, field=field)
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), detail=error.detail)
        return create_error_response(error.status_code, body, error.headers)

    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
        detail = f"the database operation failed with {type(error.orig).__name__}"
        return create_error_response(503, ErrorResponse(code="database_unavailable", detail=detail))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        body = ErrorResponse(code="internal_error", detail="unexpected server error")
        return create_error_response(500, body)
