from awwab.companion.retrieval.faith_cues import FAITH_CUES, RELIGIOUS_TERMS
from awwab.companion.retrieval.feeling_cues import FEELING_CUES
from awwab.companion.retrieval.recovery_cues import RECOVERY_CUES
from awwab.companion.retrieval.topic_classifier import NO_TOPIC, WEIGHTS_PATH, score_labels
from awwab.companion.text.linear_model import Weights, load_weights
from awwab.companion.text.phrases import compile_phrases, extract_vocabulary
from awwab.companion.text.spelling import SpellingCorrector

TOPIC_CUES = {**FAITH_CUES, **FEELING_CUES, **RECOVERY_CUES}
DEFAULT_TOPICS = ("hope", "shame", "urges")
RELIGIOUS_TOPICS = ("repentance", "mercy", "dhikr", "prayer")

RANKED_TOPIC_COUNT = 3
STRONG_CUE_SCORE = 4.0
WEAK_CUE_SCORE = 1.3
MAX_WEAK_CUE_COUNT = 2
RELATED_TOPIC_SHARE = 0.3

KEYWORDS = """
    repent repentance tawbah forgive forgiven forgiveness mercy merciful punishment hopeless despair patience
    exhausted chastity marriage urges craving cravings tempted temptation triggered shaytan dhikr prayer
    praying tahajjud maghrib lonely loneliness isolated ashamed guilty disgusting hypocrite worthless habit
    routine consistent discipline friends accountability grateful gratitude thankful blessings anxiety anxious
    stressed worried overwhelmed nervous panicking relapse relapsed embarrassed
"""
# Valid words that are within the edit distance of a keyword.
KEYWORD_NEIGHBOURS = """
    recent resent relent merry player playing paying prying lovely lively discussing release released relaxed
    replace replaced carving caving crawling tempered forgotten graceful stretched streamed
"""

STRONG_PATTERNS = {topic: compile_phrases(cues.strong_phrases) for topic, cues in TOPIC_CUES.items()}
WEAK_PATTERNS = {topic: compile_phrases(cues.weak_phrases) for topic, cues in TOPIC_CUES.items()}
# The words of "what does the Quran say about ..." would otherwise outweigh its subject.
SOURCE_REQUEST = compile_phrases(("what (does|did|do) ~ (say|teach) (about|on)(?! (it|this|that)( \\.|$))",))
RELIGIOUS_TERM = compile_phrases(RELIGIOUS_TERMS)
ALL_PHRASES = [
    phrase for cues in TOPIC_CUES.values() for phrase in (*cues.strong_phrases, *cues.weak_phrases)
]
SPELLING_CORRECTOR = SpellingCorrector(
    extract_vocabulary([*ALL_PHRASES, *RELIGIOUS_TERMS, KEYWORD_NEIGHBOURS]), keywords=KEYWORDS.split()
)


def rank_topics(text: str) -> list[str]:
    """Returns the Library topics that `text` suggests, best first; `DEFAULT_TOPICS` if it suggests none."""
    return find_topics(text) or list(DEFAULT_TOPICS)


def find_topics(text: str) -> list[str]:
    """Returns an empty list for a greeting or a follow-up."""
    corrected_text = SOURCE_REQUEST.sub("", SPELLING_CORRECTOR.correct_text(text))
    labels = rank_labels(corrected_text, load_weights(WEIGHTS_PATH))
    if labels[0] == NO_TOPIC and not any(cue.search(corrected_text) for cue in STRONG_PATTERNS.values()):
        return []
    return [label for label in labels if label != NO_TOPIC][:RANKED_TOPIC_COUNT]


def rank_labels(corrected_text: str, weights_by_label: dict[str, Weights]) -> list[str]:
    """Ranks the topics and `NO_TOPIC` by the sum of the classifier's score and the score of the cues."""
    scores = score_labels(corrected_text, weights_by_label)
    for topic, cues in TOPIC_CUES.items():
        cue_score = _score_topic(topic, corrected_text)
        scores[topic] += cue_score
        for related_topic in cues.related_topics:
            scores[related_topic] += cue_score * RELATED_TOPIC_SHARE
    return sorted(scores, key=lambda label: -scores[label])


def is_religious_topic(text: str) -> bool:
    corrected_text = SPELLING_CORRECTOR.correct_text(text)
    patterns = [RELIGIOUS_TERM, *(STRONG_PATTERNS[topic] for topic in RELIGIOUS_TOPICS)]
    return any(pattern.search(corrected_text) for pattern in patterns)


def _score_topic(topic: str, corrected_text: str) -> float:
    strong_cue_count = len(set(STRONG_PATTERNS[topic].findall(corrected_text)))
    weak_cue_count = len(set(WEAK_PATTERNS[topic].findall(corrected_text)))
    return STRONG_CUE_SCORE * strong_cue_count + WEAK_CUE_SCORE * min(weak_cue_count, MAX_WEAK_CUE_COUNT)
