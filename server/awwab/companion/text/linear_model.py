import json
import math
from collections.abc import Iterable
from functools import cache
from pathlib import Path

INTERCEPT = "intercept"

Weights = dict[str, float]


@cache
def load_weights(path: Path) -> dict[str, Weights]:
    """Returns the weights of each label, from a file that `dev.classifier_training` wrote."""
    weights_by_label: dict[str, Weights] = json.loads(path.read_text("utf-8"))
    return weights_by_label


def compute_score(weights: Weights, features: Iterable[str]) -> float:
    """Returns log-odds. `fsum` makes the result independent of the iteration order of `features`."""
    return math.fsum(weights.get(feature, 0.0) for feature in (INTERCEPT, *features))
