import re
from collections.abc import Iterable
from itertools import product

from rapidfuzz import process
from rapidfuzz.distance import OSA

from awwab.companion.text.informal_spellings import CONTRACTIONS, STANDARD_SPELLINGS
from awwab.companion.text.normalization import normalize_text

# Common words that differ from a listed word only by swapped or doubled letters.
VALID_NEIGHBOURS = "none lose soon lots quite form met deed add does sacred angle choose less odd nose carve"
UNCONTRACTED_PHRASE = re.compile(rf"\b(?:{'|'.join(CONTRACTIONS)})\b")
SPACED_LETTERS = re.compile(r"\b[a-z](?: (?:\. )?[a-z]\b){2,}")
REPEATED_LETTER = re.compile(r"(\w)\1+")
ELONGATED_LETTER = re.compile(r"([^\W\d])\1{2,}")
CENSOR_SYMBOL = re.compile(r"[\d*!@$#]")
KEY_PHRASE_WORD_COUNTS = (1, 2, 3, 4)
MIN_FUZZY_LENGTH = 4
MIN_TWO_EDIT_LENGTH = 8


class SpellingCorrector:
    """Rewrites text as people type it into the spelling that a phrase list uses.

    A word of `vocabulary` is never changed. Swapped and repeated letters are corrected towards all of
    `vocabulary`. Other edits turn many valid words into different ones, so they apply to `keywords` only.
    Missing spaces are restored between `compound_parts`. A word too short to correct alone is corrected
    as part of one of `key_phrases`.
    """

    def __init__(
        self,
        vocabulary: Iterable[str],
        keywords: Iterable[str],
        compound_parts: Iterable[str] = (),
        key_phrases: Iterable[str] = (),
    ) -> None:
        self._keywords = sorted(keywords)
        self._vocabulary = {*vocabulary, *self._keywords, *VALID_NEIGHBOURS.split()}
        self._compound_parts = sorted(compound_parts, key=len, reverse=True)
        self._key_phrases = list(key_phrases)
        known_words = sorted({*self._vocabulary, *STANDARD_SPELLINGS})
        self._words_by_skeleton = {REPEATED_LETTER.sub(r"\1", word): word for word in known_words}

    def correct_text(self, text: str) -> str:
        joined = SPACED_LETTERS.sub(lambda match: re.sub(r"\W", "", match[0]), normalize_text(text))
        corrections = {word: self._correct_word(word) for word in set(joined.split())}
        words = (corrections[word] for word in joined.split())
        corrected = " ".join(STANDARD_SPELLINGS.get(word, word) for word in words)
        contracted = UNCONTRACTED_PHRASE.sub(lambda match: CONTRACTIONS[match[0]], corrected)
        return " ".join(self._correct_phrases(contracted.split()))

    def _correct_phrases(self, words: list[str]) -> list[str]:
        for index, word_count in product(range(len(words)), KEY_PHRASE_WORD_COUNTS):
            window = words[index : index + word_count]
            if self._key_phrases and not self._vocabulary.issuperset(window):
                match = process.extractOne(
                    " ".join(window), self._key_phrases, scorer=OSA.distance, score_cutoff=1
                )
                words[index : index + word_count] = match[0].split() if match else window
        return words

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
