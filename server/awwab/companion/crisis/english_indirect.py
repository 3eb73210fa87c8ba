"""Indirect statements have no fixed wording, so their cues count when they occur together, in any order."""

from awwab.companion.crisis.terms import GOD, HABIT, HEIGHT, MEDICINE, VEHICLE, WEAPON

EXISTENCE = (
    r"exist\w*|it all|cease|dust",
    r"my (time|days|story) (comes?|is up|is over|are numbered|here|ends)|end\w* my story|my ruh",
    "appointed time|amanah",
    "(stay|staying|keeping me|keeps me|time|belong|left for me) (here|around)",
    "make it (through the night|to (the )?morning)|tomorrow (didnt|never|doesnt|wouldnt)|stay asleep",
    r"(illness|sickness|disease|something|sea|ground|earth) (would |will )?(just )?(takes?|claims?) me",
    f"{GOD} ~ (bring|let|call) me (come )?(back|home|go $)",
    "(see|seeing|reach|face) (the |another |next |my next )?(morning|sunrise|tomorrow|birthday|old age)",
    "pulse|oblivion|nothingness|the void|this (body|test|pain|suffering|misery)",
    "my (suffering|misery)",
    "(be|being) (nothing|no more)|lights out for me",
)
ABSENCE = (
    "(wont be|not coming) back $",
    "without me|my absence|(im|me|was|be) gone|out of the (picture|way)|taking up space",
    "(remember|mourn|miss|get over|bury|lose) me|(for|and) after $",
    "(with|without) me in it|no more me|one less (sinner|mouth|person|problem)|widow|orphans?|grieve|mourn",
    "(forget|replace|rid of|free of|cry (for|over)|deal with|put up with) me",
)
AFTERLIFE = ("(meet|see (you|them|her|him)) ~ (akhirah?|jannah|other side|next life)|next life",)
FAREWELL = (
    "my last|farewell|goodbye",
    "(forgive me|sorry) (mama|mum|mom|ammi|baba|dad)|it ends|(how|where) and when",
    "dont (blame|be sad|cry|look for me|try to stop)",
)
MEANS = (
    f"{MEDICINE}|{WEAPON}|{HEIGHT}s?|ceiling fan|river|motorway|platform",
    f"(front of|under|by) (a|the) {VEHICLE}",
    r"bleed\w*|crash my|drown $|hanging $",
    "ligature|cord|fumes|bathtub|bullet|trigger finger|pull the trigger|sharp things|scalpel|stitches",
    "veins?|wrists",
)

# These are common in ordinary messages too.
EVERYDAY_CUES = (
    "survive|my (time|story|soul|breath|days|turn)",
    "life|living|dunya|(this|the) (world|earth|planet)|(be|being) (here|around)|born|breathing|my eyes",
    "jump|jumped|jumping|cutting(?! out| down)|blood(?! pressure| test)|(forgive me|sorry) everyone",
    "thanks? (you )?for (listening|everything|trying)|(not|wasnt|isnt) (your|their|anyones) fault",
)

ENDING = (
    r"end|ends|ended|ending|(be|its|is|was|were|all) over|done|finish\w*|leave|leaving|left|dip|quit|escape",
    "exit|enough|final",
    "(?<!cant )stop|stops|release|(?<!not )(give|giving|gave) up|(give|giving|hand|handing) ~~ back",
    "cut short|shorter",
    r"(check\w*|get|want|way|break) out|(let|letting) go",
)
FINALITY = (
    r"forever|permanent\w*|for good|once and for all|anymore|for real|early|sooner|soon|tonight",
    "already|finally|its time|any longer|mean it|not joking|serious|seriously|or ever|on purpose",
    "joking|kidding|meant|this time|about to|any day now|not long|wont be long",
)
LONGING = (
    r"wish\w*|hope|hoping|beg\w*|dua|pray (that|for|i)|rather|if only|glad|relie\w+|want to|urges? to",
    "tempted",
    "(be|am|im) (fine|okay|ok|easier|better|happier|a gift|a mercy|a blessing)|peace|dont (mind|care)",
)
REFUSAL = ("dont ~ want|cant|couldnt|wouldnt|wont|didnt|nothing|nobody|no (point|reason|use)|not sure",)
PREPARATION = (
    "decided|ready|chosen|planned|written|envelope|passwords?|arranged|drove|standing|edge|courage",
    "(keep|kept|been) (looking|staring|eyeing|imagining|wondering)|(how|so) (easy|quick)|stop myself",
    r"think\w* (of|about)|thoughts? (of|about)|plan\w*|research\w*|look\w* up|googl\w+|fantasi\w+|calling",
)

# A risk is a marked cue with one more kind, or an everyday cue with two more.
MARKED_CUES = (EXISTENCE, ABSENCE, AFTERLIFE, FAREWELL, MEANS)
SUPPORTING_CUES = (ENDING, FINALITY, LONGING, REFUSAL, PREPARATION)

# With one of these nearby, the cues are taken to be about it.
OTHER_SUBJECTS = (
    rf"{HABIT}|urges?(?! to)|cravings?|blocker|laptop|screens?|watch\w*|job|work|course|exams?|gym|commute",
    r"clean|change|chang\w+|improve|recover\w*|fix|repent\w*|tawbah?|marr\w+|wast\w+ (it|my)|mess|doctor",
    "headache",
    "(getting|feel|feeling|much) better|happy|grateful|alhamdulillah|routine|images",
)
