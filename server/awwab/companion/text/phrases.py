"""Phrase lists are regular expressions over `normalize_text` output, with three extensions.

| Syntax   | Meaning                                      |
|----------|----------------------------------------------|
| `a ~ b`  | up to 4 words between, in the same clause    |
| `a ~~ b` | up to 20 tokens between, across clauses      |
| `a $`    | `a` ends its clause                          |

Every gap is bounded, so matching time is linear in the length of the text.
"""

import re
from collections.abc import Iterable

from awwab.companion.text.normalization import fold_characters

EXPANSIONS = {
    " ~~ ": r" (?:\S+ ){0,20}?",
    " ~ ": r" (?:\w+ ){0,4}?",
    " $": r"(?= \.|$)",
}
LITERAL_WORD = re.compile(r"(?<![\\a-z])([a-z]+)(\?)?")


def compile_phrases(phrases: Iterable[str]) -> re.Pattern[str]:
    pattern = fold_characters("|".join(phrases))
    for syntax, expansion in EXPANSIONS.items():
        pattern = pattern.replace(syntax, expansion)
    # Saving hundreds of capture groups at every branch would dominate the matching time.
    pattern = re.sub(r"\((?!\?)", "(?:", pattern)
    return re.compile(rf"(?<!\S)(?:{pattern})(?!\S)")


def extract_vocabulary(phrases: Iterable[str]) -> set[str]:
    """Returns the Latin-script words that `phrases` spell out, with and without an optional last letter."""
    vocabulary = set()
    for word, optional_mark in LITERAL_WORD.findall(" ".join(phrases)):
        vocabulary.add(word)
        if optional_mark:
            vocabulary.add(word[:-1])
    return vocabulary
