"""The binary record of one side of a stored battle.

A refresh reads millions of rows. Fixed-width records go from PostgreSQL into a NumPy array
without a Python object per row.
"""

import struct

import numpy as np

from deckhand.cards.deck import DECK_SIZE

UNKNOWN_TOWER_TROOP_ID = 0
UNKNOWN_TROPHIES = -1

# `SIDE_STRUCT` writes the layout that `SIDE_DTYPE` reads. Changing it needs a data migration.
SIDE_STRUCT = struct.Struct(f"<{DECK_SIZE}i{DECK_SIZE}B{DECK_SIZE}BiifB")
SIDE_DTYPE = np.dtype(
    [
        # In slot order, as are `levels` and `forms`.
        ("card_ids", "<i4", (DECK_SIZE,)),
        ("levels", "u1", (DECK_SIZE,)),
        # 0, `EVOLUTION_BIT` or `HERO_BIT`.
        ("forms", "u1", (DECK_SIZE,)),
        ("tower_troop_id", "<i4"),
        ("trophies", "<i4"),
        # NaN when the game API did not report it.
        ("elixir_leaked", "<f4"),
        ("crowns", "u1"),
    ]
)
