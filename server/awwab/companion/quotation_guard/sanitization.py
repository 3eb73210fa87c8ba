from itertools import pairwise

from awwab.companion.markers import find_source_ids, format_source_marker
from awwab.companion.quotation_guard.adjacency import (
    announces_scripture,
    begins_passage,
    continues_passage,
    count_introduced_segments,
)
from awwab.companion.quotation_guard.attributions import attributes_by_pronoun, contains_attribution
from awwab.companion.quotation_guard.introductions import find_introduced_indexes
from awwab.companion.quotation_guard.marker_cleanup import remove_unknown_markers
from awwab.companion.quotation_guard.quotations import reads_as_scripture
from awwab.companion.quotation_guard.references import contains_arabic_passage, contains_reference
from awwab.companion.quotation_guard.segmentation import Segment, split_segments


def sanitize_reply(reply: str, allowed_source_ids: set[str]) -> str:
    """Removes every religious quotation, attribution and reference, except markers of allowed sources."""
    # The first pass keeps unknown markers: the sentence after one is not the text that was introduced.
    text = remove_unknown_markers(reply, {*allowed_source_ids, *find_source_ids(reply)})
    text = _remove_passages(text, find_introduced_indexes(split_segments(text)))
    text = remove_unknown_markers(text, allowed_source_ids)
    # A removal makes its neighbours adjacent, and together they can form another passage.
    while (sanitized_text := _remove_passages(text, set())) != text:
        text = sanitized_text
    return text


def find_removed_passages(reply: str) -> list[str]:
    segments = split_segments(remove_unknown_markers(reply, set(find_source_ids(reply))))
    removed_indexes = _find_removed_indexes(segments, find_introduced_indexes(segments))
    return [segments[index].prose for index in sorted(removed_indexes)]


def _remove_passages(text: str, introduced_indexes: set[int]) -> str:
    segments = split_segments(text)
    removed_indexes = _find_removed_indexes(segments, introduced_indexes)
    if not removed_indexes:
        return text
    output = ""
    separator = ""
    for index, segment in enumerate(segments):
        markers = " ".join(map(format_source_marker, find_source_ids(segment.text)))
        if retained_text := markers if index in removed_indexes else segment.text:
            output += separator + retained_text
            separator = ""
        separator = max(separator, segment.separator, key=lambda value: (value.count("\n"), len(value)))
    return output.strip()


def _find_removed_indexes(segments: list[Segment], introduced_indexes: set[int]) -> set[int]:
    removed_indexes = {index for index in range(len(segments)) if _is_unverified(segments, index)}
    removed_indexes |= introduced_indexes
    neighbours = list(enumerate(pairwise(segments)))
    for index, (_, next_segment) in neighbours:
        if index in removed_indexes:
            removed_indexes.update(range(index + 1, index + 1 + count_introduced_segments(segments, index)))
            if continues_passage(next_segment):
                removed_indexes.add(index + 1)
    for index, (segment, next_segment) in reversed(neighbours):
        if index + 1 in removed_indexes and begins_passage(segment, next_segment):
            removed_indexes.add(index)
    return {index for index in removed_indexes if segments[index].prose}


def _is_unverified(segments: list[Segment], index: int) -> bool:
    segment = segments[index]
    return (
        contains_reference(segment)
        or contains_arabic_passage(segment)
        or contains_attribution(segment)
        or (index > 0 and attributes_by_pronoun(segment, segments[index - 1]))
        or reads_as_scripture(segment, segments[index - 1] if index else None)
        or (index + 1 < len(segments) and announces_scripture(segment, segments[index + 1]))
    )
