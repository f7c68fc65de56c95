import pytest

from deckhand.game_api.clan_payloads import CurrentRace, GameClan, RaceClan
from deckhand.game_api.payloads import clean_name
from tests.game_api.factories import make_clan, make_clan_member, make_race_clan


@pytest.mark.parametrize("name", ["<c2>Ann</c>", "< c2>Ann<\\c>", "<cff00aa>Ann<c/>", "A\0nn"])
def test_color_codes_are_removed_from_names(name):
    assert clean_name(name) == "Ann"


@pytest.mark.parametrize("name", ["<<Name>>", "<cat>", "<c2", "I <3 🐉", "محمد", "<c>"])
def test_other_text_stays_in_names(name):
    assert clean_name(name) == name


def test_malformed_member_is_skipped_and_the_roster_kept():
    payload = make_clan(members=[{"name": "No tag"}, make_clan_member("#2PP")])

    assert [member.tag for member in GameClan.model_validate(payload).member_list] == ["#2PP"]


def test_race_in_matchmaking_has_no_clans():
    race = CurrentRace.model_validate({"periodIndex": 0, "sectionIndex": 0, "state": "matchmaking"})

    assert (race.clan, race.clans) == (None, [])


def test_placeholder_finish_time_means_not_finished():
    clan = RaceClan.model_validate(make_race_clan(finishTime="19691231T235959.000Z"))

    assert clan.finish_time is None
