from datetime import UTC, datetime
from itertools import product

from deckhand.clans.war_status import build_war_status
from deckhand.game_api.clan_payloads import CurrentRace, GameClan
from deckhand.game_api.fetcher import Fetched
from tests.game_api.factories import (
    CLAN_TAG,
    make_clan,
    make_clan_member,
    make_current_race,
    make_race_clan,
    make_race_participant,
)

FETCHED_AT = datetime(2027, 1, 7, 15, tzinfo=UTC)
TAGS = ["#2" + "".join(letters) for letters in product("CGJLPQRUVY", repeat=2)]


def make_rows(decks_today, **fields):
    """One race participant per count, tagged from `TAGS` in order."""
    return [
        make_race_participant(tag, **{"decksUsedToday": count, "decksUsed": count, **fields})
        for tag, count in zip(TAGS, decks_today, strict=False)
    ]


def make_roster(member_tags, tag=CLAN_TAG):
    return make_clan(tag, members=[make_clan_member(member_tag) for member_tag in member_tags])


def build_status(rows, *, member_tags=None, clan_fields=None, **race_fields):
    """The roster defaults to the tags of `rows`."""
    roster = make_roster(member_tags or [row["tag"] for row in rows])
    race = make_current_race(make_race_clan(participants=rows, **clan_fields or {}), **race_fields)
    return build_war_status(
        Fetched(GameClan.model_validate(roster), FETCHED_AT),
        Fetched(CurrentRace.model_validate(race), FETCHED_AT),
    )


def stub_war(http_stub, decks_today, tag=CLAN_TAG):
    race = make_current_race(make_race_clan(tag, participants=make_rows(decks_today)))
    http_stub.add_json(f"/clans/{tag}", make_roster(TAGS[: len(decks_today)], tag))
    http_stub.add_json(f"/clans/{tag}/currentriverrace", race)
