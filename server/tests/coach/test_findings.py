from deckhand.coach.battles import prepare_battles
from tests.coach.factories import (
    LAVA_DECK,
    analyze_sessions,
    get_even_snapshot,
    get_step,
    make_golem_weakness,
    make_history,
    make_session,
    make_tilting_sessions,
)
from tests.meta.factories import GOLEM_DECK


def list_positions(*sessions):
    battles = prepare_battles(make_history(*sessions), get_even_snapshot())
    return [battle.position[1:] for battle in reversed(battles)]


def test_a_new_session_resets_the_battle_number_and_the_loss_streak():
    assert list_positions(make_session("LL"), make_session("W")) == [(1, 0), (2, 1), (1, 0)]


def test_a_draw_leaves_the_loss_streak_unchanged():
    assert list_positions(make_session("LDW")) == [(1, 0), (3, 1)]


def test_a_weak_archetype_cites_its_battles():
    sessions = make_golem_weakness()
    [matchup] = analyze_sessions(*sessions).matchups.archetypes

    assert (matchup.name, matchup.is_significant) == ("Golem Beatdown", True)
    assert (matchup.record.wins, matchup.record.losses) == (1, 9)
    golem_times = [f"{battle.time:%H:%M}" for battle in make_history(*sessions)[:10]]
    assert [battle_id[16:21] for battle_id in matchup.record.battle_ids] == golem_times


def test_the_cards_of_a_weak_archetype_are_not_listed_again():
    assert analyze_sessions(*make_golem_weakness()).matchups.cards == []


def test_losses_that_levels_explain_are_no_weakness():
    outleveled = make_session("LLLLWLLLLW", opponent_deck=GOLEM_DECK, level=14)

    assert analyze_sessions(make_session("WL" * 12), outleveled).matchups.archetypes == []


def test_a_matchup_step_names_an_answer_from_the_deck():
    step = get_step(analyze_sessions(*make_golem_weakness()), "prepareMatchup")

    assert step.text == "Save Cannon for their Golem"


def test_tilt_after_two_losses_leads_the_plan():
    findings = analyze_sessions(*make_tilting_sessions())

    assert (findings.tilt.verdict, findings.tilt.threshold) == ("afterLosses", 2)
    assert findings.plan[0].text == "Take a 30-minute break after 2 losses in a row"


def test_streaks_without_a_pattern_are_normal():
    sessions = [make_session(results) for results in ("WLLWLW", "LLLWWW", "LWWLLW", "WWLLLL") * 3]

    assert analyze_sessions(*sessions).tilt.verdict == "normal"


def test_finds_the_matchup_with_the_most_leak():
    leaky = make_session("WLWLWL", opponent_deck=LAVA_DECK, leak=9)
    hotspot = analyze_sessions(make_session("WL" * 3), leaky, make_session("WL" * 3)).leak.hotspots[
        0
    ]

    assert (hotspot.name, hotspot.median_leak) == ("Lava Hound Beatdown", 9)
    assert hotspot.other_median_leak == 2.5


def test_the_leak_target_follows_the_latest_battles():
    findings = analyze_sessions(make_session("WL" * 30), make_session("WL" * 15, leak=10))

    assert (findings.leak.median_leak, findings.leak.earlier_median_leak) == (10, 2.5)
    assert get_step(findings, "cutLeak").target == 7


def test_there_is_no_leak_finding_when_the_game_reports_no_leak():
    assert analyze_sessions(make_session("WLW", leak=None)).leak is None


def test_three_battles_give_a_plan_and_no_claim_about_matchups_tilt_or_decks():
    findings = analyze_sessions(make_session("WLW"))

    assert (findings.matchups, findings.swap, findings.deck_choice) == (None, None, None)
    assert findings.tilt.verdict == "lowData"
    assert [step.kind for step in findings.plan] == ["keepDeck", "playMore", "cutLeak"]
