"""Splits a reply into the units that the guard keeps or removes: sentences and quoted blocks."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cached_property

from awwab.companion.markers import SOURCE_MARKER
from awwab.companion.text.normalization import CLAUSE_BOUNDARY, normalize_text

BLOCK = re.compile(r"(```|~~~).*?(?:\1|\Z)|^ {0,8}>[^\n]*(?:\n {0,8}>[^\n]*)*", re.DOTALL | re.MULTILINE)
# An unclosed double quotation, as in a truncated reply, extends to the end of its line.
QUOTATION = re.compile(
    r"(?<!\w)\"[^\"]{1,800}\"(?!\w)|“[^“”]{1,800}[”\"]|„[^“”]{1,800}[“”]|«[^«»]{1,800}»|‹[^‹›]{1,800}›"
    r"|[﴾﴿][^﴾﴿]{1,800}[﴾﴿]|「[^「」]{1,800}」|\{[^{}]{1,800}\}"
    r"|(?<!\w)['‘](?=\S)(?:[^'‘’\n]|(?<=\w)['’](?=\w)){1,600}['’](?!\w)"
    r"|(?<!\w)[\"“«](?=\w)[^\n]*"
)
EMPHASIS = re.compile(
    r"(?<![\w*])([*_`]{1,3})(?=[^\s*_`])[^*_`\n]{1,600}\1(?!\w)|<(i|em|q|b|blockquote|cite)>[^<]{1,600}</\2>"
)
TERMINATOR = re.compile(
    r"[.!?…؟۔]+[\"”’'»)*_`]*(?:</\w+>)?(?: ?\[\[source:[a-z0-9-]+\]\]\.?)*(?=\s|\Z)|(?=\n)"
    r"|(?:\)[*_]{0,2}|\]\])(?= [A-Z])"
)
ABBREVIATION = re.compile(
    r"(?<![\w'’])(?![ap]\.m)(?<![ap]\.(?=m))(?:(?:[a-z]\.)+[a-z]"
    r"|(?:dr|mr|mrs|sh|vol|vs|ch|pp|hz|approx|cf|[b-hj-z]))\Z",
    re.I,
)
NUMBER_ABBREVIATION = re.compile(r"no\. ?\d", re.IGNORECASE)
TRAILING_CITATION = re.compile(r"[.!?\"”’*] [*_]{0,2}\([^()]{1,70}\)[*_]{0,2}\Z")
SENTENCE_CONTINUATION = re.compile(r" +(?:[a-z(]|[—–~-])")
LIST_NUMBER = re.compile(r"\d{1,2}")


@dataclass(frozen=True)
class Segment:
    text: str
    separator: str
    is_block: bool = False

    @cached_property
    def prose(self) -> str:
        return SOURCE_MARKER.sub("", self.text).strip()

    @cached_property
    def words(self) -> str:
        return extract_words(self.prose)

    @cached_property
    def unquoted_prose(self) -> str:
        return QUOTATION.sub(" ", self.prose)

    @cached_property
    def unquoted_words(self) -> str:
        return "" if self.is_block else extract_words(EMPHASIS.sub(" ", self.unquoted_prose))

    @cached_property
    def quotations(self) -> list[str]:
        """The words of each quoted or emphasised span."""
        if self.is_block:
            return [self.words]
        return [
            extract_words(match[0])
            for pattern in (QUOTATION, EMPHASIS)
            for match in pattern.finditer(self.prose)
        ]


def extract_words(text: str) -> str:
    return " ".join(token for token in normalize_text(text).split() if token != CLAUSE_BOUNDARY)


def split_segments(reply: str) -> list[Segment]:
    """Concatenating each segment's text and separator restores `reply` without its leading whitespace."""
    block_spans = [match.span() for match in BLOCK.finditer(reply)]
    boundaries = {len(reply), *_find_sentence_ends(reply), *(index for span in block_spans for index in span)}
    segments = []
    start_index = _skip_whitespace(reply, 0)
    for end_index in sorted(boundaries):
        text = reply[start_index:end_index].rstrip()
        if not text or (
            LIST_NUMBER.fullmatch(text[:-1])
            and reply[end_index : end_index + 1] == " "
            and reply[end_index:].strip()
        ):
            continue
        next_index = _skip_whitespace(reply, end_index)
        separator = reply[start_index + len(text) : next_index]
        segments.append(Segment(text, separator, is_block=text.startswith((">", "```", "~~~"))))
        start_index = next_index
    return segments


def _find_sentence_ends(reply: str) -> Iterator[int]:
    enclosed_indexes = {
        index
        for pattern in (BLOCK, QUOTATION, EMPHASIS)
        for match in pattern.finditer(reply)
        for index in range(match.start() + 1, match.end())
    }
    for match in TERMINATOR.finditer(reply):
        if match.end() not in enclosed_indexes and not _continues_sentence(reply, match):
            yield match.end()


def _continues_sentence(reply: str, terminator: re.Match[str]) -> bool:
    start_index, end_index = terminator.span()
    if terminator[0].startswith(")"):
        # Only a citation after a finished sentence ends here, not an honorific such as "(pbuh)".
        return TRAILING_CITATION.search(reply, max(0, start_index - 80), end_index) is None
    if terminator[0] in (".", ".)") and (
        ABBREVIATION.search(reply, max(0, start_index - 12), start_index)
        or NUMBER_ABBREVIATION.match(reply, max(0, start_index - 2))
    ):
        return True
    # After a closing quotation mark or an ellipsis, an attribution may follow in the same sentence.
    return len(terminator[0]) > 1 and SENTENCE_CONTINUATION.match(reply, end_index) is not None


def _skip_whitespace(text: str, index: int) -> int:
    return len(text) - len(text[index:].lstrip())
