"""Small snapshots, computed by the refresh's own code from battles that skip the import."""

from datetime import timedelta

import numpy as np

from deckhand.battles.corpus import CORPUS_DTYPE
from deckhand.battles.modes import META_MODES
from deckhand.cards.catalog import DEFAULT_TOWER_TROOP_ID, get_bundled_catalog
from deckhand.meta.battle_rows import BattleRowCollector
from deckhand.meta.refresh import build_snapshot
from deckhand.meta.storage import replace_snapshot
from deckhand.meta.store import get_snapshot_store
from deckhand.settings import Settings
from tests.game_api.factories import BAIT_DECK, BATTLE_TIME, HOG_DECK, get_card_ids

PERIOD_END = BATTLE_TIME.date()
GOLEM_DECK = get_card_ids(
    "Golem, Night Witch, Baby Dragon, Lumberjack, Mega Minion, Tornado, Lightning, Barbarian Barrel"
)


def replace_card(deck, old_name, new_name):
    old_id, new_id = get_card_ids(f"{old_name}, {new_name}")
    return [new_id if card_id == old_id else card_id for card_id in deck]


def make_battles(
    deck=HOG_DECK,
    *,
    wins=0,
    losses=0,
    draws=0,
    opponent_deck=BAIT_DECK,
    mode="ladder",
    age_days=0,
    level=11,
    opponent_level=11,
    winning_crowns=1,
    is_primary=True,
    **player_fields,
):
    """Corpus rows from `deck`'s side only. `player_fields` sets fields of `SIDE_DTYPE`."""
    battles = np.zeros(wins + losses + draws, CORPUS_DTYPE)
    battles["time"] = (BATTLE_TIME - timedelta(days=age_days)).replace(tzinfo=None)
    battles["mode"] = META_MODES.index(mode)
    battles["is_primary"] = is_primary
    player, opponent = battles["player"], battles["opponent"]
    player["card_ids"], player["levels"] = deck, level
    opponent["card_ids"], opponent["levels"] = opponent_deck, opponent_level
    player["crowns"][:wins] = winning_crowns
    opponent["crowns"][wins : wins + losses] = 1
    defaults = {"trophies": 7000, "elixir_leaked": 2.5, "tower_troop_id": DEFAULT_TOWER_TROOP_ID}
    for name, value in (defaults | player_fields).items():
        player[name] = value
    return battles


def make_level_battles(deck=GOLEM_DECK):
    """Mirror matches that teach the model that one level of advantage wins about 62%."""
    mirror = {"deck": deck, "opponent_deck": deck, "age_days": 20}
    return np.concatenate(
        [
            make_battles(**mirror, level=12, wins=620, losses=380),
            make_battles(**mirror, level=10, wins=380, losses=620),
        ]
    )


def build_test_snapshot(battle_groups, *, min_battles=10, is_sample_data=False):
    """`battle_groups` is a list of `make_battles` results. The period is 7 days."""
    corpus = np.concatenate(battle_groups)
    collector = BattleRowCollector(get_bundled_catalog(), PERIOD_END)
    collector.add_chunk(corpus[np.argsort(corpus["time"], kind="stable")])
    settings = Settings(meta_min_battles=min_battles, meta_period_days=7)
    return build_snapshot(collector, get_bundled_catalog(), settings, is_sample_data)


async def publish_snapshot(resources, snapshot):
    """Store `snapshot` and load it, so that the next request sees it."""
    async with resources.session_factory.begin() as session:
        await replace_snapshot(session, snapshot)
    store = get_snapshot_store(resources)
    await store.reload()
    return store.snapshot


async def publish_battles(resources, battle_groups, **options):
    return await publish_snapshot(resources, build_test_snapshot(battle_groups, **options))
