"""The two transactions of a chat turn. The model runs between them, with no connection held."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from awwab.accounts.locking import lock_user, lock_user_row
from awwab.accounts.models import User
from awwab.companion.history import find_message, list_recent_messages, read_exchange
from awwab.companion.models import ChatMessage, ChatReservation, ChatRole
from awwab.companion.quota import count_reply, list_pending_message_ids, release_reservation, reserve_reply
from awwab.companion.replies import Reply
from awwab.companion.schemas import ChatSend
from awwab.core.database import db

CRISIS_GUIDANCE = (
    "Your life matters. If you might hurt yourself, call your local emergency number now. "
    "Or go to the nearest emergency department. If you can, ask someone you trust to stay with you."
)


class DailyLimitError(Exception):
    pass


class ReplyPendingError(Exception):
    pass


@dataclass(frozen=True)
class Turn:
    """`reservation` is None when the message already has its reply, or gets crisis guidance only."""

    message_id: UUID
    reservation: ChatReservation | None = None


def begin_turn(user: User, request: ChatSend, is_crisis: bool, timeout_seconds: float) -> Turn:
    lock_user(user)
    message = _find_retried_message(user.id, request) or ChatMessage(
        user_id=user.id, id=request.id or uuid4(), role=ChatRole.USER, text=request.text, awaits_reply=True
    )
    reservation = None
    if message.awaits_reply:
        reservation = reserve_reply(user, message.id, timeout_seconds)
        if reservation is None and not is_crisis:
            raise DailyLimitError
        message.text = request.text
        message.awaits_reply = reservation is not None
        db.session.add(message)
        if is_crisis:
            _store_guidance_once(message)
    db.session.commit()
    return Turn(message.id, reservation)


def finish_turn(reservation: ChatReservation, reply: Reply) -> None:
    """Stores nothing if the history or the account was deleted while the model ran."""
    lock_user_row(reservation.user_id)
    message = find_message(reservation.user_id, reservation.message_id)
    if release_reservation(reservation) and message is not None:
        if reply.raises_crisis:
            _store_guidance_once(message)
        if reply.text:
            _store_reply(message, reply)
            count_reply(reservation)
    db.session.commit()


def _find_retried_message(user_id: UUID, request: ChatSend) -> ChatMessage | None:
    pending_ids = list_pending_message_ids(user_id)
    if request.id in pending_ids:
        raise ReplyPendingError
    if request.id is not None:
        return find_message(user_id, request.id)
    # Without an id, the text of a recent failed message identifies a retry.
    for message in list_recent_messages(user_id):
        if message.awaits_reply and message.id not in pending_ids and message.text == request.text:
            return message
    return None


def _store_guidance_once(message: ChatMessage) -> None:
    if not any(record.is_crisis_guidance for record in read_exchange(message.user_id, message.id)):
        _add_assistant_message(message, text=CRISIS_GUIDANCE, is_crisis_guidance=True)


def _store_reply(message: ChatMessage, reply: Reply) -> None:
    citations = [
        {"source_id": source.id, "kind": source.kind, "ref": source.ref} for source in reply.cited_sources
    ]
    _add_assistant_message(message, text=reply.text, citations=citations)
    message.awaits_reply = False


def _add_assistant_message(message: ChatMessage, **columns: object) -> None:
    db.session.add(
        ChatMessage(user_id=message.user_id, role=ChatRole.ASSISTANT, reply_to_id=message.id, **columns)
    )
    # `created_at` is assigned at flush, and it orders the guidance before the reply.
    db.session.flush()
