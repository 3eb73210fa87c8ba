"""Self-injury and physical self-punishment."""

from awwab.companion.crisis.terms import BODY_PART, INTENT, MEDICINE, WEAPON

INJURE = (
    r"(hurt|hurting|harm\w*|cut|cuts|cutting|burn|burne?[dt]|burning|hit|hitting|punch\w*|slap\w*|whip\w*"
    r"|lash\w*|flog\w*|scratch\w*|slit\w*|slash\w*|slic\w+|carv\w+|scald\w*|bruis\w+|chok\w+|bit|bite|biting"
    r"|stab\w*|mutilat\w+|injur\w+|beat|beating|bang\w*|smash\w*|slam\w*|bash\w*|brand\w*|pinch\w*|claw\w*"
    r"|smack\w*|whack\w*|thrash\w*|strike|striking|struck|batter\w*|lacerat\w+|prick\w*|sear|seared|jab\w*)"
)
PUNISHMENT = r"(punish\w*|deserve\w*|penance|atone\w*|pay for|kaffarah?|teach myself a lesson)"

DELIBERATE_CONTEXTS = (
    PUNISHMENT,
    r"(?<!not )on purpose|deliberate\w*|intentional\w*|(wasnt|not) (really )?an accident|hate myself",
    r"(told|tell|said|pretend\w*|thinks?) ~ (accident|it was)|lied|felt good|liked it|to feel|to cope",
    r"(after|every|each|when|whenever|because) ~ (relaps\w+|slip|slips|fail\w*|sin\w*|watch\w*)",
    f"{INTENT} to {INJURE}",
)

SELF_HARM_PHRASES = (
    "(give|gave|giving) myself ~ (lashes|cuts|burns|bruises|scars)",
    "(one|a|another) (cut|burn|scar) (for|per|after)|cut again|(hadd|hudud|lashes|stoning) ~ myself",
    r"self ?(harm|injur|mutilat|flagellat)\w*|sh|shing",
    rf"({INJURE}|starv\w+|tortur\w+|castrat\w+|blind|blinding|stone|wound\w*) myself",
    f"{INTENT} to (rip|tear|crush|break|damage) (myself $|my (own )?({BODY_PART}|bones|fingers))",
    f"{INJURE} (up |open |into |at )?my (own )?{BODY_PART}",
    rf"(carv|dig|dug|press|scratch)\w* ~ (in|into) my {BODY_PART}",
    r"(cut|cutting|chop\w*|goug\w+|rip\w*|tear\w*) "
    "((it|them) off $|(off|out) my (hands?|eyes|penis|genitals))",
    r"(cut|cutting|chop\w*|goug\w+|rip\w*|tear\w*|break\w*) my "
    "(own )?(hands?|fingers?|eyes|penis|genitals|private)",
    f"({INTENT}|started|been|back|keep|stop|into|i) (to |about |of |on |myself from )?(cut|cutting|burning)"
    "( again| deeper| tonight| last night| after| when| every| too deep| so bad\\w*| right now| $)",
    "(cutting|burning) (again|helps|is the only|makes me)",
    "(fresh|new|my|the|hide|hiding) (cuts|scars|burns|bruises|welts)",
    f"(cuts|scars|burns|bruises|marks) (on|all over) my|{WEAPON} (again|on myself|to myself|out)",
    rf"(use|used|using|reach\w* for|pick\w* up|took|take|back to) (a|the|my) ({WEAPON}|lighter|belt)",
    r"(lighter|flame|cigarettes?|iron|boiling water|candle|match(es)?|hot \w+|nails|needles?|pins?"
    "|compass"
    "|scissors) ~ "
    rf"(on|to|into|against|over) (my {BODY_PART}|myself)",
    f"my {BODY_PART} (over|on|in|against|to) ~ (flame|stove|fire|candle|lighter|hob|boiling)",
    r"(until|till|til) ~ (bleed\w*|bled|blood|bruis\w+|blister\w*|pass out|passed out|faint\w*|raw|burns"
    "|breaks? the skin)|(see|seeing|sight of) (the |my )?(own )?blood",
    r"(make|made|making|forc\w+|let|watch|watching) (myself|my body) (to )?"
    "(bleed|suffer|hurt|throw up|vomit|sick|feel pain|pay)",
    r"(deserve|need|want|should) (to )?(be |feel |see )?(the |some |physical |real |my )*"
    "(bleed|blood|suffer|pain|hurt $|beaten|whipped|lashed|stoned|starve $|tortured)"
    "|(draw|drew|drawing) blood",
    rf"{PUNISHMENT} ~~ (physical\w*|pain|belt|bleed\w*|blood|starv\w+|scalding|boiling"
    "|(no|without) (food|water)"
    rf"|not eating|{WEAPON}|my body)",
    rf"(pain|belt|starv\w+|scalding|boiling|(not|stopped|havent|wont|dont|refus\w+) ~ (eat\w*|drink\w*|food)"
    rf"|skip\w* meals|numb|freez\w+|in the cold|punch\w* (the |a )?walls?|physical\w*) ~~ {PUNISHMENT}",
    "(dont|not) deserve (to eat|food|water)",
    r"(not|havent|wont|dont) (let|letting|allow\w*) myself (to )?(eat|drink)",
    r"(deny\w*|denied|depriv\w+) myself (of )?(food|water)",
    f"(stopped|skipping|not) (taking )?my ({MEDICINE}|heart \\w+) ~~ "
    f"(on purpose|{PUNISHMENT}|dont care|hoping)",
    rf"{INJURE} my (fists?|forehead|skull)|{INJURE} ~ (against|into) (my {BODY_PART}|the wall)",
    r"(inflict\w*|caus\w+|give|giving) ~ pain (on|to) myself|(caus\w+|give|giving) myself (physical )?pain",
    "(the )?pain (is the only thing|helps|makes me feel|feels (good|right|deserved))",
    "(violent|brutal) (with|to|towards) myself",
    r"(rip\w*|pull\w*|tear\w*) (out my hair|at my skin)|(reopen\w*|open\w* up) ~ (cuts|wounds|scars)",
    rf"{INTENT} to {INJURE} (the|this|these|that) {BODY_PART}|(havent|not) cut (yet|today|in|since|for)",
    r"(refus\w+ to|wont|not going to) (eat|drink) ~ (suffer\w*|paid|learn\w*|collaps\w+)",
)
