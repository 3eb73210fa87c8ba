"""Separates the words of ordinary posts from domain labels and usernames."""

import gzip
import re
from functools import cache
from pathlib import Path

_DATA_DIRECTORY = Path(__file__).parent / "data"
_QUANTITY = re.compile(
    r"\d+[a-z]{0,7}|\d+[hmx]\d+[a-z]{0,4}"
    r"|(?:days?|week|month|year|round|step|attempt|level|part|juz|surah|ayah|vol|page|top|covid|[a-z]{1,2})\d+"
)


def is_ordinary_word(word: str) -> bool:
    """True for a dictionary word, a quantity such as `day20`, or a hyphenated compound of them."""
    return all(part in _read_dictionary() or _QUANTITY.fullmatch(part) for part in word.lower().split("-"))


@cache
def _read_dictionary() -> frozenset[str]:
    scowl_words = gzip.decompress((_DATA_DIRECTORY / "scowl_words.txt.gz").read_bytes()).decode()
    additional_words = (_DATA_DIRECTORY / "additional_words.txt").read_text(encoding="utf-8")
    return frozenset(scowl_words.split() + additional_words.split())
