"""Retrieval, the model and the guard. Nothing here uses the database."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from awwab.companion.markers import (
    SOURCE_MARKER,
    contains_crisis_marker,
    find_source_ids,
    format_source_marker,
)
from awwab.companion.model import CompanionModel
from awwab.companion.prompt import Conversation, build_prompt
from awwab.companion.quotation_guard import sanitize_reply
from awwab.companion.quotation_guard.marker_cleanup import remove_unknown_markers
from awwab.companion.quotation_guard.segmentation import split_segments
from awwab.companion.retrieval import find_topics, is_religious_topic, rank_topics
from awwab.companion.source_selection import CandidateSource, select_sources

MAX_REPLY_LENGTH = 1500
CRISIS_TOPICS = ["hope", "anxiety", "loneliness"]
SOURCE_INTRODUCTION = "This may help."


@dataclass(frozen=True, kw_only=True)
class Reply:
    """`text` is empty when the model wrote nothing usable."""

    text: str = field(default="", repr=False)
    model_output: str = field(default="", repr=False)
    cited_sources: Sequence[CandidateSource] = ()
    raises_crisis: bool = False


def compose_reply(
    model: CompanionModel, conversation: Conversation, candidates: Sequence[CandidateSource]
) -> Reply:
    sources = _retrieve_sources(conversation, candidates)
    sources_by_id = {source.id: source for source in sources}
    model_output = model.generate_reply(build_prompt(conversation, sources))

    sanitized_text = sanitize_reply(model_output, set(sources_by_id)).strip()
    text = _limit_length(sanitized_text)
    if not find_source_ids(text) and _needs_source(conversation, model_output, sanitized_text):
        text = f"{text}\n\n{format_source_marker(sources[0].id)}".strip()
    if text and not SOURCE_MARKER.sub("", text).strip():
        text = f"{SOURCE_INTRODUCTION}\n\n{text}"
    return Reply(
        text=text,
        model_output=model_output,
        cited_sources=[sources_by_id[source_id] for source_id in find_source_ids(text)],
        raises_crisis=contains_crisis_marker(model_output),
    )


def _retrieve_sources(
    conversation: Conversation, candidates: Sequence[CandidateSource]
) -> list[CandidateSource]:
    exchanges = conversation.exchanges
    cited_ids = {source_id for exchange in exchanges for source_id in find_source_ids(exchange.reply)}
    if conversation.is_crisis:
        # Matching the message's own words would retrieve passages about death.
        return select_sources("", CRISIS_TOPICS, candidates, cited_ids)
    # A follow-up such as "is there a hadith about that?" takes its topic from the previous message.
    topics = find_topics(conversation.message) or rank_topics(exchanges[-1].message if exchanges else "")
    return select_sources(conversation.message, topics, candidates, cited_ids)


def _needs_source(conversation: Conversation, model_output: str, sanitized_text: str) -> bool:
    has_removed_passage = sanitized_text != remove_unknown_markers(model_output, set()).strip()
    if find_source_ids(model_output) or has_removed_passage:
        return True
    return bool(sanitized_text) and is_religious_topic(conversation.message)


def _limit_length(text: str) -> str:
    """Cuts after the last sentence that fits, so that no marker is split."""
    if len(text) <= MAX_REPLY_LENGTH:
        return text
    limited_text = ""
    for segment in split_segments(text):
        if len(limited_text) + len(segment.text) > MAX_REPLY_LENGTH:
            break
        limited_text += segment.text + segment.separator
    return limited_text.strip() or SOURCE_MARKER.sub("", text)[:MAX_REPLY_LENGTH]
