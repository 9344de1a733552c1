"""JSON logs with a request id, free of secrets and personal data."""

import logging
import re
import secrets
import time
import traceback
from contextvars import ContextVar

import psycopg
from pythonjsonlogger.core import LogData
from pythonjsonlogger.json import JsonFormatter
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_ID_HEADER = b"x-request-id"
REQUEST_ID_PATTERN = re.compile(rb"[0-9a-fA-F-]{16,36}")

LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "pennant.core.logs.LogFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    # At INFO, uvicorn logs client addresses and raw paths, and httpx logs URLs.
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"pennant": {"level": "INFO"}},
}

logger = logging.getLogger("pennant.request")
current_request_id = ContextVar("request_id", default="")


class LogFormatter(JsonFormatter):
    def __init__(self) -> None:
        super().__init__(
            ["levelname", "name", "message"],
            rename_fields={"levelname": "level", "name": "logger"},
            timestamp=True,
        )

    def add_fields(
        self, log_data: LogData, record: logging.LogRecord, message_dict: LogData
    ) -> None:
        super().add_fields(log_data, record, message_dict)
        if request_id := current_request_id.get():
            log_data["request_id"] = request_id
        if record.exc_info:
            log_data["exc_info"] = _describe_exception_chain(record.exc_info[1])


class RequestLogMiddleware:
    """Logs the route template, never the path or query, which may hold tokens and names."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = _get_forwarded_request_id(scope) or secrets.token_hex(16)
        # Not reset afterwards: the server logs an unhandled exception later, in the same task.
        current_request_id.set(request_id)
        start_time = time.perf_counter()
        status = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = [*message["headers"], (REQUEST_ID_HEADER, request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request",
                extra={
                    "method": scope["method"],
                    "route": scope["route"].path if "route" in scope else None,
                    "status": status,
                    "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
                },
            )


def _get_forwarded_request_id(scope: Scope) -> str | None:
    match = REQUEST_ID_PATTERN.fullmatch(dict(scope["headers"]).get(REQUEST_ID_HEADER, b""))
    return match[0].decode() if match else None


def _describe_exception_chain(error: BaseException | None) -> list[dict[str, object]]:
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return [_describe_exception(error) for error in chain]


def _describe_exception(error: BaseException) -> dict[str, object]:
    """Omits the message, in which libraries quote row values, input and mail recipients."""
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [
            f"{frame.filename}:{frame.lineno} in {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
    }
    match error:
        case psycopg.Error():
            description |= {
                "sqlstate": error.sqlstate,
                "table": error.diag.table_name,
                "constraint": error.diag.constraint_name,
            }
        case OSError():
            description["errno"] = error.errno
        case BaseExceptionGroup():
            description["exceptions"] = [_describe_exception(child) for child in error.exceptions]
    return description
