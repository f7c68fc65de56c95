from typing import Annotated

from pydantic import Field

from deckhand.builder.schemas import MAX_EXCLUDED_CARDS, CardId
from deckhand.cards.deck import DeckCard
from deckhand.cards.deck_rules import DECK_KEY_PATTERN
from deckhand.meta.schemas import MetaContext
from deckhand.schemas import ApiModel

WAR_DECK_COUNT = 4


class WarDeckQuery(ApiModel):
    locked_deck_keys: list[Annotated[str, Field(pattern=DECK_KEY_PATTERN)]] = Field(
        default=[], max_length=WAR_DECK_COUNT
    )
    excluded_card_ids: list[CardId] = Field(
        default=[], max_length=MAX_EXCLUDED_CARDS, description="Does not apply to locked decks."
    )


class WarDeckCard(DeckCard):
    level: int


class WarDeckOption(ApiModel):
    deck_key: str
    name: str
    cards: list[WarDeckCard] = Field(description="In slot order, with owned forms only.")
    avg_elixir: float
    mean_level: float
    expected_win_rate: float
    battles: int = Field(description="Of exactly these cards.")
    is_low_data: bool
    changed_card_count: int | None = Field(
        description="Cards that differ from the nearest meta deck; null if none is near."
    )


class PlannedWarDeck(WarDeckOption):
    is_locked: bool
    alternatives: list[WarDeckOption] = Field(
        description="Best first. Each shares no card with the plan's other decks."
    )


class WarDeckPlan(MetaContext):
    decks: list[PlannedWarDeck] = Field(
        description="Best first; fewer than four if `missingCardCount` is positive."
    )
    expected_win_rate: float | None = Field(description="The mean of `decks`; null without any.")
    opponent_level: float | None = Field(description="The typical level at the player's trophies.")
    missing_card_count: int = Field(description="How many more usable cards four decks need.")
