import pytest
from sklearn.linear_model import LogisticRegression

from deckhand.win_model.features import build_feature_matrix
from deckhand.win_model.regression import fit_logistic_regression
from tests.win_model.factories import VOCABULARY, simulate_training_battles


def test_weights_equal_those_of_scikit_learn():
    battles = simulate_training_battles(5000)
    matrix = build_feature_matrix(battles, VOCABULARY.card_count)
    reference = LogisticRegression(fit_intercept=False, tol=1e-7, max_iter=1000)

    weights = fit_logistic_regression(matrix, battles.is_win)

    assert weights == pytest.approx(reference.fit(matrix, battles.is_win).coef_[0], abs=0.05)
