"""Popular real decks and their observed results. `deck_lists.json` credits the sources."""

import json
from pathlib import Path

import numpy as np

from dev.simulator.card_table import get_card_indexes

_decks = json.loads(Path(__file__).with_name("deck_lists.json").read_bytes())["decks"]

# One row of 8 card indexes per deck, the usual evolutions first.
DECK_LISTS = np.array([get_card_indexes(deck["cards"]) for deck in _decks])
RANKED_BATTLES, RANKED_WINS = np.array([deck.get("ranked", (0, 0)) for deck in _decks]).T
LADDER_BATTLES, LADDER_WINS = np.array([deck.get("ladder", (0, 0)) for deck in _decks]).T
