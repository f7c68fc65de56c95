"""The compact form in which a refresh holds battles: 44 bytes each, a third of a stored row."""

from collections.abc import Callable
from datetime import UTC, date, datetime, time, timedelta

import numpy as np
from numpy.typing import NDArray
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.battles.corpus import Corpus, iterate_corpus
from deckhand.battles.modes import META_MODES, MetaMode
from deckhand.battles.side_records import UNKNOWN_TROPHIES
from deckhand.cards.catalog import CardCatalog
from deckhand.cards.deck import DECK_SIZE
from deckhand.game_api.card_payloads import EVOLUTION_BIT, HERO_BIT
from deckhand.meta.win_rates import DRAW, LOSS, WIN
from deckhand.win_model.features import TrainingBattles
from deckhand.win_model.vocabulary import CardVocabulary

MAX_CROWNS = 3

BattleRows = NDArray[np.void]
ROW_DTYPE = np.dtype(
    [
        # Vocabulary indexes in slot order.
        ("cards", "u1", (DECK_SIZE,)),
        ("opponent_cards", "u1", (DECK_SIZE,)),
        ("level_gap", "f4"),
        ("opponent_level", "f4"),
        ("elixir_leaked", "f4"),
        ("tower_troop_id", "i4"),
        # `UNKNOWN_TROPHIES` outside ladder, where the game reports a different rating.
        ("trophies", "i4"),
        # Days before the last day read.
        ("age_days", "u2"),
        # One bit per slot; see `unpack_slot_masks`.
        ("evolution_mask", "u1"),
        ("hero_mask", "u1"),
        ("outcome", "u1"),
        ("is_three_crown_win", "?"),
        ("is_primary", "?"),
        ("is_ladder", "?"),
    ]
)


class BattleRowCollector:
    """Converts corpus chunks, given newest first, into one array per mode."""

    def __init__(self, catalog: CardCatalog, last_day: date) -> None:
        self.vocabulary = CardVocabulary(card.id for card in catalog.cards)
        self.last_day = last_day
        self._buffers = {mode: bytearray() for mode in META_MODES}

    def add_chunk(self, corpus: Corpus) -> None:
        rows = self._convert_corpus(corpus)
        if self._has_unknown_card(rows).any():
            # A card can appear in battles before the catalog has it.
            seen_ids = np.union1d(corpus["player"]["card_ids"], corpus["opponent"]["card_ids"])
            self.vocabulary = CardVocabulary([*self.vocabulary.card_ids, *seen_ids])
            rows = self._convert_corpus(corpus)
        is_indexed = ~self._has_unknown_card(rows)
        for code, mode in enumerate(META_MODES):
            self._buffers[mode] += rows[is_indexed & (corpus["mode"] == code)][::-1].tobytes()

    def pop_rows(self, mode: MetaMode) -> BattleRows:
        """Return the mode's rows, newest first, and release the collector's reference to them."""
        return np.frombuffer(self._buffers.pop(mode), ROW_DTYPE)

    def _has_unknown_card(self, rows: BattleRows) -> NDArray[np.bool_]:
        highest_indexes = np.maximum(rows["cards"], rows["opponent_cards"]).max(axis=1)
        return np.asarray(highest_indexes == self.vocabulary.unknown_index)

    def _convert_corpus(self, corpus: Corpus) -> BattleRows:
        player, opponent = corpus["player"], corpus["opponent"]
        is_win = player["crowns"] > opponent["crowns"]
        is_loss = player["crowns"] < opponent["crowns"]
        rows = np.empty(len(corpus), ROW_DTYPE)
        rows["cards"] = self.vocabulary.get_indexes(player["card_ids"])
        rows["opponent_cards"] = self.vocabulary.get_indexes(opponent["card_ids"])
        rows["opponent_level"] = opponent["levels"].mean(axis=1)
        rows["level_gap"] = player["levels"].mean(axis=1) - rows["opponent_level"]
        rows["elixir_leaked"] = player["elixir_leaked"]
        rows["tower_troop_id"] = player["tower_troop_id"]
        rows["is_ladder"] = corpus["mode"] == META_MODES.index(MetaMode.LADDER)
        rows["trophies"] = np.where(rows["is_ladder"], player["trophies"], UNKNOWN_TROPHIES)
        rows["age_days"] = np.datetime64(self.last_day) - corpus["time"].astype("datetime64[D]")
        rows["evolution_mask"] = np.packbits(player["forms"] == EVOLUTION_BIT)
        rows["hero_mask"] = np.packbits(player["forms"] == HERO_BIT)
        rows["outcome"] = np.select([is_win, is_loss], [WIN, LOSS], DRAW)
        rows["is_three_crown_win"] = is_win & (player["crowns"] == MAX_CROWNS)
        rows["is_primary"] = corpus["is_primary"]
        return rows


async def read_battle_rows(
    session: AsyncSession,
    collector: BattleRowCollector,
    *,
    day_count: int,
    report_progress: Callable[[float], None],
) -> None:
    """Feed `collector` the `day_count` days up to its last day, reporting the fraction read."""
    end = datetime.combine(collector.last_day + timedelta(days=1), time.min, UTC)
    async for corpus in iterate_corpus(session, start=end - timedelta(days=day_count), end=end):
        collector.add_chunk(corpus)
        report_progress((collector.last_day - corpus["time"][0].item().date()).days / day_count)


def slice_days(rows: BattleRows, start_age: int, stop_age: int) -> BattleRows:
    """Return a view of the rows with `start_age <= age_days < stop_age`."""
    start, stop = np.searchsorted(rows["age_days"], [start_age, stop_age])
    return rows[start:stop]


def unpack_slot_masks(masks: NDArray[np.uint8]) -> NDArray[np.uint8]:
    """Expand each form mask into `DECK_SIZE` zeros and ones."""
    return np.unpackbits(np.asarray(masks)[..., None], axis=-1)


def select_training_rows(rows: BattleRows, limit: int | None = None) -> BattleRows:
    """Return one row for each of the first `limit` decided battles."""
    return rows[np.flatnonzero(rows["is_primary"] & (rows["outcome"] != DRAW))[:limit]]


def to_training_battles(rows: BattleRows) -> TrainingBattles:
    return TrainingBattles(
        decks=rows["cards"],
        opponent_decks=rows["opponent_cards"],
        level_gaps=rows["level_gap"],
        is_ladder=rows["is_ladder"],
        is_win=rows["outcome"] == WIN,
    )
