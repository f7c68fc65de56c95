"""Writes `openapi.json`, from which the app's API types are generated."""

import json

from deckhand.main import app
from deckhand.settings import SERVER_DIRECTORY

(SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(app.openapi(), indent=2) + "\n")
