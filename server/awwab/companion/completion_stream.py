"""Parses the server-sent events of an OpenAI-compatible chat completion."""

import re
from collections.abc import Iterable, Iterator

from pydantic import BaseModel, JsonValue, ValidationError

from awwab.companion.model import CompanionModelError

DATA_PREFIX = b"data:"
END_OF_STREAM = b"[DONE]"
REASONING_START = re.compile("<think>", re.IGNORECASE)
REASONING_END = re.compile("</think>", re.IGNORECASE)


class CompletionDelta(BaseModel):
    content: str | None = None


class CompletionChoice(BaseModel):
    delta: CompletionDelta = CompletionDelta()
    finish_reason: str | None = None


class CompletionChunk(BaseModel):
    choices: list[CompletionChoice] = []
    error: JsonValue = None


def read_completion(byte_chunks: Iterable[bytes]) -> str:
    """Returns the reply without reasoning. `[DONE]` also follows errors, so only `stop` means success."""
    content_parts: list[str] = []
    finish_reason = None
    for chunk in _parse_chunks(byte_chunks):
        if chunk.error is not None:
            raise CompanionModelError("the completion stream contains an error event")
        for choice in chunk.choices:
            content_parts.append(choice.delta.content or "")
            finish_reason = choice.finish_reason or finish_reason
    if finish_reason != "stop":
        raise CompanionModelError(f"finish_reason is {finish_reason!r}; expected 'stop'")
    return _remove_reasoning("".join(content_parts))


def _parse_chunks(byte_chunks: Iterable[bytes]) -> Iterator[CompletionChunk]:
    for line in _split_lines(byte_chunks):
        if not line.startswith(DATA_PREFIX):
            continue
        data = line.removeprefix(DATA_PREFIX).strip()
        if data == END_OF_STREAM:
            return
        try:
            yield CompletionChunk.model_validate_json(data)
        except ValidationError:
            # The cause is dropped because a validation error quotes its input.
            raise CompanionModelError("the completion stream contains a malformed chunk") from None


def _split_lines(byte_chunks: Iterable[bytes]) -> Iterator[bytes]:
    # httpx's `iter_lines` also splits at U+2028 and U+0085, which JSON strings may contain unescaped.
    incomplete_line = b""
    for byte_chunk in byte_chunks:
        *lines, incomplete_line = (incomplete_line + byte_chunk).split(b"\n")
        yield from lines
    yield incomplete_line


def _remove_reasoning(content: str) -> str:
    # Some chat templates put the opening tag in the prompt, so only the closing tag is streamed.
    after_reasoning = REASONING_END.split(content)[-1]
    return REASONING_START.split(after_reasoning)[0].strip()
