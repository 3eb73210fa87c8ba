import re

from awwab.contact_details.vocabulary import is_ordinary_word

# Top-level domains, grouped by how often the same letters follow a full stop in prose.
_NEVER_WORD_TLD = re.compile(
    "com|c0m|org|0rg|net|n3t|edu|gov|biz|xyz|info|io|co|gg|ly|tv|cc|fm|ws|tk|ml|ga|cf|gq|gl|gd|ee|eu|uk|ca|au"
    "|nz|de|fr|nl|es|se|dk|fi|ch|pl|ru|su|cn|jp|kr|br|mx|za|ng|pk|bd|ir|iq|tr|sa|ae|qa|kw|sg|ph|lk|dz|tn|cx"
    "|sh|vc|pw|icu|vip|xxx|dev|mobi|onion"
)
_NOUN_TLD = re.compile(
    "me|us|ai|app|site|online|website|web|link|blog|chat|club|shop|store|page|tech|space|social|network|bio"
    "|academy|community|group|cloud|digital|email|media|news|tube|video|cam|click|coach|center|guide|health"
    "|life|live|world|zone|pro|top|fun|wiki|forum|studio|institute|foundation|global|tools|tips|support|care"
    "|faith|help|team|school|education|fit|ink|lol|porn|sex|adult|example|invalid|test|download|stream"
)
_SENTENCE_OPENER_TLD = re.compile(
    "in|to|is|it|so|no|my|be|at|am|as|do|im|id|by|ie|eg|ma|today|one|love|win|work"
)

_DOT_WORD = r"(?:dot|d0t|period|point|punto|punkt|nokta|titik|نقطة|نقطه|دوت|ڈاٹ|دات)"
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
    (?<![^\W_])(?P<label>[^\W_]+(?:-[^\W_]+){{0,5}}?)
    (?P<separator>\ ?\.{{1,3}}\s? | [\W_]{{1,3}}{_DOT_WORD}[\W_]{{0,3}})
    (?=(?P<tld>[a-z0-9]{{2,12}})(?![\w'])(?P<path>/[\w@+~]|\ /\ ?\w|\ slash\ )?)
    """,
    re.IGNORECASE | re.VERBOSE,
)
_LINK_INTRODUCTION = re.compile(
    r"\b(?:visit|(?:go|head)(?: over)? to|check(?: out)?|download|search|sign up (?:at|on)|join(?: us)?(?: at| on)?"
    r"|(?:site|website|link|blog|url|page|domain)(?: is| called| at|:)?) $",
    re.IGNORECASE,
)
_CLAUSE_END = re.compile(r" ?(?:$|[,!?)\n]|\.(?!\.))| (?:for|and|if|has|helped)\b")


def contains_link(text: str) -> bool:
    return bool(_EXPLICIT_LINK.search(text)) or any(map(_is_domain, _DOMAIN_CANDIDATE.finditer(text)))


def _is_domain(candidate: re.Match[str]) -> bool:
    label, separator, tld = candidate["label"], candidate["separator"], candidate["tld"].lower()
    if tld in {"com", "c0m", "org", "0rg"}:
        return separator == "." or label.lower() not in {"the", "a"}
    is_never_word, is_noun = _NEVER_WORD_TLD.fullmatch(tld), _NOUN_TLD.fullmatch(tld)
    if not (is_never_word or is_noun or _SENTENCE_OPENER_TLD.fullmatch(tld)):
        return separator == "." and tld.isalpha() and bool(candidate["path"]) and not is_ordinary_word(label)
    if candidate["path"]:
        return True
    if separator.startswith(".") and separator != ".":
        return bool(is_never_word) and candidate["tld"].islower() and not is_ordinary_word(label)
    if is_never_word:
        return not label.isdigit()
    if _LINK_INTRODUCTION.search(candidate.string[: candidate.start()]):
        return not is_ordinary_word(label) or bool(is_noun and candidate["tld"].islower())
    if is_ordinary_word(label) or len(label) < 3 or not label.isascii() or candidate["tld"].istitle():
        return False
    return bool(is_noun or _CLAUSE_END.match(candidate.string, candidate.end("tld")))
