"""Scores the win model and two baselines on held-out battles."""

from dataclasses import dataclass, replace

import numpy as np
from numpy.typing import NDArray

from deckhand.win_model.features import TrainingBattles
from deckhand.win_model.model import FloatArray
from deckhand.win_model.training import fit_win_model
from deckhand.win_model.vocabulary import CardVocabulary

CALIBRATION_BIN_COUNT = 10


@dataclass(frozen=True)
class PredictionScores:
    accuracy: float
    log_loss: float
    auc: float
    calibration_error: float


@dataclass(frozen=True)
class WinModelEvaluation:
    model: PredictionScores
    baselines: dict[str, PredictionScores]


def evaluate_win_model(
    training: TrainingBattles, held_out: TrainingBattles, vocabulary: CardVocabulary
) -> WinModelEvaluation:
    """`held_out` must contain a win and a loss."""

    def fit_and_score(battles: TrainingBattles) -> PredictionScores:
        probabilities = fit_win_model(battles, vocabulary).predict_from_indexes(
            held_out.decks, held_out.opponent_decks, held_out.level_gaps, held_out.is_ladder
        )
        return score_predictions(probabilities, held_out.is_win)

    # In a mirror match all card features cancel, which leaves the level gap and the log owner.
    without_cards = replace(training, opponent_decks=training.decks)
    without_cards_or_levels = replace(without_cards, level_gaps=np.zeros_like(training.level_gaps))
    return WinModelEvaluation(
        model=fit_and_score(training),
        baselines={
            "level_gap": fit_and_score(without_cards),
            "average_win_rate": fit_and_score(without_cards_or_levels),
        },
    )


def score_predictions(probabilities: FloatArray, is_win: NDArray[np.bool_]) -> PredictionScores:
    # Imported here because it takes over a second, which every CLI command would pay.
    from sklearn.metrics import log_loss, roc_auc_score

    return PredictionScores(
        accuracy=float(np.mean((probabilities > 0.5) == is_win)),
        log_loss=float(log_loss(is_win, probabilities)),
        auc=float(roc_auc_score(is_win, probabilities)),
        calibration_error=calculate_calibration_error(probabilities, is_win),
    )


def calculate_calibration_error(probabilities: FloatArray, is_win: NDArray[np.bool_]) -> float:
    """Return the gap between predicted and actual win rate in equal-width bins, by bin size."""
    bins = np.minimum(probabilities * CALIBRATION_BIN_COUNT, CALIBRATION_BIN_COUNT - 1).astype(int)
    return float(np.abs(np.bincount(bins, weights=probabilities - is_win)).sum() / len(is_win))
