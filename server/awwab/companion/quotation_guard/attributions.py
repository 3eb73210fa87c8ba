"""Finds sentences that ascribe words, acts or rulings to a religious authority."""

import re

from awwab.companion.markers import SOURCE_MARKER
from awwab.companion.quotation_guard.epithets import attributes_to_epithet
from awwab.companion.quotation_guard.harmless_mentions import mask_harmless_mentions
from awwab.companion.quotation_guard.segmentation import Segment, extract_words
from awwab.companion.quotation_guard.terms import (
    GIVEN_NAME,
    GOD,
    HONORIFIC,
    PROPHET,
    RULING_VERB,
    SAYING_NOUN,
    SCHOLARS,
    SCRIPTURE,
    SPEAKER,
    SPEECH_VERB,
    TITLED_PERSON,
)
from awwab.companion.text.phrases import compile_phrases

GENERIC_PERSON = (
    "(whoever|whomever|those who|the ones? who|anyone who|everyone who|he who|(a|the|every|any|his) "
    r"(servants?|slaves?|believers?)|(a|the|every|any) \w+ who|people who)"
)
NOT_A_NEW_SUBJECT = r"(?:(?!you |your |i |we |and |but |to |what |how |when |if |that |then |or |for )\w+ )"
DETERMINER = r"((a|an|one|the) (\w+ ){0,3})?"

ATTRIBUTION = compile_phrases(
    (
        # Whatever is said of these is a narration, so any mention counts unless it is known to be harmless.
        f"{PROPHET}|{HONORIFIC}|{TITLED_PERSON}|{SCRIPTURE}",
        f"{GOD} {NOT_A_NEW_SUBJECT}{{0,6}}{SPEECH_VERB}",
        "(says|said|declares|promises|asks|according to|promised by|revealed by"
        f"|attributed to) {DETERMINER}{SPEAKER}",
        rf"(allahs|gods|lords|divine) (own )?{SAYING_NOUN}|{SAYING_NOUN} (of|from) {DETERMINER}{SPEAKER}",
        rf"(learn|know|hear) from ~ {SPEAKER} ~ that|al \w+ {NOT_A_NEW_SUBJECT}{{0,3}}{SPEECH_VERB}",
        f"{GOD} ~~ {GENERIC_PERSON}",
        f"{GENERIC_PERSON} ~~ ({GOD}|jannah|paradise|hellfire|the fire|angels?|sins|forgiven)",
        f"{GOD} (has |himself )*(made|makes|created|set|appointed|prepared|reserved"
        "|will (give|grant|reward|build|punish|erase|replace))",
        f"{GIVEN_NAME} {NOT_A_NEW_SUBJECT}{{0,3}}({SPEECH_VERB}|used to|ra)",
        f"{SCHOLARS} {NOT_A_NEW_SUBJECT}{{0,5}}({SPEECH_VERB}|{RULING_VERB}|used to)",
        f"(according to|in|under|per|among|majority of|opinion of|words of) ~ {SCHOLARS}",
        "(it is|its|it was|it has been|we are|were|we have been) "
        r"(\w+ )?(narrated|reported|related|revealed|written|promised|taught|told|said|mentioned|recorded) "
        "(that|in|by|from|of)",
        "as (is |was )?(narrated|revealed|related|reported)",
        "(majority|dominant|scholarly) (opinion|view|position)",
        # Only revelation could be the source of a claim about rewards or the unseen.
        "(rewards?|ajr|thawab) (for|of) ~~ (equals?|equal to|multiplied|hajj|martyrs?|fasting|worship)",
        r"(the|an) angels? \w+|gates? of (heaven|paradise|jannah|hell)",
        "(house|palace|tree) in (jannah|paradise)",
        "(consensus|ijma|a fatwa|a ruling) that",
        "(narrated|reported|related|transmitted|graded|authenticated) (by|from|that|sahih|hasan)",
        r"narrated \w+",
        "(dua|duas|supplication|dhikr|prayer) "
        r"(\w+ ){0,3}(says|reads|goes|begins|states|teaches|promises|guarantees)"
        "|dua (e |al |of )?kumay?i?l ~ we",
    )
)


# Tested before masking, because it can follow an everyday phrase: "turn to Allah, who promised".
RESUMED_ATTRIBUTION = compile_phrases(
    (rf"{GOD} ~~ (he|who|(?<!you )has|himself) (has |also |himself |once |even )*{SPEECH_VERB}(?! you off)",)
)


AUTHORITY = compile_phrases((GOD, PROPHET, SCRIPTURE, "dua"))
PRONOUN_ATTRIBUTION = compile_phrases(
    (rf"^(\w+ ){{0,3}}(he|it|this|this one) (\w+ )?({SPEECH_VERB}|means|shows|translates)", "^in it")
)


# "Speaker: ...", "... — Speaker" and "... (Speaker)" attribute without a verb.
CREDIT_POSITION = re.compile(r"\A[^:]{1,40}:|(?:[—–]| - )[^—–]{1,40}\Z|[(\[][^()\[\]]{1,40}[)\]]\W{0,3}\Z")
CREDITED_SPEAKER = compile_phrases(
    (rf"^{DETERMINER}({SPEAKER}|muslim|agreed upon)( (al|the|subhanahu wa) \w+)?$",)
)


def attributes_by_pronoun(segment: Segment, previous_segment: Segment) -> bool:
    """True for "It says ..." after a marker, or after a mention that is harmless alone."""
    has_antecedent = SOURCE_MARKER.search(previous_segment.text) or AUTHORITY.search(previous_segment.words)
    return bool(has_antecedent and PRONOUN_ATTRIBUTION.search(mask_harmless_mentions(segment)))


def contains_attribution(segment: Segment) -> bool:
    if any(CREDITED_SPEAKER.search(extract_words(text)) for text in CREDIT_POSITION.findall(segment.prose)):
        return True
    masked_words = mask_harmless_mentions(segment)
    return bool(
        RESUMED_ATTRIBUTION.search(segment.unquoted_words)
        or ATTRIBUTION.search(masked_words)
        or attributes_to_epithet(segment, masked_words)
    )
