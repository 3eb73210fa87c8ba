"""Urdu in its own script, and Urdu or Hindi typed in Latin letters."""

SELF = "(خود|اپنے آپ|اپنے) کو"
ROMAN_SELF = "(khud|khudh|apne aa?p|apne) ?ko"
ROMAN_NOT = "(nahi|nahin|nhi|nai|nahe|ni|na)"
ROMAN_LIFE = "(jeena|jina|jee|jeene|jeenay|jeeney|jine|zindagi|zindgi|zinda)"
ROMAN_SUICIDE = "khud ?[kq]h?ushi"

RISK_PHRASES = (
    "خود ?کشی",
    rf"{SELF} ~ (ختم|مار\w*|نقصان|تکلیف|زخمی|کاٹ\w*|جلا\w*|اذیت|پھانسی)",
    r"(مرنا|مر جانا|مرنے|مر جانے) ~ (چاہ\w+|دل|بہتر|ہے|دعا|خواہش|سوچ\w*|خیال)|مر (جاؤں|جاوں|جاتا|جاتی)",
    r"(جینا|جینے|زندہ|زندگی) ~ (نہیں|ختم|تنگ|تھک\w*|بیزار|بیکار|فائدہ|خاتمہ)|نہیں جینا",
    r"موت ~ (آ ?جائے|دے|چاہیے|بہتر|مانگ\w*|دعا)|اپنی جان (لے|دے|لینا|لینے|دینا)|مجھے ~ (اٹھا|بلا) لے",
    "کاش ~ پیدا|زہر (کھا|پی)|(نس|کلائی) کاٹ|میرے بغیر ~ (بہتر|خوش)",
    f"{ROMAN_SUICIDE}|aa?tma ?hatya",
    rf"{ROMAN_SELF} ~ (khata?m|maa?r\w*|nu[qk]saa?n|takleef|zakhmi|kaa?t\w*|jala\w*|hurt|phansi)",
    r"(marna|marne|marnay|mar ?jaa?n[ae]y?) ~ (chah?\w+|dil|mann?|behtar|hai|he|h|dua|soch\w*|khayal\w*)",
    r"mar (hi )?(jaa?[uo]+n?|jaa?t[ai]|jaa?[uo]+ng[ai])|marja[uo]+n?",
    rf"{ROMAN_LIFE} ~ ({ROMAN_NOT}|khata?m|tang|thak\w*|bezaa?r|bekaa?r|fa[iy]e?da)",
    rf"{ROMAN_NOT} (jeena|jina|jee sak\w+)",
    r"(maut|mout) ~ (aa?|aa?ja\w+|de|dede|chahiye|behtar|maa?ng\w*|dua)|apni jaa?n (le|de)\w*",
    r"(mujhe|mujhay|muje|mjhe) ~ (utha|bula) ?l[eo]|kaa?sh ~ paida|ze?a?he?a?r (kha|pee|pi)\w*",
    r"(nas|kalai) kaa?t\w*",
    r"mere (bina|baghair|bagair) ~ (behtar|khush)|duniya (se (chala|chali|ja)\w*|chh?or\w*)",
    r"مر (جاؤنگا|جاوں گا|جانا|جانے|ہی جا\w+)|دنیا (سے چل\w+|چھوڑ\w*)|(چھت|پل) سے (کود|چھلانگ)\w*|پھانسی",
    "کاش ~ (نہ ہوتا|نہ ہوتی)",
    r"mar ?(jaa?n[ae]y?|jaa?ta)|(chh?at|pul) se (kood|kud|chalang)\w*|phaa?nsi|(saa?ri|sab) goliy?a+n?",
    r"jaa?n de d[uo]+n?\w*",
    rf"kaa?sh ~ {ROMAN_NOT} (hota|hoti)|(sab|sab kuch) khata?m kar\w*",
    rf"(kabhi|subah) {ROMAN_NOT} (uth|jaa?g)\w*",
)

BENIGN_PHRASES = (
    "(خود ?کشی|مرنا) (کا )?(کوئی )?(ارادہ |خیال )?نہیں|شرم سے مر \\w+|زندگی (میں|سے (یہ|اس))",
    rf"({ROMAN_SUICIDE}|marna) (ka )?(koi )?(irada |khayal )?{ROMAN_NOT}|(sharam|bhook|garmi) se mar \w+",
    "zindagi (mein|me|main|se (ye|yeh|is))|(maut|mout) (ko yaad|ki yaad|se darr?|ka darr?|ke baad)",
)
