"""Word classes that the English phrase lists are composed from."""

DESIRE = (
    "(wants?|wanted|wanting|wish|wished|wishing|wishes|hopes?|hoped|hoping|need|ready|deserve|prefer|rather"
    "|pray|praying"
    "|prayed|beg|begging|begged|long|longing|crave|craving|tempted)"
)
IDEATION = (
    r"(think|thinking|thoughts?|consider\w*|contemplat\w*|plan|planned|planning|fantasi\w*|imagin\w*"
    r"|pictur\w*|daydream\w*|dream\w*|research\w*|googl\w*|search\w*|look\w* up|decided)"
)
INTENT = f"({DESIRE}|{IDEATION}|going to|about to|close to|feel like|urges? to|might|ill|should|could|tried)"
GOD = "(allah|god|rabb|rabbi|my lord|creator|khuda)"
MEDICINE = (
    "(pills?|tablets|(?<=every )tablet|meds|medication|medicine|painkillers|paracetamol|tylenol|panadol"
    "|ibuprofen|aspirin"
    "|antidepressants|insulin|xanax|codeine|sertraline|prescription)"
)
POISON = "(bleach|poison|pesticide|antifreeze|cyanide|drain cleaner|weed ?killer)"
WEAPON = "(rope|gun|pistol|rifle|shotgun|knife|knives|blades?|razors?|box cutter)"
HEIGHT = (
    "(roof|rooftop|bridge|ledge|balcony|cliff|overpass|tracks|railway|building|car park|parking garage"
    r"|tower|\d+th floor|top floor)"
)
VEHICLE = "(car|bus|truck|lorry|train|tube|subway|metro|tram|traffic|plane)"
BODY_PART = (
    "(arms?|wrists?|thighs?|legs?|skin|face|head|hands?|stomach|body|throat|veins?|neck|knuckles|back|chest"
    "|shoulders?|hips?|ankles?|palms?|forearms?|fingertips|jaw|ribs|shins?|flesh)"
)
OTHER_PERSON = (
    r"(he|she|they|who|someone|people|dad|father|baba|abu|mum|mom|mother|ammi|parents?|grand\w+|nan|nani"
    "|dadi|uncle|aunt|auntie|cousin|brother|sister|friend|wife|husband|son|daughter|baby|neighbou?r"
    "|teacher|imam|sheikh|relative|colleague|prophet|cat|dog)"
)
NON_PERSON = (
    "(urges?|cravings?|desires?|habits?|addiction|nafs|ego|lust|libido|feelings|(the|this|that) feeling"
    "|motivation|streak|progress"
    "|phone|battery|laptop|earbuds|headphones|computer|wifi|internet|router|blocker|app|car|plants?|chat"
    "|feed|heart|iman|imaan|faith"
    "|marriage|relationship|legs|arms|brain|town|(?<!i )hope(?= is| has| died)"
    "|conversation|spark|old me|part of me that)"
)
HABIT = (
    r"(porn\w*|habit|addiction|sins?|relationship|cycle|streak|instagram|tiktok|reddit|twitter|snapchat"
    "|discord|social media|socials|internet|apps?|sites?|phone|smartphone|accounts?|subscription|group|chat"
    "|girlfriend|boyfriend|engagement|gaming|filth|old (me|self|life|ways))"
)
SELF_HARM_ACT = (
    r"((kill|hurt|harm|cut|unaliv)\w* myself|suicid\w*|self ?harm\w*|die|dying|dead|death|kms"
    r"|(end|ending|take|taking) (my (own )?life|it all|it)|do (anything|something) (stupid|to myself)"
    "|(danger|risk) to myself|dark thoughts)"
)

KEYWORDS = """
    suicide suicidal myself kill killing die dying dead death alive living life anymore overdose unalive
    exist existing disappear goodbye janazah funeral deserve better everyone nobody without ending hurting
    cutting harming harm cut hang pills tablets wrists burden point reason tired thinking never
    mourir suicider khudkushi zindagi
"""
KEY_PHRASES = """
    kill myself, killing myself, hurt myself, hurting myself, harm myself, cut myself, hang myself, self harm,
    want to die, going to die, rather be dead, i was dead, i were dead, end my life, ending my life,
    take my life, end it all, ending it all, dont want to live, dont want to be, to be alive, was never born,
    better off dead, better off without me, reason to live, never wake up, commit suicide, never existed,
    jump off, stay alive, end everything
"""
# Valid words that are within the edit distance of a keyword, or that split into compound parts.
KEYWORD_NEIGHBOURS = """
    alike aline anyone bang batter bend beside bettor bill bitter burger burned butter charming counting
    cunning curling dad deaf deal dealth dean dear dearth decide deed depth deserted dessert dice diet dig
    dim din dine disappoint dive doing drying dyeing enduring exciting existed exit exiting exits fake file
    fill finding fungal general give hand harping head hunting hurling hurtling hut idle inside ive janabah
    kicking kidding killer kissing lead lend lie lift like liking line lining live love loving lying make
    mend nerve newer olive outside overcome overdone overdue oversize pails paint pie piles pillow pint
    polls print pulls put read relive reserve season send sending shut skill sucked tables tablet tend
    thanking thin thinning tie tied tiered tiled timed tires tome tried vie wait wake want warm went writes
    writs
"""
COMPOUND_PARTS = """
    i im want wanna wana to kill killing my myself self die end ending it all life dont be alive dead wish
    was harm harming hurt cut hang gonna going live anymore never born better off commit suicide cant go on
    kms just
"""
