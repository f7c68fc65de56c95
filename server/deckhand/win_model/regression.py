"""L2-regularised logistic regression on a sparse float32 matrix.

scikit-learn reaches the same optimum but offers no preconditioning. Card pairs differ in frequency
by orders of magnitude, and at a million battles it needs five times as many iterations.
"""

import numpy as np
from numpy.typing import NDArray
from scipy.optimize import minimize
from scipy.sparse import csr_array
from scipy.special import expit

from deckhand.win_model.model import FloatArray

MAX_ITERATIONS = 100
RELATIVE_LOSS_TOLERANCE = 1e-6
CHUNK_ENTRIES = 2_000_000


def fit_logistic_regression(matrix: csr_array, labels: NDArray[np.bool_]) -> FloatArray:
    """Return the weights that minimise the summed log loss plus half their squared norm."""
    scales = _estimate_hessian_diagonal(matrix) ** -0.5

    def calculate_loss_and_gradient(scaled_weights: FloatArray) -> tuple[float, FloatArray]:
        weights = scaled_weights * scales
        # A float64 vector would make SciPy copy the whole matrix to float64.
        log_odds = matrix @ weights.astype(np.float32)
        log_loss = (np.logaddexp(0, log_odds) - labels * log_odds).sum(dtype=np.float64)
        gradient = matrix.T @ (expit(log_odds) - labels) + weights
        return log_loss + weights @ weights / 2, gradient * scales

    result = minimize(
        calculate_loss_and_gradient,
        np.zeros_like(scales),
        jac=True,
        method="L-BFGS-B",
        options={"maxiter": MAX_ITERATIONS, "ftol": RELATIVE_LOSS_TOLERANCE},
    )
    return np.asarray(result.x * scales)


def _estimate_hessian_diagonal(matrix: csr_array) -> FloatArray:
    """Evaluate at zero weights, where each probability is 0.5 and each variance 0.25."""
    diagonal = np.ones(matrix.shape[1])
    for start in range(0, matrix.nnz, CHUNK_ENTRIES):
        entries = slice(start, start + CHUNK_ENTRIES)
        squares = matrix.data[entries] ** 2
        diagonal += 0.25 * np.bincount(matrix.indices[entries], squares, minlength=diagonal.size)
    return diagonal
