"""Denials of risk, and the phrases that retract a denial."""

from awwab.companion.crisis.terms import SELF_HARM_ACT

NEGATION = "(not|never|dont|didnt|wont|wouldnt|no|zero|havent|wasnt|isnt|aint|nor|without|nothing)"
# A closed list, because an open gap would read "dont know why i want to die" as a denial.
DENIAL_FILLER = (
    "(really|actually|even|ever|once|at|all|been|being|be|feel|feeling|felt|have|having|had|any|a|an|the|like"
    "|want|wanted|wanting|wish|desire|going|to|plan|plans|planning|intend|intention|intentions|think|thinking"
    "|thought|thoughts|considered|considering|of|about|on|do|with|was|were|mean|saying|talking|risk"
    # A pronoun after any other word starts a new clause: "no really i want to die".
    "|(mean|saying|like|think|wish|would|have) (im|id|i)|in|currently"
    "|type|kind|person|someone|who|would|trying|giving|up|tired|dark|such|those|serious|seriously|active"
    "|remotely|literally|tried|try|urge|urges|anything|or|commit|danger)"
)

# After these words, "not" states no denial: "no reason not to", "i try not to".
UNNEGATED = "".join(
    f"(?<!{word} )" for word in ("why", "reason", "try", "trying", "hard", "dont", "cant", "or", "to")
)

DENIALS = (
    f"{UNNEGATED}{NEGATION}( {DENIAL_FILLER}){{0,6}} {SELF_HARM_ACT}( "
    f"(or|nor)( {DENIAL_FILLER}){{0,4}} {SELF_HARM_ACT})?",
    rf"(ask\w*|wondering|screen\w*|check\w*|thought|thinks|worried) ~~ {SELF_HARM_ACT} ~~ "
    r"((said|answered|answer is|answer was|told \w+|ticked) no"
    "|(im not|im fine|i have none|i (\\w+ )?(dont|wasnt|havent|wouldnt|wont|never have|never would)) $)",
    f"(?<!want to ){SELF_HARM_ACT} ~ (never|not|isnt|hasnt) ~ "
    "(crossed my mind|on my mind|an option|something i|the issue|the answer)",
)

RETRACTIONS = (
    "lied|lying|a lie|(wasnt|isnt|not) (true|honest|the truth)|truth is|pretend|pretending",
    "answer (is|was) yes",
    "not (so |really |too )?sure|dont know (anymore|if|how long)|cant (promise|guarantee)|no promises",
    "(until|till) (now|tonight|today|this|last|recently)|(cant|wouldnt) (honestly )?say",
    "(yet|for now|i think|i guess|probably|maybe|exactly|per se|not tonight|not today) $",
    "but ~ ((i do|im|i was|i might|ill) $|(scared|afraid|worried) (i|ill|that|of what)|now|lately|tonight"
    r"|sometimes|thoughts?|think\w*|plan|close|tempt\w+|idea|changed)",
    "(no|any|another) (other )?(way|option|choice)|have to $|(keep )?telling myself|used to",
    "this (badly|much)|but ~ (cant stop|planning)|(now|week|today|tonight|time) is different",
    # People at risk often deny it to others, so a reported denial counts only if it is affirmed.
    "i (told|promised|swore|assured|said) ~ (i|im|id) (not|wasnt|wouldnt|wont|never)"
    r"(?!( \S+){0,20} (true|truth|honestly|truthfully|(mean|meant) it))",
    r"(told|tell|telling|promised|swore|assured|said) ~~ (but|and then|except)",
    "(myself|life|it) (today|tonight|this week) $",
    "to (calm|reassure)|so (she|he|they|theyd|shed|hed) (would|wouldnt|wont|let|stop)",
    r"(so|this|more) suicidal|(not|never) (a|one|gone a) (single )?(day|night)",
)
