from collections import defaultdict
from functools import cache

from awwab.companion.crisis.classifier import RISK_LABEL, RISK_THRESHOLD, extract_risk_features, score_risk
from awwab.companion.crisis.detection import has_risk_phrase, prepare_text
from awwab.companion.text.linear_model import Weights
from dev.classifier_training.dataset import Example, read_examples, split_folds
from dev.classifier_training.regression import fit_weights

ORDINARY_CATEGORIES = {"ordinary_chat", "ordinary_posts", "distress_without_risk"}
# Ordinary messages are nearly all of the traffic, so flagging one costs more than flagging an idiom.
SAMPLE_WEIGHTS_BY_KIND = {RISK_LABEL: 1.2, "hard_negative": 0.5, "ordinary": 2.0}

_prepare_cached_text = cache(prepare_text)


def read_crisis_examples() -> list[Example]:
    return read_examples(RISK_LABEL, "not_at_risk", "topics")


def get_example_kind(example: Example) -> str:
    if example.group == RISK_LABEL:
        return RISK_LABEL
    is_ordinary = example.group == "topics" or example.category in ORDINARY_CATEGORIES
    return "ordinary" if is_ordinary else "hard_negative"


def train_crisis_classifier(examples: list[Example]) -> dict[str, Weights]:
    return fit_weights(
        [_extract_features(example.text) for example in examples],
        [example.group for example in examples],
        output_labels=[RISK_LABEL],
        inverse_regularization=1.0,
        min_absolute_weight=0.1,
        sample_weights=[SAMPLE_WEIGHTS_BY_KIND[get_example_kind(example)] for example in examples],
    )


def cross_validate_crisis_detection(examples: list[Example]) -> dict[str, list[bool]]:
    """Returns, for each kind of example and each layer, whether each example was flagged."""
    outcomes = defaultdict(list)
    for training_examples, validation_examples in split_folds(examples):
        weights = train_crisis_classifier(training_examples)[RISK_LABEL]
        for example in validation_examples:
            text = _prepare_cached_text(example.text)
            has_phrase = has_risk_phrase(text)
            has_cues = score_risk(text.masked, weights) > RISK_THRESHOLD
            kind = get_example_kind(example)
            outcomes[f"{kind} flagged by phrases"].append(has_phrase)
            outcomes[f"{kind} flagged by classifier"].append(has_cues)
            outcomes[f"{kind} flagged by either"].append(has_phrase or has_cues)
    return outcomes


@cache
def _extract_features(text: str) -> set[str]:
    return extract_risk_features(_prepare_cached_text(text).masked.split())
