"""`GET /players/{tag}` and player rankings."""

from pydantic import Field

from deckhand.game_api.card_payloads import CollectionCard
from deckhand.game_api.payloads import GameModel, Name, SkipMalformed
from deckhand.game_api.tags import GameTag


class GameArena(GameModel):
    id: int
    name: str = ""


class ClanReference(GameModel):
    tag: GameTag
    name: Name


class GameBadge(GameModel):
    name: str
    level: int = 0


class RankedSeasonResult(GameModel):
    # 1 also means that the player did not play.
    league_number: int
    # A rating; 0 below the top league.
    trophies: int = 0
    rank: int | None = None


class GamePlayer(GameModel):
    tag: GameTag
    name: Name
    trophies: int = 0
    best_trophies: int = 0
    wins: int = 0
    losses: int = 0
    battle_count: int = 0
    three_crown_wins: int = 0
    king_tower_level: int | None = None
    arena: GameArena | None = None
    clan: ClanReference | None = None
    role: str | None = None
    cards: SkipMalformed[CollectionCard] = Field(default_factory=list)
    support_cards: SkipMalformed[CollectionCard] = Field(default_factory=list)
    # Can be empty, lack its champion, or be a 2v2 deck.
    current_deck: SkipMalformed[CollectionCard] = Field(default_factory=list)
    current_deck_support_cards: SkipMalformed[CollectionCard] = Field(default_factory=list)
    badges: SkipMalformed[GameBadge] = Field(default_factory=list)
    current_path_of_legend_season_result: RankedSeasonResult | None = None


class RankedPlayer(GameModel):
    tag: GameTag
