from dataclasses import replace
from datetime import timedelta

import pytest
from redis.asyncio import Redis

from deckhand.database import create_database_engine
from dev.databases import replace_database_name
from tests.meta.factories import build_test_snapshot, make_battles, publish_snapshot


async def publish_with_age(resources, age):
    snapshot = build_test_snapshot([make_battles(wins=1)])
    await publish_snapshot(resources, replace(snapshot, created_at=snapshot.created_at - age))


async def test_health_reports_dependencies_and_snapshot_age(client, resources):
    await publish_with_age(resources, timedelta(minutes=30))

    assert (await client.get("/health")).json() == {
        "status": "ok",
        "database": "up",
        "redis": "up",
        "snapshotAgeSeconds": pytest.approx(1800, abs=120),
    }


async def test_health_is_degraded_without_a_snapshot(client):
    body = (await client.get("/health")).json()

    assert (body["status"], body["snapshotAgeSeconds"]) == ("degraded", None)


async def test_health_is_degraded_after_three_missed_refreshes(client, resources):
    await publish_with_age(resources, timedelta(hours=4))

    assert (await client.get("/health")).json()["status"] == "degraded"


async def test_health_reports_postgresql_down(client, resources, monkeypatch):
    await publish_with_age(resources, timedelta())
    url = replace_database_name(resources.settings.database_url, "deckhand_missing_database")

    with monkeypatch.context() as patch:
        patch.setattr(resources, "engine", create_database_engine(url))
        body = (await client.get("/health")).json()

    assert (body["status"], body["database"], body["redis"]) == ("degraded", "down", "up")


async def test_health_reports_redis_down(client, resources, tmp_path):
    await publish_with_age(resources, timedelta())
    resources.redis = Redis.from_url(f"unix://{tmp_path}/missing.sock")

    body = (await client.get("/health")).json()

    assert (body["status"], body["database"], body["redis"]) == ("degraded", "up", "down")
