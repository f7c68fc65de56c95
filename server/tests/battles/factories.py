import json

from deckhand.battles.importer import import_battle_log
from deckhand.battles.source import BattleSource


async def store_battles(session, battles, *, source=BattleSource.REAL):
    """Import and commit payloads from `tests.game_api.factories.make_battle`."""
    summary = await import_battle_log(session, json.dumps(battles), source=source)
    await session.commit()
    return summary
