import re
from itertools import pairwise

from awwab.contact_details.number_words import replace_number_words

_MIN_LOCAL_DIGIT_COUNT = 7
_MIN_NATIONAL_DIGIT_COUNT = 9

_YEAR = r"(?:19[5-9]\d|20[0-4]\d|14[3-6]\d)"
_DAY = r"(?:[0-2]?\d|3[01])"
_ORDINARY_NUMBER = re.compile(
    rf"""
      (?<!\d)\d{{1,3}}:\d{{1,3}}(?:-\d{{1,3}}(?![\d:]))?(?!:?\d)             # verse or time
    | (?<![\d+])(?<!\d[.,/-])(?:
          {_YEAR}[./-]{_DAY}[./-]{_DAY}
        | {_DAY}[./-]{_DAY}[./-](?:{_YEAR}|\d\d)(?:-{_DAY}[./]{_DAY}[./]\d{{2,4}})?
        | (?<!\d\ ){_DAY}\ {_DAY}\ {_YEAR}
        | {_YEAR}(?:\W{{1,3}}{_YEAR})+
        | [0-2]?\d\.[0-5]\d(?:-[0-2]?\d\.[0-5]\d)?                           # time
        | (?:10|\d)/(?:10|[57])                                              # score
        | [1-9]\d{{0,2}}(?:,\d{{3}}){{1,2}} | [1-9]\d{{0,2}}(?:[,.\ ]?000){{2,}}0*
        | 5\W{{0,3}}4\W{{0,3}}3\W{{0,3}}2\W{{0,3}}1 | 4-4-4(?:-4)? | 4-7-8   # exercises
    )(?![.,/-]?\d)
    """,
    re.VERBOSE,
)
_DIGIT_RUN = re.compile(r"(?:\+ ?|plus )?\d+(?:(?:[\W_]{1,4}|x|,? (?:dash|hyphen|dot|space) )\d+)*")
_CONNECTING_WORDS = re.compile(r"(?<=\d),? (?:[a-z']+,? ){1,4}(?=(?:4 )?\d{3})")
_PHONE_CONTEXT = re.compile(
    r"\b(?:(?:call|text|ring|message|msg|reach|contact|whats ?app) (?:me|us)"
    r"|my (?:phone )?(?:number|num|no|digits|cell)"
    r"|(?:whats ?app|wa|signal|viber|tel|phone|mobile|cell|call|text|dial|sms)(?: is| on| at)?\W{1,3}\d{3,}"
    r"|area code|رقمي|اتصل|واتس\w*|نمبر|شماره)\b"
)
_SERIES_CONTEXT = re.compile(
    r"\b(?:streak|urge|mood|score|level|milestone|goal|attempt|rep|set|step|count|rak'?a[ht]|page|verse|aya[ht]|surah"
    r"|hadith|bukhari|muslim|tirmidhi|dawud|majah|kafi|nasa'?i|ahmad|sahih|sunan"
    r"|days|minutes|week|dhikr|tasbih|breath)(?:s|e|ed|ing)?\b"
)


def contains_phone_number(text: str) -> bool:
    text = _ORDINARY_NUMBER.sub(" N ", replace_number_words(text.lower()))
    has_phone_context = bool(_PHONE_CONTEXT.search(text))
    if has_phone_context or re.search(r"\b0[1-9]\d{3}", text):
        text = _CONNECTING_WORDS.sub(" ", text)
    has_series_context = bool(_SERIES_CONTEXT.search(text))
    return any(
        _is_phone_number(run, has_phone_context, has_series_context) for run in _DIGIT_RUN.findall(text)
    )


def _is_phone_number(run: str, has_phone_context: bool, has_series_context: bool) -> bool:
    groups: list[str] = re.findall(r"\d+", run)
    digits = "".join(groups)
    if len(digits) < _MIN_LOCAL_DIGIT_COUNT or len(set(digits)) == 1:
        return False
    if has_phone_context or max(map(len, groups)) >= _MIN_LOCAL_DIGIT_COUNT:
        return True
    group_lengths = [len(group) for group in groups]
    if len(digits) < _MIN_NATIONAL_DIGIT_COUNT:
        is_range_or_list = "," in run or has_series_context or digits.endswith(("00", "30"))
        return group_lengths in ([3, 4], [4, 4]) and not is_range_or_list
    has_padded_group = any(len(group) > 1 and group[0] == "0" for group in groups)
    if not run[0].isdigit() or has_padded_group or (group_lengths[-3:] == [3, 3, 4] and "," not in run):
        return True
    return not has_series_context and not _is_series(run, [int(group) for group in groups])


def _is_series(run: str, values: list[int]) -> bool:
    steps = [second - first for first, second in pairwise(values)]
    is_monotonic = len(values) >= 4 and (min(steps) > 0 or max(steps) < 0)
    is_list = run.count(", ") == len(steps) and 10 <= max(values) < 1000
    return is_monotonic or is_list or all(value % 5 == 0 and value <= 1000 for value in values)
