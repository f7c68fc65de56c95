"""Stands between the server and PostgreSQL or Redis, so that a test can simulate their restart."""

import asyncio
from contextlib import suppress


class TcpRelay:
    def __init__(self, open_upstream):
        self.port = 0
        self._open_upstream = open_upstream
        self._writers = []

    async def start(self):
        """Listen on loopback; after `stop`, on the same port again."""
        self._server = await asyncio.start_server(self._relay_connection, "127.0.0.1", self.port)
        self.port = self._server.sockets[0].getsockname()[1]

    def stop(self):
        """Refuse new connections and drop the open ones."""
        self._server.close()
        while self._writers:
            self._writers.pop().transport.abort()

    async def restart(self):
        self.stop()
        await self.start()

    async def _relay_connection(self, client_reader, client_writer):
        upstream_reader, upstream_writer = await self._open_upstream()
        self._writers += [client_writer, upstream_writer]
        await asyncio.gather(
            copy_stream(client_reader, upstream_writer), copy_stream(upstream_reader, client_writer)
        )


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
    writer.close()
