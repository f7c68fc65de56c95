from tests.clans.factories import TAGS, build_status, make_rows
from tests.game_api.factories import CLAN_TAG, make_race_clan


def test_clans_rank_by_finish_then_boat_then_medals():
    rivals = [
        make_race_clan("#9YY", fame=3000, periodPoints=100),
        make_race_clan("#9RR", fame=10_900, finishTime="20270107T093000.000Z"),
        make_race_clan("#9QQ", fame=10_100, finishTime="20270106T093000.000Z"),
    ]

    status = build_status([], rivals=rivals, clan_fields={"fame": 3000, "periodPoints": 200})

    assert [clan.clan_tag for clan in status.standings] == ["#9QQ", "#9RR", CLAN_TAG, "#9YY"]


def test_tied_clans_share_a_rank():
    status = build_status([], rivals=[make_race_clan("#9YY")])

    assert [clan.rank for clan in status.standings] == [1, 1]


def test_former_members_count_as_used_but_have_no_decks_left():
    [clan] = build_status(make_rows([0, 3, 1]), member_tags=TAGS[:2]).standings

    assert (clan.decks_used_today, clan.decks_left_today) == (4, 5)


def test_rival_decks_left_respect_the_attacker_limit():
    rival = make_race_clan("#9YY", fame=1, participants=make_rows([4] * 48 + [0] * 30))

    assert build_status([], rivals=[rival]).standings[0].decks_left_today == 8


def test_projection_plays_decks_left_at_the_weeks_medals_per_deck():
    rows = make_rows([4, 0], decksUsed=8, fame=1200)

    [clan] = build_status(rows, clan_fields={"periodPoints": 800}).standings

    assert clan.projected_medals == 800 + 4 * 150


def test_projection_needs_enough_decks():
    assert build_status(make_rows([4, 0], fame=900)).standings[0].projected_medals is None


def test_colosseum_medals_are_the_weeks_total():
    status = build_status([], clan_fields={"fame": 26_450}, periodType="colosseum")

    assert status.standings[0].medals == 26_450
