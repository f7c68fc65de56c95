import pytest
import socketio


@pytest.fixture
async def connect_socket():
    clients = []

    async def connect(url):
        client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        clients.append(client)
        await client.connect(url, transports=["websocket"], wait_timeout=30)
        return client

    yield connect
    for client in clients:
        await client.disconnect()
