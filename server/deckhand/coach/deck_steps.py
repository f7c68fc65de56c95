"""The plan steps about the deck and its cards."""

from collections.abc import Sequence

from deckhand.cards.catalog import CardCatalog
from deckhand.coach.battles import CoachBattle, build_record, cite_battles
from deckhand.coach.deck_choice import select_deck_battles
from deckhand.coach.finding_schemas import CoachDeckChoice, CoachPlanStep, CoachSwap
from deckhand.coach.loadout import LEVEL_SAMPLE_SIZE, Loadout
from deckhand.meta.archetypes import classify_deck
from deckhand.meta.deck_names import name_deck

TRIAL_BATTLES = 10
MIN_PLANNED_SWAP_GAIN = 0.015
MIN_KEPT_WIN_RATE = 0.45
MIN_UPGRADE_DEFICIT = 1.0
# Playing this many decks in the latest `DECK_HOPPING_BATTLES` is worth a mention.
MIN_HOPPING_DECKS = 4
DECK_HOPPING_BATTLES = 20


def write_switch_step(choice: CoachDeckChoice | None, catalog: CardCatalog) -> CoachPlanStep | None:
    if choice is None or choice.alternative is None or choice.verdict.startswith("stay"):
        return None
    current, alternative = choice.current, choice.alternative
    text = f"Try {alternative.name} for {TRIAL_BATTLES} battles"
    reason = (
        f"At your card levels it should win {alternative.win_rate:.0%}, "
        f"and your {current.name} {current.win_rate:.0%}."
    )
    record = current.record
    if choice.verdict == "switchBack" and record and alternative.record:
        text = f"Go back to {alternative.name}"
        reason = (
            f"You won {alternative.record.wins} of {alternative.record.battle_count} with it, "
            f"and {record.wins} of {record.battle_count} with your current deck."
        )
        record = alternative.record
    card_ids = [card.card_id for card in alternative.deck.cards]
    return CoachPlanStep(
        kind="switchDeck",
        text=text,
        reason=reason,
        card_id=classify_deck(card_ids, catalog).card_id,
        battle_ids=record.battle_ids if record else [],
        deck_card_ids=card_ids,
    )


def write_swap_step(swap: CoachSwap | None, catalog: CardCatalog) -> CoachPlanStep | None:
    if swap is None or swap.win_rate_gain < MIN_PLANNED_SWAP_GAIN:
        return None
    added, removed = catalog.get_name(swap.added_card_id), catalog.get_name(swap.removed_card_id)
    points = 100 * swap.win_rate_gain
    focus = f", most against {swap.helps_against}" if swap.helps_against else ""
    return CoachPlanStep(
        kind="swapCard",
        text=f"Play {added} instead of {removed}",
        reason=(
            f"It adds {points:.1f} points of win rate against your last "
            f"{swap.opponent_count} opponents{focus}."
        ),
        card_id=swap.added_card_id,
        battle_ids=swap.battle_ids,
        deck_card_ids=[card.card_id for card in swap.deck.cards],
    )


def write_keep_step(
    loadout: Loadout, battles: Sequence[CoachBattle], catalog: CardCatalog
) -> CoachPlanStep | None:
    record = build_record(select_deck_battles(battles, loadout.card_ids))
    if record.battle_count >= TRIAL_BATTLES and record.win_rate < MIN_KEPT_WIN_RATE:
        return None
    reason = f"You have won {record.wins} of {record.battle_count} with it."
    latest_battles = loadout.recent_battles[:DECK_HOPPING_BATTLES]
    deck_count = len({battle.deck for battle in latest_battles})
    if deck_count >= MIN_HOPPING_DECKS:
        reason += f" You used {deck_count} decks in {len(latest_battles)} battles."
    return CoachPlanStep(
        kind="keepDeck",
        text=f"Stay with {name_deck(loadout.card_ids, catalog)} for {TRIAL_BATTLES} battles",
        reason=reason,
        card_id=classify_deck(loadout.card_ids, catalog).card_id,
        battle_ids=record.battle_ids,
        deck_card_ids=loadout.card_ids,
    )


def write_upgrade_step(
    loadout: Loadout, card_ids: Sequence[int], catalog: CardCatalog
) -> CoachPlanStep | None:
    """`card_ids` is the deck that the plan recommends."""
    card_id = min(card_ids, key=loadout.level_by_id.__getitem__)
    level = loadout.level_by_id[card_id]
    if loadout.opponent_level - level < MIN_UPGRADE_DEFICIT:
        return None
    return CoachPlanStep(
        kind="upgradeCard",
        text=f"Upgrade {catalog.get_name(card_id)} to level {level + 1}",
        reason=(
            f"No card in the deck is lower, and your opponents average level "
            f"{loadout.opponent_level:.1f}."
        ),
        card_id=card_id,
        battle_ids=cite_battles(loadout.recent_battles[:LEVEL_SAMPLE_SIZE]),
        target=level + 1,
    )
