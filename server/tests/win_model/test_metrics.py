import numpy as np
import pytest

from deckhand.win_model.metrics import calculate_calibration_error, evaluate_win_model
from tests.win_model.factories import VOCABULARY, simulate_training_battles


def test_calibration_error_weights_bins_by_size():
    probabilities = np.array([0.25, 0.25, 0.25, 0.25, 1.0])
    is_win = np.array([True, False, False, False, False])

    assert calculate_calibration_error(probabilities, is_win) == pytest.approx(0.2)


def test_model_ranks_battles_better_than_the_baselines():
    evaluation = evaluate_win_model(
        simulate_training_battles(60_000), simulate_training_battles(20_000, seed=1), VOCABULARY
    )

    baselines = evaluation.baselines
    assert evaluation.model.auc > baselines["level_gap"].auc > baselines["average_win_rate"].auc
