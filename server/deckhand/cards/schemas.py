from enum import StrEnum
from typing import Literal

from deckhand.game_api.card_payloads import Rarity
from deckhand.schemas import ApiModel


class CardRole(StrEnum):
    """A card's job in a deck. Roles are model-labelled; the game API has none."""

    WIN_CONDITION = "winCondition"
    # Takes towers in decks that have no `WIN_CONDITION` card.
    SECONDARY_WIN_CONDITION = "secondaryWinCondition"
    AIR_DEFENSE = "airDefense"
    SMALL_SPELL = "smallSpell"
    BIG_SPELL = "bigSpell"
    # Defensive buildings only: X-Bow, Goblin Drill and Elixir Collector do not have this role.
    BUILDING = "building"
    TANK = "tank"
    MINI_TANK = "miniTank"
    TANK_KILLER = "tankKiller"
    SPLASH = "splash"
    SWARM = "swarm"
    CYCLE = "cycle"


class Card(ApiModel):
    """`elixir` is null for Mirror. A newly released card has no `type`, `unlockArena` or roles."""

    id: int
    name: str
    elixir: int | None
    rarity: Rarity
    type: Literal["troop", "building", "spell"] | None
    icon_url: str
    has_evolution: bool
    has_hero: bool
    unlock_arena: int | None
    roles: list[CardRole]


class TowerTroop(ApiModel):
    id: int
    name: str
    rarity: Rarity
    icon_url: str


class CardList(ApiModel):
    items: list[Card]
    tower_troops: list[TowerTroop]


class UpgradeCost(ApiModel):
    copies: int
    gold: int
