from flask import Flask

from awwab.accounts.signals import account_deleted
from awwab.accounts.socket_authentication import register_socket_event
from awwab.companion import routes
from awwab.companion.evaluation import evaluate_companion
from awwab.companion.events import EVENTS_BY_SCHEMA, SEND_EVENT
from awwab.companion.history import delete_messages
from awwab.companion.model import CompanionModel
from awwab.companion.pipeline import (
    current_companion_model,
    handle_chat_send,
    handle_chat_send_without_database,
)
from awwab.companion.schemas import ChatSend
from awwab.core.openapi import document_socket_event


def register_companion(app: Flask, model: CompanionModel) -> None:
    current_companion_model.bind(app, model)
    app.register_blueprint(routes.blueprint)
    app.cli.add_command(evaluate_companion)
    register_socket_event(SEND_EVENT, handle_chat_send, handle_chat_send_without_database)
    document_socket_event(app, SEND_EVENT, ChatSend)
    for schema, event in EVENTS_BY_SCHEMA.items():
        document_socket_event(app, event, schema)
    account_deleted.connect(delete_messages)
