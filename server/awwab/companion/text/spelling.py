import re
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA

from awwab.companion.text.normalization import normalize_text

INFORMAL_SPELLINGS = {
    "want to": "wanna wana wnna wanto wantto wanne",
    "going to": "gonna gona gunna gnna gna imma finna",
    "trying to": "tryna",
    "about to": "bouta boutta",
    "about": "abt bout",
    "i dont want": "idw",
    "i dont know": "idk",
    "dont": "dnt dun",
    "cant": "cannot cnt",
    "myself": "meself maself mself myslf",
    "tonight": "2nite tonite 2night tn",
    "anymore": "nemore anymo",
    "nobody": "noone no1",
    "everyone": "everybody every1",
    "someone": "somebody some1",
    "people": "ppl",
    "would": "wud wld woud",
    "should": "shud shld",
    "could": "cud cld",
    "want": "wnt wan wamt",
    "wish": "wsh wsih wich",
    "dead": "ded",
    "life": "lyf lif lfe lief",
    "live": "liv lve",
    "die": "dy",
    "kill": "kll kiil kell",
    "because": "bc cuz coz cos bcz",
    "please": "pls plz",
    "whats": "wats",
    "you": "u",
    "be": "b",
    "tomorrow": "tmrw tmr tomoro tmrow",
    "thoughts": "thots thoughs",
    "wake up": "wakeup",
    "better": "btr",
}
STANDARD_SPELLINGS = {
    variant: standard for standard, variants in INFORMAL_SPELLINGS.items() for variant in variants.split()
}
CONTRACTIONS = {
    "i am": "im",
    "i have been": "ive been",
    "i would": "id",
    "i will": "ill",
    "it is": "its",
    "what is": "whats",
    "there is": "theres",
    "can not": "cant",
    "will not": "wont",
    "no one": "nobody",
    "my self": "myself",
    "any more": "anymore",
    "want 2": "want to",
    "going 2": "going to",
    **{f"{verb} not": f"{verb}nt" for verb in ("do", "does", "did", "is", "was", "were", "have", "had")},
    **{f"{verb} not": f"{verb}nt" for verb in ("would", "should", "could")},
}
# Common words that differ from a listed word only by swapped or doubled letters.
VALID_NEIGHBOURS = "none lose soon lots quite form met deed add does sacred angle choose less odd nose carve"
UNCONTRACTED_PHRASE = re.compile(rf"\b(?:{'|'.join(CONTRACTIONS)})\b")
SPACED_LETTERS = re.compile(r"\b[a-z](?: (?:\. )?[a-z]\b){2,}")
REPEATED_LETTER = re.compile(r"(\w)\1+")
ELONGATED_LETTER = re.compile(r"([^\W\d])\1{2,}")
CENSOR_SYMBOL = re.compile(r"[\d*!@$#]")
MIN_FUZZY_LENGTH = 4
MIN_TWO_EDIT_LENGTH = 8


class SpellingCorrector:
    """Rewrites text as people type it into the spelling that a phrase list uses.

    A word of `vocabulary` is never changed. Swapped and repeated letters are corrected towards all of
    `vocabulary`. Other edits turn many valid words into different ones, so they apply to `keywords` only.
    Missing spaces are restored between `compound_parts`.
    """

    def __init__(
        self, vocabulary: Iterable[str], keywords: Iterable[str], compound_parts: Iterable[str] = ()
    ) -> None:
        self._keywords = sorted(keywords)
        self._vocabulary = {*vocabulary, *self._keywords, *VALID_NEIGHBOURS.split()}
        self._compound_parts = sorted(compound_parts, key=len, reverse=True)
        known_words = sorted({*self._vocabulary, *STANDARD_SPELLINGS})
        self._words_by_skeleton = {REPEATED_LETTER.sub(r"\1", word): word for word in known_words}

    def correct_text(self, text: str) -> str:
        joined = SPACED_LETTERS.sub(lambda match: re.sub(r"\W", "", match[0]), normalize_text(text))
        words = (self._correct_word(word) for word in joined.split())
        corrected = " ".join(STANDARD_SPELLINGS.get(word, word) for word in words)
        return UNCONTRACTED_PHRASE.sub(lambda match: CONTRACTIONS[match[0]], corrected)

    def _correct_word(self, word: str) -> str:
        if word in self._vocabulary or word in STANDARD_SPELLINGS or len(word) < 3 or word.isdigit():
            return word
        return (
            self._words_by_skeleton.get(REPEATED_LETTER.sub(r"\1", word))
            or self._restore_final_letter(word)
            or self._find_transposition(word)
            or self._find_censored_keyword(word)
            or self._split_compound(word)
            or self._find_similar_keyword(word)
            or re.sub(r"\W+", " ", ELONGATED_LETTER.sub(r"\1", word))
        )

    def _restore_final_letter(self, word: str) -> str | None:
        return f"{word}g" if word.endswith("in") and f"{word}g" in self._vocabulary else None

    def _find_transposition(self, word: str) -> str | None:
        for index in range(len(word) - 1):
            candidate = word[:index] + word[index + 1] + word[index] + word[index + 2 :]
            if candidate in (self._vocabulary if len(word) >= MIN_FUZZY_LENGTH else self._keywords):
                return candidate
        return None

    def _find_censored_keyword(self, word: str) -> str | None:
        pattern, symbol_count = CENSOR_SYMBOL.subn(".", word)
        if not 0 < symbol_count <= len(word) / 2:
            return None
        return next((keyword for keyword in self._keywords if re.fullmatch(pattern, keyword)), None)

    def _split_compound(self, word: str) -> str | None:
        parts_by_end_index: dict[int, list[str]] = {0: []}
        for index in range(len(word)):
            if index not in parts_by_end_index:
                continue
            for part in self._compound_parts:
                if word.startswith(part, index):
                    parts_by_end_index.setdefault(index + len(part), [*parts_by_end_index[index], part])
        return " ".join(parts_by_end_index.get(len(word), [])) or None

    def _find_similar_keyword(self, word: str) -> str | None:
        if len(word) < MIN_FUZZY_LENGTH:
            return None
        candidates = [keyword for keyword in self._keywords if keyword[0] == word[0]]
        max_distance = 2 if len(word) >= MIN_TWO_EDIT_LENGTH else 1
        match = process.extractOne(word, candidates, scorer=OSA.distance, score_cutoff=max_distance)
        return match[0] if match and len(match[0]) > MIN_FUZZY_LENGTH else None
