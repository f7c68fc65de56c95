"""Maps exceptions to `{code, message}` responses."""

from collections.abc import Mapping
from http import HTTPStatus

import psycopg
import redis.exceptions
import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from deckhand.schemas import ErrorResponse

logger = structlog.get_logger()


class ApiError(Exception):
    """An expected failure. The app selects its text by `code`; `message` is for developers."""

    def __init__(
        self, status_code: int, code: str, message: str, *, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.headers = headers

    def to_response(self) -> JSONResponse:
        body = ErrorResponse(code=self.code, message=self.message)
        return JSONResponse(body.model_dump(), self.status_code, self.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return error.to_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return ApiError(error.status_code, code, error.detail, headers=error.headers).to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The rejected value is omitted because it can be a password.
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        return ApiError(422, "invalid_request", f"{location}: {first_error['msg']}").to_response()

    @app.exception_handler(psycopg.OperationalError)
    @app.exception_handler(sqlalchemy.exc.OperationalError)
    @app.exception_handler(sqlalchemy.exc.TimeoutError)
    @app.exception_handler(redis.exceptions.ConnectionError)
    @app.exception_handler(redis.exceptions.TimeoutError)
    async def handle_storage_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("storage_unavailable", error=repr(error))
        message = "PostgreSQL or Redis is unavailable."
        return ApiError(503, "storage_unavailable", message).to_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return ApiError(500, "internal_error", "Unexpected server error.").to_response()
