from fastapi import FastAPI

from deckhand.resources import Resources


def mount_war_socket(app: FastAPI, resources: Resources) -> None:
    """Mount the Socket.IO server at `/socket.io`."""
