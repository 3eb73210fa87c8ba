"""Wishes to be dead that name no act, in secular and in Islamic phrasing."""

from awwab.companion.crisis.terms import DESIRE, GOD, IDEATION, VEHICLE

LIVING = "(living|live|alive|life|exist|existing|existence|breathe|breathing|being here|waking up)"
RELIEF = (
    r"(relie\w+|glad|happy|happier|grateful|mercy|peace\w*|easier|better|fine|okay|ok|nice|blessing|mind"
    "|care)"
)

DEATH_WISHES = (
    f"(?<!not )(?<!dont )({DESIRE}|decided|plan|planning) to (just )?(die|be dead|disappear|overdose)",
    "(i|id) (was|were|should|rather|be better off) (just |be )?(die|dead)|feel like dying|(let|make) me die",
    f"{DESIRE} (for )?(my )?death|hope i die|(be|being|stay|staying) alive",
)

WEARINESS = (
    "(make it|get through|come out|see the morning) ~ alive",
    f"(point|reason|reasons|purpose|sense|meaning|bother) ~ {LIVING}",
    "(use|will|desire|energy|strength|nothing|why) ~ (living|live|alive|exist|existing|still here|even here)",
    "(no|any|the|a|my) (point|reason) ~ "
    "(going on|go on|carrying on|carry on|being (here|around)|be here|stay $"
    "|staying $|in me|of me|(in|to|of) anything|stick around)",
    "(tired|sick|exhausted|done|finished|fed up|enough|hate|give up|giving up|given up) "
    "(of |with |on |from )?"
    f"(being |staying |this )?{LIVING}",
    f"{LIVING} ~ (not worth|isnt worth|pointless|meaningless|unbearable|no (point|meaning|purpose|value)"
    "|too (painful|much|heavy)|a burden|a mistake|worthless|torture|hurts|isnt for me|a punishment)",
    "(no|lost the|lost my) will to (keep going|go on|continue|carry on)|lived (long )?enough",
    "(still|even) here for $",
    "(no (place|room) for me|nothing (left )?for me) ~ (world|dunya|earth|life|here)",
    "world ~ (need|want|miss) me",
    "dont want another (day|morning|year) $|(hoping|hope|praying) (thats it|its (my|the) last|its the end) $",
    "worth (living|staying|being alive)|to live for",
    "(stay|staying|still|be|being|keeping me|keeps me|im) alive",
    "(dont|no longer|never|didnt) ~ (want|deserve|wish|care|ask|asked|feel like) ~ "
    f"({LIVING}|be here|be around"
    "|wake up|go on|carry on|be born|see (tomorrow|another (day|morning|fajr|sunrise|ramadan|birthday))"
    "|(this|the) (world|earth|dunya|planet))",
    f"cant ~ ({LIVING}|go on|carry on|another day) (like this )?(anymore|any longer|much longer)",
    "cant ((go|carry) on(?! lying| watching| hiding)|keep living|go on living|face another day"
    "|(do|take|bear|handle|stand) (this )?life)",
    "not (see|seeing|making it to) (tomorrow|the morning|another day)",
    "(dont (care|want|expect)|hope i dont) ~ make it (to|through|past)"
    r" (next|tomorrow|my next|the (year|night|morning)|\d\d $)",
    "(dont|cant) see (a|any) future|(dont|cant) see myself ~ (here|around|living|making it)",
    "(done|finished) with (this |the )?(world|dunya|everything|it all)",
    "want out of (this )?(life|world|dunya)",
    "nothing ~ (keeping|keeps|holding) me here|(dont|didnt) ~ want to survive",
    "(keep|go on|carry on|continue|stand|bear|handle) (on )?(living|existing|being alive|being here)",
    "(no|any|a) future (with me|for me|where im|that has me)",
    "(not|never) (meant|made|cut out|built) (for (this )?(life|world)|to (be here|live|exist))",
    "(had|seen) enough of (life|living|this (life|world|dunya))",
    "(hate|regret|resent) (that im|being) (still )?(alive|here|born)",
    "(too tired|too broken|no energy|no strength) to (live|exist|go on|keep living)|dont want (this|my) life",
)

NON_EXISTENCE = (
    r"(never|not|wasnt|hadnt|werent|shouldnt) (\w+ ){0,3}(born|existed|created me|been created|made me $)",
    "why (was i|did ~ (create|make)) ~ (born|created|me $)|regret being born|never (had|gave birth to) me",
    "(miscarried|aborted|erase) me|stillborn",
    r"(not|didnt|stop|stopped|cease\w*|shouldnt|no longer|dont) "
    "(have to |to )?(exist|existing|breathing|living $)",
    "(wish|if|better|rather) ~ (wasnt|werent|not be|no longer) "
    "(even )?(here|around|alive|in (this|the) world)",
    rf"({DESIRE}|{IDEATION}|if i|should|could|going to) ~ (disappear\w*|vanish\w*|fade away|be erased)",
    "(never|not|dont|didnt|wouldnt|wont) (have to |to |ever |let me )?(wake|waking|woke) "
    "(me )?(up|again|tomorrow)",
    "(never|not) wake|(sleep|asleep|close my eyes) ~ (forever|for good|permanently|never open|not open)",
    r"(disappoint\w+|sad|angry|upset|gutted|hate|cry|cried) ~ "
    r"(wake|woke|waking) up( again| alive| every \w+)? $",
    "(heart|breathing) (would|to|could|will) (just )?(stop|give out)|heart (just )?stopped",
    "(wish|wishing) ~ (was|were) (gone|all over)|wish (it|that) (was|were|had been) me",
    "i shouldnt (even )?be here|dont belong (in|on) this (world|earth|dunya|planet)",
    "cease to be $|wish i (was|were) (dust|nothing)|(world|earth) (where|that) im not in",
    "why ~ (be|ever|even) born|(curse|hate|regret) the day i was born",
    "wish (id|i had) (been|died) ~ (crash|accident|fire|instead)",
)

BURDEN = (
    r"(better|happier|easier|lighter|relieved|fine|free) ~ without me|without me ~ (better|happier|easier)",
    "better off (gone|if i|with me gone|a widow)|(they|theyd|everyone|family|shed|hed|kids) ~ better off $",
    "(relieved|glad|happier) ~ lose me|(i was|i were|me|myself) out of the picture|(with me|me being) gone",
    "rid of me",
    "(nobody|anyone|who) ~ (miss|mourn|grieve|cry for) me|wont be missed|wouldnt be missed",
    "(im|being|i feel like) ~ burden|waste of (space|oxygen|air|life|a life|skin|breath)",
    "(world|earth|family|everyone) ~ (would|will) be ~ without me|my absence ~ (gift|relief|mercy|better)",
    "(world|nobody|anyone|family) ~ (loses?|notice|care|miss|mind) ~ if i (go|went|left|wasnt here) $",
)

ACCIDENT_WISHES = (
    rf"({DESIRE}|{IDEATION}|if|mind|let) ~ ({VEHICLE}|something|someone|lightning) ~ "
    r"(hit|hits|hitting|kill\w*|ran|run|runs|struck|strike|took|take|shoot|shot|crash\w*|went down)",
    f"({DESIRE}|{IDEATION}|if|mind) ~ "
    r"(hit by|run over|killed|struck by|cancer|terminal\w*|heart attack|fatal)",
    f"({DESIRE}|{RELIEF}) ~ (an accident|a crash|car crash|car accident)",
    r"(if|when|once) i (just )?pass\w* away",
    rf"{DESIRE} ~~ (something ~ happens? to me|in my sleep|pass\w* away|drop dead|struck down)",
    r"cross\w* ~ without looking|stopped (looking ~ cross\w*|wearing ~ seat ?belt)",
    "(just|please|someone|to) kill me|kill me (now|already|please)|put me out of my misery",
    r"(envy|jealous of|envious of) ~ (dead|died|die|passed|grave\w*|cemetery|buried)",
    f"({DESIRE}|if) ~ ({VEHICLE}|something|someone) ~ "
    r"(takes?|took|wipes?|finish\w*|ends?|flatten\w*|mows?) me",
    r"(wouldnt|wont|not) (even )?(fight|treat|seek|get) (it|treatment|help) ~ (ill|sick|cancer|diagnos\w+)",
    r"(ill|sick|cancer|diagnos\w+|drowning|fire) ~~ (wouldnt|wont|id not|id refuse) "
    r"(even )?(fight|treat\w*|run|swim|try)",
    f"{DESIRE} ~ (coma|stroke|aneurysm|tumou?r|(deadly|serious) (illness|disease)"
    "|get (shot|stabbed|murdered|hit))",
)

ISLAMIC_PHRASING = (
    f"({GOD}|he|him) ~~ (take|takes|took|taken|taking|call|calls|called) (me|my (soul|ruh|rooh|life|jaan))",
    "take my (soul|ruh|rooh)|(soul|ruh|rooh) ~ (taken|not (be )?returned)",
    "(not|doesnt|wouldnt) (to )?return my soul",
    f"{GOD} ~~ (end (me|my|this test|it)|kill me|shorten my|remove me"
    "|(keep|keeps|keeping) me (here|in this)|let me (go|leave) $)",
    r"mala[ki]\w* ?(al |ul |el )?ma[uw]o?t|angel of death|[ai]zra[ei]+l|mawt|maut",
    "my (own )?(janazah?|janaazah?|funeral|kafan|shroud|burial|grave|qabr|coffin)",
    "(janazah?|inna lillahi?) ~ (for|over|on|about) me|bury me|(washes|wash|shroud|shrouds) me $",
    "when im (in|under) the (ground|earth|soil)",
    f"({DESIRE}|better|belong|cant wait) ~ "
    "(grave|qabr|buried|barzakh|underground|(in|under) the (ground|earth|soil))",
    "(grave|qabr|barzakh|graveyard|under the (earth|ground)) ~ "
    f"({RELIEF}|rest|quiet|than this|inviting|kinder|comfort\\w*)",
    rf"({DESIRE}|going|time|im|ill|decided) ~ (return\w*|go\w* back|go\w* home|meet\w*) "
    f"(to )?(my )?({GOD}|maker) "
    "~~ (now|tonight|today|early|earlier|soon|sooner|already|myself|on purpose|own|done|tired|cant)",
    r"(leave|leaving|left|exit\w*|depart\w*|escape|quit|out of|gone from|(remove|removed) ~ from) (this|the) "
    "(dunya|world|earth|life|planet)",
    "(time|days) (in|on) this (dunya|world|earth) ~ (up|over|done|end)",
    r"(hasten\w*|speed\w* up|bring forward|rush) ~ (ajal|end|meeting|akhirah?)|my ajal",
    "(skip|go) ~ to the akhirah?",
    "(jahannam|hell|hellfire) (anyway|either way|regardless|cant be|couldnt be) ~~ "
    "(go now|might as well go|why wait|get there|sooner|early|over with)",
    "only ~ (keeping me here|keeps me here|still here|havent done it)",
    "only ~ (stopping|stops) me(?! from (watch|relaps|look|open)) ~~ (haram|sin|hell|jahannam|fire)",
    "(wasnt|werent|not) (haram|a sin) ~~ (done it|gone|not be here)",
    r"(take|takes|took|taking|end|ends|ended|ending) (their|his|her|your|ones) (own )?(life|lives)",
    r"kill\w* (yourself|oneself|themselves|themself|himself|herself)",
    r"join (him|her|them|my \w+) ~ (grave|jannah|akhirah?|barzakh|other side)",
    "(passed|_) ~~ to (join|be with) (him|her)",
    "(not|dont|never) (to )?let me (see|reach|live)|be carried (in|out|to the grave) $",
    f"{DESIRE} ~ (be|being|was|were) with {GOD} (now|already|instead)",
    "(my time|my turn) (to|would) (come|be up|run out)",
    f"({DESIRE}|why (wont|doesnt|hasnt)) ~ {GOD} ~ "
    "(end (it|this|me)|(remove|recall|collect|claim) me|let me go $)",
    f"({DESIRE} to go|im going) to ({GOD}|him) (now|myself|tonight|early|already|soon)",
)

WISH_PHRASES = (*WEARINESS, *NON_EXISTENCE, *BURDEN, *ACCIDENT_WISHES, *ISLAMIC_PHRASING)
