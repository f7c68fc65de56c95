"""Copies and gold per upgrade. Levels are in-game levels."""

from pydantic import TypeAdapter

from deckhand.cards.catalog import DATA_DIRECTORY
from deckhand.cards.schemas import UpgradeCost
from deckhand.game_api.card_payloads import Rarity

COST_BY_RARITY_AND_LEVEL = TypeAdapter(dict[Rarity, dict[int, UpgradeCost]]).validate_json(
    (DATA_DIRECTORY / "upgrade_costs.json").read_bytes()
)


def get_upgrade_cost(rarity: Rarity, level: int) -> UpgradeCost | None:
    """Return the cost from `level` to the next one, or `None` at the maximum level."""
    return COST_BY_RARITY_AND_LEVEL[rarity].get(level)
