"""Separates the words of ordinary posts from domain labels and usernames."""

import re
from pathlib import Path

_COMMON_WORDS = frozenset(Path(__file__).with_name("common_words.txt").read_text(encoding="utf-8").split())
_INFLECTED_WORD = re.compile(
    r"[a-z]{3,10}(?:ed|ing|ly|tion|sion|ness|ment|ful|less|ous|ive|able|ible|ity|est)"
)
_QUANTITY = re.compile(
    r"\d+[a-z]{0,7}|\d+[hmx]\d+[a-z]{0,4}"
    r"|(?:days?|week|month|year|round|step|attempt|level|part|juz|surah|ayah|vol|page|top|covid|[a-z]{1,2})\d+"
)


def is_ordinary_word(word: str) -> bool:
    """True for a common word, a regular inflection, a quantity such as `day20`, or a compound of them."""
    return all(
        part in _COMMON_WORDS
        or part.removesuffix("s") in _COMMON_WORDS
        or _INFLECTED_WORD.fullmatch(part)
        or _QUANTITY.fullmatch(part)
        for part in word.lower().split("-")
    )
