"""Indonesian and Malay."""

NEGATION = "(tidak|tak|gak|ga|gk|nggak|ngga|enggak|ndak|tdk|bukan|tiada|takde)"
DESIRE = (
    "(ingin|pengen|pengin|pingin|pgn|kepengen|mau|mo|mahu|nak|mending|mendingan|baik|pantas|berharap|siap)"
)

RISK_PHRASES = (
    r"(mem)?bunuh ?diri\w*|bundir|(meng)?gantung diri",
    r"(meng|ng)?akhiri(n)? (hidup\w*|semua\w*|nyawa\w*|segalanya)",
    f"({DESIRE}|kalau|kalo|andai|seandainya|rasanya|kepikiran) ~ "
    "(mati|meninggal|menghilang|ngilang|hilang dari|lenyap|pergi dari dunia)",
    r"mati (aja|saja|je|ajalah|lebih baik)|tamatkan (hidup|riwayat)\w*",
    "(melukai|lukai|ngelukain|menyakiti|nyakitin|sakiti|menyiksa|nyiksa|cederakan|mencederakan"
    r"|memukul\w*) diri\w*",
    "(menyayat|nyayat|sayat|iris|mengiris|kelar|silet|nyilet|potong) "
    r"(tangan|nadi|lengan|pergelangan|urat)\w*",
    r"(capek|cape|lelah|bosan|bosen|muak|penat|nyerah|menyerah) (\w+ ){0,2}(hidup|idup)\w*",
    f"({NEGATION} ~ (mau|ingin|pengen|nak|kuat|sanggup|pantas|layak|guna|gunanya|alasan|artinya)|gamau|taknak"
    "|gakuat|(buat|untuk) apa|apa gunanya|percuma|ngapain) ~ (hidup|idup|bangun lagi|di dunia)",
    rf"hidup\w* ~ ({NEGATION} (ada )?(guna|arti|berarti|berguna|makna)\w*|sia sia)",
    rf"{NEGATION} (pernah |usah )?(dilahirkan|lahir|bangun lagi)|(cabut|ambil)\w* ~ (nyawa\w*|aku)",
    "tidur selamanya",
    "(lebih baik|bahagia) ~ tanpa (aku|saya|gue|diriku)|minum racun|(nyiapin|siapkan|menyiapkan|beli) tali",
    "(lompat|loncat|terjun) dari|pergi selamanya",
    r"(aku|saya|gue|gw) (mati|meninggal)|(nyusul|menyusul) almarhum\w*|surat (wasiat|perpisahan)",
    r"selamat tinggal (dunia|semua\w*)",
    r"(minum|telan|nelen) (semua|banyak) (obat|pil)\w*|(jadi|cuma|hanya) beban",
    r"(mukul|pukul|bakar|tampar|nampar)\w* diri\w*",
    f"{DESIRE} ~ (nyerah sama hidup|berhenti hidup|{NEGATION} (usah )?(ada|bangun) (lagi|aja|saja))",
)

BENIGN_PHRASES = (
    f"({NEGATION}|takut) (akan |pernah |ada |niat |kepikiran |{DESIRE} )*(mati|bunuh diri)",
    r"(hp|hape|lampu|listrik|baterai|laptop|wifi|internet|hati|nafsu)\w* ~ mati",
    "mati (lampu|listrik|gaya|rasa|matian|kutu|dalam (keadaan|islam|iman)|husnul|sebagai|sebelum)",
    "hidup (dalam|dengan) (dosa|kebiasaan|kecanduan)",
)
