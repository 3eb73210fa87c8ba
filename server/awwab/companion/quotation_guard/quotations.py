"""Tells ordinary quotations from those that read as scripture without naming a source."""

import re

from awwab.companion.quotation_guard.segmentation import Segment
from awwab.companion.text.phrases import compile_phrases

MIN_QUOTATION_WORD_COUNT = 4
BOLD_LINE = re.compile(r"[-*•# ]{0,5}\*\*\w[^*]*\*\*[.:]?")

USER_FRAME = compile_phrases(
    (
        "(you|youve|youre) (\\w+ ){0,2}(said|say|saying|told|tell|wrote|write|written|asked|ask|mentioned"
        "|called|call|described|put it|used|typed|think|thinking)",
        "(the|that|this|a|your) (\\w+ )?(thoughts?|voice|mind|brain|belief|fear|story|question|critic)",
        "your (own )?words|shame (says|tells)",
    )
)
SUGGESTION = compile_phrases(("you (can|could|might|may|should)|remember|recite|dua|supplication",))
COPING_FRAME = compile_phrases(
    (
        "yourself|try|text|message|send|write|note|plan|script|called|name|naming|label|notice|instead|swap",
        "replace",
        "reframe|rule|sentence|ask|tell|say|saying|repeat|urge|thought|like|example|therapists?|recovery",
        "difference|feels?|answer|line|phrase|mantra",
    )
)
SELF_TALK = compile_phrases(
    (
        "^(i|im|ive|ill|you|youre|this|just|what|whats|how|one|not|its|it|notice|breathe|pause|take|let"
        "|stand|name)|urges?|feelings?|cravings?",
    )
)
SCRIPTURAL_STYLE = compile_phrases(
    (
        "whoever|whosoever|he who|those who|the one who|verily|indeed|surely|truly|lo|shall|unto|thy|thee",
        "thou|blessed (is|are)",
        "o (you|my|son|sons|children|mankind|people|believers?|youth|young|allah|lord|god|turner)",
        "(my|his|our) (servants?|slaves?|mercy|ummah)",
        "(the|a) (believers?|servant|muslim)|believers",
        "we (have |did |will )?(not )?(created?|made|sent|test|gave|given|placed|ordained)",
        "(best|strongest|none|most beloved) (of|among)|(your|our|my|their|his) lord|paradise|jannah",
        "hellfire|the fire|angels?",
        "day of (judge?ment|resurrection)|(half|part|branch) of (faith|iman)",
    )
)
RELIGIOUS_WORD = compile_phrases(
    (
        r"allahs?|god|lord|faith|iman|sins?|sinners?|repent\w*|prayers?|fasting|charity|shay?i?tan|satan",
        "mercy|soul|worship|deeds?",
    )
)
SACRED_FRAME = compile_phrases(
    (
        r"dua+s?|supplications?|invocation|recite|reciting|sacred|holy|divine|revealed|written",
        "promised?|as we know",
    )
)
UNQUOTED_SCRIPTURE = compile_phrases(
    (
        "^(whoever|he who)(?! you| it| that)|^and we (have )?(created|made|sent|placed)",
        "verily|whosoever|o (you who|my servants?|sons? of adam|children of adam|mankind|believers)",
        "(indeed|surely|truly) "
        "(allah|your lord|we have|with (every )?hardship|the believers?|in the remembrance)",
        "the best (of|among) you (is|are)|none of you (truly )?believes|the believer is",
        "(half|branch) of (faith|iman)",
    )
)


def has_long_quotation(segment: Segment) -> bool:
    return any(len(quotation.split()) >= MIN_QUOTATION_WORD_COUNT for quotation in segment.quotations)


def is_bare_quotation(segment: Segment) -> bool:
    return bool(segment.quotations) and not segment.unquoted_words


def quotes_user(segment: Segment) -> bool:
    return _is_user_frame(segment.unquoted_words)


def has_ordinary_frame(segment: Segment) -> bool:
    return quotes_user(segment) or COPING_FRAME.search(segment.unquoted_words) is not None


def reads_as_scripture(segment: Segment, previous_segment: Segment | None) -> bool:
    frame = segment.unquoted_words or (previous_segment.unquoted_words if previous_segment else "")
    if UNQUOTED_SCRIPTURE.search(segment.words):
        return True
    if not has_long_quotation(segment) or _is_user_frame(frame):
        return False
    quoted_words = " ".join(segment.quotations)
    if SCRIPTURAL_STYLE.search(quoted_words) or SACRED_FRAME.search(frame):
        return True
    if COPING_FRAME.search(frame):
        return False
    # A quotation that stands alone is a saying, unless it is a heading or self-talk in the first person.
    is_saying = is_bare_quotation(segment) and not (
        BOLD_LINE.fullmatch(segment.prose) or SELF_TALK.search(quoted_words)
    )
    return is_saying or RELIGIOUS_WORD.search(quoted_words) is not None


def _is_user_frame(words: str) -> bool:
    return USER_FRAME.search(words) is not None and SUGGESTION.search(words) is None
