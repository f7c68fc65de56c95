"""Prints the bundled catalog merged with the game API's card list, for `npm run sync:cards`."""

import sys

from deckhand.cards.catalog import get_bundled_catalog
from deckhand.cards.merging import merge_game_catalog
from deckhand.console import run_command
from deckhand.errors import ApiError
from deckhand.game_api.client import create_background_game_api
from deckhand.logs import configure_logging

configure_logging()
try:
    fetched = run_command(lambda resources: create_background_game_api(resources).fetch_catalog())
except ApiError as error:
    sys.exit(f"Error: {error.message}")
if fetched.is_stale:
    sys.exit("Error: the game API is unavailable; only an expired card list is cached.")
print(merge_game_catalog(get_bundled_catalog().card_list, fetched.value).model_dump_json(indent=2))
