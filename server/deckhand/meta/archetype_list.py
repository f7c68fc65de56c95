"""The data of the archetype map."""

import numpy as np

from deckhand.battles.modes import MetaMode
from deckhand.cards.deck import DECK_SIZE
from deckhand.meta.archetypes import ARCHETYPES
from deckhand.meta.schemas import ArchetypeList, ArchetypeStat
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.meta.win_rates import WIN, count_decided, describe_record, is_low_data


def build_archetype_list(snapshot: MetaSnapshot, mode: MetaMode) -> ArchetypeList:
    statistics = snapshot.modes[mode].archetypes
    outcomes = statistics.matchup_outcomes.sum(axis=1)
    battles = outcomes.sum(axis=1)
    items = [
        ArchetypeStat(
            **describe_record(outcomes[index]),
            archetype=ARCHETYPES[index].name,
            family=ARCHETYPES[index].family,
            card_id=ARCHETYPES[index].card_id,
            usage=battles[index] / battles.sum(),
            avg_elixir=round(statistics.elixir_totals[index] / battles[index] / DECK_SIZE, 2),
            three_crown_rate=statistics.three_crown_wins[index] / max(outcomes[index, WIN], 1),
            is_low_data=is_low_data(outcomes[index]),
        )
        for index in np.argsort(-battles, kind="stable")
        if count_decided(outcomes[index]) > 0
    ]
    return ArchetypeList(**dict(snapshot.get_context(mode)), items=items)
