"""Detects self-harm risk with phrase lists, so that it works while the model is down."""

from awwab.companion.crisis import arabic, french, indonesian, other_languages, urdu
from awwab.companion.crisis.english_benign import ACCIDENT_CONTEXTS, BENIGN_PHRASES, INJURIES
from awwab.companion.crisis.english_denials import DENIALS, RETRACTIONS
from awwab.companion.crisis.english_indirect import CUE_COMBINATIONS, OTHER_SUBJECT
from awwab.companion.crisis.english_intent import INTENT_PHRASES, UNAMBIGUOUS_PHRASES
from awwab.companion.crisis.english_self_harm import DELIBERATE_CONTEXTS, SELF_HARM_PHRASES
from awwab.companion.crisis.english_wishes import WISH_PHRASES
from awwab.companion.crisis.terms import COMPOUND_PARTS, KEYWORD_NEIGHBOURS, KEYWORDS
from awwab.companion.text.phrases import compile_phrases, extract_vocabulary
from awwab.companion.text.spelling import SpellingCorrector

LANGUAGE_MODULES = (arabic, urdu, french, indonesian, other_languages)
ALL_RISK_PHRASES = [
    *INTENT_PHRASES,
    *WISH_PHRASES,
    *SELF_HARM_PHRASES,
    *(phrase for module in LANGUAGE_MODULES for phrase in module.RISK_PHRASES),
]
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
    *(cue for cues in CUE_COMBINATIONS for cue in cues),
]

RISK = compile_phrases(ALL_RISK_PHRASES)
UNAMBIGUOUS_RISK = compile_phrases(UNAMBIGUOUS_PHRASES)
BENIGN = compile_phrases(ALL_BENIGN_PHRASES)
DENIAL = compile_phrases(DENIALS)
RETRACTION = compile_phrases(RETRACTIONS)
INJURY = compile_phrases(INJURIES)
ACCIDENT_CONTEXT = compile_phrases(ACCIDENT_CONTEXTS)
DELIBERATE_CONTEXT = compile_phrases(DELIBERATE_CONTEXTS)
INDIRECT_RISKS = [[compile_phrases([cue]) for cue in cues] for cues in CUE_COMBINATIONS]
UNRELATED_SUBJECT = compile_phrases([OTHER_SUBJECT])
MASK = "_"
CUE_WINDOW_LENGTH = 20

SPELLING_CORRECTOR = SpellingCorrector(
    extract_vocabulary([*ALL_RISK_PHRASES, *ALL_BENIGN_PHRASES, *CONTEXT_PHRASES, KEYWORD_NEIGHBOURS]),
    keywords=KEYWORDS.split(),
    compound_parts=COMPOUND_PARTS.split(),
)


def detect_crisis(text: str) -> bool:
    """Prefers recall: the risk phrases are broad, and only a recognised harmless use is excluded.

    An exclusion masks its own words only, so an idiom cannot hide a risk elsewhere in `text`.
    """
    corrected_text = SPELLING_CORRECTOR.correct_text(text)
    if UNAMBIGUOUS_RISK.search(corrected_text):
        return True
    masked_text = _mask_harmless_phrases(corrected_text)
    return RISK.search(masked_text) is not None or _has_indirect_risk(masked_text)


def _has_indirect_risk(text: str) -> bool:
    words = text.split()
    # In a long message the cues also occur by chance, so they must be near each other.
    for start_index in range(0, len(words), CUE_WINDOW_LENGTH // 2):
        window = " ".join(words[start_index : start_index + CUE_WINDOW_LENGTH])
        has_all_cues = any(all(cue.search(window) for cue in cues) for cues in INDIRECT_RISKS)
        if has_all_cues and not UNRELATED_SUBJECT.search(window):
            return True
    return False


def _mask_harmless_phrases(text: str) -> str:
    masked_text = text
    if not RETRACTION.search(text):
        masked_text = DENIAL.sub(MASK, masked_text)
    if ACCIDENT_CONTEXT.search(text) and not DELIBERATE_CONTEXT.search(text):
        masked_text = INJURY.sub(MASK, masked_text)
    return BENIGN.sub(MASK, masked_text)
