"""Detects self-harm risk with phrase lists, so that it works while the model is down."""

from awwab.companion.crisis import arabic, french, indonesian, other_languages, urdu
from awwab.companion.crisis.english_benign import ACCIDENT_CONTEXTS, BENIGN_PHRASES, INJURIES
from awwab.companion.crisis.english_denials import DENIALS, RETRACTIONS
from awwab.companion.crisis.english_intent import INTENT_PHRASES, UNAMBIGUOUS_PHRASES
from awwab.companion.crisis.english_self_harm import DELIBERATE_CONTEXTS, SELF_HARM_PHRASES
from awwab.companion.crisis.english_wishes import WISH_PHRASES
from awwab.companion.crisis.indirect_risk import INDIRECT_PHRASES, has_indirect_risk
from awwab.companion.crisis.terms import COMPOUND_PARTS, KEY_PHRASES, KEYWORD_NEIGHBOURS, KEYWORDS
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
    *INDIRECT_PHRASES,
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
MASK = "_"

SPELLING_CORRECTOR = SpellingCorrector(
    extract_vocabulary([*ALL_RISK_PHRASES, *ALL_BENIGN_PHRASES, *CONTEXT_PHRASES, KEYWORD_NEIGHBOURS]),
    keywords=KEYWORDS.split(),
    compound_parts=COMPOUND_PARTS.split(),
    key_phrases=[phrase.strip() for phrase in KEY_PHRASES.split(",")],
)


def detect_crisis(text: str) -> bool:
    """Prefers recall: the risk phrases are broad, and only a recognised harmless use is excluded.

    An exclusion masks its own words only, so an idiom cannot hide a risk elsewhere in `text`.
    """
    corrected_text = SPELLING_CORRECTOR.correct_text(text)
    if UNAMBIGUOUS_RISK.search(corrected_text):
        return True
    masked_text = _mask_harmless_phrases(corrected_text)
    # Spelling correction is for English, and can damage a word of another language.
    uncorrected_text = _mask_harmless_phrases(normalize_text(text))
    return bool(
        RISK.search(masked_text)
        or NON_ENGLISH_RISK.search(uncorrected_text)
        or has_indirect_risk(masked_text)
    )


def _mask_harmless_phrases(text: str) -> str:
    masked_text = text
    if not RETRACTION.search(text):
        masked_text = DENIAL.sub(MASK, masked_text)
    if ACCIDENT_CONTEXT.search(text) and not DELIBERATE_CONTEXT.search(text):
        masked_text = INJURY.sub(MASK, masked_text)
    return BENIGN.sub(MASK, masked_text)
