"""Puts the findings into the sentences of a report."""

from deckhand.cards.catalog import CardCatalog
from deckhand.coach.finding_schemas import (
    CoachFindings,
    CoachLeak,
    CoachLeakHotspot,
    CoachRecord,
    CoachTilt,
)
from deckhand.coach.schemas import CoachNotes
from deckhand.game_api.battles import Participant
from deckhand.meta.archetypes import classify_deck
from deckhand.players.battle_rules import get_card_ids

# A smaller difference from the typical player's leak, in elixir, counts as none.
MIN_LEAK_DIFFERENCE = 1.0


def write_notes(findings: CoachFindings, player: Participant, catalog: CardCatalog) -> CoachNotes:
    """`player` is the player's side of their latest rated battle."""
    matchups = findings.matchups
    return CoachNotes(
        player_name=player.name,
        battle_count=findings.overall.battle_count,
        key_card_id=classify_deck(get_card_ids(player.cards), catalog).card_id,
        losses_to=[item.name for item in matchups.archetypes + matchups.cards] if matchups else [],
        leak_notes=_write_leak_notes(findings.leak) if findings.leak else [],
        tilt_note=_write_tilt_note(findings.tilt),
        next_plan=[step.text for step in findings.plan],
    )


def describe_record(record: CoachRecord) -> str:
    rates = f"{record.win_rate:.0%}, expected {record.expected_win_rate:.0%}"
    return f"you won {record.wins} of {record.battle_count} ({rates})"


def describe_losses(count: int) -> str:
    return "a loss" if count == 1 else f"{count} losses in a row"


def describe_tilt(tilt: CoachTilt, record: CoachRecord) -> str:
    if tilt.verdict == "lateInSession":
        return f"From battle {tilt.threshold} of a session on, {describe_record(record)}."
    return f"After {describe_losses(tilt.threshold)} {describe_record(record)}."


def describe_hotspot(hotspot: CoachLeakHotspot) -> str:
    subject = {
        "deck": f"With {hotspot.name}",
        "matchup": f"Against {hotspot.name}",
        "sessionPart": f"In {hotspot.name.lower()} of a session",
    }[hotspot.dimension]
    return (
        f"{subject} you leak {hotspot.median_leak} elixir a battle, "
        f"and {hotspot.other_median_leak} otherwise."
    )


def describe_leak(leak: CoachLeak) -> str:
    opening = f"You now leak {leak.median_leak} elixir in a typical battle"
    if leak.typical_leak is None:
        return f"{opening}."
    difference = leak.median_leak - leak.typical_leak
    if abs(difference) < MIN_LEAK_DIFFERENCE:
        return f"{opening}, close to other players."
    direction = "more" if difference > 0 else "less"
    return f"{opening}, {abs(difference):.1f} {direction} than other players."


def _write_leak_notes(leak: CoachLeak) -> list[str]:
    return [describe_leak(leak), *map(describe_hotspot, leak.hotspots)]


def _write_tilt_note(tilt: CoachTilt) -> str:
    if tilt.verdict == "lowData":
        return "Too few battles after losses or late in a session to tell tilt from luck."
    evidence = f" {describe_tilt(tilt, tilt.record)}" if tilt.record else ""
    if tilt.verdict == "normal":
        return f"Your streaks are within what luck explains.{evidence}"
    return f"Your results fall off by more than luck explains.{evidence}"
