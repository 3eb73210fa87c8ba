"""A logistic regression that combines weak cues, for statements of risk that match no phrase."""

import math
from itertools import combinations, pairwise
from pathlib import Path

from awwab.companion.crisis.word_classes import CLASSES_BY_WORD
from awwab.companion.text.linear_model import Weights, compute_score, load_weights

WEIGHTS_PATH = Path(__file__).with_name("weights.json")
RISK_LABEL = "at_risk"
# The highest value tried that gives a recall of 0.98 on the tuning set.
RISK_THRESHOLD = 0.0
# Cues also co-occur by chance in a long message, so it is scored in windows of a training example's length.
WINDOW_WORD_COUNT = 18
WINDOW_STRIDE = 9
# Each further window is another chance of a false positive.
LENGTH_PENALTY = 2.5
CHARACTER_GRAM_LENGTH = 4


def has_risk_cues(text: str) -> bool:
    return score_risk(text, load_weights(WEIGHTS_PATH)[RISK_LABEL]) > RISK_THRESHOLD


def score_risk(text: str, weights: Weights) -> float:
    """Returns the highest window score of the corrected and masked `text`, less the length penalty."""
    words = text.split()
    last_start_index = max(0, len(words) - WINDOW_WORD_COUNT)
    start_indexes = [*range(0, last_start_index, WINDOW_STRIDE), last_start_index]
    windows = (words[index : index + WINDOW_WORD_COUNT] for index in start_indexes)
    best_score = max(compute_score(weights, extract_risk_features(window)) for window in windows)
    return best_score - LENGTH_PENALTY * math.log(max(1, len(words) / WINDOW_WORD_COUNT))


def extract_risk_features(words: list[str]) -> set[str]:
    """Each feature has the form `kind:value`."""
    class_names = sorted({CLASSES_BY_WORD[word] for word in words if word in CLASSES_BY_WORD})
    generalized_words = [CLASSES_BY_WORD.get(word, word) for word in words]
    return {
        *(f"word:{word}" for word in words),
        *(f"bigram:{first} {second}" for first, second in pairwise([".", *words, "."])),
        *(f"bigram:{first} {second}" for first, second in pairwise([".", *generalized_words, "."])),
        *(f"class:{class_name}" for class_name in class_names),
        *(f"pair:{first} {second}" for first, second in combinations(class_names, 2)),
        *(f"letters:{gram}" for word in words for gram in _list_character_grams(f" {word} ")),
    }


def _list_character_grams(text: str) -> list[str]:
    start_indexes = range(len(text) - CHARACTER_GRAM_LENGTH + 1)
    return [text[index : index + CHARACTER_GRAM_LENGTH] for index in start_indexes]
