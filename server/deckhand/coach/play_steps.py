"""The plan steps about how and when to play."""

from collections.abc import Sequence

from deckhand.cards.catalog import CardCatalog
from deckhand.cards.deck_rules import get_elixir_cost
from deckhand.cards.schemas import CardRole
from deckhand.coach.answers import find_answer
from deckhand.coach.battles import CoachBattle, cite_battles
from deckhand.coach.deck_steps import TRIAL_BATTLES
from deckhand.coach.finding_schemas import CoachLeak, CoachMatchup, CoachPlanStep, CoachTilt
from deckhand.coach.notes import (
    MIN_LEAK_DIFFERENCE,
    describe_leak,
    describe_losses,
    describe_record,
    describe_tilt,
)
from deckhand.coach.tilt import MIN_TILT_REPORT_BATTLES

# A leak target is this share of the current leak, but no lower than the typical player's.
LEAK_TARGET_SHARE = 0.7
MIN_LEAK_TARGET = 1.0
MIN_FAVORITE_PROBABILITY = 0.55
UPSET_SAMPLE_SIZE = 30
MIN_UPSETS = 2
REVIEWED_UPSET_COUNT = 3


def write_tilt_step(tilt: CoachTilt) -> CoachPlanStep | None:
    if tilt.record is None or tilt.verdict in ("normal", "lowData"):
        return None
    is_late = tilt.verdict == "lateInSession"
    trigger = f"{tilt.threshold - 1} battles" if is_late else describe_losses(tilt.threshold)
    return CoachPlanStep(
        kind="limitSession" if is_late else "stopAfterLosses",
        text=f"Take a 30-minute break after {trigger}",
        reason=describe_tilt(tilt, tilt.record),
        battle_ids=tilt.record.battle_ids,
        target=tilt.threshold,
    )


def write_matchup_step(
    matchup: CoachMatchup, card_ids: Sequence[int], catalog: CardCatalog, *, is_archetype: bool
) -> CoachPlanStep:
    """`card_ids` is the deck that the plan recommends."""
    text = f"Go through your losses to {matchup.name}"
    if matchup.card_id and (answer_id := find_answer(matchup.card_id, card_ids, catalog)):
        text = f"Save {catalog.get_name(answer_id)} for their {catalog.get_name(matchup.card_id)}"
    caveat = "" if matchup.is_significant else " That could still be chance."
    return CoachPlanStep(
        kind="prepareMatchup",
        text=text,
        reason=f"Facing {matchup.name} {describe_record(matchup.record)}.{caveat}",
        card_id=matchup.card_id,
        battle_ids=matchup.record.battle_ids,
        archetype=matchup.name if is_archetype else None,
    )


def is_leak_high(leak: CoachLeak) -> bool:
    if leak.typical_leak is None:
        return False
    return leak.median_leak - leak.typical_leak >= MIN_LEAK_DIFFERENCE


def write_leak_step(
    leak: CoachLeak, card_ids: Sequence[int], catalog: CardCatalog
) -> CoachPlanStep:
    target = max(leak.median_leak, MIN_LEAK_TARGET)
    if leak.typical_leak is not None and is_leak_high(leak):
        target = round(max(leak.typical_leak, LEAK_TARGET_SHARE * leak.median_leak), 1)
    sentences = [describe_leak(leak)]
    if is_leak_high(leak) and (cycle_id := _find_cycle_card(card_ids, catalog)):
        sentences.append(
            f"At 9 elixir with no plan, play {catalog.get_name(cycle_id)} at the back."
        )
    verb = "Cut" if target < leak.median_leak else "Hold"
    return CoachPlanStep(
        kind="cutLeak",
        text=f"{verb} your leak to {target} elixir a battle",
        reason=" ".join(sentences),
        battle_ids=leak.worst_battle_ids,
        target=target,
    )


def write_upset_step(battles: Sequence[CoachBattle]) -> CoachPlanStep | None:
    favorite_battles = select_favorite_battles(battles[:UPSET_SAMPLE_SIZE])
    upsets = [battle for battle in favorite_battles if not battle.is_win]
    if len(upsets) < MIN_UPSETS:
        return None
    worst = sorted(upsets, key=lambda battle: -battle.expected_probability)[:REVIEWED_UPSET_COUNT]
    return CoachPlanStep(
        kind="reviewUpsets",
        text=f"Go through {len(worst)} losses as the favourite",
        reason=(
            f"You lost {len(upsets)} of the {len(favorite_battles)} recent battles in which decks "
            f"and levels favoured you, one with a win chance of "
            f"{worst[0].expected_probability:.0%}."
        ),
        card_id=worst[0].opponent_archetype.card_id,
        battle_ids=cite_battles(worst),
    )


def select_favorite_battles(battles: Sequence[CoachBattle]) -> list[CoachBattle]:
    return [item for item in battles if item.expected_probability >= MIN_FAVORITE_PROBABILITY]


def write_play_more_step(battle_count: int) -> CoachPlanStep:
    missing_count = MIN_TILT_REPORT_BATTLES - battle_count
    reason = "The next report then shows whether this plan worked."
    if missing_count > 0:
        reason = (
            f"This report rests on {battle_count} battles. "
            f"From {MIN_TILT_REPORT_BATTLES}, the coach can also test for tilt."
        )
    return CoachPlanStep(
        kind="playMore",
        text=f"Ask again after {TRIAL_BATTLES} more 1v1 battles",
        reason=reason,
        target=TRIAL_BATTLES,
    )


def _find_cycle_card(card_ids: Sequence[int], catalog: CardCatalog) -> int | None:
    """Return the cheapest troop that is not a win condition."""
    troop_ids = [
        card.id
        for card in map(catalog.get_card, card_ids)
        if card and card.type == "troop" and CardRole.WIN_CONDITION not in card.roles
    ]
    return min(troop_ids, key=lambda card_id: get_elixir_cost(card_id, catalog), default=None)
