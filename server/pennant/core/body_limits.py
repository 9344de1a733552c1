"""Refuses an oversized request body before it is buffered."""

from fastapi import params, status
from fastapi.routing import APIRoute
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BYTES = 1024 * 1024
MAX_UPLOAD_BYTES = 25 * 1024 * 1024
# Allows for the boundaries and text fields that accompany a file of the maximum size.
MULTIPART_OVERHEAD_BYTES = 64 * 1024


class BodyTooLargeError(HTTPException):
    """FastAPI turns any exception but an HTTPException into a 400 while it reads a body."""

    def __init__(self, max_bytes: int) -> None:
        super().__init__(
            status.HTTP_413_CONTENT_TOO_LARGE, f"the request body exceeds {max_bytes} bytes"
        )


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            # The route is known here, because its handler is what reads the body.
            max_bytes = _get_max_bytes(scope)
            if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
                raise BodyTooLargeError(max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise BodyTooLargeError(max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def _get_max_bytes(scope: Scope) -> int:
    route = scope.get("route")
    body_field = route.body_field if isinstance(route, APIRoute) else None
    if body_field and isinstance(body_field.field_info, params.Form):
        return MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
    return MAX_JSON_BYTES
