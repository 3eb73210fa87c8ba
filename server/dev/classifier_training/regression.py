from collections import Counter
from collections.abc import Iterable
from itertools import chain

from sklearn.feature_extraction import DictVectorizer
from sklearn.linear_model import LogisticRegression

from awwab.companion.text.linear_model import INTERCEPT, Weights

# A larger scale weakens the regularisation of a kind of feature. Word classes generalise best.
SCALES_BY_FEATURE_KIND = {"class": 2.0, "word": 1.0, "bigram": 0.85, "pair": 0.7, "letters": 0.5}
MIN_EXAMPLE_COUNT = 2
WEIGHT_DECIMALS = 2


def fit_weights(
    feature_sets: list[set[str]],
    labels: list[str],
    *,
    output_labels: Iterable[str],
    inverse_regularization: float,
    min_absolute_weight: float,
    sample_weights: list[float] | None = None,
) -> dict[str, Weights]:
    """Fits one deterministic logistic regression for each of `output_labels` against the other labels."""
    scales = _select_feature_scales(feature_sets)
    vectorizer = DictVectorizer()
    matrix = vectorizer.fit_transform(
        {feature: scales[feature] for feature in sorted(features) if feature in scales}
        for features in feature_sets
    )
    weights_by_label = {}
    for output_label in output_labels:
        model = LogisticRegression(C=inverse_regularization, solver="newton-cg", tol=1e-8)
        model.fit(matrix, [label == output_label for label in labels], sample_weight=sample_weights)
        weights = {INTERCEPT: model.intercept_[0]} | {
            feature: coefficient * scales[feature]
            for feature, coefficient in zip(vectorizer.feature_names_, model.coef_[0], strict=True)
        }
        weights_by_label[output_label] = {
            feature: round(float(weight), WEIGHT_DECIMALS)
            for feature, weight in weights.items()
            if abs(weight) >= min_absolute_weight
        }
    return weights_by_label


def _select_feature_scales(feature_sets: list[set[str]]) -> dict[str, float]:
    """Omits rare features, except words."""
    return {
        feature: SCALES_BY_FEATURE_KIND[feature.partition(":")[0]]
        for feature, example_count in Counter(chain.from_iterable(feature_sets)).items()
        if example_count >= MIN_EXAMPLE_COUNT or feature.startswith("word:")
    }
