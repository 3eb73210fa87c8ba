import re

from awwab.contact_details.vocabulary import is_ordinary_word

# A shorter unknown word is more often a name or a typing error than a domain label.
_MIN_COINED_LABEL_LENGTH = 8

_UNAMBIGUOUS_TLD = re.compile("com|c0m|org|0rg")
_TECHNICAL_TLD = re.compile(
    "net|n3t|edu|gov|biz|xyz|info|io|co|gg|ly|tv|cc|fm|ws|tk|ml|ga|cf|gq|gl|gd|ee|eu|uk|ca|au|nz|de|fr|nl|es"
    "|se|dk|fi|ch|pl|ru|su|cn|jp|kr|br|mx|za|ng|pk|bd|ir|iq|tr|sa|ae|qa|kw|sg|ph|lk|dz|tn|cx|sh|vc|pw|icu|vip"
    "|xxx|dev|mobi|onion|ai|app|site|online|website|link|blog|chat|club|shop|store|page|tech|space|network|bio"
    "|academy|cloud|digital|tube|cam|zone|wiki|forum|studio|institute|foundation|global|example|invalid"
)
# These also begin sentences, and posts often omit the space after a full stop.
_WORD_TLD = re.compile(
    "me|us|in|to|is|it|so|no|my|be|at|am|as|do|im|id|by|ie|eg|ma|today|one|love|win|work|social|community|group"
    "|email|media|news|video|click|coach|center|guide|health|life|live|world|pro|top|fun|tools|tips|support"
    "|care|faith|help|team|school|education|fit|ink|porn|sex|adult|test|download|stream"
)

_DOT_WORD = r"(?:dot|d0t|punto|punkt|nokta|titik|نقطة|نقطه|دوت|ڈاٹ|دات|(?:point|period)(?=\W(?:com|org)\b))"
_EXPLICIT_LINK = re.compile(
    rf"""
      [a-z]{{2}}\ ?:\ ?//\ ?\w | \bh[tx]{{2}}ps?\W{{1,6}}/ | \b(?:mailto|magnet):\S
    | \bwww(?:\ ?[.,]\ ?|\ )\w{{2}}
    | \w\ ?[(\[{{<]\ ?(?:dot|d0t|\.)\ ?[)\]}}>]\ ?\w
    | (?<![\d.])(?:1\d\d|2[0-5]\d|[1-9]\d)(?:(?:\.|\ dot\ )[12]?\d?\d){{3}}(?!\.?\d)
    | {_DOT_WORD}\ ?(?:كوم|کوم|کام|نت|نیٹ|اورغ|اورج)\b
    | \b(?:t|wa|bit|youtu|discord|linktr)\W{{1,3}}(?:dot\ )?(?:me|ly|be|gg|ee)\ ?(?:/|slash\b)
    | [a-z0-9]{{3}}(?:\ ?[,;*_|/-]\ ?|dot)(?:com|org)(?![\w'-])
    | [a-z0-9]{{3}}\ (?:com|org|net)\ ?(?:/|slash\b)
    """,
    re.IGNORECASE | re.VERBOSE,
)
# The lookahead lets one match's `tld` be the next match's `label`, as in a.b.c.
_DOMAIN_CANDIDATE = re.compile(
    rf"""
    (?<![^\W_])(?P<label>[^\W_]+(?:-[^\W_]+){{0,5}}) [^\w\x00-\x7f]{{0,2}}
    (?P<separator>\ ?\.{{1,3}}\s? | [\W_]{{1,3}}{_DOT_WORD}[\W_]{{0,3}})
    (?=(?P<tld>[a-z0-9]{{2,12}})(?![\w'-])(?P<path>/[\w@+~\#?]|\ /\ ?\w|\ slash\ )?)
    """,
    re.IGNORECASE | re.VERBOSE,
)
_LINK_INTRODUCTION = re.compile(
    r"\b(?:visit|(?:go|head)(?: over)? to|check(?: out)?|download|search|sign up (?:at|on)"
    r"|join(?: us)?(?: at| on)?|(?:site|website|link|blog|url|page|domain)(?: is| called| at|:)?) $",
    re.IGNORECASE,
)
_NOUN_PHRASE_END = re.compile(r" ?(?:$|[,!?)\n]|\.(?!\.))| (?:for|if)\b")


def contains_link(text: str) -> bool:
    return bool(_EXPLICIT_LINK.search(text)) or any(map(_is_domain, _DOMAIN_CANDIDATE.finditer(text)))


def _is_domain(candidate: re.Match[str]) -> bool:
    label, separator, tld = candidate["label"].lower(), candidate["separator"], candidate["tld"].lower()
    if label in {"the", "a"} and separator != ".":
        return False
    if _UNAMBIGUOUS_TLD.fullmatch(tld):
        return True
    is_prose_label = is_ordinary_word(label) or not label.isascii()
    if not (_TECHNICAL_TLD.fullmatch(tld) or _WORD_TLD.fullmatch(tld)):
        return separator == "." and tld.isalpha() and bool(candidate["path"]) and not is_prose_label
    if candidate["path"]:
        return True

    ends_noun_phrase = bool(_NOUN_PHRASE_END.match(candidate.string, candidate.end("tld")))
    is_introduced = bool(_LINK_INTRODUCTION.search(candidate.string[: candidate.start()]))
    is_capitalized = candidate["tld"].istitle()
    is_sentence_break = separator.startswith(".") and separator != "."
    if _TECHNICAL_TLD.fullmatch(tld):
        if is_sentence_break:
            is_spaced_domain = tld in {"net", "io"} and ".." not in separator
            return not is_capitalized and (ends_noun_phrase or is_introduced or is_spaced_domain)
        return not is_capitalized or ends_noun_phrase or is_introduced or not is_prose_label
    if is_sentence_break or is_capitalized or (label[-1].isdigit() and is_prose_label):
        return False
    return (
        ends_noun_phrase or is_introduced or (len(label) >= _MIN_COINED_LABEL_LENGTH and not is_prose_label)
    )
