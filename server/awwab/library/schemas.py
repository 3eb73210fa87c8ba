from pydantic import ConfigDict

from awwab.accounts.enums import Sex
from awwab.core.schemas import ResponseSchema
from awwab.library.enums import SourceKind, SourceMadhhab


class SourceRecord(ResponseSchema):
    """An ayah, hadith or dua from the catalogue that the app also bundles."""

    model_config = ConfigDict(frozen=True)

    id: str
    kind: SourceKind
    collection: str
    number: str
    title: str
    arabic: str
    transliteration: str | None
    translation: str
    translation_credit: str
    ref: str
    short_ref: str
    speaker: str | None
    narrator: str | None
    grading: str | None
    madhhab: SourceMadhhab
    topics: tuple[str, ...]
    note: str | None
    audience: Sex | None
    is_excerpt: bool
    is_cautionary: bool
