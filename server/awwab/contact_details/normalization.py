"""Removes character-level disguises, so that the detectors need only ASCII patterns."""

import re
import unicodedata
from functools import lru_cache

_INVISIBLE_CATEGORIES = frozenset({"Cf", "Mn", "Me"})
_HOMOGLYPHS = str.maketrans(
    "аеорсухіјѕмткАЕОРСХМТКНВοανιτρΟΑΕΜΝΤ" + "。·•‧∙⋅・●" + "‐‒–—−" + "⁄∕" + "’،",
    "aeopcyxijsmtkAEOPCXMTKHBoavitpOAEMNT" + "." * 8 + "-" * 5 + "//" + "',",
)
# Small capitals and boxed letters have no compatibility decomposition.
_STYLED_LETTER_NAME = re.compile(
    r"(?:LATIN LETTER SMALL CAPITAL|NEGATIVE (?:CIRCLED|SQUARED) LATIN CAPITAL LETTER) ([A-Z])"
)
_SPACED_LETTERS = re.compile(r"(?<![\w'])[A-Za-z@](?: [A-Za-z0-9.@/_]){2,}(?![\w'])")
_HYPHENATED_LETTERS = re.compile(r"\b[A-Za-z](?:[-*][A-Za-z]){2,}\b")


def normalize_text(text: str) -> str:
    """Keeps letter case, which separates a sentence boundary from a domain name."""
    decomposed = unicodedata.normalize("NFKD", text).translate(_HOMOGLYPHS)
    normalized = re.sub(r"[^\S\n]+", " ", "".join(map(_normalize_character, decomposed)))
    normalized = _SPACED_LETTERS.sub(lambda match: match[0].replace(" ", ""), normalized)
    return _HYPHENATED_LETTERS.sub(lambda match: match[0][::2], normalized)


@lru_cache(maxsize=4096)
def _normalize_character(character: str) -> str:
    if unicodedata.category(character) in _INVISIBLE_CATEGORIES or character in "\u1160\u2800\u0640":
        return ""
    if character.isdigit():
        return str(unicodedata.digit(character))
    styled_letter = _STYLED_LETTER_NAME.fullmatch(unicodedata.name(character, ""))
    return styled_letter[1].lower() if styled_letter else character
