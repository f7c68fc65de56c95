"""Limits the size of request bodies."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Receive, Scope, Send

from deckhand.errors import ApiError

MAX_BODY_BYTES = 64 * 1024


class BodyLimitMiddleware(RequestBodyLimitMiddleware):
    """Refuses an oversized `Content-Length` with `{code, message}`; Starlette sends plain text."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_http = scope["type"] == "http"
        if is_http and int(Headers(scope=scope).get("content-length", 0)) > self.max_body_size:
            message = f"The request body exceeds {self.max_body_size} bytes."
            await ApiError(413, "body_too_large", message).to_response()(scope, receive, send)
        else:
            await super().__call__(scope, receive, send)
