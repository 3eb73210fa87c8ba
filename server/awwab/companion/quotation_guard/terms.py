"""Word classes for the guard, in the syntax of `awwab.companion.text.phrases`."""

GOD = (
    "(allah|allaah|god|(your|our|the|my) (lord|rabb|creator|maker)|the almighty"
    "|(the )?(most|all) (merciful|high"
    r"|gracious|forgiving|compassionate)|a[lr] (rahman|rahim|raheem|ghafur|ghaffar|wadud)|at tawwab|dieu)"
)
PROPHET = (
    r"(prophets?|prophete|prophetic|messengers?|ras(u|oo|ou)l\w*|nabi\w{0,6}|m[uo]hamm?[ae]ds?|al mustafa"
    "|apostle"
    "|best of (creation|mankind)|(the|our) (beloved|master|chosen one)|beloved of allah|allahs beloved"
    "|mercy to the worlds)"
)
HONORIFIC = (
    "(pbuh|saws|s a w|p b u h|r a|a s|(peace|blessings)( of allah)?( be)? upon (him|her|them)|sall?all?ahu"
    "|صلي الله"
    r"|[ar]\w{1,3}y?all?ahu anh\w+|alay?i?h[aie]\w* (as ?)?s?alaa?m|rahimah\w+"
    "|be pleased with (him|her|them))"
)
TITLED_PERSON = (
    r"((ibn|ibnu|bin|abu|umm|hazrat|mawla|bibi|sayyid\w*|lady) \w+"
    "|(?<!your )(?<!local )(?<!an )(?<!a )(?<!trusted )"
    "(imam|sh[ae][iy]kh?|mufti|ma[uw]lana|ayatollah|allamah?|ustadh) "
    r"(?!or |at |you |who |can |could |about |and |if |for |is |to )\w+"
    r"|amir ?(al|ul) m[uo]m\w+|the infallibles|(commander|leader|mother) of the (faithful|believers)"
    "|ahl (al|ul) bay?i?t"
    "|ahlul ?bay?i?t"
    "|(first|second|third|fourth|fifth|sixth|seventh|eighth|twelfth) (imam|caliph)"
    "|the (imams|salaf|sahabah?|companions)"
    "|(story|tale|account) (of|about) (a|one) (companion|sahabi|saint|scholar)"
    "|ghazz?alis?|nawawis?|rumis?|sistanis?|khamenei|khomeini|albani|uthaym(i|ee)n|qurtubi|tabari|jilani"
    "|basri"
    r"|a[ls] sadiq|al baqir|al kadhim|a[lr] rida|zay?i?n (al|ul) abid\w+|jibr(i|ee)l|gabriel|luqman"
    "|(pious )?predecessors)"
)
# These are also the names of members' friends, so they count only as the subject of an attribution.
GIVEN_NAME = (
    "(ali|umar|omar|uthman|aishah?|ayesha|fatimah?|khadijah?|anas|jabir|bilal|salman|muadh|hasan|hassan"
    "|hus+[ae][yi]n"
    "|zay?i?nab|musa|moses|isa|jesus|ibrahim|abraham|yusuf|joseph|yunus|dawud|sulay?i?man|ayyub|yaqub|nuh"
    "|adam"
    "|maryam|malik|ahmad|shafii?|sufyan|rabia|fudayl|junayd)"
)
SCHOLARS = (
    r"(scholars?|ulama|ulema|jurists?|fuqaha|maraji|marja|madh?habs?|(hanafi|maliki|shafii?|hanbali|jafari)s?"
    "|(four|all|sunni|shia) schools|fatwas?|consensus|ijma|fiqh|shariah?|islamic law|sages?|sufis?|mystics?"
    "|saints?|awliya|(early|spiritual|great|classical) (masters?|teachers?|generations?)"
    "|the (imam|shaykh|sheikh)|(a|one) (companion|sahabi)|early muslims|angels?|the righteous|the pious)"
)
SCRIPTURE = (
    "(qura+ns?|quranic|koran|coran|(his|holy|noble|allahs) book|book of (allah|guidance)"
    "|scriptures?|revelation"
    "|ayah?s?|aya+t|verses?"
    "|surah?s?|a?had(i|ee)ths?|hadis|narrations?|riwayah?|sunnah|tafs(i|ee)r|s(i|ee)rah|torah|gospel"
    "|psalms|bible|passage|mushaf|furqan|(holy|sacred|divine|revealed) (texts?|words?|wisdom|writings?)"
    "|(islamic|our|the|a|one|authentic|sacred|sound|famous|known|another|shia|sunni) "
    "(traditions?|reports?|teachings?|texts|sources)"
    "|(islamic|arabic|muslim|sufi|sacred) (saying|proverb|wisdom|maxim|principle)|islam"
    "|(our|the|your) (deen|religion|faith))"
)
COLLECTION = (
    "(bukh?aa?ri|sahih|saheeh|tirmi[dz]h?i|abu daw[ou]+d|abi dawud|ibn majah?|nasai|muwatt?a|musnad|sunan"
    "|bayhaqi|tabarani"
    r"|darimi|mustadrak|ibn hibban|riyadh? (as|us|al) sali\w+|mishkat|adab al mufrad|hisn (al|ul) muslim"
    "|fortress of the muslim"
    r"|kafi|nahj\w*|bihar (al|ul)|sahifah?|sajjadiy\w+|ghurar|wasail|mizan al|tuhaf|mafatih|man la yahd\w+"
    "|ihya|madarij"
    r"|muttafaq\w*|agreed upon hadith"
    "|(by|in|see|and) muslim(?! "
    r"(communit|famil|cultur|countr|home|household|societ|wom|men|circle|friend|life)\w*)"
    r"|muslim (no |book |hadith )?\d+|muslim (reports|narrates|records|relates|reported|narrated|recorded)"
    r"|ahmad \d+)"
)
SURAH_NAME = (
    "((al|an|ar|as|at|az|ad|ash|adh) "
    "(?!least|most|about|around|day|night|number|step|extra|easy|early|of|in|a )[a-z]+"
    "|baqarah?|imran|nisa|maidah?|yusuf|yunus|hud|maryam|taha|ya ?sin|luqman|zumar|ghafir|nur|kahf|isra)"
)
SPEAKER = rf"({GOD}|{GIVEN_NAME}|{SCHOLARS}|al \w+|(a|an|one) (great|early|wise|famous) imam)"
INNER_VOICE = (
    "(mind|brain|head|voice|thoughts?|shame|guilt|fear|anxiety|despair|depression|critic|urges?|cravings?"
    "|addiction|habit|whispers?|feeling|belief|worry|doubt|part of you)"
)

SPEECH_VERB = (
    "(says?|said|saying|tells?|told|telling|teach|teaches|taught|teaching|promis(e|es|ed|ing)|states?"
    r"|stated|declar\w+"
    r"|remind(s|ed|ing)?|warn(s|ed|ing)?|command(s|ed)?|order(s|ed)|instruct(s|ed)?|forb[ia]d\w*"
    r"|prohibit\w*|permit(s|ted)?"
    "|reveal(s|ed)?|mention(s|ed)?|describ(e|es|ed|ing)|explain(s|ed)?|(re)?assur(e|es|ed)|guarantee[sd]?"
    "|swears?|swore|sworn|vow(s|ed)"
    "|advis(e|es|ed)|recommend(s|ed)?|encourag(e|es|ed)|urge[sd]|narrat(e|es|ed)|report(s|ed)|relate[sd]"
    "|record(s|ed)"
    "|wr(ote|ites|itten)|calls|called|puts? it|compar(e|es|ed)|liken(s|ed)?|affirm(s|ed)?|confirm(s|ed)?"
    r"|emphasi[sz]\w+|stress(es|ed)"
    r"|decree[sd]|ordain\w+|prescrib\w+|enjoin\w*|proclaim\w*|announc\w+|inform(s|ed)|repli(es|ed)|answered"
    "|respond(ed)|asks|asked"
    "|notes|noted|remark(s|ed)|comment(s|ed)|observe[sd]|counsel(s|l?ed)|invit(es|ed)|address(es|ed)"
    r"|prais(es|ed)|condemn\w*"
    "|curse[sd]|reads|goes|speaks|spoke"
    "|(makes?|made) (it )?(clear|plain)|is clear|lists|defines|insists?|adds|added|pledge[sd]|foretold|dit"
    "|bersabda|berfirman|farmaya|qala?)"
)
RULING_VERB = (
    "(agrees?|agreed|holds?|held|rule[sd]?|ruling|considers?|considered|deems?|regards?|view|opinion"
    r"|position|unanimous\w*"
    r"|maintains?|concluded?|requires?|allows?|classif\w+|believed?|is that|shows?|suggests?|indicates?"
    "|means|proves?|points? out)"
)
SAYING_NOUN = (
    "(words?|promises?|commands?|sayings?|advice|teachings?|guarantee|warning|decree|message|statement"
    "|speech|assurance)"
)
