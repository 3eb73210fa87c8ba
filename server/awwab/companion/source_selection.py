import math
import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from sqlalchemy import bindparam, or_, select

from awwab.accounts.enums import Madhhab, Sex
from awwab.companion.text.normalization import normalize_text
from awwab.companion.text.stemming import stem_words
from awwab.core.database import db
from awwab.library.enums import SourceKind, SourceMadhhab
from awwab.library.models import Source

RETRIEVED_SOURCE_COUNT = 5
TOPIC_SCORES = (6.0, 1.0, 0.5)
MAIN_TOPIC_SCORE = 0.5
REQUESTED_KIND_SCORE = 4.0
REQUESTED_NAME_SCORE = 6.0
REQUESTED_NUMBER_SCORE = 20.0
MAX_TEXT_SCORE = 8.0
TEXT_SCORE_WEIGHT = 0.5
PREFERRED_MAX_LENGTH = 240
LENGTH_PENALTY_PER_CHARACTER = 0.02
RECENTLY_CITED_PENALTY = 4.0

KIND_NAMES = {
    SourceKind.QURAN: {"quran", "ayah", "aya", "ayat", "verse", "verses"},
    SourceKind.HADITH: {"hadith", "hadiths", "hadeeth", "narration", "prophet", "imam"},
    SourceKind.DUA: {"dua", "duas", "duaa", "supplication", "dhikr", "zikr", "recite"},
}
PROPHET_NAMES = {"adam", "ayyub", "harun", "ibrahim", "musa", "sulayman", "yaqub", "yunus", "yusuf"}
SOURCE_NUMBER = re.compile(r"(?:\d+:)+\d+|\d{4}")
STOP_WORDS = frozenset(
    """
    a about after again all am an and any are as at be been before but by can cant did do does dont even feel
    for from get go had has have he her him his how i if im in into is it its ive just keep like make me more
    my no not now of on one or our out over really say she should so some still than that the their them then
    there they think this to too up us very want was we were what when where who why will with
    would you your back going point .
    """.split()  # noqa: SIM905
)

ELIGIBLE_SOURCES = (
    select(Source.id, Source.kind, Source.number, Source.ref, Source.title, Source.topics, Source.translation)
    .where(
        or_(Source.madhhab == SourceMadhhab.BOTH, Source.madhhab == bindparam("madhhab")),
        or_(Source.audience.is_(None), Source.audience == bindparam("sex")),
        Source.is_cautionary.is_(False),
    )
    .order_by(Source.id)
)


@dataclass
class CandidateSource:
    """The columns of a Source that a reply needs. Each turn loads every candidate, so it is no ORM object."""

    id: str
    kind: SourceKind
    number: str
    ref: str
    title: str
    topics: list[str]
    translation: str


def list_eligible_sources(madhhab: Madhhab, sex: Sex) -> list[CandidateSource]:
    rows = db.session.execute(ELIGIBLE_SOURCES, {"madhhab": SourceMadhhab(madhhab), "sex": sex})
    return [CandidateSource(*row) for row in rows]


def select_sources(
    text: str, topics: list[str], candidates: Sequence[CandidateSource], recently_cited_ids: set[str]
) -> list[CandidateSource]:
    """Returns the best of `candidates` for `text` and its ranked `topics`, best first."""
    words = set(normalize_text(text).split())
    names = words & PROPHET_NAMES
    numbers = set(SOURCE_NUMBER.findall(text))
    text_scores = _score_shared_words(text, candidates)

    def score_source(source: CandidateSource) -> float:
        return (
            sum(score for topic, score in zip(topics, TOPIC_SCORES, strict=False) if topic in source.topics)
            + MAIN_TOPIC_SCORE * (source.topics[0] == topics[0])
            + REQUESTED_KIND_SCORE * bool(words & KIND_NAMES[source.kind])
            + REQUESTED_NAME_SCORE * bool(names & set(source.title.lower().split()))
            + REQUESTED_NUMBER_SCORE * (source.number in numbers)
            + min(MAX_TEXT_SCORE, TEXT_SCORE_WEIGHT * text_scores[source.id])
            - LENGTH_PENALTY_PER_CHARACTER * max(0, len(source.translation) - PREFERRED_MAX_LENGTH)
            - RECENTLY_CITED_PENALTY * (source.id in recently_cited_ids)
        )

    return sorted(candidates, key=score_source, reverse=True)[:RETRIEVED_SOURCE_COUNT]


def _score_shared_words(text: str, candidates: Sequence[CandidateSource]) -> dict[str, float]:
    """Scores each candidate by the TF-IDF of the stems that it shares with `text`."""
    stem_counts_by_id = {
        source.id: _count_source_stems(f"{source.ref} {source.title} {source.translation}")
        for source in candidates
    }
    scores = dict.fromkeys(stem_counts_by_id, 0.0)
    for stem in _count_stems(text):
        matches = {
            source_id: counts[stem] for source_id, counts in stem_counts_by_id.items() if stem in counts
        }
        for source_id, stem_count in matches.items():
            scores[source_id] += math.sqrt(stem_count) * math.log(len(candidates) / len(matches))
    return scores


def _count_stems(text: str) -> Counter[str]:
    return Counter(stem_words([word for word in normalize_text(text).split() if word not in STOP_WORDS]))


_count_source_stems = cache(_count_stems)
