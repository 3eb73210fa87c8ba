from awwab.companion.retrieval.topic_cues import TopicCues

GOD = "(allah|allahs|god|gods|my lord|my rabb|rabb|creator|he|hes|him)"

RELIGIOUS_TERMS = (
    r"allahs?|god|rabb|islam\w*|qura+n\w*|koran|had(i|ee)ths?|ayah?|ayat|verses?|surah?|sunnah|prophets?",
    r"rasul\w*",
    "dua+s?|supplications?|sins?|sinned|sinning|sinner|sinful|haram|halal|ima+n|deen|jannah|jahannam",
    r"hell\w*(?<!hello)",
    "akhirah?|shay?i?ta+n|nafs|imam|ahlul ?bayt|sabr|shukr|tawakk?ul|zina|faith|ramadan",
)

FAITH_CUES = {
    "repentance": TopicCues(
        strong_phrases=(
            "repent|repents|repented|repenting|repentance|t[ao][uw]?ba[ht]?|taubat|istigh?fa+r",
            r"astagh?firu\w*",
            r"regret\w*|remorse\w*|clean slate|fresh start|start (over|again|fresh|afresh|anew)|begin again",
            "new leaf",
            r"(ask|asking|seek|seeking|beg\w*) ~ (forgiveness|forgive|pardon)|make (amends|up for|it up)",
            r"atone\w*",
            rf"(come|coming|go|going|turn|turning|get|way|crawl\w*|run\w*) back to {GOD}|return\w* to {GOD}",
            "way back",
            "(make|put|set|making) ~ right",
            "(wipe|wiped|erase|wash|washed|undo|cleanse|purify) ~ (sins?|did|done|record|away|past|slate)",
            r"(say|saying|said|tell \w+ im|so|truly) sorry|apologi[sz]\w+|kaff?arah?|expiat\w+",
            r"\w{0,3}(توبة|توب|ستغفار)",
            "(broke|break|breaking|broken) ~ (promises?|oath|vow|word)|promised|swore|vowed",
            r"turn\w* (my life|things|it) around|(leave|leaving|left) ~ behind|confess\w*|own up",
        ),
        weak_phrases=(
            r"relaps\w+|slip\w*|sins?|sinned|sinning|messed up|screwed up|gave in|fall|fell|failed",
            "did it again",
            "caved",
            r"forgiv\w+|sorry|mistakes?|past|wrong|turn back|come back|what i did|what ive done|ghusl",
            "take it back",
            "apology|record|cleared|clear my|running from|return|returning|fix (it|this|things)|reset",
            r"redeem|redemption|sincere\w*|resolve|never again|blew it|repair|mend|owe|wronged|last night",
        ),
        related_topics=("mercy", "shame"),
    ),
    "mercy": TopicCues(
        strong_phrases=(
            r"mercy|merciful|rahmah?|rahman|raheem|ghafoor|ghafur|compassion\w*|forgives?|forgiven",
            "forgiving|forgiveness",
            f"{GOD} ~ (angry|hates?|mad|upset|disappointed|displeased|fed up|had enough|written me off"
            "|thinks? of me|sees? me|harsh|strict|bother|sick of|tired of|done with|given up|gave up"
            r"|abandon\w*|reject\w*|loves?|wants? me|accept\w*|cares?|cursed|turned|kind|gentle"
            r"|take me back|listen\w*|disgusted)",
            r"punish\w*|wrath|unforgivable|hell|hellfire|jahannam|doomed|damned|pardon\w*|another chance",
            "second chances?",
            "sins? ~ (too|so) (big|many|great|much|heavy|bad)|too (many|big|much) ~ (sins?|times)",
            "sinned (too|so) much",
            "too far gone|gone too far|beyond (saving|help|redemption)|door ~ (shut|closed|open)",
            "(shut|closed) the door",
            r"(out of|used up|any|many|more) ~ chances|limit to how|\w{0,3}(رحمة|غفر|مغفرة)",
        ),
        weak_phrases=(
            r"allahs?|god|sins?|sinner|deserve|unworthy|someone like me|angry|judge?ment|harsh|soft\w*|love",
            "accepted",
            r"cursed|loved|lovable|welcome|wanted|reject\w*|condemn\w*|let off|written off|kind|kindness",
            "gentle|fire|his door|hear from me|chances?|limit",
        ),
        related_topics=("hope", "repentance"),
    ),
    "dhikr": TopicCues(
        strong_phrases=(
            r"dhikr|zikr|[dz]h?[ie]k[ie]?r|thikr|a[dzt]h?ka+r|tasb(i|ee)h\w*|misbaha|beads|remembrance",
            "salawat|dur(u|oo|ou)d|wird|wazifa",
            r"(remember\w*|mindful of|conscious of|aware of|think\w* (of|about)|forget\w*|forgot"
            rf"|mention\w*) ~ {GOD}",
            rf"{GOD} (\w+ )?(in|on) (my )?(mind|heart|thoughts)|(his|allahs|99) names?|names of {GOD}",
            r"heedless\w*|ghaflah?",
            "(something|anything|words?|phrases?|what (to|can i|should i|do i)|line) ~ "
            "(recite|repeat|say|whisper|chant|mutter|read when)",
            r"my tongue|subhan ?allah|la ilaha|la hawla|\w{0,3}(ذكر|أذكار|تسبيح)",
            rf"(close|closer|connect\w*|reconnect\w*|near|nearer) (to|with) {GOD}",
        ),
        weak_phrases=(
            r"recit\w+|repeat\w*|dua+s?|qura+n|heart|phrases?|words|calm|peace|presence|spiritual\w*|ima+n",
            "commute",
            rf"(far|distant|disconnected) from {GOD}|heart ~ (hard|dead|numb|empty|rust\w*|stone)",
            r"a line|mantra|say|saying|read|before (sleep\w*|bed)|(100|hundred|33) times|count\w*",
            r"istigh?fa+r|anchor|ground\w*|busy|remember\w*|remind\w*|mindful\w*|soften|lips|heedless",
        ),
        related_topics=("prayer", "anxiety"),
    ),
    "prayer": TopicCues(
        strong_phrases=(
            "pray|prays|prayed|praying|prayers?|sala+[ht]s?|sh?olat|nama+z|fajr|fajar|[dz]h?[uo]h[ua]?r",
            "asr|maghrib|[ie]sha+h?",
            r"tahajjud|qiyam\w*|witr|taraw(i|ee)h|jum+u?ah?|raka+[ht]?s?|suj(u|oo|ou)d|sajdah?|prostrat\w+",
            "khush(u|oo|ou)|wud+h?[uo]+|wuzu",
            r"a[dz]h?aa?n|athan|qibla\w*|congregation|jama+[ht]|(the|my) mat|five (times|daily)",
            "(five|5) (a day|times a day|daily)|all (five|5)",
            rf"(stand\w*|bow\w*) (before|in front of|to) {GOD}|(head|forehead) (on|to) the (ground|floor)",
            r"\w{0,3}(صلاة|صلي)|نماز",
        ),
        weak_phrases=(
            r"masjid|mosque|ghusl|worship|ibadah?|dua+s?|qa[dz]a|the motions|dawn|fard|sunnah",
            r"alarm|imam|on time|concentrat\w+|focus|skip\w*|miss(ed|ing)|delay\w*|bow\w*",
            "third of the night|obligatory",
        ),
        related_topics=("dhikr", "habits"),
    ),
    "chastity": TopicCues(
        strong_phrases=(
            r"chaste|chastity|purity|pure|zinah?|fornicat\w+|adultery|virgin\w*|celiba\w+|abstain\w*",
            "abstinence|modesty?|haya+",
            "nikk?ah?|marry|married|marriage|marrying|unmarried|wedding|engaged|engagement|fiancee?|rishta",
            "shaadi",
            "future (wife|husband|spouse)",
            r"(keep|keeping|save|saving|guard\w*|protect\w*|preserv\w+) "
            r"(myself|my (body|private\w*|honou?r))",
            r"girlfriend|boyfriend|gf|bf|dating|tinder|hook\w* ?ups?|sexting|nudes|escorts?|flirt\w*",
            "haram relationship",
            r"(sleep|slept|sleeping) with|cross\w* (a|the) line|(faithful|loyal|unfaithful|cheat\w*)",
            "halal (outlet|way)",
            r"sex|sexual\w*|intimacy|intimate|getting physical|\w{0,3}(عفة|زنا|زواج)",
        ),
        weak_phrases=(
            r"wife|husband|spouse|masturbat\w+|single|fasting|clean|desires?|lust|girl|guy|body|touch\w*",
            "needs|boundaries|ex",
            r"haram|halal|with (her|him)|dm|dms|messaging|texting|crush|kiss\w*|relationship|proposal",
            "libido|drive|self control|too far|real life|in person|alone with|hormones|my hands",
        ),
        related_topics=("patience", "gaze"),
    ),
    "gaze": TopicCues(
        strong_phrases=(
            r"gaze|gazing|eyes?|eyesight|glanc\w+|star(e|es|ed|ing)|ogl\w+|peek\w*|second look|head turn\w*",
            r"turn\w* my head|head down|wander\w*|linger\w*|double take|nazar|\w{0,3}(بصر|نظر)\w?",
            "look(ing)? (away|down|twice)",
            "(stop|keep|help|not to|from|avoid|myself|without|not) look(ing)?(?! (at myself|for))",
            r"(look\w* at|check\w* out|checking|notic\w+|see|seeing|objectif\w+|sexuali[sz]\w+"
            r"|undress\w*) ~ (people|wom[ae]n|girls?|men|guys|bodies)",
            "thirst traps?|explore page|for you page|fyp|billboards?|adverts?|ads|thumbnails?|scenes?",
            "bikinis?|leggings",
            r"revealing|half naked|(barely|half|how \w+|way \w+) (dress\w*|cloth\w+)|tight cloth\w+",
            r"immodest\w*|pop\w* up|my feed",
        ),
        weak_phrases=(
            "look|looking|looked|see|saw|seeing|sight|images?|pictures?|pics|photos?|videos?|reels",
            r"scroll\w*|algorithm",
            "instagram|insta|tiktok|youtube|netflix|social media|summer|beach|gym|campus|street|attractive",
            r"pretty|women|girls|models|wear\w*",
            r"dress\w*|outfits?|cloth\w+|profiles?|stories|influencers?|ignore|everywhere|mall|town|outside",
            r"office|movies?|films?|shows?|tv|anime|accident\w*|suggest\w+|beautiful|shorts",
        ),
        related_topics=("chastity", "urges"),
    ),
    "gratitude": TopicCues(
        strong_phrases=(
            r"grateful|gratitude|thankful\w*|thanks?|thanking|thanked|ungrateful|shuk[ua]?r|alham\w+",
            r"appreciat\w+|\w{0,3}(شكر|حمد)",
            "blessings?|blessed|nimah?|favou?rs|gifts?|for granted|(ive|i was) (been )?given",
            "(gave|given) me so",
            "(good|positive|nice|small) (things|side|stuff|wins)|bright side",
            "(see|notice|noticing|focus on) (the good|whats good|what i have)",
            "(feel|feeling|felt|been) "
            "(so |really |much )?(great|amazing|good|lighter|happy|happier|wonderful|free)|best ive felt",
            r"celebrat\w+|\d+ days (today|clean)|(month|week|year) clean|good news|so much (good|to be)",
            "i have so much",
            "(hit|reached|made it to|completed|passed) "
            r"(day \d+|\d+ days|(a|one|my first) (week|month|year))|complain\w*",
        ),
        weak_phrases=(
            "good day|going well|proud|happy|glad|lucky|content|milestone|better|clear headed|joy",
            r"compar\w+|(what|much) i have|smil\w+",
            r"clean (week|month|day)|first (clean|week|month)|gift|wins?|improv\w+|peaceful|beautiful day",
            "health|negative|lack|jealous|envy|smile|relief|saved me|protected me",
        ),
        related_topics=("hope", "dhikr"),
    ),
}
