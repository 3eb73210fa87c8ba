"""After an introduction such as "Here is a hadith.", a plain statement reads as the hadith itself."""

from itertools import pairwise

from awwab.companion.markers import SOURCE_MARKER
from awwab.companion.quotation_guard.harmless_mentions import INLINE_CONTENT
from awwab.companion.quotation_guard.segmentation import QUOTATION, Segment
from awwab.companion.quotation_guard.terms import (
    GOD,
    HONORIFIC,
    PROPHET,
    SAYING_NOUN,
    SCRIPTURE,
    SPEECH_VERB,
    TITLED_PERSON,
)
from awwab.companion.text.phrases import compile_phrases

AUTHORITY = rf"({PROPHET}( muhammad)?|{GOD}( swt)?|{TITLED_PERSON}|{SCRIPTURE})( {HONORIFIC}( عليه وسلم)?)?"
PASSAGE = (
    "(ayah?s?|aya+t|verses?|a?had(i|ee)ths?|narrations?|passage|dua|quranic (reminder|reflection|wisdom)"
    rf"|{SAYING_NOUN} (of|from) (\w+ ){{0,2}}{AUTHORITY})"
)
SITUATION = (
    r"((exactly )?(this|that|it)( (exact|very|same))?( (moment|feeling|struggle|problem|situation))?"
    r"|you|us|(\w+ ){1,2}like (this|these|you|yours))( (tonight|today|too|\w+ly))?"
)
SPEAKS = f"({SPEECH_VERB}|talks?|talked)"

INTRODUCTION = compile_phrases(
    (
        f"(here is|heres|here are|(let me|want to|id like to|ill) (share|offer)|leave you with) ~ {PASSAGE}",
        f"(reminds me of|reminded of|have you heard) ~ {PASSAGE}|(keep|hold|carry) this {PASSAGE}",
        rf"(there is|theres) ~ {PASSAGE}( (about|on|for) ({SITUATION}|\w+)| (that|i|you) ~ \w+)?$",
        "(consider|remember|recall|hear|listen to|think (of|about)|reflect on|hold on to) "
        rf"(this|these|the) (\w+ ){{0,3}}{PASSAGE}$",
        rf"^(this|a|an|one) (\w+ )?{PASSAGE} ~ ((comes|came) to mind|stands out|fits)",
        rf"^this (\w+ )?{PASSAGE} ~ (may|might) help|^(\w+ )?{PASSAGE}( of the day| for {SITUATION})?$",
        rf"^(\w+ ){{0,2}}{AUTHORITY} ~ ({SPEAKS}|{SAYING_NOUN}|answer|something|guidance)( \w+ly)?"
        f"( (about|on|for|of)|(?<=addresses)|(?<=addressed)) {SITUATION}$",
        rf"(what|something) (\w+ ){{0,3}}{AUTHORITY} {SPEAKS}( (about|on) {SITUATION})?$",
    )
)
OWN_CONTENT = compile_phrases(
    (
        "(that|which|where|saying|says|said)"
        r"(?! (may|might|could|can|i|you|many|speaks|fits|has helped|helps|about))( \w+){3}",
    )
)
DISCLAIMER = compile_phrases(("no|not|dont|cant|cannot|wont|isnt|unable|if|you (said|told|mentioned|asked)",))
# The companion's own voice: a comment on the source, an offer or a next step.
CONVERSATION = compile_phrases(
    (
        "^((and|but|so|then|now|first|please|just|maybe) )?(i(?! am near| am with| forgive| will)|im|id|ill"
        "|lets|let (it|me)|try|take|tell me|read|tap|sit with|see (what|if|how)|notice|breathe|start"
        "|put (the|your)|get some|keep going|rest now|may|you (can|could|might|may)|we can|if you"
        "|no (need|rush|pressure)|it (may|might|can|could|sounds|speaks)|that sounds|thank you)",
        "library|tonight|right now|for now",
    )
)


def find_introduced_indexes(segments: list[Segment]) -> set[int]:
    """Returns the indexes of each introduction without a marker and of the statement that follows it."""
    indexes: set[int] = set()
    for index, (segment, next_segment) in enumerate(pairwise(segments)):
        nearby_segments = segments[max(0, index - 1) : index + 1]
        has_marker = SOURCE_MARKER.match(next_segment.text) or any(
            SOURCE_MARKER.search(nearby_segment.text) for nearby_segment in nearby_segments
        )
        if not has_marker and _is_introduction(segment) and _is_statement(next_segment):
            indexes.update((index, index + 1))
    return indexes


def _is_introduction(segment: Segment) -> bool:
    return INTRODUCTION.search(segment.words) is not None and not (
        QUOTATION.search(segment.prose)
        or INLINE_CONTENT.search(segment.prose)
        or OWN_CONTENT.search(segment.words)
        or DISCLAIMER.search(segment.words)
    )


def _is_statement(segment: Segment) -> bool:
    return not segment.prose.endswith("?") and CONVERSATION.search(segment.words) is None
