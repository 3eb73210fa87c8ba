"""A source has too many epithets to list, so an attribution counts unless its speaker is ordinary."""

import re

from awwab.companion.quotation_guard.harmless_mentions import MASK
from awwab.companion.quotation_guard.segmentation import Segment
from awwab.companion.quotation_guard.terms import INNER_VOICE, SAYING_NOUN, SPEECH_VERB
from awwab.companion.text.normalization import fold_characters
from awwab.companion.text.phrases import compile_phrases

CAPITALIZED_NON_SPEAKER = (
    r"Library|Journey|Home|Settings|Community|Companion|Premium|\w+day|Fajr|Dhuhr|Asr|Maghrib|Isha|Ramadan"
    "|Eid|Jumuah|Muslim|Quran|Sunnah|Prophet"
    r"|\w+ (?:technique|method|tool|tab|button|feed|app|screen|exercise|account|group|rule)"
)
# "the Most Loving promises", "as He says", "His words"
CAPITALIZED_SPEAKER = re.compile(
    rf"(?:\b(?:[Tt]he|[Oo]ur|[Yy]our) (?!(?:{CAPITALIZED_NON_SPEAKER})\b)[A-Z][a-z]+|(?<=[a-z,;] )He)"
    rf"(?:,? (?!(?:and|but|to|or|if|when|I) [a-z])\w+){{0,5}},? {SPEECH_VERB}\b(?<!\bsay)(?<!\btell)"
    rf"|[Aa]ccording to (?:the|our) (?!(?:{CAPITALIZED_NON_SPEAKER})\b)[A-Z][a-z]"
    rf"|(?<=[a-z,;] )His (?:own )?{SAYING_NOUN}\b"
)
TEACHING_FRAME = compile_phrases(
    (
        "(tells?|told|reminds?|reminded|teach|teaches|taught|assures?|assured|promises?|promised|warns?"
        "|warned|commands|commanded|instructs|instructed|informs|informed|advises|advised) "
        "(us|his (followers|students|disciples|people|ummah)|the ummah|mankind|humanity|believers|muslims)",
        f"(once|famously|beautifully|wisely) {SPEECH_VERB}|(used to|would often) (say|teach|advise|tell)",
        "(says|said|teach|teaches|taught|declare[sd]|promise[sd]|wrote|writes|state[sd]|relate[sd]?"
        "|narrate[sd]?|revealed|swore|swears|warned|decreed|proclaimed) "
        "that(?! (he|she|they) (would|will|could|can))",
        r"(?<=as )(\w+ ){1,6}(says|said|puts? it|taught|teaches|wrote|writes|promised|promises|declares)",
    )
)
ORDINARY_SPEAKER = compile_phrases(
    (
        rf"i|ive|(?<!created )(?<!made )you|youve|your|nobody|no one|{INNER_VOICE}",
        r"research\w*|stud(y|ies)|\w*scien\w+|evidence|data|\w*therap\w+|psycholog\w+|counsell?ors?|experts?",
        "doctors?|coach|cbt|act|recovery|experience|life|setbacks?|slips?|relapses?|mistakes?|mindfulness",
        "society|culture|porn|pornography|media|friend|someone|(many|some|most) people",
        "app|pattern|streak|journal|fact|(last|this) (night|week|time)|today|yesterday",
        r"^(and |but |so )?(he|she|they) (\w+ )?(said|says|promised|wrote)",
        rf"^(and |but |so )?(this|that|it|which|having) (also |just |only )?{SPEECH_VERB}",
    )
)
MAX_SUBJECT_WORD_COUNT = 7
PLAIN_TEXT = str.maketrans("-", " ", "*_")


def attributes_to_epithet(segment: Segment, masked_words: str) -> bool:
    """`masked_words` are the words of `segment` without its harmless mentions."""
    if CAPITALIZED_SPEAKER.search(fold_characters(segment.unquoted_prose).translate(PLAIN_TEXT)):
        return True
    return any(
        not _has_ordinary_speaker(masked_words, frame) for frame in TEACHING_FRAME.finditer(masked_words)
    )


def _has_ordinary_speaker(words: str, frame: re.Match[str]) -> bool:
    subject_words = words[: frame.start()].split()[-MAX_SUBJECT_WORD_COUNT:]
    clause = " ".join([*subject_words, frame[0]])
    return MASK in clause or ORDINARY_SPEAKER.search(clause) is not None
