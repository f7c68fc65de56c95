"""Splits the stored ladder battles by time, for evaluating the models."""

from dataclasses import dataclass

import numpy as np
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.battles.corpus import iterate_corpus, load_newest_battle_time
from deckhand.battles.modes import MetaMode
from deckhand.cards.service import query_catalog
from deckhand.meta.battle_rows import BattleRowCollector, BattleRows, select_training_rows
from deckhand.win_model.vocabulary import CardVocabulary

HELD_OUT_SHARE = 0.2
MIN_EVALUATION_BATTLES = 100


class TooFewBattlesError(Exception):
    def __init__(self) -> None:
        super().__init__(
            f"evaluation needs at least {MIN_EVALUATION_BATTLES} decided ladder battles, with wins "
            "and losses among the newest; run `deckhand import-battles` or the crawler."
        )


@dataclass(frozen=True)
class HoldoutSplit:
    """Decided ladder battles, newest first. No held-out battle is older than a training battle."""

    training: BattleRows
    held_out: BattleRows
    vocabulary: CardVocabulary


async def load_holdout_split(session: AsyncSession) -> HoldoutSplit:
    newest_time = await load_newest_battle_time(session)
    if newest_time is None:
        raise TooFewBattlesError
    collector = BattleRowCollector(await query_catalog(session), newest_time.date())
    async for corpus in iterate_corpus(session, mode=MetaMode.LADDER):
        collector.add_chunk(corpus)
    rows = select_training_rows(collector.pop_rows(MetaMode.LADDER))
    held_out, training = np.split(rows, [round(len(rows) * HELD_OUT_SHARE)])
    if len(rows) < MIN_EVALUATION_BATTLES or len(np.unique(held_out["outcome"])) < 2:
        raise TooFewBattlesError
    return HoldoutSplit(training, held_out, collector.vocabulary)
