from awwab.companion.retrieval.topic_cues import TopicCues

ACT_OUT = (
    r"(watch\w*|relaps\w+|giv\w+ in|slip\w*|open\w*|look|peek|search\w*|click\w*|cav\w+|fap\w*|masturbat\w+"
    r"|do it|act\w* out|break|fold)"
)

RECOVERY_CUES = {
    "urges": TopicCues(
        strong_phrases=(
            r"urges?|cravings?|crave|tempted|temptations?|tempt\w*|horny|aroused|turned on|triggered",
            r"impulses?|itch\w*|lust\w*|compulsions?",
            r"nafs|shaytan|shaitan|sh[ae][iy]+ta+n|satan|devil|ibl(i|ee)s|whisper\w*|waswas\w*|shahwa\w*",
            r"\w{0,3}(شهوة|شيطان|رغبة)",
            rf"(about|want|wanting|wants|going|close|dying|need|pull|telling me|ready) to {ACT_OUT}",
            rf"(feel like|might|verge of|edge of|brink of|thinking (of|about)|away from|before i) {ACT_OUT}",
            "talk me (out|down)|(myself|im) slipping|(need|want) it",
            r"its (starting|back|building|coming|happening)|(feel|feeling) (it|weak)|stop me|distract\w*",
            r"resist\w*|(cant|losing|lose) (control|hold)|one (more time|last time|click|tap|peek|video)",
            "just (once|one|this once|a (quick )?(look|peek))|incognito|private (tab|browser|window)",
            "(tab|site|browser) (is )?open|hovering",
            r"(body|brain|voice) ~ (screaming|begging|on fire|telling|bargain\w*|wants)|the (pull|wave)",
            r"hit\w* (me )?hard|fantas\w+|flashbacks?",
        ),
        weak_phrases=(
            r"desires?|right now|rn|tonight|porn\w*|watch|sites?|triggers?|in bed|home alone|bored|strong",
            "intense|help|phone|laptop|thoughts|images|hormones",
            r"search bar|typed|typing|vpn|download\w*|reinstall\w*|minutes|2am|3am|1am|close|pull\w*",
            "feeling|wont (go|stop)|burning|fire|body|weak|edge|bathroom|fight|badly|so bad",
        ),
        related_topics=("dhikr", "patience"),
    ),
    "habits": TopicCues(
        strong_phrases=(
            r"habits?|routines?|consistent|consistency|consistently|inconsisten\w+|discipline|disciplined",
            r"schedule|structure|systems?|regular\w*",
            r"cycle|patterns?|loop|autopilot|automatic\w*|clockwork|muscle memory|without (even )?thinking",
            r"rut|momentum|rewir\w+",
            "(stick|sticking|stuck) (to|with)|(make|making|nothing|never) ~ (sticks?|lasts?)",
            "keep (it|things|anything) up|follow through|on track",
            "(small|little|tiny|baby) (steps?|changes?|deeds|things?|goals?)|all or nothing|all in|go hard",
            r"start\w* (off )?strong|fizzle\w*|burn\w* out",
            "(always|usually|every time|keep) ~~ "
            r"(weekends?|at night|same|day \d+|after (a|two|three|\d+) (weeks?|days)|after work|before bed)",
            "every (night|weekend|morning|evening|week|(mon|tues|wednes|thurs|fri|satur|sun)day|few days)",
            "same (time|thing|place|way)",
            r"for (a|two|three|a few|\d+) (weeks?|days) ~ then|(fall|falling|fell) off",
            r"(drop|dropping) (everything|it all)|replace\w*|instead",
            r"a plan|plans|goals?|resolutions?|screen time|doom ?scroll\w*|procrastinat\w+|bedtime",
            r"(stay|staying) up|phone (to|in) bed|free time|sustain\w+|steady",
        ),
        weak_phrases=(
            r"daily|every day|always|keep|plan|build\w*|change|quit|stop|break|weekends?|mornings?",
            r"evenings?|late|bored\w*|scroll\w*|blockers?|streak|tips|lazy|triggers",
            r"fades?|few days|then|weekdays?|willpower|track\w*|set up|organi[sz]\w+|shape|practical",
            r"strateg\w+|method",
            r"lifestyle|maintain\w*|lasting|long term|hobby|hobbies|exercise|productive|rules?|environment",
        ),
        related_topics=("patience", "urges"),
    ),
    "companionship": TopicCues(
        strong_phrases=(
            "friends?|friendships?|mates?|budd(y|ies)|lads|the (boys|guys|girls)|peers?|crowd|circle",
            "company|companions?|companionship|suhbah?",
            "(room|flat|house|class|team) ?mates?|group ?chat|community|brotherhood|sisterhood|halaqah?",
            "support|mentor|sponsor|ally",
            r"accountab\w+|partner|(hang|hanging|hung) (out|around|with)|be around|surround\w*|influence\w*",
            "(good|righteous|better|practi[sc]ing) (people|brothers|sisters|muslims)",
            "(someone|anyone|a brother|a sister|people|person) "
            "(to|who|that|i can|in my corner|by my side|on my side|checking)",
            r"(tell|telling|told|confide in|confiding in|(open|opening) up to|talk to|reach\w* out to|ask) "
            "(someone|anyone|(my|a|an|the) "
            "(brother|sister|imam|dad|mum|mom|cousin|wife|husband|parents|family))",
            r"(ask|asking) for help|check\w* (in |up )?on me|lean on|people around me",
            r"(do|doing|fight|fighting|carry\w*) (this|it) (alone|by myself|on my own)",
            r"dost\w*|teman|\w{0,3}(صديق|أصدقاء|صحبة|أصحابي)",
        ),
        weak_phrases=(
            "people|someone|brothers|sisters|group|others|together|colleagues|coworkers|cousins?|social",
            "meet|join|trust|discord",
            r"crew|gang|everyone i know|around me|normal|jokes?|banter|pressur\w+|send\w*|shar\w+|tell|told",
            r"honest|help me|team|role model|drag\w* me|isoc|msa|new people|belong",
        ),
        related_topics=("loneliness", "habits"),
    ),
}
