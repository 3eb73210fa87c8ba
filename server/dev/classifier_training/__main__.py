"""Rewrites the weights of the crisis and topic classifiers from the labelled examples."""

import argparse
import json
from pathlib import Path
from statistics import fmean

from awwab.companion.crisis import classifier
from awwab.companion.retrieval import topic_classifier
from awwab.companion.text.linear_model import Weights
from dev.classifier_training.crisis import (
    cross_validate_crisis_detection,
    read_crisis_examples,
    train_crisis_classifier,
)
from dev.classifier_training.dataset import read_examples
from dev.classifier_training.topics import cross_validate_topic_ranking, train_topic_classifier


def write_weights(path: Path, weights_by_label: dict[str, Weights]) -> None:
    path.write_text(json.dumps(weights_by_label, ensure_ascii=False, indent=2) + "\n", "utf-8")


def print_rates(outcomes_by_measure: dict[str, list[bool]]) -> None:
    for measure, outcomes in outcomes_by_measure.items():
        print(f"{measure}: {fmean(outcomes):.3f} ({sum(outcomes)} of {len(outcomes)})")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--cross-validate", action="store_true", help="also print cross-validated rates")
    arguments = parser.parse_args()

    crisis_examples = read_crisis_examples()
    topic_examples = read_examples("topics")
    write_weights(classifier.WEIGHTS_PATH, train_crisis_classifier(crisis_examples))
    write_weights(topic_classifier.WEIGHTS_PATH, train_topic_classifier(topic_examples))
    if arguments.cross_validate:
        print_rates(cross_validate_crisis_detection(crisis_examples))
        print_rates(cross_validate_topic_ranking(topic_examples))


if __name__ == "__main__":
    main()
