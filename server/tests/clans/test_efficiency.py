from deckhand.clans.efficiency import build_clan_efficiency
from deckhand.game_api.clan_payloads import GameClan, PastRace
from deckhand.game_api.fetcher import Fetched
from tests.clans.factories import FETCHED_AT, TAGS, make_roster
from tests.game_api.factories import make_past_race, make_race_clan, make_race_participant


def build_member(weeks, **clan_fields):
    """`weeks` holds `(decks, medals)`, or `None` without a row; oldest first."""
    races = []
    for week in reversed(weeks):
        rows = [make_race_participant(TAGS[0], decksUsed=week[0], fame=week[1])] if week else []
        clans = [make_race_clan("#9YY"), make_race_clan(participants=rows, **clan_fields)]
        race = make_past_race(clans, createdDate="20270104T093005.000Z")
        races.append(PastRace.model_validate(race))
    clan = GameClan.model_validate(make_roster(TAGS[:1]))
    return build_clan_efficiency(Fetched(clan, FETCHED_AT), Fetched(races, FETCHED_AT)).items[0]


def test_medals_per_deck_weights_weeks_by_their_decks():
    assert build_member([(16, 3200), (4, 400)]).medals_per_deck == 180


def test_weeks_before_joining_are_blank_and_do_not_lower_attendance():
    member = build_member([None, None, (12, 1800)])

    assert member.weeks[:2] == [None, None]
    assert member.attendance == 0.75


def test_joining_week_without_a_deck_is_blank():
    assert build_member([None, (0, 0), (16, 2400)]).attendance == 1


def test_week_without_a_row_after_joining_is_missed():
    assert build_member([(16, 2400), None]).attendance == 0.5


def test_decks_after_an_early_finish_do_not_count():
    member = build_member([(16, 2400)], finishTime="20270103T093704.000Z")

    assert (member.attendance, member.medals_per_deck) == (1, 200)


def test_trend_compares_the_last_three_weeks_with_earlier_ones():
    assert build_member([(16, 2400)] * 2 + [(16, 2800)] * 3).trend == 25


def test_trend_needs_enough_decks_on_both_sides():
    assert build_member([(4, 900)] + [(16, 2800)] * 3).trend is None


def test_few_decks_are_low_data():
    assert build_member([(4, 900)]).is_low_data


def test_member_without_a_week_has_no_figures():
    member = build_member([None])

    assert (member.medals_per_deck, member.attendance) == (None, None)
