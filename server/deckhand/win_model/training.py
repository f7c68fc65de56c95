"""Fits the win model."""

import numpy as np
from numpy.typing import NDArray

from deckhand.win_model import features
from deckhand.win_model.features import TrainingBattles
from deckhand.win_model.model import WinModel
from deckhand.win_model.regression import fit_logistic_regression
from deckhand.win_model.vocabulary import CardVocabulary

MAX_TRAINING_BATTLES = 1_000_000


def fit_win_model(battles: TrainingBattles, vocabulary: CardVocabulary) -> WinModel:
    card_count = vocabulary.card_count
    weights = fit_logistic_regression(
        features.build_feature_matrix(battles, card_count), battles.is_win
    )
    pair_columns, pair_signs = features.build_pair_columns(card_count)
    return WinModel(
        card_ids=vocabulary.card_ids,
        card_strengths=np.pad(features.STRENGTH_SCALE * weights[:card_count], (0, 1)),
        card_matchups=np.pad(features.MATCHUP_SCALE * weights[pair_columns] * pair_signs, (0, 1)),
        matchup_battles=_count_matchup_battles(battles, card_count + 1),
        level_coefficient=features.LEVEL_SCALE * float(weights[-2]),
        owner_advantage=features.OWNER_SCALE * float(weights[-1]),
        battle_count=len(battles.is_win),
    )


def _count_matchup_battles(battles: TrainingBattles, size: int) -> NDArray[np.int64]:
    counts = np.zeros(size * size, dtype=np.int64)
    for slot_cards in battles.decks.T:
        cells = slot_cards[:, None].astype(np.intp) * size + battles.opponent_decks
        counts += np.bincount(cells.ravel(), minlength=counts.size)
    by_owner = counts.reshape(size, size)
    return by_owner + by_owner.T
