import unicodedata
from functools import partial
from typing import Annotated

from pydantic import AfterValidator, Field

from awwab.core.fields import Text, TrimmedText
from awwab.core.visible_text import has_visible_character

# Embeddings, overrides and isolates would reorder the text shown beside an alias.
BIDI_CONTROL_CLASSES = {"LRE", "RLE", "LRO", "RLO", "PDF", "LRI", "RLI", "FSI", "PDI"}


def _normalize_alias(text: str) -> str:
    alias = " ".join(unicodedata.normalize("NFC", text).split())
    for character in alias:
        if (
            unicodedata.category(character) == "Cc"
            or unicodedata.bidirectional(character) in BIDI_CONTROL_CLASSES
        ):
            raise ValueError("alias contains a control character")
    if not has_visible_character(alias):
        raise ValueError("alias has no visible character")
    return alias


# One decimal is about 11 km: enough for prayer times, too coarse to locate a home.
_round_coordinate = AfterValidator(partial(round, ndigits=1))

Alias = Annotated[Text, AfterValidator(_normalize_alias), Field(min_length=3, max_length=20)]
WhyText = Annotated[TrimmedText, Field(max_length=2000)]
City = Annotated[TrimmedText, Field(max_length=200)]
CountryCode = Annotated[str, Field(pattern=r"^[A-Z]{2}$")]
Latitude = Annotated[float, Field(ge=-90, le=90), _round_coordinate]
Longitude = Annotated[float, Field(ge=-180, le=180), _round_coordinate]
LocalTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
