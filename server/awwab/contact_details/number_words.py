import re

_DIGIT_NAMES = (
    "zero nought sifr sifar صفر",
    "one wahid ek aik واحد ایک",
    "two ithnan اثنان اثنين اتنين دو",
    "three thalatha teen ثلاثة ثلاثه تین",
    "four arba char chaar اربعة اربعه چار",
    "five khamsa panch paanch خمسة خمسه پانچ",
    "six sitta chay chhe ستة سته چھ",
    "seven saba saat سبعة سبعه سات",
    "eight thamaniya aath ثمانية ثمانيه اٹھ",
    "nine tisa nau تسعة تسعه نو",
    "ten",
    "eleven",
    "twelve",
    "thirteen",
    "fourteen",
    "fifteen",
    "sixteen",
    "seventeen",
    "eighteen",
    "nineteen",
)
_TENS_NAMES = ("twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety")
_DIGITS_BY_WORD = {
    **{word: str(value) for value, names in enumerate(_DIGIT_NAMES) for word in names.split()},
    **{word: f"{value}0" for value, word in enumerate(_TENS_NAMES, start=2)},
    "hundred": "00",
}
_NUMBER_WORD = re.compile("|".join(sorted(_DIGITS_BY_WORD, key=len, reverse=True)))
_NUMBER_WORD_RUN = re.compile(rf"(?<![^\W\d_])(?:{_NUMBER_WORD.pattern})+(?![^\W\d_])")
_LETTER_ZERO = re.compile(r"\b(?:oh|o)\b(?!')")
_REPEATED_DIGIT = re.compile(r"\b(double|triple)[ -](\d)")
_DIGITS_WITH_LETTERS = re.compile(r"\b(?=[oli]*\d)[\doli]{3,}\b")
_LETTER_DIGITS = str.maketrans("oli", "011")


def replace_number_words(text: str) -> str:
    """Rewrites spelled digits and look-alike letters in lowercase `text` as ASCII digits."""
    text = _NUMBER_WORD_RUN.sub(
        lambda run: _NUMBER_WORD.sub(lambda word: _DIGITS_BY_WORD[word[0]], run[0]), text
    )
    text = _LETTER_ZERO.sub("0", text)
    text = _REPEATED_DIGIT.sub(lambda match: match[2] * (2 if match[1] == "double" else 3), text)
    return _DIGITS_WITH_LETTERS.sub(lambda match: match[0].translate(_LETTER_DIGITS), text)
