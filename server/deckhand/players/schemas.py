from datetime import datetime
from typing import Literal

from pydantic import Field

from deckhand.cards.deck import DeckCard
from deckhand.cards.schemas import UpgradeCost
from deckhand.cards.trophy_bands import TrophyBand
from deckhand.schemas import ApiModel


class OwnedCard(ApiModel):
    """Levels are in-game levels. `evolutionLevel` and `isHero` are the forms the player owns."""

    card_id: int
    level: int
    max_level: int
    evolution_level: Literal[0, 1]
    is_hero: bool
    mastery_level: int
    count: int = Field(description="Spare copies.")
    next_upgrade: UpgradeCost | None = Field(description="Null at the maximum level.")


class OwnedTowerTroop(ApiModel):
    tower_troop_id: int
    level: int
    max_level: int
    count: int = Field(description="Spare copies.")


class PlayerClan(ApiModel):
    tag: str
    name: str
    role: str = Field(description="`member`, `elder`, `coLeader` or `leader`.")


class CurrentDeckCard(DeckCard):
    level: int


class CurrentDeck(ApiModel):
    """A deck from the profile can have seven cards: the game API omits its champion."""

    cards: list[CurrentDeckCard]
    tower_troop_id: int | None
    source: Literal["battle", "profile"]


class PlayerProfile(ApiModel):
    tag: str
    name: str
    trophies: int
    best_trophies: int
    trophy_band: TrophyBand
    arena_id: int
    arena_name: str
    arena_number: int
    ranked_league: int | None = Field(description="This season's league from 2 to 7, else null.")
    king_tower_level: int | None
    wins: int
    losses: int
    win_rate: float | None = Field(description="Null without a win or loss.")
    battle_count: int
    three_crown_wins: int
    skill_score: float | None
    clan: PlayerClan | None
    cards: list[OwnedCard]
    tower_troops: list[OwnedTowerTroop]
    tower_troop_id: int = Field(description="The tower troop that the player has equipped.")
    current_deck: CurrentDeck | None
    fetched_at: datetime
    is_stale: bool = Field(description="The game API failed, and this is the copy of `fetchedAt`.")
