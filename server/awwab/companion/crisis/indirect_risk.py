from itertools import chain

from awwab.companion.crisis.english_indirect import (
    EVERYDAY_CUES,
    MARKED_CUES,
    OTHER_SUBJECTS,
    SUPPORTING_CUES,
)
from awwab.companion.text.phrases import compile_phrases

# In a long message the cues also occur by chance, so they must be near each other.
WINDOW_WORD_COUNT = 16

INDIRECT_PHRASES = list(chain(*MARKED_CUES, *SUPPORTING_CUES, EVERYDAY_CUES, OTHER_SUBJECTS))
MARKED_CUE_PATTERNS = [compile_phrases(phrases) for phrases in MARKED_CUES]
SUPPORTING_CUE_PATTERNS = [compile_phrases(phrases) for phrases in SUPPORTING_CUES]
EVERYDAY_CUE = compile_phrases(EVERYDAY_CUES)
OTHER_SUBJECT = compile_phrases(OTHER_SUBJECTS)


def has_indirect_risk(corrected_text: str) -> bool:
    words = corrected_text.split()
    start_indexes = range(0, len(words), WINDOW_WORD_COUNT // 2)
    return any(
        _has_enough_cues(" ".join(words[index : index + WINDOW_WORD_COUNT])) for index in start_indexes
    )


def _has_enough_cues(window: str) -> bool:
    marked_count = sum(1 for cue in MARKED_CUE_PATTERNS if cue.search(window))
    everyday_count = 1 if EVERYDAY_CUE.search(window) else 0
    if marked_count + everyday_count == 0 or OTHER_SUBJECT.search(window):
        return False
    supporting_count = sum(1 for cue in SUPPORTING_CUE_PATTERNS if cue.search(window))
    return marked_count + everyday_count + supporting_count >= (2 if marked_count else 3)
