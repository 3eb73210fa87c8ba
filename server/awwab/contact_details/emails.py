import re

from awwab.contact_details.vocabulary import is_ordinary_word

_PROVIDER = r"(?:(?:g|google|hot|y|proton)\ ?mail|yahoo|outlook|icloud|proton|tutanota|aol|gmx|yandex)"
_ADDRESS = re.compile(
    rf"""
      \w@[a-z][\w-]*\.[a-z]{{2}}
    | \w\ ?@\ ?(?:{_PROVIDER}\b|[a-z][\w-]*(?:\ ?[.,]\ ?|\ dot\ |\ )(?:com|net|org|edu|co)\b)
    | \w\ ?[(\[{{<]\ ?(?:at|@)\ ?[)\]}}>]\ ?[a-z]
    | [_-]at[_-]{_PROVIDER}
    """,
    re.IGNORECASE | re.VERBOSE,
)
_SPOKEN_ADDRESS = re.compile(rf"\b(\w+) (?:at|at the rate(?: of)?) {_PROVIDER}\b", re.IGNORECASE)


def contains_email_address(text: str) -> bool:
    return bool(_ADDRESS.search(text)) or not all(map(is_ordinary_word, _SPOKEN_ADDRESS.findall(text)))
