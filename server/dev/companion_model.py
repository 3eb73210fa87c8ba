import os
from collections.abc import Sequence

from awwab.companion.crisis import detect_crisis
from awwab.companion.markers import find_source_ids, format_source_marker
from awwab.companion.model import CompanionModel, PromptMessage
from awwab.companion.openai_model import OpenAiCompatibleModel
from awwab.companion.retrieval import rank_topics
from awwab.companion.settings import load_companion_settings

# The text before and after the cited source.
CRISIS_REPLY = ("I’m really glad you told me. You don’t have to carry this alone.", "Are you safe right now?")
REPLIES_BY_TOPIC = {
    "repentance": (
        "I’m glad you came here instead of sitting with it alone. Coming back is the whole point.",
        "What was happening in the ten minutes before?",
    ),
    "mercy": (
        "That’s a heavy fear to carry, and it shows how much this matters to you.",
        "What would you say to a friend who felt this way?",
    ),
    "hope": (
        "Thank you for telling me. One hard day doesn’t undo the effort behind it.",
        "What is one small thing you could do in the next hour?",
    ),
    "patience": (
        "This is tiring work, and you’re still doing it.",
        "What would make just today a little lighter?",
    ),
    "gaze": (
        "You can’t choose everything you see. The next second is the part you can choose.",
        "Where does it catch you most often?",
    ),
    "chastity": (
        "It sounds like you know what you want to protect.",
        "Which boundary would help most this week?",
    ),
    "urges": (
        "An urge rises, peaks and passes, even if you do nothing. Stand up and leave the room.",
        "Where do you feel it in your body right now?",
    ),
    "dhikr": (
        "Something short is easiest to return to. Try pairing it with a slow breath.",
        "When in your day could it fit?",
    ),
    "prayer": (
        "You don’t have to feel ready first. The next prayer is a good place to start.",
        "What usually gets in the way?",
    ),
    "loneliness": (
        "Feeling alone makes everything heavier. I’m glad you wrote.",
        "Who could you send a simple salam to today?",
    ),
    "shame": (
        "That sounds painful. What you did and who you are aren’t the same thing.",
        "What is the harshest thing your mind is telling you?",
    ),
    "habits": (
        "A small change that you keep does more than a big one that you drop.",
        "What could you change about tonight?",
    ),
    "companionship": (
        "The people around you make a real difference.",
        "Who brings out the person you want to be?",
    ),
    "gratitude": ("Alhamdulillah. It’s worth stopping to notice this.", "What helped you get here?"),
    "anxiety": (
        "That’s a lot to hold. Breathe in for four, and out for six.",
        "Which worry is the loudest right now?",
    ),
}


class CannedCompanionModel:
    """Chooses a reply by topic, and cites the first source that retrieval put in the system prompt."""

    timeout_seconds = 45.0

    def generate_reply(self, messages: Sequence[PromptMessage]) -> str:
        text = messages[-1].content
        opening, question = CRISIS_REPLY if detect_crisis(text) else REPLIES_BY_TOPIC[rank_topics(text)[0]]
        source_id = find_source_ids(messages[0].content)[0]
        return f"{opening}\n\n{format_source_marker(source_id)}\n\n{question}"


def create_dev_companion_model() -> CompanionModel:
    if os.environ.get("COMPANION_BASE_URL") or os.environ.get("COMPANION_MODEL"):
        return OpenAiCompatibleModel(load_companion_settings())
    return CannedCompanionModel()
