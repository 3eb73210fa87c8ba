from dataclasses import dataclass


@dataclass(frozen=True)
class TopicCues:
    """Phrase lists for one topic, in the syntax of `awwab.companion.text.phrases`."""

    strong_phrases: tuple[str, ...]
    weak_phrases: tuple[str, ...]
    related_topics: tuple[str, ...]
