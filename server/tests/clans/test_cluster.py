import asyncio

from pydantic_core import to_json

from benchmarks.war_cluster import run_war_cluster
from tests.clans.factories import TAGS, make_roster, make_rows
from tests.game_api.factories import CLAN_TAG, make_current_race, make_race_clan

RACE_PATH = f"/clans/{CLAN_TAG}/currentriverrace"


def encode_race(decks_today):
    return to_json(make_current_race(make_race_clan(participants=make_rows([decks_today]))))


async def test_worker_update_reaches_clients_of_two_api_processes(resources, connect_socket):
    body_by_path = {f"/clans/{CLAN_TAG}": to_json(make_roster(TAGS[:1])), RACE_PATH: encode_race(0)}
    async with run_war_cluster(resources.settings, body_by_path) as cluster:
        queues = [asyncio.Queue() for _ in cluster.api_urls]
        for url, queue in zip(cluster.api_urls, queues, strict=True):
            client = await connect_socket(url)
            client.on("war:update", queue.put_nowait)
            await client.call("join", f"war:{CLAN_TAG}")

        body_by_path[RACE_PATH] = encode_race(3)
        cluster.send_poll_task()
        async with asyncio.timeout(60):
            statuses = [await queue.get() for queue in queues]

    assert [status["participants"][0]["decksUsedToday"] for status in statuses] == [3, 3]
