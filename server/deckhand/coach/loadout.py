"""The player's current deck and card levels, and the opponents that they meet with it."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean

from deckhand.battles.modes import MetaMode
from deckhand.builder.deck_balance import MAX_LEVEL_DEFICIT
from deckhand.cards.deck import Deck, DeckCard
from deckhand.cards.trophy_bands import TrophyBand, get_trophy_band
from deckhand.coach.battles import CoachBattle
from deckhand.game_api.battles import GameBattle, Participant
from deckhand.game_api.player_payloads import GamePlayer
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.players.battle_rules import calculate_mean_level, get_reference_mode
from deckhand.players.collection import build_owned_cards
from deckhand.players.current_deck import CURRENT_DECK_KINDS
from deckhand.players.schemas import OwnedCard

MAX_RECENT_OPPONENTS = 100
# Opposing levels rise with trophies, so only the latest opponents predict the next ones.
LEVEL_SAMPLE_SIZE = 25


@dataclass(frozen=True)
class Loadout:
    deck: Deck
    # The mode whose statistics apply.
    mode: MetaMode
    trophy_band: TrophyBand
    owned_card_by_id: dict[int, OwnedCard]
    # As played in the deck's mode. It has every owned card and every card of `deck`.
    level_by_id: dict[int, int]
    # Of the same kind as the latest battle with `deck`, newest first.
    recent_battles: list[CoachBattle]

    @property
    def card_ids(self) -> list[int]:
        return [card.card_id for card in self.deck.cards]

    @property
    def opponent_level(self) -> float:
        return fmean(
            calculate_mean_level(battle.game.opponent.cards)
            for battle in self.recent_battles[:LEVEL_SAMPLE_SIZE]
        )

    @property
    def min_playable_level(self) -> float:
        return self.calculate_deck_level(self.card_ids) - MAX_LEVEL_DEFICIT

    def calculate_deck_level(self, card_ids: Sequence[int]) -> float:
        return fmean(self.level_by_id[card_id] for card_id in card_ids)


def build_deck(participant: Participant) -> Deck:
    return Deck(
        cards=[DeckCard.model_validate(dict(card)) for card in participant.cards],
        tower_troop_id=participant.tower_troop.card_id if participant.tower_troop else None,
    )


def select_main_battles(battles: Sequence[CoachBattle]) -> list[CoachBattle]:
    """Return the ladder and ranked battles, or all if there are none: war rotates four decks."""
    return [battle for battle in battles if battle.game.kind in CURRENT_DECK_KINDS] or list(battles)


def build_loadout(
    player: GamePlayer, battles: Sequence[CoachBattle], snapshot: MetaSnapshot
) -> Loadout:
    latest = select_main_battles(battles)[0].game
    recent = [battle for battle in battles if battle.game.kind is latest.kind]
    owned_cards = build_owned_cards(player)
    mode = get_reference_mode(latest)
    return Loadout(
        deck=build_deck(latest.player),
        mode=mode if snapshot.modes[mode].battle_count else MetaMode.LADDER,
        trophy_band=get_trophy_band(player.trophies),
        owned_card_by_id={card.card_id: card for card in owned_cards},
        level_by_id=_get_played_levels(owned_cards, latest),
        recent_battles=recent[:MAX_RECENT_OPPONENTS],
    )


def _get_played_levels(owned_cards: Sequence[OwnedCard], battle: GameBattle) -> dict[int, int]:
    """Ranked caps levels and Classic fixes them. The highest level in `battle` shows where."""
    level_by_id = {card.card_id: card.level for card in battle.player.cards}
    level_by_id |= {card.card_id: card.level for card in owned_cards}
    max_level = max(card.level for card in (*battle.player.cards, *battle.opponent.cards))
    match get_reference_mode(battle):
        case MetaMode.CLASSIC:
            return dict.fromkeys(level_by_id, max_level)
        case MetaMode.RANKED:
            return {card_id: min(level, max_level) for card_id, level in level_by_id.items()}
        case _:
            return level_by_id
