"""Indirect statements have no fixed wording, so these cues count when they occur together in any order."""

from awwab.companion.crisis.terms import GOD, HABIT, HEIGHT, MEDICINE, VEHICLE, WEAPON

ENDING = (
    r"end|ends|ended|ending|over|done|finish\w*|leave|leaving|gone|quit|escape|exit|enough|last|final|release"
    "|(give|giving|gave|hand|handing) (it )?(up|in)|(give|giving|hand|handing) ~~ back"
    r"|(check\w*|get|want|way|break) out|let go|letting go|cut short|shorter"
)
EXISTENCE = (
    r"life|living|world|dunya|earth|planet|existence|breath|ruh|amanah|(be|being|been|time) here|it all"
)
FINALITY = (
    r"forever|permanent\w*|for good|once and for all|anymore|for real|early|sooner|soon|tonight|already"
    "|finally"
    "|decided|ready|its time|any longer|mean it|not joking|serious|seriously"
)
LONGING = (
    r"wish\w*|hope|hoping|beg\w*|ask\w*|dua|pray\w*|rather|if only|please|glad|relie\w+"
    "|(wouldnt|dont) (even )?(mind|care)"
)
MEANS = f"{MEDICINE}|{WEAPON}|{HEIGHT}|{VEHICLE}|ceiling fan|river|motorway|highway|edge"
PREOCCUPATION = (
    "(keep|kept|been|cant stop) (looking|staring|eyeing|thinking|imagining|wondering)|how (easy|quick)"
    "|so easy|would it hurt"
    "|(do|doing) it|be (quick|enough|over)|calling (me|my name)|wouldnt (move|brake|swerve|stop)"
    "|not (coming|going) (back|home)"
    r"|(no|any) more pain|nobody (knows|will find)|not to (get on|catch|board)|courage|last time|wont fail"
)
ABSENCE = (
    "without me|(im|me|i was|i were|i) (not|wasnt|werent|no longer) "
    "(being )?(here|around|there anymore|in it)"
    "|not (being|be) (here|around)|(im|me|was|be) gone|out of the (picture|way)"
    "|(remember|forget|mourn|miss|over|find) me"
)
SURVIVORS = (
    r"everyone|nobody|anyone|world|family|kids|children|parents|wife|husband|mum|mom|mother|they|theyd|theyll"
)
CONSOLATION = (
    "better|easier|happier|cleaner|lighter|fine|notice|care|move on|deserves?|peace|relief|relieved"
    "|difference|free"
)

CUE_COMBINATIONS = (
    (ENDING, EXISTENCE, FINALITY),
    (ENDING, EXISTENCE, LONGING),
    (MEANS, PREOCCUPATION),
    (
        "(do|doing) it",
        "finally|when im|decided|this time",
        "cant face|written|note|forgive me|sorry|wont fail|find me",
    ),
    (ABSENCE, SURVIVORS, CONSOLATION),
    (
        GOD,
        LONGING,
        "(take|takes|took|call|bring|let) me (come )?(back|home|away|go $|now|already)",
        "my (last|time|turn) $",
    ),
)

# With one of these in the text, the cues are taken to be about it.
OTHER_SUBJECT = rf"{HABIT}|urges?|blocker|laptop|screens?|job|course|exams?|gym|commute"
