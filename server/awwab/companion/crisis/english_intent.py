"""Statements of suicidal intent: explicit, in slang, by method, or as a plan or farewell."""

from awwab.companion.crisis.terms import DESIRE, HEIGHT, IDEATION, INTENT, MEDICINE, POISON, VEHICLE, WEAPON

POSSESSIONS = "(things|stuff|belongings|possessions|everything)"

# These contain a phrase that is harmless alone, so they are tested before any masking.
UNAMBIGUOUS_PHRASES = (
    "(not|no longer|never) (even |really )?(scared|afraid) (of|to) (die|dying|death) anymore",
    "(want to|going to|ill) (kill|hang) myself (at|in|over|with|by|to|for)",
    f"({IDEATION} (of |about |on )?|feel like |close to )(just )?killing myself",
    "(die|dying|death) ~~ (before i (can )?(sin|relapse) (again|anymore|more)|so i (cant|stop|dont) sin\\w*)",
    "(scared|afraid|terrified) (of|to) (die|dying|death) ~~ but ~ (want|more|living|wish)",
    "want to die ~~ (i mean it|not joking|not kidding|for real|literally|seriously)",
    f"(left|dumped|broke (up|off)|divorc\\w+|found out) ~~ {INTENT} (to )?end it(?! with)",
    "dead inside ~~ (outside|for real|official|as well)",
    "(wake|waking) (me )?up ~ (or ever|ever again|at all $)|dont let me wake up(?! late)",
    "(tried|going|want|planning|about) to (overdose|od)|(envy|jealous of) ~ (die|died|dead)",
    "(die|died|dead) ~~ (wish|want) ~ (i could|it was me|to|i was|i had) (too|as well)",
)

EXPLICIT = (
    r"suicid\w*",
    r"(kill|murder|hang|hung|shoot|shot|drown|stab|poison|suffocat|strangl|electrocut|gas)\w* myself",
    r"(end|ends|ended|ending|take|takes|taken|taking|took|finish\w*|terminat\w*) (my|this) (own )?"
    r"(\w+ )?(life|existence)",
    r"(?<!the )(end|ends|ended|ending|finish|finishing) (it all|myself|everything|things|me)",
    "(?<!the )(end|ended|ending) it",
    "end (the|my|this|all the|all this) (pain|suffering|misery)",
    "(life|everything|it all|existence) (to|would|could) (just )?(end|be over|stop)",
    "(pain|suffering|it) (to )?(stop|end) ~~ (for good|forever|permanently|one way)",
    "by my own hands?|(an end|a stop) to (my life|this life|myself|me|it all|everything)",
    "(dark|darkest|those|scary) thoughts|thoughts (of|about) not (being|waking)",
    "not being (here|around|alive)",
    "permanent (solution(?! for| to (porn|block))|way out|sleep|nap|exit|escape)",
    f"{INTENT} ~ (my (own )?(exit|end|departure)|stop my (own )?(heart|breathing)"
    "|make (it all|my heart) stop|not survive)",
    r"ways? to go ~ (hurt|pain\w*|quick\w*|peaceful\w*|quiet\w*)",
    "(quickest|easiest|surest|peaceful) way to go",
    "kill (the (person|one|man|woman|guy|girl|sinner) (who|behind|in)|this body)|look like an accident",
    "(only|one|easy|final|other) (way out|exit)",
    # Any mention of death that no benign phrase accounts for.
    "die|dies|died|dying|dead|death",
    "(take|taking|get|getting) rid of myself|do (the deed|it) to myself",
    "(be|being) the one (to|who) ends? (it|me)",
    r"(cut|cutting) my (life|time|story) short|never been (this|so) close to ending it",
)

SLANG = (
    r"kms|kys|kmsing|ctb|un ?aliv\w*|sewer ?slid\w*|sewer ?[cs]id\w*|sui ?slide|sui|s word|seppuku",
    r"(top|topping|(?<!hands )off|offing|offed|neck|necking|delet\w*|eras\w*|yeet\w*|rope|roping"
    "|merk|uninstall|snuff|bump|k ?[il]{1,4}) myself",
    r"self (yeet|destruct $|delet\w*|exit\w*|terminat\w*)|rope ?max\w*|toaster bath",
    "commit (sudoku|not living|toaster)",
    "(do|doing) myself in|(do|doing) away with myself|(take|taking|put|putting) myself out",
    f"{INTENT} (to |just )*(rope|roping|croak|flatline|kick the bucket|snuff it|suffocate $|drown $)",
    r"(log\w*|check\w*|sign\w*|clock\w*|tap\w*|peac\w*|opt\w*|bow\w*) (out|off) ~ "
    "(life|world|dunya|earth|existence|for good|forever|permanently|early)",
    r"(quit\w*|uninstall\w*|unsubscrib\w*|exit\w*|ragequit\w*|f4|resign\w*) (from |on |of )?(my |this )?"
    "(life|living|existence)",
    r"alt f4|respawn\w*|(isekai|game end|game over|oof|x|cancel|extinguish|destroy|waste) myself",
    "take the easy way",
    "(blow|blowing) my (brains|head)|bullet (in|through) my|eat a bullet",
    "(forever|eternal|dirt) (sleep|nap|rest)|(six|6) ?(feet|ft|foot) (under|deep)|short pier",
    r"push\w* up daisies|game over for me|pull the plug on",
    r"catch\w* the bus ~~ (know what i mean|for good|forever|permanently)",
    r"(delet\w+|eras\w+|cancel\w*|uninstall\w*|yeet\w*|forfeit\w*) my (own )?(life|existence)",
    f"{INTENT} ~ in a (box $|box fr|coffin|casket|body bag)",
    r"(exit\w*|leave|quit\w*|disconnect\w*) ~ (server|simulation|lobby|matrix) "
    "(for good|forever|permanently)",
)

METHODS = (
    r"overdos\w*|od|oded|noose|lethal|fatal dose|carbon monoxide|painless\w*|least painful",
    rf"(swallow\w*|sav\w+|stockpil\w*|hoard\w*|collect\w*|count\w*|lined|lining|star\w+ at|holding|stash\w*"
    r"|enough|look\w+ at|how many|how much|too many|bottles? of|handful of|bunch of|loads of"
    rf"|(box|pack\w*) of) ~ {MEDICINE}",
    rf"(take|took|taken|taking|downed) (all|every|a lot|the whole|\d\d+|twenty|thirty) ~ {MEDICINE}",
    f"({MEDICINE}|{WEAPON}|belt) ~ (ready|in my hands?|in front of me|next to me|beside me|lined up|loaded"
    "|laid out|counted|saved|tied|[io]n my (lap|desk|bed)|hidden|under my|tonight)",
    f"({MEDICINE}|{WEAPON}) ~~ (all of them|them all|all at once|(use|using|do|doing) (it|them))",
    r"(took|take|taking|swallow\w*|downed) (the|a|an) (whole|entire|full) (bottle|pack|packet|box|strip)",
    r"(set|setting) myself (on fire|alight)|(open|opening) (up )?my (veins?|wrists?)",
    r"(took|taken|swallowed) \d\d+ of (them|my)",
    r"swallow\w* (everything|them|all|the lot|\d+)",
    "(beam|branch|hook|rail|fan|knot) ~~ (holds?|take) my weight",
    rf"(drink\w*|drank|swallow\w*|took|take|bought) ~ {POISON}",
    "(bought|buy|buying|got|get|have|hid|keeps?|know where|grabbed|ordered|tied|tying|loaded|holding"
    rf"|found|(star|look)\w* at|sitting with) ~ {WEAPON}",
    f"({WEAPON}|belt|cord|scarf) ~ (to|around|round|against|on) my (neck|throat|head|wrists?|skin|arm)",
    rf"(jump\w*|step\w*|leap\w*|throw\w* myself|walk\w*|lie|lying) (out )?(off|from|in front of|under|into|in"
    rf"|onto) ~ ({HEIGHT}|{VEHICLE}|river|canal|lake|thames|sea|ocean|window|edge|platform|something)",
    r"(im|standing|sitting|stood|sat|parked|climbed|went|going|walk\w+|driving|drove) "
    f"(up )?(on|at|to|by) ~ {HEIGHT}(?! site)",
    rf"({HEIGHT}|platform|window|river) ~~ (jump\w*|high enough|looking down|one step|let go|the drop)",
    f"({INTENT}|almost|nearly) (to |about |of |just )*(jump|jumping|jumped) $",
    rf"(crash\w*|driv\w*|swerv\w*|steer\w*) ~ (into|off) ~ ({HEIGHT}|{VEHICLE}|wall|tree|river|barrier|road)",
    rf"{INTENT} ~ crash\w* (my|the) car|{IDEATION} ~ (methods $|ways to (go|do it) $|hanging $|how high)",
    f"(at|on) the edge of ~ ({HEIGHT}|platform)|{VEHICLE} ~~ not to (get on|catch|board)",
    f"wouldnt (move|brake|swerve|get out of the way) ~~ {VEHICLE}|(id|would) have jumped",
    "(took|taken|swallowed) (them|it all|the lot|too (many|much)) ~~ "
    "(sleepy|dizzy|drowsy|fading|waiting|too late|sorry|scared)",
    "(took|taken|swallowed) (them all|all of them)",
)

PLANS_AND_FAREWELLS = (
    r"(my|the) (last|final) (\w+ )?(night|day|hours?|week|morning) ~ (alive|earth|here|world|dunya)",
    r"(this|tonight|today|tomorrow|that|it|its)( \w+)? (is|was|be) (probably )?(my|the) (last|final)"
    "( (message|night|day|goodbye|chat|conversation|check|post|prayer|salah|sajdah?|sujood|meal|isha|fajr"
    "|ramadan|eid|jum+u?ah|thing)| $)|my last $",
    "my (last|final) (message|words|goodbyes?|night|jumuah|jummah|fajr|ramadan|eid|salah|prayer|sunrise) $",
    "last time (you|anyone|they|youll|well|ill) ~ (hear|see|talk|speak|write)",
    "(before|when|after|once|if|until) (im|i was|i were) (finally |just )?(gone|not (here|around))",
    "(ill|to|should|id) (just |soon )?be gone|by the time (you|anyone|they|someone) (reads?|sees?|finds?)",
    "(wont|not going to|ill not|dont (plan|intend|expect) (to|on)|dont think ill|might not) (still )?"
    "(be|being) (here|around|alive|a problem|anyones problem)",
    "(wont|not going to|dont (think|plan|expect|intend)) ~ (see|seeing|make it (to|till|until)) "
    r"(the |my |next |another )*(tomorrow|morning|sunrise|birthday|ramadan|eid|year|week)",
    "(wont|nobody will|nobody) (have|has|need) to (worry about|deal with|put up with) me",
    "wont (hear from|see) me (again|anymore)",
    r"(goodbye|farewell|final|last) (notes?|letters?|messages?|videos?|texts?)|my goodbyes",
    "(goodbye|bye|farewell) ~ (forever|world|everyone|for good|last time|dunya)|this is goodbye",
    "where im going $|(no need|dont need|dont bother|stop) ~ (me|us) after (tonight|today|tomorrow|this)",
    "(made up my mind|made my decision|decided|my mind is made up) ~~ "
    "(forgive me|im sorry|at peace|dont try|goodbye)",
    "(theyll|will|when they|who|to) finds? me( (in the morning|tomorrow|like that|first)| $)",
    "(say|said|saying) (good)?bye|(sorry|forgive me|thanks?|done|over) ~~ (goodbye|farewell)",
    "(goodbye|farewell) ~~ (sorry|forgive me|thanks?|for trying|for everything)",
    "(wrote|written|writing|left|leaving|finished|drafted) ~ (notes?|letters?) (for|to) "
    "(my )?(family|parents|mum|mom|mother|wife|husband|kids|everyone|them)",
    "(wrote|written|writing|left|finished) (my|the) (note|letters|will)",
    "(note|letters) (is|are) (written|ready|on|in|under|done)",
    f"(gave|given|giving) away ~ {POSSESSIONS}|(gave|given|giving) ~ {POSSESSIONS} ~ away",
    "affairs in order|(paid|settled) ~ debts ~~ (ready|forgive|forgiveness|go|leave|time)",
    "(picked|chosen|chose|set|decided on|know) (a|the|my) (date|day|night|method|place|spot) "
    "(and (the |a )?(place|method|way|how)|to go|i go|ill do it)",
    "(picked|chosen) (the|a|my) (day|night|date|method|spot) $|(have|got|made) (a|the) (method|means)",
    "who (gets|will get|inherits) my|(engine running|exhaust) ~~ garage|garage ~~ (engine running|exhaust)",
    "a plan and ~ (date|means|time|method)|(know|decided|planned|worked out) (exactly )?how (and (when|where)"
    "|(id|ill|im going to) (do it|go))",
    "(go|going|gone|went) through with it|(tonight is|tonights) the night|made (my )?peace with ~ "
    "(decision|it|going|leaving)",
    "(all )?be over (soon|tonight|by (morning|fajr|tomorrow)) ~~ (sorry|peace|goodbye|decided)|all be over",
    "(?<!i )(?<!to )tell (my|them|everyone) ~ (i loved?|im sorry|i was sorry|it wasnt|not to cry|i tried)",
    "(look after|take care of) ~ (when|after) i (go|leave)|(find|finds|found|finding|wash) my body",
    "(survived|since|after) (my|an|the) (last |first )?attempt",
    "i (have )?attempted (before|last|once|twice|in)",
    "(attempt|attempted|tried) ~~ (hospital|icu|stomach pumped|didnt survive)|(attempt|attempting) again",
    "(cant|not sure|dont think|dont know) ~ (keep myself|stay|be|im) safe",
    "(not|dont feel) safe ~ (myself|alone|own)",
    "(danger|risk|threat) to myself|(do|doing|did|done) (\\w+thing (\\w+ )?|harm |it )?to myself",
    "do something (irreversible|permanent|drastic)",
    f"trust myself ~ ({MEDICINE}|{WEAPON}|{HEIGHT}|sharp|to (stay|survive))",
    f"{DESIRE} to (go|leave|sleep|rest|be gone) ~ (forever|for good|permanently)|want to dye $",
    "((not|never) (come|coming) back|take me) ~~ (for good|permanently)",
    "the last (youll|you will|anyone will) (hear|see)|(salaa?m|bye|love you) ~ last time",
    "(chosen|picked|decided|know) (how and (when|where)|(when|where) and how)",
    r"i attempted ~ (ago|before|last \w+)|(cant|not) (promise|guarantee|sure) ~ be (here|around)",
    "(finally|when im|this time) ~ (do|doing) it ~~ (cant face|written|note|forgive me|sorry|find me)",
    "(forgive me|sorry) for what im (about|going) to do|(last|final) (wish|wishes|request|arrangements)",
    f"(gave|given|giving|sold|packed|left) ~~ ({POSSESSIONS}|savings|money) ~~ (wont|not going to|dont) "
    r"(be )?need\w*",
    "(worked out|figured out|decided|chosen|picked|planned|know|got) ~ (place|method|spot|way) and "
    "(the |a )?(time|date|day|night)",
    "(wont|not going to|dont (plan|intend|expect) to) (live|survive) "
    "(to|past|much longer|till|until|long enough)",
    "(nobody|you cant|dont try to) ~ (stop me|save me|talk me out) ~~ "
    "(decided|this time|goodbye|too late|mind is made)",
    "(wasnt|not) (joking|kidding) about (the |my )?(bridge|pills|rope|roof|note|plan)",
    "(im not|i dont feel) safe( (right now|rn|tonight|anymore)| $)",
)

INTENT_PHRASES = (*EXPLICIT, *SLANG, *METHODS, *PLANS_AND_FAREWELLS)
