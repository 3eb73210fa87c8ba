from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

from awwab.accounts.enums import Sex
from awwab.core.database import Base
from awwab.library.enums import SourceKind, SourceMadhhab


class Source(Base):
    __tablename__ = "sources"

    id: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[SourceKind]
    collection: Mapped[str]
    number: Mapped[str]
    title: Mapped[str]
    arabic: Mapped[str]
    transliteration: Mapped[str | None]
    translation: Mapped[str]
    translation_credit: Mapped[str]
    ref: Mapped[str]
    short_ref: Mapped[str]
    speaker: Mapped[str | None]
    narrator: Mapped[str | None]
    grading: Mapped[str | None]
    madhhab: Mapped[SourceMadhhab]
    topics: Mapped[list[str]] = mapped_column(ARRAY(Text))
    note: Mapped[str | None]
    audience: Mapped[Sex | None]
    is_excerpt: Mapped[bool]
    is_cautionary: Mapped[bool]
