"""Answers the server's outbound HTTP requests, so that no test reaches a network."""

import inspect

import httpx


class HttpStub:
    """Responses by decoded URL path, such as `/players/#2PP`. Any other path gives 404."""

    def __init__(self):
        self.requests = []
        self._handler_by_path = {}
        self.transport = httpx.MockTransport(self._handle_request)

    def add_json(self, path, body, *, status_code=200, headers=None):
        self.add_handler(path, lambda _: httpx.Response(status_code, json=body, headers=headers))

    def add_handler(self, path, handler):
        self._handler_by_path[path] = handler

    def count_requests(self, path):
        return sum(request.url.path == path for request in self.requests)

    async def _handle_request(self, request):
        self.requests.append(request)
        handler = self._handler_by_path.get(request.url.path)
        if handler is None:
            return httpx.Response(404, json={"reason": "notFound"})
        response = handler(request)
        return await response if inspect.isawaitable(response) else response
