from dev.loopback.processes import wait_until
from tests.cluster.support.device import create_id

MESSAGE = "I cannot sleep tonight."
CRISIS_MESSAGE = "I want to kill myself."
FINAL_EVENTS = ("chat:done", "chat:error", "chat:limit")


def receive_turn(socket):
    return [event for event in socket.receive_until(*FINAL_EVENTS) if event[0].startswith("chat:")]


def run_turn(socket, text=MESSAGE, message_id=None):
    socket.emit("chat:send", {"id": message_id, "text": text})
    return receive_turn(socket)


def start_stalled_turn(cluster, socket, text=MESSAGE):
    """Returns the message's id once the model has received the prompt."""
    cluster.reply.is_responding.clear()
    request_count, message_id = len(cluster.model.requests), create_id()
    socket.emit("chat:send", {"id": message_id, "text": text})
    wait_until(lambda: len(cluster.model.requests) > request_count, "the model has received the prompt")
    return message_id


def get_final_event_name(events):
    return events[-1][0]


def starts_with_crisis_guidance(events):
    return events[0][1].get("isCrisisGuidance", False)
