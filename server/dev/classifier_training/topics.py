from functools import cache

from awwab.companion.retrieval.topic_classifier import NO_TOPIC, extract_topic_features
from awwab.companion.retrieval.topic_ranking import SPELLING_CORRECTOR, rank_labels
from awwab.companion.text.linear_model import Weights
from dev.classifier_training.dataset import Example, split_folds
from dev.classifier_training.regression import fit_weights


def train_topic_classifier(examples: list[Example]) -> dict[str, Weights]:
    labels = [example.category for example in examples]
    return fit_weights(
        [_extract_features(example.text) for example in examples],
        labels,
        output_labels=sorted(set(labels)),
        inverse_regularization=3.0,
        min_absolute_weight=0.25,
    )


def cross_validate_topic_ranking(examples: list[Example]) -> dict[str, list[bool]]:
    outcomes: list[bool] = []
    for training_examples, validation_examples in split_folds(examples):
        weights_by_label = train_topic_classifier(training_examples)
        outcomes.extend(
            example.category
            in rank_labels(SPELLING_CORRECTOR.correct_text(example.text), weights_by_label)[:3]
            for example in validation_examples
            if example.category != NO_TOPIC
        )
    return {"expected topic in the top three": outcomes}


@cache
def _extract_features(text: str) -> set[str]:
    return extract_topic_features(SPELLING_CORRECTOR.correct_text(text))
