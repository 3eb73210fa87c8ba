import re
import unicodedata

CLAUSE_BOUNDARY = "."
IGNORED_CATEGORIES = frozenset({"Mn", "Mc", "Cf"})
LETTER_VARIANTS = str.maketrans("ىیکةہھۃٱı", "ييكههههاi", "'’‘`ʼʻʿʾـ")
# A symbol between letters belongs to a censored word such as "k!ll".
TOKEN = re.compile(r"\w+(?:[*!@$#]{1,4}\w+)*|[.,!?;:\n،؛؟۔—–]+")


def fold_characters(text: str) -> str:
    """Drops accents, vowel marks, apostrophes and invisible characters, and unifies Arabic-script letters."""
    if text.isascii():
        return text.translate(LETTER_VARIANTS)
    decomposed = unicodedata.normalize("NFKD", text)
    letters = "".join(char for char in decomposed if unicodedata.category(char) not in IGNORED_CATEGORIES)
    return letters.translate(LETTER_VARIANTS)


def normalize_text(text: str) -> str:
    """Returns lowercase words separated by single spaces, with `CLAUSE_BOUNDARY` for punctuation."""
    tokens = TOKEN.findall(fold_characters(text).lower().replace("_", " "))
    return " ".join(token if token[0].isalnum() else CLAUSE_BOUNDARY for token in tokens)
