from typing import Annotated, Literal

from pydantic import Field, field_validator

from deckhand.battles.modes import MetaMode
from deckhand.cards.deck import DECK_SIZE, MAX_CARD_ID, Deck
from deckhand.meta.schemas import CardFormName, MetaContext
from deckhand.schemas import ApiModel

MAX_EXCLUDED_CARDS = 150

CardId = Annotated[int, Field(ge=0, le=MAX_CARD_ID)]
SuggestionBasis = Literal["decks", "pairs"]


class PartialDeckQuery(ApiModel):
    mode: MetaMode = MetaMode.LADDER
    card_ids: list[CardId] = Field(default=[], max_length=DECK_SIZE - 1)
    excluded_card_ids: list[CardId] = Field(default=[], max_length=MAX_EXCLUDED_CARDS)

    @field_validator("card_ids")
    @classmethod
    def remove_duplicates(cls, card_ids: list[int]) -> list[int]:
        return list(dict.fromkeys(card_ids))


class CollectionFit(ApiModel):
    level: int
    win_rate_change: float = Field(
        description="Effect of the card's level and owned forms, against the player's usual level."
    )


class CardSuggestion(ApiModel):
    card_id: int
    form: CardFormName = Field(description="The most played special form that is available.")
    basis: SuggestionBasis = Field(
        description="'pairs': no recorded deck holds this card and all chosen cards, so the "
        "figures are its mean with each chosen card."
    )
    win_rate: float | None = Field(description="Null without a win or loss.")
    battles: int
    is_low_data: bool
    elixir: int | None
    avg_elixir: float = Field(description="Of the chosen cards and this one.")
    collection_fit: CollectionFit | None


class SuggestionList(MetaContext):
    items: list[CardSuggestion] = Field(description="Best first.")
    basis: SuggestionBasis = Field(description="'pairs' if that is the basis of every item.")
    ranked_card_ids: list[int] = Field(description="The order of `items`, for all eligible cards.")


class FilledDeck(ApiModel):
    deck: Deck
    recorded_battles: int | None = Field(
        description="Battles of this deck; null if it was assembled card by card."
    )
