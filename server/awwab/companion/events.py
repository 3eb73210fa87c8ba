import re
import time
from dataclasses import dataclass
from uuid import UUID

from awwab.accounts.socket_authentication import get_socket_id
from awwab.companion.schemas import (
    MAX_MESSAGE_LENGTH,
    ChatDelta,
    ChatDone,
    ChatError,
    ChatErrorCode,
    ChatLimit,
    ChatMessageRecord,
)
from awwab.companion.turns import CRISIS_GUIDANCE
from awwab.core.schemas import ResponseSchema
from awwab.core.sockets import socketio

SEND_EVENT = "chat:send"
EVENTS_BY_SCHEMA: dict[type[ResponseSchema], str] = {
    ChatDelta: "chat:delta",
    ChatDone: "chat:done",
    ChatError: "chat:error",
    ChatLimit: "chat:limit",
}
ERROR_MESSAGES = {
    ChatErrorCode.INVALID_MESSAGE: f"`text` must have 1 to {MAX_MESSAGE_LENGTH} characters; `id` is a UUID",
    ChatErrorCode.ONBOARDING_REQUIRED: "Complete PUT /me/onboarding first",
    ChatErrorCode.REPLY_PENDING: "The reply to this `id` is in progress; read it from GET /chat/messages",
    ChatErrorCode.REPLY_FAILED: "No reply was produced, and the message was not counted",
}
# A marker contains no whitespace, so no delta splits one.
DELTA_TEXT = re.compile(r"(?:\S+(?:\s+|$)){1,4}")
DELTA_INTERVAL_SECONDS = 0.02


@dataclass
class TurnEmitter:
    """Emits the events of one turn to the socket that sent the message."""

    reply_to_id: UUID | None
    has_sent_guidance: bool = False

    def emit_guidance(self) -> None:
        if not self.has_sent_guidance:
            text = f"{CRISIS_GUIDANCE}\n\n"
            _emit_event(ChatDelta(reply_to_id=self.reply_to_id, text=text, is_crisis_guidance=True))
        self.has_sent_guidance = True

    def emit_exchange(self, messages: list[ChatMessageRecord]) -> None:
        replies = [message for message in messages if message.reply_to_id is not None]
        if not replies:
            self.emit_error(ChatErrorCode.REPLY_FAILED)
            return
        for reply in replies:
            if reply.is_crisis_guidance:
                self.emit_guidance()
            else:
                self._stream_text(reply.text)
        citations = [citation for reply in replies for citation in reply.citations]
        _emit_event(ChatDone(reply_to_id=self.reply_to_id, citations=citations, messages=messages))

    def emit_limit(self) -> None:
        _emit_event(ChatLimit(reply_to_id=self.reply_to_id))

    def emit_error(self, code: ChatErrorCode) -> None:
        _emit_event(ChatError(reply_to_id=self.reply_to_id, code=code, message=ERROR_MESSAGES[code]))

    def _stream_text(self, text: str) -> None:
        for delta_text in DELTA_TEXT.findall(text):
            _emit_event(ChatDelta(reply_to_id=self.reply_to_id, text=delta_text))
            time.sleep(DELTA_INTERVAL_SECONDS)


def _emit_event(payload: ResponseSchema) -> None:
    # `ignore_queue` keeps the text out of Redis, and chat working while Redis is down.
    socketio.server.emit(
        EVENTS_BY_SCHEMA[type(payload)],
        payload.model_dump(mode="json"),
        to=get_socket_id(),
        ignore_queue=True,
    )
