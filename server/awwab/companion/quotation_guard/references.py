"""Finds citations and Arabic passages, which only a stored source may supply."""

import re

from awwab.companion.quotation_guard.segmentation import Segment
from awwab.companion.quotation_guard.terms import COLLECTION, SURAH_NAME
from awwab.companion.text.normalization import fold_characters
from awwab.companion.text.phrases import compile_phrases

NUMBER = (
    r"(\d+|one(?= of)|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen"
    "|(twen|thir|for|fif|six|seven|eigh|nine)ty)"
)
NAMED_REFERENCE = compile_phrases(
    (
        COLLECTION,
        "(qura+n|koran|q|qs|surah?|surat|ayah?|ayat|verses?|had(i|ee)th|sermon|saying|juz) "
        f"(no |number |chapter )?{NUMBER}"
        "(?! (minutes?|times|pages?|days?|nights?|things?|words?))",
        r"(surah?|surat) (\w+ ){1,3}\d+(?! (minutes?|times))|q\d+ \d+",
        f"(chapter|book|vol|volume) {NUMBER} (verse|hadith|page|p|no)",
        rf"(in|see|read|from) {SURAH_NAME} \d+(?! (minutes?|times))|{SURAH_NAME} (ayah|verse)",
        rf"(?!at |as |an ){SURAH_NAME} \d+$",
        r"(\d+(st|nd|rd|th)) (verse|ayah|surah|chapter|hadith)",
        "(sunnah|quran|islamqa|thaqalayn|al islam) (com|org|net|info)",
    )
)
CHAPTER_AND_VERSE = re.compile(r"(?<![\d:])(?P<chapter>\d{1,3}) ?:(?P<verse>\d{1,3})(?![\d:])")
CITATION_PREFIX = re.compile(
    rf"\b(?:see|read|cf|in|per|recite|reflect on|look up|{SURAH_NAME})[ ,.(\[]{{1,3}}\Z"
)
CLOCK_CONTEXT = re.compile(
    r"\d ?[ap]\.?m\b|\d (?:or|to|at|in|is|works)\b|\d, [a-z]|time|alarm|clock|hour|bed|sleep|wake|curfew"
    "|cut ?off"
    r"|reminder|fajr|dhuhr|asr|maghrib|isha|lights|slot|window|late|early|usual|phone|screens?"
)
RATIOS = ("1:1", "1:2", "2:1", "50:50", "80:20")

EVERYDAY_ARABIC = compile_phrases(
    (
        "و?(إن|ما) ?شاء الله|و?الحمد ?لله|السلام عليكم|و ?عليكم السلام|ورحمة الله|وبركاته|بسم الله|بإذن الله",
        "سبحان الله|أستغفر الله|الله أكبر|جزاك الله خيرا|بارك الله فيك|يا (الله|رب)|آمين",
    )
)
# One Arabic word is a term, such as a gloss of "sabr"; two in a row are a passage.
ARABIC_PASSAGE = re.compile(r"[\u0620-\u06d3\u0750-\u077f] [\u0620-\u06d3\u0750-\u077f]")
TRANSLITERATED_PASSAGE = compile_phrases(
    (
        r"allah?umm?a \w+|rabbana \w+|rabbi (?!is|or|and)\w+ \w+|rabbigh\w+|inn?all?aha?|innama\w*",
        r"ya ayy?uha\w*|qala \w+",
        r"(fa )?inna (?!lillah|ila)\w+ \w+|qul (huwa|a\w+|ya)|la taq\w+|hasbiy?\w* \w+ \w+|subhanaka",
    )
)


def contains_reference(segment: Segment) -> bool:
    text = fold_characters(segment.prose).lower().replace("-", " ")
    return NAMED_REFERENCE.search(segment.words) is not None or any(
        _is_verse_number(text, match) for match in CHAPTER_AND_VERSE.finditer(text)
    )


def contains_arabic_passage(segment: Segment) -> bool:
    return bool(
        ARABIC_PASSAGE.search(EVERYDAY_ARABIC.sub("_", segment.words))
        or TRANSLITERATED_PASSAGE.search(segment.words)
    )


def _is_verse_number(text: str, match: re.Match[str]) -> bool:
    if match["verse"].startswith("0"):
        return False
    if CITATION_PREFIX.search(text, max(0, match.start() - 30), match.start()):
        return True
    if match[0] in RATIOS:
        return False
    is_valid_time = int(match["chapter"]) <= 24 and len(match["verse"]) == 2 and int(match["verse"]) < 60
    is_bracketed = text[: match.start()].endswith(("(", "["))
    return not is_valid_time or (
        is_bracketed and CLOCK_CONTEXT.search(text, max(0, match.start() - 25), match.end() + 5) is None
    )
