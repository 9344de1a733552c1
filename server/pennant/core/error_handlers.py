import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from pennant.core.body_limits import BodyTooLargeError
from pennant.core.errors import ApiError, UnauthorizedError
from pennant.core.logs import current_request_id

logger = logging.getLogger(__name__)

MAX_REPORTED_VALIDATION_ERRORS = 20


def build_error_response(
    status_code: int, code: str, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "detail": detail}, status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        headers = {"WWW-Authenticate": "Bearer"} if isinstance(error, UnauthorizedError) else None
        return build_error_response(error.status_code, error.code, error.detail, headers)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(BodyTooLargeError)
    async def handle_oversized_body(request: Request, error: BodyTooLargeError) -> JSONResponse:
        return build_error_response(error.status_code, "payload_too_large", error.detail)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # Input values are omitted because they can be passwords.
        detail = "; ".join(
            f"{'.'.join(map(str, field_error['loc']))}: {field_error['msg']}"
            for field_error in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        )
        return build_error_response(422, "validation_failed", detail)

    @app.exception_handler(OperationalError)
    @app.exception_handler(InterfaceError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.warning("database unavailable: %s", type(error.__cause__ or error).__name__)
        return build_error_response(
            503, "service_unavailable", "the database is unavailable", {"Retry-After": "1"}
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        # This response is sent from outside RequestLogMiddleware, which adds the header to others.
        headers = {"X-Request-ID": current_request_id.get()}
        return build_error_response(500, "internal_error", "unhandled server exception", headers)
