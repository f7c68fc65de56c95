"""The game API's card objects, and the conversion of their levels and form bitmasks."""

from typing import Annotated, Literal

from pydantic import Field

from deckhand.game_api.payloads import GameModel, SkipMalformed

MAX_LEVEL = 16
EVOLUTION_BIT = 1
HERO_BIT = 2

Rarity = Literal["common", "rare", "epic", "legendary", "champion"]
CardId = Annotated[int, Field(ge=1, lt=2**31)]
ApiLevel = Annotated[int, Field(ge=1, le=100)]
ApiMaxLevel = Annotated[int, Field(ge=1, le=MAX_LEVEL)]


def convert_level(api_level: int, api_max_level: int) -> int:
    """Return the in-game level. The API counts from 1 for every rarity."""
    return api_level + MAX_LEVEL - api_max_level


def get_played_form(bitmask: int | None) -> int:
    """Return 0, `EVOLUTION_BIT` or `HERO_BIT`. With both bits set, the evolution is played."""
    return (bitmask & EVOLUTION_BIT or bitmask & HERO_BIT) if bitmask else 0


class IconUrls(GameModel):
    medium: str


class CatalogCard(GameModel):
    """An entry of `GET /cards`."""

    id: CardId
    name: str
    rarity: Rarity
    elixir_cost: int | None = None
    icon_urls: IconUrls
    max_evolution_level: int = 0

    @property
    def has_evolution(self) -> bool:
        return bool(self.max_evolution_level & EVOLUTION_BIT)

    @property
    def has_hero(self) -> bool:
        return bool(self.max_evolution_level & HERO_BIT)


class CollectionCard(GameModel):
    """A card or tower troop in a profile."""

    id: CardId
    name: str
    rarity: Rarity
    api_level: ApiLevel = Field(alias="level")
    api_max_level: ApiMaxLevel = Field(alias="maxLevel")
    # Spare copies.
    count: int = 0
    # The forms that the player owns, also in `currentDeck`, where they need not be equipped.
    owned_forms: int = Field(default=0, alias="evolutionLevel")

    @property
    def level(self) -> int:
        return convert_level(self.api_level, self.api_max_level)

    @property
    def owns_evolution(self) -> bool:
        return bool(self.owned_forms & EVOLUTION_BIT)

    @property
    def owns_hero(self) -> bool:
        return bool(self.owned_forms & HERO_BIT)


class GameCatalog(GameModel):
    items: SkipMalformed[CatalogCard]
    support_items: SkipMalformed[CatalogCard] = Field(default_factory=list)
