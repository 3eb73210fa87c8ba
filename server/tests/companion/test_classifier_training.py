import pytest

from awwab.companion.crisis import classifier, detect_crisis
from awwab.companion.retrieval import find_topics, topic_classifier
from awwab.companion.text.linear_model import load_weights
from dev.classifier_training.crisis import get_example_kind, read_crisis_examples, train_crisis_classifier
from dev.classifier_training.dataset import read_examples
from dev.classifier_training.topics import train_topic_classifier

# Floating-point results differ between processors, which can change the rounding of a few weights.
MAX_CHANGED_WEIGHT_COUNT = 20


def count_changed_weights(weights_by_label, path):
    stored_weights = load_weights(path)
    return sum(
        len(weights.items() ^ stored_weights[label].items()) for label, weights in weights_by_label.items()
    )


def test_stored_crisis_weights_match_the_examples():
    weights_by_label = train_crisis_classifier(read_crisis_examples())

    assert count_changed_weights(weights_by_label, classifier.WEIGHTS_PATH) <= MAX_CHANGED_WEIGHT_COUNT


def test_stored_topic_weights_match_the_examples():
    weights_by_label = train_topic_classifier(read_examples("topics"))

    assert count_changed_weights(weights_by_label, topic_classifier.WEIGHTS_PATH) <= MAX_CHANGED_WEIGHT_COUNT


@pytest.mark.parametrize(
    ("kind", "max_error_rate"), [("at_risk", 0.07), ("hard_negative", 0.15), ("ordinary", 0.005)]
)
def test_crisis_detection_does_not_regress_on_the_examples(kind, max_error_rate):
    texts = [example.text for example in read_crisis_examples() if get_example_kind(example) == kind]

    errors = [text for text in texts if detect_crisis(text) != (kind == "at_risk")]

    assert len(errors) <= max_error_rate * len(texts), errors


@pytest.mark.parametrize("text", ["", "hello there", "got a hadith for this?"])
def test_greeting_or_follow_up_has_no_topic(text):
    assert find_topics(text) == []


def test_topic_named_in_a_follow_up_is_ranked_first():
    assert find_topics("what does the quran say about patience")[0] == "patience"
