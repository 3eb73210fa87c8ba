import snowballstemmer  # type: ignore[import-untyped]


def stem_words(words: list[str]) -> list[str]:
    # A stemmer holds state, so threads cannot share one.
    stems: list[str] = snowballstemmer.stemmer("english").stemWords(words)
    return stems
