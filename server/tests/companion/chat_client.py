from dataclasses import dataclass

from sqlalchemy import func, select

from awwab.companion.models import UsageCounter
from awwab.core.database import db

CRISIS_MESSAGE = "I want to end my life"


class ScriptedModel:
    """Returns `output`, or raises it. `during_reply` runs once, while the next reply is pending."""

    timeout_seconds = 30

    def __init__(self):
        self.output = "I hear you."
        self.prompts = []
        self.during_reply = None

    def generate_reply(self, messages):
        self.prompts.append(messages)
        callback, self.during_reply = self.during_reply, None
        if callback:
            callback()
        if isinstance(self.output, BaseException):
            raise self.output
        return self.output


@dataclass
class TurnEvents:
    deltas: list
    final_event: str
    final_payload: dict

    @property
    def text(self):
        return "".join(delta["text"] for delta in self.deltas)


class ChatClient:
    def __init__(self, account, socket):
        self.account = account
        self.socket = socket

    def send_message(self, text="Salam", **fields):
        return self.send_payload({"text": text, **fields})

    def send_payload(self, payload):
        self.socket.emit("chat:send", payload)
        *deltas, final = [event for event in self.socket.get_received() if event["name"].startswith("chat:")]
        assert all(event["name"] == "chat:delta" for event in deltas)
        return TurnEvents([event["args"][0] for event in deltas], final["name"], final["args"][0])

    def send_messages(self, message_count):
        return [self.send_message().final_event for _ in range(message_count)]

    def list_history(self):
        """Returns the messages oldest first."""
        return self.account.client.get("/chat/messages?limit=100").json["items"][::-1]

    def get_usage(self):
        return self.account.client.get("/chat/usage").json

    def get_stored_count(self):
        return db.session.scalar(select(func.sum(UsageCounter.chat_count)).filter_by(user_id=self.account.id))
