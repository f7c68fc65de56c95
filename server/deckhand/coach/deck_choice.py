"""Whether to stay with the current deck or switch to a meta deck at the player's levels."""

from collections.abc import Sequence

from deckhand.cards.deck import Deck
from deckhand.coach.battles import CoachBattle, build_optional_record, group_battles
from deckhand.coach.finding_schemas import (
    CoachDeckChoice,
    CoachDeckOption,
    DeckVerdict,
)
from deckhand.coach.loadout import Loadout, build_deck
from deckhand.meta.deck_names import name_deck, name_decks
from deckhand.meta.snapshot import MetaSnapshot

MIN_CHOICE_OPPONENTS = 5
# A new deck takes battles to learn, so a smaller gain does not pay for the switch.
MIN_SWITCH_GAIN = 0.04
MIN_OWN_RECORD_BATTLES = 10
# Own records are shrunk by this many even battles before they are compared.
OWN_PRIOR_BATTLES = 20
MIN_SWITCH_BACK_GAIN = 0.1
MIN_SWITCH_BACK_WIN_RATE = 0.52
# A deck that shares more cards is a variant of the current one.
MAX_SHARED_CARDS = 6


def choose_deck(
    loadout: Loadout, battles: Sequence[CoachBattle], snapshot: MetaSnapshot
) -> CoachDeckChoice | None:
    if len(loadout.recent_battles) < MIN_CHOICE_OPPONENTS:
        return None
    opponent_level = loadout.opponent_level

    def estimate_win_rate(deck: Deck) -> float:
        card_ids = _get_deck_card_ids(deck)
        return snapshot.win_model.adjust_for_levels(
            snapshot.estimate_win_rate(loadout.mode, card_ids),
            loadout.calculate_deck_level(card_ids) - opponent_level,
        )

    def build_option(name: str, deck: Deck) -> CoachDeckOption:
        card_ids = _get_deck_card_ids(deck)
        return CoachDeckOption(
            name=name,
            deck=deck,
            mean_level=round(loadout.calculate_deck_level(card_ids), 1),
            win_rate=round(estimate_win_rate(deck), 3),
            meta_battle_count=int(snapshot.get_deck_outcomes(loadout.mode, card_ids).sum()),
            record=build_optional_record(select_deck_battles(battles, card_ids)),
        )

    current = build_option(name_deck(loadout.card_ids, snapshot.catalog), loadout.deck)
    meta_decks = snapshot.get_deck_list(loadout.mode, loadout.trophy_band).items
    owned_decks = [item for item in meta_decks if _is_owned_alternative(item.deck, loadout)]
    ready_decks = [item for item in owned_decks if _is_ready(item.deck, loadout)]
    best = max(
        ready_decks or owned_decks, key=lambda item: estimate_win_rate(item.deck), default=None
    )
    alternative = build_option(best.name, best.deck) if best else None
    verdict = _select_verdict(current, alternative, is_ready=bool(ready_decks))
    if earlier_deck := _find_better_own_deck(loadout):
        decks = [loadout.card_ids, _get_deck_card_ids(earlier_deck)]
        _, name = name_decks(decks, snapshot.catalog)
        verdict, alternative = "switchBack", build_option(name, earlier_deck)
    return CoachDeckChoice(
        verdict=verdict,
        mode=loadout.mode,
        opponent_level=round(opponent_level, 1),
        current=current,
        alternative=alternative,
    )


def select_deck_battles(
    battles: Sequence[CoachBattle], card_ids: Sequence[int]
) -> list[CoachBattle]:
    deck = frozenset(card_ids)
    return [battle for battle in battles if battle.deck == deck]


def _select_verdict(
    current: CoachDeckOption, alternative: CoachDeckOption | None, *, is_ready: bool
) -> DeckVerdict:
    if alternative is None:
        return "stayWithoutAlternative"
    if alternative.win_rate - current.win_rate < MIN_SWITCH_GAIN:
        return "stayOnEstimate"
    record = current.record
    has_record = record is not None and record.battle_count >= MIN_OWN_RECORD_BATTLES
    if record and has_record and alternative.win_rate - record.win_rate < MIN_SWITCH_GAIN:
        return "stayOnRecord"
    return "switch" if is_ready else "stayUntilUpgraded"


def _find_better_own_deck(loadout: Loadout) -> Deck | None:
    """Return a recent deck whose shrunk win rate clearly beats that of the current one."""
    groups = group_battles(loadout.recent_battles, lambda battle: [battle.deck])

    def estimate_own_win_rate(group: Sequence[CoachBattle]) -> float:
        wins = sum(battle.is_win for battle in group)
        return (wins + OWN_PRIOR_BATTLES / 2) / (len(group) + OWN_PRIOR_BATTLES)

    current_win_rate = estimate_own_win_rate(groups[frozenset(loadout.card_ids)])
    min_win_rate = max(current_win_rate + MIN_SWITCH_BACK_GAIN, MIN_SWITCH_BACK_WIN_RATE)
    better_groups = [
        group
        for deck, group in groups.items()
        if len(group) >= MIN_OWN_RECORD_BATTLES
        and estimate_own_win_rate(group) >= min_win_rate
        and deck.issubset(loadout.level_by_id)
    ]
    best = max(better_groups, key=estimate_own_win_rate, default=None)
    return build_deck(best[0].game.player) if best else None


def _is_owned_alternative(deck: Deck, loadout: Loadout) -> bool:
    card_ids = set(_get_deck_card_ids(deck))
    is_different = len(card_ids.intersection(loadout.card_ids)) <= MAX_SHARED_CARDS
    return is_different and card_ids.issubset(loadout.owned_card_by_id)


def _is_ready(deck: Deck, loadout: Loadout) -> bool:
    """True if the player has each card of the owned `deck` in its form and at a playable level."""
    min_level = loadout.min_playable_level
    return all(
        loadout.level_by_id[card.card_id] >= min_level
        and loadout.owned_card_by_id[card.card_id].evolution_level >= card.evolution_level
        and loadout.owned_card_by_id[card.card_id].is_hero >= card.is_hero
        for card in deck.cards
    )


def _get_deck_card_ids(deck: Deck) -> list[int]:
    return [card.card_id for card in deck.cards]
