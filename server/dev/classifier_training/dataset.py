"""The examples are model-written and model-labelled, one message per line and one file per category."""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

EXAMPLES_DIRECTORY = Path(__file__).with_name("examples")
FOLD_COUNT = 10


@dataclass(frozen=True)
class Example:
    text: str
    group: str
    category: str


def read_examples(*groups: str) -> list[Example]:
    """Each of `groups` names a subdirectory of `EXAMPLES_DIRECTORY`."""
    return [
        Example(line, group, path.stem)
        for group in groups
        for path in sorted((EXAMPLES_DIRECTORY / group).glob("*.txt"))
        for line in path.read_text("utf-8").splitlines()
    ]


def split_folds(examples: list[Example]) -> Iterator[tuple[list[Example], list[Example]]]:
    """Yields the training and validation examples of each fold."""
    for fold_index in range(FOLD_COUNT):
        training_examples = [
            example for index, example in enumerate(examples) if index % FOLD_COUNT != fold_index
        ]
        yield training_examples, examples[fold_index::FOLD_COUNT]
