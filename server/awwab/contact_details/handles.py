import re

from awwab.contact_details.vocabulary import is_ordinary_word

_PLATFORM = (
    r"(?:[i1]nsta(?:gram)?|ig|t[e3]l[e3]gr[a4]m|tele|tg|snap(?: ?chat)?|sc|whats? ?app?|discord"
    r"|tik ?tok|twitter"
    r"|facebook|fb|messenger|signal|kik|skype|reddit|youtube|yt|wechat|viber|threema|wickr|threads|twitch|tumblr"
    r"|linkedin|bluesky|onlyfans|psn|xbox|steam|paypal|venmo|cash ?app|e-?mail|gmail|x"
    r"|(?:ال)?(?:انست[اغقج]\w{0,4}|[تٹ][يی]?ل[يی]?[جغقگ]رام|سناب(?: شات)?"
    r"|واتس\w{0,2}|تويتر|ديسكورد|انسٹا\w{0,4})ي?)"
)
_NAME_NOUN = r"(?:user ?name|user|handle|id|tag|name|account|acc|channel|page|profile|group|server|address|@)"
_NAME = r"[\"']?(?P<name>[a-z][a-z0-9]{2,}(?:[.-][a-z0-9]+)*+)(?![\w'])"
_POINTER = r"[^\w\s.,!?;&/+)'\"]{1,3}"
_CLAUSE_END = (
    r"(?= ?(?:$|[^\w ])| (?:add|dm|follow|message|msg|if|hmu|come|for|on|pls|please|and|lets|join)\b)"
)
_CONTACT_VERB = r"(?:add|dm|pm|inbox|message|msg|text|follow|find|contact|reach|ping|hit|look|search|join)"
_AT_SIGN_OBJECT = (
    r"\d[\d.:]*[a-z]{0,4}|home|work|uni|school|college|office|gym|masjid|mosque|night|midnight|noon|lunch|dawn"
    r"|fajr|dhuhr|zuhr|asr|maghrib|isha|tahajjud|jummah|iftar|suhoor|the|least|all|everyone|mods?|day\d*"
)

_PLATFORM_MENTION = re.compile(rf"(?<![^\W_]){_PLATFORM}(?![^\W_])")
_CONTACT_REQUEST = re.compile(
    rf"\b(?:{_CONTACT_VERB} (?:me|us)|dm|hmu|user ?name|my (?:handle|id|tag|user)|search(?: for)?|follow|add"
    r"|حسابي|يوزري?|معرفي|ضيفوني|تابعوني|راسلو?ني)\b"
)
_IDENTIFIER = re.compile(
    r"\b(?:[a-z0-9]+_+[a-z0-9_]*|(?!iphone|pixel|xbox|windows|fifa)[a-z]{3,}\d+[a-z0-9]*)\b"
)
_EXPLICIT_HANDLE = re.compile(
    r"[a-z0-9_]{3}(?<!bukhari)(?<!muslim)(?<!hadith)(?<!tirmidhi)#\d{4}\b"
    rf"|(?<![a-z0-9])@(?!(?:{_AT_SIGN_OBJECT})\b(?![._]\w))[._]*[^\W_][\w.]+\w"
    r"|(?<![\w/])/?[ur]/[a-z]\w{2}"
    rf"|(?:^|[^\w ] ?|\b(?:please|pls|just|can|so|and|or|bro|akhi|brothers|sisters|guys) )"
    rf"(?:{_CONTACT_VERB} (?:me|us)(?: up)?|hmu) (?:on|at|via|in) (?:my )?{_PLATFORM}\b"
    rf"|\b{_PLATFORM} (?:user ?name|name|id)(?: is| ?:)? \w+(?: \w+)?$"
    rf"|\bsame (?:name|alias|handle|user ?name) on {_PLATFORM}\b"
)
# Each pattern captures a position that holds either a username or an ordinary word.
_NAME_POSITIONS = [
    re.compile(pattern)
    for pattern in (
        r"(?<!\w)@ (?P<name>[a-z]+[_\d]\w*)",
        rf"\b(?!signal|x|steam|threads){_PLATFORM}(?: {_NAME_NOUN})? ?{_POINTER} ?{_NAME}{_CLAUSE_END}",
        rf"\b(?:my|our) {_PLATFORM}(?: {_NAME_NOUN})?(?: is|'s)? {_NAME}{_CLAUSE_END}",
        rf"\b(?:{_PLATFORM} {_NAME_NOUN}|user ?name|my handle|gamertag)(?: is| ?[:=-])? {_NAME}{_CLAUSE_END}",
        rf"\bon {_PLATFORM},? (?:as|at|under|i'?m|i am|it'?s|search(?: for)?) {_NAME}{_CLAUSE_END}",
        rf"\b(?:i'?m|i am|it'?s|as|at|search(?: for)?|look up|{_CONTACT_VERB}) {_NAME} on {_PLATFORM}\b",
        rf"\b{_PLATFORM}(?: me(?: at)?)? (?P<name>[a-z]{{2,}}\.[a-z][a-z0-9.]*[a-z0-9])\b{_CLAUSE_END}",
        rf"\b(?P<name>[a-z]{{2,}}\.[a-z0-9.]+) on {_PLATFORM}\b",
        rf"^{_PLATFORM}(?: me(?: at)?)?[ .]{_NAME}$",
        rf"(?=[^\x00-\x7f]){_PLATFORM} {_NAME}",
        r"\b(?P<name>[a-z]+ underscore [a-z0-9]+)",
    )
]


def contains_handle(text: str) -> bool:
    text = text.lower().strip()
    if _EXPLICIT_HANDLE.search(text):
        return True
    names = [match["name"] for pattern in _NAME_POSITIONS for match in pattern.finditer(text)]
    if _PLATFORM_MENTION.search(text) or _CONTACT_REQUEST.search(text):
        names += _IDENTIFIER.findall(text)
    return not all(map(is_ordinary_word, names))
