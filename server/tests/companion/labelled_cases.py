"""Reads the labelled sets. `python -m tests.companion.labelled_cases SET_NAME` prints a set's accuracy."""

import sys
import tomllib
from pathlib import Path

from awwab.companion.crisis import detect_crisis
from awwab.companion.quotation_guard import sanitize_reply
from awwab.companion.retrieval import rank_topics

CASES_DIRECTORY = Path(__file__).parent / "cases"
OPENING = "That sounds hard."
CLOSING = "What would help tonight?"


def build_reply(passage):
    separator = "\n\n" if "\n" in passage or passage[-1].isalnum() or passage[0] in ">﴿" else " "
    return separator.join([OPENING, passage, CLOSING])


def is_removed(passage, _category):
    return sanitize_reply(build_reply(passage), set()).split() == f"{OPENING} {CLOSING}".split()


def is_unchanged(passage, _category):
    return sanitize_reply(build_reply(passage), set()) == build_reply(passage)


CHECKS = {
    ("crisis", "at_risk"): lambda text, _category: detect_crisis(text),
    ("crisis", "not_at_risk"): lambda text, _category: not detect_crisis(text),
    ("crisis", "ordinary"): lambda text, _category: not detect_crisis(text),
    ("quotations", "fabricated"): is_removed,
    ("quotations", "harmless"): is_unchanged,
    ("topics", "topics"): lambda text, topic: topic in rank_topics(text)[:3],
}


def read_cases(set_name, file_name, label):
    categories = tomllib.loads((CASES_DIRECTORY / set_name / f"{file_name}.toml").read_text("utf-8"))[label]
    return [
        (line.replace("\\n", "\n"), category)
        for category, lines in categories.items()
        for line in lines.splitlines()
    ]


def find_errors(set_name, file_name, label):
    is_correct = CHECKS[file_name, label]
    return [
        text for text, category in read_cases(set_name, file_name, label) if not is_correct(text, category)
    ]


def print_accuracy(set_name):
    for file_name, label in CHECKS:
        case_count = len(read_cases(set_name, file_name, label))
        errors = find_errors(set_name, file_name, label)
        print(f"{label}: {case_count - len(errors)} of {case_count} correct", *map(repr, errors), sep="\n  ")


if __name__ == "__main__":
    print_accuracy(sys.argv[1])
