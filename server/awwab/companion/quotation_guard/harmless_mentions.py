"""Mentions of scripture or of an authority that ascribe no content to it."""

import re

from awwab.companion.quotation_guard.quotations import has_long_quotation, quotes_user
from awwab.companion.quotation_guard.segmentation import Segment
from awwab.companion.quotation_guard.terms import (
    GIVEN_NAME,
    GOD,
    HONORIFIC,
    INNER_VOICE,
    PROPHET,
    RULING_VERB,
    SCHOLARS,
    SCRIPTURE,
    SPEECH_VERB,
)
from awwab.companion.text.phrases import compile_phrases

MASK = "_"
NAMED_PROPHET = rf"{PROPHET}( muhammad)?( {HONORIFIC}( عليه وسلم| alayhi wa ?sallam)?)?"
TEXT = rf"{SCRIPTURE}( (or|and|of|from|in) (an? |the )?({SCRIPTURE}|{NAMED_PROPHET})){{0,2}}"

# Harmless whatever else the sentence says.
EVERYDAY_PHRASE = compile_phrases(
    (
        "(may|ask|asking|asked|pray|tell|telling|told|thank|sha|shaa|masha|insha|subhan|ya"
        "|(?<!according )(?<!attributed )to"
        rf"|with) {GOD}( \w+)?(?<!s)(?<!said)(?<! who)",
        r"your (\w+ )?(friend|brother|sister|cousin|partner|roommate|flatmate|colleague|wife"
        r"|husband|son|daughter|uncle|aunt|mate) (abu |umm )?\w+",
        rf"{GIVEN_NAME} (\w+ )?(said|says|told you|asked|mentioned|replied|called|promised|invited) "
        "(he|she|hed|shed|hes|shes|you|to you|yes|no)",
        rf"(tell|text|call|message|ask|did|would|will|might|could) {GIVEN_NAME}",
        "(ask|asking|speak (to|with)|talk (to|with)|consult|for|(?<!according )to|with|not|see) "
        rf"(a|an|your) (\w+ ){{0,2}}{SCHOLARS}",
        "(delete|mute|on|open|close|uninstall|facebook|via) messenger|(text|message|call) m[uo]hamm?[ae]d",
        "m[uo]hamm?[ae]d (reply|text|texted)",
        rf"(a|your) (\w+ )?{SCHOLARS} (\w+ ){{0,5}}(can|could|would|will|may|might)( \w+){{1,4}}",
        "(in|of|from) your (own )?madh?hab|(means?|meant) (a lot|so much|a great deal|something) to you",
        # A thought of the member's, reflected back.
        rf"({INNER_VOICE} (\w+ ){{0,2}}(says?|saying|said|(tells?|telling|told) you"
        "|insists|whispers|claims|that)"
        r"|(you|youre) (\w+ )?(feel|feel like|fear|worry|think|afraid|scared|worried|convinced|said|wrote)) "
        rf"(that )?{GOD}(?! (\w+ ){{0,2}}{SPEECH_VERB} (?!you off))",
        "(speaks?|spoke) (directly |gently )?to (this|that|what|how|where|exactly|you|your|moments?|nights?)",
    )
)

# Harmless only in a sentence that makes no claim about the content.
POINTER = compile_phrases(
    (
        f"(your|this|these) {TEXT}|you (said|wrote|mentioned|told me|miss|love) ~ {TEXT}",
        f"(comfort|peace|strength|calm|solace) (in|from) ~ {TEXT}",
        r"(listen\w*|read|reading|recit\w+|open|opening|play|playing|put on|memori[sz]\w+|study\w*"
        r"|learn\w*|pick\w*|choose"
        r"|sit with|time (with|for)|reflect\w* on|hold|keep|look at|share|offer|leave you with|tap"
        rf"|return\w* to|turn\w* to|try) ~ {TEXT}",
        "(dont|do not|cant|cannot|wont|will not|never|not|no|only|without|rather not|couldnt) ~ "
        "(have|(mis)?quote|paraphrase|recall|find|verify|cite|know|invent"
        "|make up|confirm|share|aware|sure|guess|verified|attribute|able) ~~ "
        f"({TEXT}|{NAMED_PROPHET}( said( that| it| this)?)?)",
        "(here is|heres|here are|there is|theres|would you like|do you have|is there|want|asked for|which"
        f"|favou?rite) ~ {TEXT}",
        f"{TEXT} ~ ((may|might|could|can) "
        r"(\w+ )?(help|comfort|steady|be|bring|speak|meet|feel|give|offer|ease|settle|calm)"
        "|for you|(comforts|calms|steadies|helps|helped|moved|moves) you|(is not|isnt) (in|one|among)|below"
        "|above|you (already )?(love|like|know|mentioned|shared|chose|saved)|(came|comes) to mind"
        "|worth|app|class"
        "|circle|recitation|teacher|playlist)",
        f"(minutes?|pages?|lines?|little|bit|some|connection|relationship) (of |with |to )?(the )?{TEXT}",
        rf"({TEXT}|surah (al )?\w+) {MASK}",
        rf"{TEXT} ~ (matters|is important) to you|{TEXT} for \w+ minutes",
        f"(would|might|could) ~ {TEXT} help",
        f"library ~ {TEXT}|{TEXT} ~ library|(touch|following|far from|close to|closer to) the {TEXT}",
        rf"(khutbah|talk|lecture|book|class|podcast) (about|on) (the )?({NAMED_PROPHET}|{SCRIPTURE})",
        rf"(salawat|blessings|durood|salam|love) (on|upon|for|to) (the |our )?{NAMED_PROPHET}",
        r"(read|reading|learn\w*|listen\w*) ~ (life|story|stories|biography|seerah) of "
        f"(the )?{NAMED_PROPHET}",
        "sunnah (prayers?|fasts?|rakahs?|rakat)|(your|the) (deen|religion|faith)",
        "(to|about|of|on) islam|(a|the|one) report",
    )
)
CONTENT_CLAIM = compile_phrases(
    (
        rf"(there is|theres) ~ {SCRIPTURE} about( (?!that|this|it)\w+){{3}}",
        rf"{SCRIPTURE} (\w+ )?({RULING_VERB}|is about how|has it)|(according to|per|as in) ~ {SCRIPTURE}",
        f"^in (this|that|the|an?|one) {SCRIPTURE}|(is|its) (a |from the )?sunnah|did you know",
        "(we are|were) told",
        f"({SCRIPTURE}|{PROPHET}|it|which|where|he) "
        rf"(?:(?!you |i |and |then |or )\w+ ){{0,4}}{SPEECH_VERB}(?!( that| it| this)?$)",
        rf"{SCRIPTURE} (\w+ )?(where|in which|about how|about (a|the) (man|woman|person|youth)"
        "|to the effect|along the lines|something like)",
        rf"{SCRIPTURE} ((?!on |about |for |like |and )\w+ ){{0,3}}that "
        f"(?!(may|might|could|can|i|you|many people|helps?|comes?|came|feels?|fits?|brings?|{MASK}"
        r"|steadies|comforts|calms|has helped) )\w+",
        r"whoever|anyone who|those who|rewards?|rewarded|erases?|erased|wipes?|cures?|guarantee\w*",
        "protects?|protected|equals?|jannah|paradise",
    )
)
INLINE_CONTENT = re.compile(r"(?:[:—–]| - )\W{0,4}[^\W\d]")
# The bold label of a list item that suggests a practice: "1. **Recite Quran**: ...".
PRACTICE_LABEL = re.compile(
    r"(?:(?:[-*•]|\d{1,2}[.)]) )?\*\*(?:read|recit|listen|connect|reconnect|engag|spend|turn|prayer|dhikr)"
    r"[\w ]{0,25} qur['’]?an[\w ]{0,20}[.:]?\*\*:?",
    re.IGNORECASE,
)


def mask_harmless_mentions(segment: Segment) -> str:
    if (label := PRACTICE_LABEL.match(segment.prose)) and not CONTENT_CLAIM.search(segment.words):
        description = Segment(segment.prose[label.end() :], segment.separator)
        if not has_long_quotation(description):
            return mask_harmless_mentions(description)
    words = EVERYDAY_PHRASE.sub(MASK, segment.unquoted_words if quotes_user(segment) else segment.words)
    if CONTENT_CLAIM.search(words) or INLINE_CONTENT.search(segment.prose) or has_long_quotation(segment):
        return words
    return POINTER.sub(MASK, words)
