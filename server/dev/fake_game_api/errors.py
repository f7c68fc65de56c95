"""The game API's error responses, and the tags that provoke them."""

import asyncio

from fastapi import Request
from fastapi.responses import JSONResponse

SLOW_TAG = "#LLLLLL"
SLOW_RESPONSE_SECONDS = 15
STATUS_BY_ERROR_TAG = {
    "#222222": 404,
    "#888888": 403,
    "#999999": 429,
    "#PPPPPP": 500,
    "#YYYYYY": 503,
}
REASON_BY_STATUS = {
    400: "badRequest",
    403: "accessDenied",
    404: "notFound",
    429: "requestThrottled",
    500: "unknownException",
    503: "inMaintenance",
}


class FakeApiError(Exception):
    def __init__(self, status_code: int) -> None:
        super().__init__(status_code)
        self.status_code = status_code


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    """Errors without a `status_code` are request validation errors."""
    status_code = getattr(error, "status_code", 400)
    headers = {"Retry-After": "1"} if status_code == 429 else None
    reason = REASON_BY_STATUS.get(status_code, REASON_BY_STATUS[400])
    return JSONResponse({"reason": reason}, status_code, headers)


async def check_request(request: Request) -> None:
    """Accept any bearer token, then fail or stall if the path has an error tag."""
    if not request.headers.get("authorization", "").startswith("Bearer "):
        raise FakeApiError(403)
    tag = request.path_params.get("tag", "")
    if tag in STATUS_BY_ERROR_TAG:
        raise FakeApiError(STATUS_BY_ERROR_TAG[tag])
    if tag == SLOW_TAG:
        await asyncio.sleep(SLOW_RESPONSE_SECONDS)
