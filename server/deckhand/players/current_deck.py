"""A player's current deck: that of the latest ladder or ranked battle, else the profile's."""

from collections.abc import Sequence

from deckhand.cards.catalog import DEFAULT_TOWER_TROOP_ID
from deckhand.cards.deck import DECK_SIZE
from deckhand.cards.slots import EVOLUTION_SLOT, HERO_SLOT, WILD_SLOT
from deckhand.game_api.battle_kinds import BattleKind
from deckhand.game_api.battles import GameBattle, Participant
from deckhand.game_api.player_payloads import GamePlayer
from deckhand.players.schemas import CurrentDeck, CurrentDeckCard

CURRENT_DECK_KINDS = {BattleKind.LADDER, BattleKind.SEASONAL_LADDER, BattleKind.RANKED}


def find_current_deck(player: GamePlayer, battles: Sequence[GameBattle]) -> CurrentDeck | None:
    """`battles` is newest first. The profile's deck comes second: it can lag or be a 2v2 deck."""
    for battle in battles:
        if battle.kind in CURRENT_DECK_KINDS and len(battle.player.cards) == DECK_SIZE:
            return _build_battle_deck(battle.player)
    return _build_profile_deck(player) if player.current_deck else None


def get_equipped_tower_troop_id(player: GamePlayer) -> int:
    troops = player.current_deck_support_cards
    return troops[0].id if troops else DEFAULT_TOWER_TROOP_ID


def _build_battle_deck(participant: Participant) -> CurrentDeck:
    return CurrentDeck(
        cards=[CurrentDeckCard(**dict(card)) for card in participant.cards],
        tower_troop_id=participant.tower_troop.card_id if participant.tower_troop else None,
        source="battle",
    )


def _build_profile_deck(player: GamePlayer) -> CurrentDeck:
    """The profile lists owned forms, so the slot decides which one is played."""
    # An omitted champion shifts every card after the first out of its slot.
    has_all_slots = len(player.current_deck) == DECK_SIZE
    evolution_slots = {EVOLUTION_SLOT, WILD_SLOT} if has_all_slots else {EVOLUTION_SLOT}
    hero_slots = {HERO_SLOT, WILD_SLOT} if has_all_slots else set()
    cards = []
    for slot, card in enumerate(player.current_deck):
        is_evolved = card.owns_evolution and slot in evolution_slots
        cards.append(
            CurrentDeckCard(
                card_id=card.id,
                level=card.level,
                evolution_level=1 if is_evolved else 0,
                is_hero=card.owns_hero and slot in hero_slots and not is_evolved,
            )
        )
    return CurrentDeck(
        cards=cards, tower_troop_id=get_equipped_tower_troop_id(player), source="profile"
    )
