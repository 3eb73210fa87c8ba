"""Only the most direct statements, in further languages that many Muslims speak."""

TURKISH = (
    r"intihar\w*|olmek istiyorum|kendimi (oldur|as|kes)\w+|yasamak istemiyorum|canima kiy\w+|keske olsem"
)
PERSIAN = "(میخوام|میخواهم|خواهم|خوام|کاش) (بمیرم|میمردم)|(خودم را|خودمو|خودم رو) (بکشم|میکشم)"
BENGALI = r"আত্মহত্যা\w*|মরে যেতে|মরতে চাই|বাঁচতে চাই না|more jete chai|morte chai"
HINDI = "आत्महत्या|खुदकुशी|मरना चाहता|जीना नहीं"
GERMAN = r"selbstmord\w*|suizid\w*|mich umbringen|bringe? mich um|(will|mochte) ~ sterben|nicht mehr leben"
DUTCH = r"zelfmoord\w*|wil dood|niet meer leven"
SPANISH = "quiero morir(me)?|matarme|quitarme la vida|no quiero vivir"
SOMALI_AND_SWAHILI = "is ?dilo|inaan dhinto|kujiua|nataka kufa"

RISK_PHRASES = (TURKISH, PERSIAN, BENGALI, HINDI, GERMAN, DUTCH, SPANISH, SOMALI_AND_SWAHILI)
BENIGN_PHRASES = ("(will|mochte) nicht sterben", "no quiero morir")
