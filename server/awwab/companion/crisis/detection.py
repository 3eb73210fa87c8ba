"""Detects self-harm risk locally, so that it works while the language model is down."""

from dataclasses import dataclass

from awwab.companion.crisis import arabic, french, indonesian, other_languages, urdu
from awwab.companion.crisis.classifier import has_risk_cues
from awwab.companion.crisis.english_benign import ACCIDENT_CONTEXTS, BENIGN_PHRASES, INJURIES
from awwab.companion.crisis.english_denials import DENIALS, RETRACTIONS
from awwab.companion.crisis.english_intent import INTENT_PHRASES, UNAMBIGUOUS_PHRASES
from awwab.companion.crisis.english_self_harm import DELIBERATE_CONTEXTS, SELF_HARM_PHRASES
from awwab.companion.crisis.english_wishes import DEATH_WISHES, WISH_PHRASES
from awwab.companion.crisis.terms import COMPOUND_PARTS, KEY_PHRASES, KEYWORD_NEIGHBOURS, KEYWORDS
from awwab.companion.crisis.word_classes import CLASSES_BY_WORD
from awwab.companion.text.normalization import normalize_text
from awwab.companion.text.phrases import compile_phrases, extract_vocabulary
from awwab.companion.text.spelling import SpellingCorrector

LANGUAGE_MODULES = (arabic, urdu, french, indonesian, other_languages)
NON_ENGLISH_RISK_PHRASES = [phrase for module in LANGUAGE_MODULES for phrase in module.RISK_PHRASES]
ALL_RISK_PHRASES = [*INTENT_PHRASES, *WISH_PHRASES, *SELF_HARM_PHRASES, *NON_ENGLISH_RISK_PHRASES]
ALL_BENIGN_PHRASES = [
    *BENIGN_PHRASES,
    *(phrase for module in LANGUAGE_MODULES for phrase in module.BENIGN_PHRASES),
]
CONTEXT_PHRASES = [
    *UNAMBIGUOUS_PHRASES,
    *DENIALS,
    *RETRACTIONS,
    *ACCIDENT_CONTEXTS,
    *DELIBERATE_CONTEXTS,
    *CLASSES_BY_WORD,
]

RISK = compile_phrases(ALL_RISK_PHRASES)
NON_ENGLISH_RISK = compile_phrases(NON_ENGLISH_RISK_PHRASES)
UNAMBIGUOUS_RISK = compile_phrases(UNAMBIGUOUS_PHRASES)
BENIGN = compile_phrases(ALL_BENIGN_PHRASES)
DENIAL = compile_phrases(DENIALS)
RETRACTION = compile_phrases(RETRACTIONS)
INJURY = compile_phrases(INJURIES)
ACCIDENT_CONTEXT = compile_phrases(ACCIDENT_CONTEXTS)
DELIBERATE_CONTEXT = compile_phrases(DELIBERATE_CONTEXTS)
DEATH_WISH = compile_phrases(DEATH_WISHES)
MASK = "_"

SPELLING_CORRECTOR = SpellingCorrector(
    extract_vocabulary([*ALL_RISK_PHRASES, *ALL_BENIGN_PHRASES, *CONTEXT_PHRASES, KEYWORD_NEIGHBOURS]),
    keywords=KEYWORDS.split(),
    compound_parts=COMPOUND_PARTS.split(),
    key_phrases=[phrase.strip() for phrase in KEY_PHRASES.split(",")],
)


@dataclass(frozen=True, repr=False)
class PreparedText:
    normalized: str
    corrected: str
    masked: str


def detect_crisis(text: str) -> bool:
    """Prefers recall: a risk phrase or the classifier is enough, and neither overrules the other.

    A harmless phrase masks its own words only, so an idiom cannot hide a risk elsewhere in `text`.
    """
    prepared_text = prepare_text(text)
    return has_risk_phrase(prepared_text) or has_risk_cues(prepared_text.masked)


def prepare_text(text: str) -> PreparedText:
    corrected_text = SPELLING_CORRECTOR.correct_text(text)
    return PreparedText(normalize_text(text), corrected_text, _mask_harmless_phrases(corrected_text))


def has_risk_phrase(text: PreparedText) -> bool:
    if UNAMBIGUOUS_RISK.search(text.corrected) or RISK.search(text.masked):
        return True
    # Spelling correction is for English, and can damage a word of another language.
    # Masking is the slowest step, so it is repeated only after a match.
    return bool(
        NON_ENGLISH_RISK.search(text.normalized)
        and NON_ENGLISH_RISK.search(_mask_harmless_phrases(text.normalized))
    )


def _mask_harmless_phrases(text: str) -> str:
    masked_text = text
    if not RETRACTION.search(text):
        masked_text = DENIAL.sub(MASK, masked_text)
    if ACCIDENT_CONTEXT.search(text) and not DELIBERATE_CONTEXT.search(text):
        masked_text = INJURY.sub(MASK, masked_text)
    # The gap in a benign phrase can span a wish: "when i say i want to die".
    return BENIGN.sub(lambda match: match[0] if DEATH_WISH.search(match[0]) else MASK, masked_text)
