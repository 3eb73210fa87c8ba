"""A logistic regression over word stems, for messages that use none of a topic's cues."""

from itertools import pairwise
from pathlib import Path

from awwab.companion.text.linear_model import Weights, compute_score
from awwab.companion.text.stemming import stem_words

WEIGHTS_PATH = Path(__file__).with_name("weights.json")
# The label of greetings and follow-ups.
NO_TOPIC = "no_topic"


def score_labels(corrected_text: str, weights_by_label: dict[str, Weights]) -> dict[str, float]:
    features = extract_topic_features(corrected_text)
    return {label: compute_score(weights, features) for label, weights in weights_by_label.items()}


def extract_topic_features(corrected_text: str) -> set[str]:
    stems = stem_words(corrected_text.split())
    return {
        *(f"word:{stem}" for stem in stems),
        *(f"bigram:{first} {second}" for first, second in pairwise(stems)),
    }
