"""Words that the classifier treats alike, so that a weight learned for one applies to the rest."""

from awwab.companion.text.normalization import fold_characters

WORDS_BY_CLASS = {
    "SPEAKER": "i im ive id ill",
    "SELF": "myself me",
    "NEGATION": """not never dont didnt wont wouldnt no cant couldnt shouldnt havent hadnt wasnt werent isnt
        doesnt aint zero""",
    "DESIRE": """want wants wanted wanting wish wished wishing hope hopes hoped hoping rather prefer need
        ready beg begged begging longing yearn envy jealous tempted tempting inviting appealing""",
    "INTENT": """going plan plans planned planning decided decision intend chosen chose picked arranged
        prepared considering contemplating researched researching googled googling method methods""",
    "THOUGHT": "think thinking thought thoughts imagine imagining picture picturing fantasise fantasize",
    "SUICIDE": "suicide suicidal kms unalive unaliving sewerslide noose overdose lethal ideation",
    "DEATH": "die dies died dying dead death mawt maut perish corpse fatal terminal ajal azrael",
    "BURIAL": """grave qabr graveyard cemetery barzakh funeral janazah janaza kafan shroud coffin casket bury
        buried burial morgue soil widow orphans mourn grieve""",
    "LIFE": """life live living alive exist existing existence existed born breathe breathing survive
        surviving pulse heartbeat soul ruh""",
    "WORLD": "world dunya earth planet here around",
    "ABSENCE": "gone disappear disappeared disappearing vanish vanished erased absence without fade cease",
    "ENDING": """end ends ended ending finish finished done over stop stopped stops leave leaving exit quit
        delete remove erase escape""",
    "FINALITY": "forever permanent permanently anymore last final finally eternal irreversible",
    "IMMINENCE": "tonight tomorrow soon sooner already early",
    "FAREWELL": "goodbye goodbyes farewell note notes letter letters envelope wasiyyah belongings affairs",
    "RELIEF": """better easier happier relief relieved peace peaceful glad favour favor kindness kinder
        comfort comforting""",
    "FUTILITY": "point pointless reason worth meaningless burden waste tired enough unbearable",
    "PEOPLE": "nobody everyone anyone family parents theyd theyll",
    "KILLING": """kill kills killed killing murder hang hanging hung shoot drown drowning suffocate strangle
        poison jump jumping jumped leap swerve""",
    "INJURY": """hurt hurting harm harming harmed cut cutting burn burned burnt burning hit hitting punch
        punched punching slap slapped slapping whip whipped whipping lash lashes flog scratch scratched
        scratching slit slash slice sliced slicing carve carved scald scalded scalding choke choked choking
        bite biting stab stabbed stabbing injure injured beat beating bang banged banging smash smashed slam
        slammed bash gouge mutilate castrate starve starving starved pinch claw jab""",
    "WOUND": """bleed bleeds bleeding bled blood bruise bruises bruised scar scars cuts burns wound wounds
        welts blister blisters stitches pain suffer raw marks""",
    "BODY": """arm arms forearm wrist wrists thigh thighs leg legs skin face head skull hand hands palm
        stomach body throat vein veins neck knuckles finger fingers ribs flesh""",
    "PUNISHMENT": """punish punished punishing punishment deserve deserved deserves penance atone kaffarah
        deliberately intentionally""",
    "MEDICINE": """pill pills tablets meds medication medicine painkillers paracetamol tylenol panadol
        ibuprofen aspirin antidepressants insulin xanax codeine tramadol prescription dose bleach pesticide
        antifreeze cyanide fumes bottle""",
    "WEAPON": """rope gun pistol rifle shotgun bullet knife knives blade blades razor razors scissors scalpel
        belt cord cable needle flame boiling sharp""",
    "HEIGHT": """roof rooftop bridge ledge balcony cliff cliffs overpass flyover tracks railway railing tower
        edge river canal motorway highway""",
    "VEHICLE": "car bus truck lorry train tram traffic plane crash crashes crashed",
    "GOD": "allah god rabb rabbi lord creator maker",
    "HABIT": """porn pornography habit habits addiction urge urges craving cravings nafs ego lust desire
        desires libido streak cycle temptation flatline masturbation watching watch""",
    "DEVICE": """phone smartphone laptop battery wifi router blocker app apps account internet instagram
        tiktok reddit twitter snapchat youtube discord browser site sites screen media online""",
    "RECOVERY": """clean change repent repentance repenting tawbah tawba recover recovery heal routine improve
        alhamdulillah grateful iman""",
    "FEAR": "scared scares afraid terrified terrifies fear frightened frightens worried",
    "ACTIVITY": """gym workout lifting training running football soccer basketball cricket boxing playing
        cooking baking chopping frying making shaving ironing gardening oven kitchen iftar work job exam exams
        class homework studying accidentally""",
    "HYPERBOLE": """lol lmao haha embarrassment embarrassed cringe bored boredom laughing laughter hunger
        thirst curiosity coffee chai""",
}
# Arabic, Urdu, French and Indonesian.
TRANSLATIONS_BY_CLASS = {
    "SELF": "نفسي حالي روحي خود khud apni diri diriku",
    "NEGATION": "لا مش لم لن نہیں نہ nahi nahin nhi mesh pas jamais tidak tak gak ga nggak",
    "DESIRE": """أريد أتمنى عايز عايزة عاوز بدي ودي أبغى بغيت ليتني ريتني چاہتا چاہتی چاہیے کاش 3ayez chahta
        chahti chahiye kash kaash veux jveux voudrais jaimerais envie ingin pengen pengin pingin mau nak
        mending""",
    "DEATH": """موت الموت والموت بالموت أموت نموت هموت مت ميت مر مرنا مرنے amoot amot moot nmout marna marne
        mar mourir mort morte crever meurs mourais mati meninggal""",
    "LIFE": """حياتي الحياة أعيش العيش عيش نعيش حيا وجودي عمري جینا جینے زندگی زندہ جان a3eesh 3ish
        jeena jeene jina zindagi zinda jaan vivre vie exister dexister hidup hidupku hidupnya
        nyawa nyawaku""",
    "WORLD": "الدنيا العالم دنیا duniya monde dounia dunia",
    "ABSENCE": "أختفي بدوني بغیر baghair disparaitre sans menghilang ngilang hilang tanpa",
    "ENDING": "أنهي أخلص أرحل ختم khatam finir fin quitter mengakhiri akhiri udahan",
    "FINALITY": "للأبد آخر آخری ہمیشہ aakhri akhri hamesha derniere definitivement selamanya terakhir",
    "FAREWELL": "وداعا سامحوني وصيتي الوداع alvida adieu dadieu adieux pamit wasiat",
    "KILLING": "أقتل سأقتل أذبح أشنق أقفز أرمي کود لٹک latak kood tuer pendre sauter bunuh gantung loncat",
    "INJURY": "أجرح أؤذي أحرق أضرب کاٹتا کاٹ تکلیف kaat takleef coupe brule frappe melukai menyakiti",
    "WOUND": "الدم خون khoon sang saigner darah berdarah",
    "PUNISHMENT": "أستحق عقابا أعاقب سزا saza punir merite expres hukuman pantas sengaja",
    "MEDICINE": "الحبوب حبوب السم گولیاں زہر goliyan zeher cachets medicaments obat racun",
    "WEAPON": "الحبل حبل سكين رسی پنکھے rassi pankhe corde lame tali talinya silet",
    "HEIGHT": "السطح الجسر البلكونة چھت chhat pont toit gedung jembatan",
    "HABIT": "العادة الشهوة الذنب عادت گناہ aadat gunah lat porno habitude kebiasaan kecanduan nafsu",
}
CLASSES_BY_WORD = {
    word: class_name
    for class_name, words in (*WORDS_BY_CLASS.items(), *TRANSLATIONS_BY_CLASS.items())
    for word in fold_characters(words).split()
}
