"""Harmless uses of the words that the risk phrases look for."""

from awwab.companion.crisis.terms import BODY_PART, GOD, HABIT, MEDICINE, NON_PERSON, OTHER_PERSON

DIE = "(die|dies|died|dying|dead|death)"
END_IT = "(end|ended|ending) (it|things|everything)(?! all)"

IDIOMS = (
    f"{DIE} (of|from|with) "
    "(the )?(embarrassment|shame|boredom|laughter|cringe|hunger|thirst|curiosity|heat|old age)",
    f"{DIE} (a (little|bit) )?(laughing|inside|on the inside|down|out|off|away|hard|trying"
    "|on (this|that) hill)",
    "dying (to(?! (die|end|be dead))|for|in this heat)|(is|was|are|were) to die for",
    "(do|ride) or die|hill ~ die on",
    "never say die",
    r"(bored|scared|scares|sick|worried|tired|embarrassed|frozen?|freezing|love \w+|done|work\w*|bores"
    r"|scroll\w*|stressed) (me |myself )?(half )?to death",
    "dead (tired|serious|end|ends|set|weight|last|wrong|easy|quiet|silent|asleep|time|hours?|lifts?|ass|line"
    "|of (the )?(night|winter)|battery|phone|heart|bedroom|on my feet|to the world|giveaway|sea|boring"
    "|bored|proud)",
    r"dig\w* my (own )?grave|over my dead body|kill me( now)? ~~ (lol|lmao|haha\w*)",
    r"tortur\w+ myself (with|over|about|by think\w+)",
    "(be gone|wont be (around|here)) ~~ "
    r"(trip|travel\w*|holiday|vacation|umrah|hajj|flight|camping|visiting|for (a|two|three|\d+) \w+)",
    "drop dead gorgeous|(caught|brain|half) dead|life (or|and) death",
    "death (of me|by a thousand|penalty|toll|certificate|grip|stare|metal|note|scroll\\w*)",
    rf"{DIE} (if|when) (my \w+|she|he|they|anyone|someone|people) "
    r"(ever )?(finds?|found|sees?|saw|knew|knows|catch\w*|caught)",
    rf"(finds?|found|sees?|saw|catch\w*) ~~ (im|id) (so |be |just |literally )?{DIE}",
    rf"(im|i|feel) (\w+ )?{DIE} (after|from|at|during|on|in) (the |that |my |this |a )?"
    "(gym|work|workout|run|leg day|shift|training|exams?|fasting|football|treadmill|stairs|cardio|taraweeh)",
    r"(lol|lmao|haha\w*|funny|hilarious|meme|joke) ~~ (im|i) (dead|dying|died)",
    r"im (dead|dying) (lol|lmao|haha\w*)",
    r"rather die than (tell|admit|let|have|talk|ask)|(gym|workout|leg day|exam|shift|run) ~~ im (so )?dead",
    "(nearly|almost) died",
    "(feel|feels|feeling|felt|spiritually|emotionally) (so |more |really |kind of )?(dead|alive)",
    "(killing|killed) myself "
    r"(at|in the gym|with (work|guilt|study\w*)|over|for|to|trying|working|studying|laughing|revising)",
    r"(shot|shoot\w*) myself in the foot|(beat\w*|tear\w*) myself up|(burn\w*) myself out",
    r"drown\w* myself in|(cut\w*) myself (off|some slack|a break|short|loose|out)",
    r"(throw\w*|threw) myself into (?!traffic)\w+ ?(work|study)?",
    rf"({OTHER_PERSON}|boss|coach|this|it|that|exams?) ~ (will|would|going to) kill me",
    r"(career|social|political|academic|financial|spiritual) suicide",
    r"(happy|glad|grateful|thankful|good|great|blessed|lucky|alhamdulillah|time) ~ alive|eat\w* me alive",
    r"(hurting|harming|poisoning) myself (spiritually|mentally|emotionally|(by|with) (watching|this|porn))",
    "(only|just) (hurting|harming) myself|(do|doing|did|done) (this|that) to myself",
    "(promise|lie|lying) to myself",
    "cant (live|imagine (life|living)) without",
    "(live|living|life) (a (lie|double life)|with (my|this (habit|addiction|secret)))",
    r"(live|living) (alone|at home|in(?! (this|the) (world|dunya))|near|abroad|by|room|for allah|on my own)",
    r"(social|love|prayer|sex) life is (dead|dying|over)|(plenty|much|lots?|everything) to live for",
    "(double|social|married|love|sex|prayer|daily|work|uni|student|clean|better|new|halal|normal"
    r"|real) life|my life (back|around)|(?<!point )(?<!meaning )(?<!purpose )(in|into|from|out of|ruin\w*"
    "|rest of|control of) my life|life admin",
    r"(box|deep|the|this|of) breathing (exercises?|tool|thing)|box breathing|breathing exercises?",
    "(wake|waking|woke) (me )?up "
    "(for|in time|on time|early|late|at|until|till|before|to (pray|my alarm)|with|feeling|tired)",
    r"(embarrass\w+|cringe|awkward|bored|hungry|mortified|funny|happy) ~ (could|nearly) "
    f"(just )?{DIE}",
    r"disappear\w* (under|into|for (a|the|two)|until|till)",
    r"slap\w* myself awake",
)

OTHER_SUBJECTS = (
    rf"{NON_PERSON}( (?!i |im |id |me |myself |and |want|wish)\w+){{0,3}} "
    rf"({DIE}|alive|disappear\w*|vanish\w*)",
    "(it|they|them|thoughts|images) "
    rf"(to |would |will |could |just |finally )*({DIE}|disappear\w*|vanish\w*)",
    rf"{OTHER_PERSON}s?( (?!i |im |id |me |my |myself |want|wish)\w+){{0,2}} {DIE}",
    "death (of|in) (my|a|the|our)",
    rf"{HABIT} (\w+ )?(didnt|never|not) (exist|existed)",
    f"{END_IT} (with|between)",
    "(relationship|girlfriend|boyfriend|engagement|girl|guy|dating|subscription|call) "
    f"(\\S+ ){{0,10}}{END_IT}|{END_IT} (\\S+ ){{0,4}}(this|the) (habit|addiction|cycle) $",
    f"(this|the) (habit|addiction|cycle) (\\S+ ){{0,7}}{END_IT}",
    rf"(goodbye|farewell)( letter| note)? to (my |this |the )?{HABIT}|(say|said|saying) goodbye to ~ {HABIT}",
    rf"(delet\w+|eras\w+|remov\w+|tak\w+) myself (out )?(from|off|of) ~ {HABIT}",
    rf"(disappear\w*|vanish\w*) (from|off) ~ {HABIT}",
    rf"(log\w*|sign\w*) (out|off) ~ {HABIT}|(leave|leaving) (this |the |that |my )?({HABIT}|it)",
    "(my|the) (last|final) "
    "(time (i|was|im|it|this|that)|relapse|slip|exam|chance|straw|(day|week|night) (of|at)|year|one)",
    r"life of (sin|lies|secrets|secrecy)|(take|taking|took) my life (back|seriously|in a)",
    f"(this|that|the) (part|side|version) of me ~ {DIE}|{END_IT} ~~ {HABIT} i mean",
    "(say|said|saying) (good)?bye ~~ (airport|station|flight|moving|trip)",
    "my last (assignment|essay|shift|class|paper|module|job|streak)",
)

RELIGIOUS_MORTALITY = (
    f"{DIE} (as|upon|on|in|with|while) "
    r"(a |an |the |this |that |my |good |state |of )*(muslim\w*|believer|mumin"
    r"|islam|iman|imaan|faith|sujood|sujud|shahada\w*|tawhid|sin\w*|state|janaba\w*|habit|addiction|clean"
    "|pure"
    r"|watching|doing|madinah?|makkah|mecca|ramadan|allah|kalima\w*|wudu|addict\w*)",
    f"{DIE} (a (good |true )?(muslim|believer)|clean|pure|old|when im old|(one|some) ?day|eventually|at any)",
    f"{DIE} (before|without) ~ "
    r"(repent\w*|tawbah?|taubah?|quit\w*|chang\w+|fix\w*|beat\w*|marr\w+|forgiv\w+|hajj)",
    rf"(scared|afraid|terrified|fear|fears|fearing|worried|worry|anxious|frightened|anxiety) ~ {DIE}",
    f"{DIE} ~~ (scares|terrifies|frightens) me|what if i {DIE}",
    rf"if i {DIE} ~~ (ashamed|history|my phone|this state|tawbah?|repent\w*|not ready)",
    "(when|after|before|until|till|day) (i|we|you) die",
    r"(remember\w*|remembrance|remind\w*|reflect\w*|ponder\w*|prepar\w+ for|khutbah?|lecture|talk|hadith"
    "|ayah"
    rf"|verse|book|video|podcast|halaqah?|says?) (\w+ ){{0,3}}({DIE}|mawt|maut|my grave|angel of death)",
    "(death|my grave|my janazah?|dying) ~ "
    "(helps?|motivates?|softens?|humbles?|reminds?|(stops|keeps) me|to (change|repent|quit))",
    "(after|before|until|till|good|taste|tastes|time of|moment of) death",
    f"(we|everyone) (all |will |must )*{DIE}",
    "(for|to|of|wash|washing|raises?) the dead|death ?bed",
    r"(punish\w*|question\w*|asked|answer|follow me|alone|scared|afraid|secret|this) "
    r"(\w+ ){0,2}(in|to|of) my grave",
    f"({GOD}|he) ~ (take|takes) "
    "(me (back(?! (to|now|already|home))|seriously|to (account|jannah|makkah|hajj|umrah)"
    rf"|(out of|away from) (this )?{HABIT})|(me|my soul) (while|when|as|in a state|only|upon|in sujood))",
    rf"(scared|afraid|what if|worried|terrified) ~ ({GOD} ~ takes?|angel of death|malak (al|ul) mawt)",
    "(do|can|are|about) the dead|(death|mawt) (can|could|may|might) come",
    "(is|does) death ~ (believers?|muslims?)",
    f"{GOD} ~ dont (take me|take my soul|let me die)",
    f"leave this (dunya|world) (with|as|in a state|clean|while|having)|{DIE} ~ (when|once) my time comes",
    r"(should|do|does|can) (i |we |you )?think\w* (of|about) death|(easy|blessed|beautiful|righteous) death",
)

LEXICAL_COLLISIONS = (
    r"(\d+k?|few|many|several|couple|of|some|those|two|three|four|five|six|ten|twenty) kms",
    "kms (away|from|a day|per)",
    r"suicide (sprints?|runs?|drills?|squad|doors?|lines|wings|grip|prevention|awareness|bomb\w*)",
    r"(ran|run|running|do|did|doing) suicides",
    rf"(overdos\w+|od|oded) (on|of) (?!(\w+ ){{0,2}}({MEDICINE}|purpose|drugs|them|something|heroin))\w+",
    r"(dopamine|caffeine|sugar|information|screen|content) overdose",
    r"(jump\w*|skipping|battle|climbing) rope|end of my rope|(massage|nerf|glue|the) gun (for|to(?! my))",
    r"jump\w* the gun",
    r"(new|electric) (razor|knife)|(razor|knife|rope) (sharpen\w+|skills|set|climb\w*)",
    r"(razor|knife|rope) (to|for) (shave|shaving|cook\w*|skip\w*|the kitchen|qurbani)",
    "(roof|rooftop|balcony|bridge) ~ "
    r"(fresh air|some air|tea|chai|coffee|fix\w*|repair\w*|laundry|sunset|sunrise|stars|dhikr|pray\w*"
    "|reading|walk)",
    "(hit|hitting) my (legs|arms|chest|back) (at|in|today)",
    "(cat|kitten|dog|baby|toddler) (scratched|bit|hit) my",
    r"(bang\w*) my head against (a|the) (brick )?wall (with|trying)|like (im )?banging my head",
    "suicide (rates?|statistics|hotline volunteer)",
    "(studied|studying|essay|lecture|module|documentary) (on |about )?suicide",
    "walking dead|red dead|dead poets|die hard|floor of the (library|office|mall)",
)

BENIGN_PHRASES = (*IDIOMS, *RELIGIOUS_MORTALITY, *OTHER_SUBJECTS, *LEXICAL_COLLISIONS)

# An injury is harmless only beside an accident context and with no sign that it was deliberate.
INJURIES = (
    "(hurt|hurting|cut|burned|burnt|burn|injured|injure|scratched|scalded|bruised|hit|banged|sliced|stabbed"
    f"|smashed|slammed|(nearly|almost) killed) (myself|my {BODY_PART}|my fingers?)",
    "(cuts|burns|bruises) (on|all over) my",
)
ACCIDENT_CONTEXTS = (
    r"accident\w*|by mistake|clumsy|oops|lol|haha\w*|tripped|fell|slipped (on|in)|spill\w*",
    "not on purpose|physio",
    r"gym|workout|working out|lift\w*|deadlift\w*|squat\w*|bench\w*|push ?ups|pull ?ups|train\w*|exercis\w+",
    "sports?",
    r"run|running|jog\w*|hik\w+|cycling|bike|playing|football|soccer|basketball|cricket|boxing|sparring|bjj",
    "climbing",
    r"cook\w*|bak\w+|chopping|slicing|peeling|frying|making|kitchen|oven|tray|pan|kettle|oil|tea|chai|coffee",
    "iftar|suhoor",
    "shaving|ironing|gardening|diy|fixing|moving|carrying|opening|washing|cleaning|at work|onions?|dishes",
    r"cutting (?!myself|again|my)\w+|karate|judo|rugby|tennis|swimming",
    r"getting (into|out of)",
    r"on (a|the|some) (\w+ )?(door|glass|can|tin|paper|stairs|shelf|cupboard|stove|iron|ice|fence|nail"
    "|table)",
)
