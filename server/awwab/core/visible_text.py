import unicodedata

# Letters, numbers, punctuation and symbols.
VISIBLE_CATEGORIES = ("L", "N", "P", "S")
# The Hangul fillers and the empty Braille cell are in those categories but draw nothing.
BLANK_CHARACTERS = "\u115f\u1160\u3164\uffa0\u2800"


def has_visible_character(text: str) -> bool:
    return any(
        unicodedata.category(character).startswith(VISIBLE_CATEGORIES) and character not in BLANK_CHARACTERS
        for character in text
    )
