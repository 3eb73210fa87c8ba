"""Handles `chat:send` in this order: crisis detection, the daily limit, retrieval, the model, the guard."""

from pydantic import ValidationError

from awwab.accounts.enums import Sex
from awwab.accounts.models import User
from awwab.companion.conversation import load_conversation
from awwab.companion.crisis import detect_crisis
from awwab.companion.events import TurnEmitter
from awwab.companion.history import read_exchange
from awwab.companion.model import CompanionModel, CompanionModelError
from awwab.companion.replies import Reply, compose_reply
from awwab.companion.schemas import ChatErrorCode, ChatMessageRecord, ChatSend
from awwab.companion.source_selection import list_eligible_sources
from awwab.companion.turns import DailyLimitError, ReplyPendingError, begin_turn, finish_turn
from awwab.core.database import db
from awwab.core.dependency import Dependency
from awwab.core.logs import log_exception, logger

current_companion_model = Dependency[CompanionModel]("companion_model")


def handle_chat_send(user: User, payload: object) -> None:
    try:
        request = ChatSend.model_validate(payload)
    except ValidationError:
        TurnEmitter(reply_to_id=None).emit_error(ChatErrorCode.INVALID_MESSAGE)
        return

    emitter = TurnEmitter(request.id)
    is_crisis = detect_crisis(request.text)
    if is_crisis:
        emitter.emit_guidance()
    if user.sex is None:
        emitter.emit_error(ChatErrorCode.ONBOARDING_REQUIRED)
        return

    try:
        emitter.emit_exchange(_run_turn(user, user.sex, request, is_crisis))
    except DailyLimitError:
        emitter.emit_limit()
    except ReplyPendingError:
        emitter.emit_error(ChatErrorCode.REPLY_PENDING)
    except Exception as error:
        # Without a final event the app would show its typing indicator indefinitely.
        log_exception("A chat turn failed", error)
        emitter.emit_error(ChatErrorCode.REPLY_FAILED)


def handle_chat_send_without_database(payload: object) -> None:
    """The crisis guidance is a fixed text, so it needs no session check."""
    request = ChatSend.model_validate(payload)
    emitter = TurnEmitter(request.id)
    if detect_crisis(request.text):
        emitter.emit_guidance()
    emitter.emit_error(ChatErrorCode.REPLY_FAILED)


def _run_turn(user: User, sex: Sex, request: ChatSend, is_crisis: bool) -> list[ChatMessageRecord]:
    try:
        turn = begin_turn(user, request, is_crisis, current_companion_model.get().timeout_seconds)
        if turn.reservation is not None:
            finish_turn(turn.reservation, _generate_reply(user, sex, request.text, is_crisis))
        return read_exchange(user.id, turn.message_id)
    finally:
        db.session.close()


def _generate_reply(user: User, sex: Sex, text: str, is_crisis: bool) -> Reply:
    """Returns an empty reply on any failure, so that the reservation is always released."""
    try:
        conversation = load_conversation(user, sex, text, is_crisis)
        candidates = list_eligible_sources(user.madhhab, sex)
        # Slow replies would exhaust the pool if each held its connection.
        db.session.close()
        return compose_reply(current_companion_model.get(), conversation, candidates)
    except CompanionModelError as error:
        logger.error("The companion model failed: %s", error)
    except Exception as error:
        log_exception("Composing a companion reply failed", error)
        db.session.close()
    return Reply()
