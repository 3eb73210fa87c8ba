"""A quotation and its attribution can be separate sentences, in either order."""

import re
from itertools import pairwise

from awwab.companion.markers import SOURCE_MARKER
from awwab.companion.quotation_guard.quotations import (
    has_long_quotation,
    has_ordinary_frame,
    is_bare_quotation,
)
from awwab.companion.quotation_guard.segmentation import Segment
from awwab.companion.quotation_guard.terms import COLLECTION, SCRIPTURE, SPEECH_VERB
from awwab.companion.text.phrases import compile_phrases

LIST_ITEM = re.compile(r"(?:[-*•]|\d{1,2}[.)]) ")
CREDIT_LINE = re.compile(
    r"[*_]{0,2}(?:[—–~(\[]|--|(?:source|reference|ref|narrated|reported|related|recorded)\b)", re.I
)
MAX_CREDIT_WORD_COUNT = 10
BARE_CITATION = compile_phrases(
    (rf"^(al |the )?({COLLECTION}|{SCRIPTURE})( \w+){{0,4}}?( \d+){{1,4}}$", r"^sahih( al)? \w+$")
)

CONTINUATION = compile_phrases(
    (
        "^(indeed|surely|anyone who|the one who)|(the|a) believers?|paradise|jannah|the angels",
        r"^((\d+|and|then|but|so|also|later|elsewhere|there|in it|when|once|afterwards) ){0,2}(he|she|his"
        "|they"
        "|the (man|woman|youth|companion))",
        rf"^(\w+ ){{0,2}}it (\w+ )?({SPEECH_VERB}|continues|means|ends|translates)",
        "^(meaning|translation|transliteration|in other words|in english"
        "|(that|this|which) (means|translates))",
        r"^(the|its) (meaning|wording|words|reward|answer|reply|lesson|next line|translation)",
    )
)
BACK_REFERENCE = compile_phrases(
    (
        "^(and |but )?(this|that|these|those|it|such) "
        r"(\w+ )?(is|was|are|were|comes?|came|appears?)(?! (\w+ ){0,5}(that|why|to)( |$))",
        r"^(thats|its|so|thus) (?!why|said that|narrated that|reported that)\w+|(these|those) (\w+ )?words",
        "find (this|that|it) in",
        f"({SPEECH_VERB}|found|read) "
        r"(us )?(this|that|it|so)( (in|to|from|himself|when|on|as|about|with|and)( \w+){1,8})?$",
    )
)
OWN_CONTENT = re.compile(r"\w that(?: \w+){3}")
ANNOUNCEMENT = compile_phrases((f"{SCRIPTURE}|dua|supplication",))


def announces_scripture(segment: Segment, next_segment: Segment) -> bool:
    """True for a pointer ("Here is a verse:") that model-written text follows instead of a marker."""
    if (
        not ANNOUNCEMENT.search(segment.words)
        or not next_segment.prose
        or SOURCE_MARKER.match(next_segment.text)
    ):
        return False
    return is_bare_quotation(next_segment) or (
        _ends_with_colon(segment) and not LIST_ITEM.match(next_segment.text)
    )


def count_introduced_segments(segments: list[Segment], index: int) -> int:
    """Counts the segments of the line or list that a colon at the end of `segments[index]` introduces."""
    if not _ends_with_colon(segments[index]):
        return 0
    segment_count = 0
    for previous_segment, segment in pairwise(segments[index:]):
        starts_line = segment_count > 0 and "\n" in previous_segment.separator
        if SOURCE_MARKER.match(segment.text) or (starts_line and not LIST_ITEM.match(segment.text)):
            break
        segment_count += 1
    return segment_count


def continues_passage(segment: Segment) -> bool:
    """True if `segment`, which follows a removed one, belongs to the same quotation or narration."""
    return (
        _is_unframed_quotation(segment)
        or (_is_credit_line(segment) and "you" not in segment.words.split())
        or CONTINUATION.search(segment.words) is not None
    )


def begins_passage(segment: Segment, removed_segment: Segment) -> bool:
    """True if `segment`, which precedes `removed_segment`, is the text that it attributes or its lead-in."""
    if _is_unframed_quotation(segment) or (
        _ends_with_colon(segment) and not LIST_ITEM.match(removed_segment.text)
    ):
        return True
    if has_long_quotation(removed_segment) or OWN_CONTENT.search(removed_segment.words):
        return False
    return _is_credit_line(removed_segment) or BACK_REFERENCE.search(removed_segment.words) is not None


def _is_unframed_quotation(segment: Segment) -> bool:
    return is_bare_quotation(segment) or (has_long_quotation(segment) and not has_ordinary_frame(segment))


def _is_credit_line(segment: Segment) -> bool:
    is_short = len(segment.words.split()) <= MAX_CREDIT_WORD_COUNT
    return is_short and bool(CREDIT_LINE.match(segment.prose) or BARE_CITATION.search(segment.words))


def _ends_with_colon(segment: Segment) -> bool:
    return segment.text.rstrip("*_").endswith((":", ","))
