from awwab.companion.retrieval.topic_ranking import find_topics, is_religious_topic, rank_topics

__all__ = ["find_topics", "is_religious_topic", "rank_topics"]
