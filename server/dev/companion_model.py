import os
from collections.abc import Sequence

from awwab.companion.model import CompanionModel, PromptMessage
from awwab.companion.openai_model import OpenAiCompatibleModel
from awwab.companion.settings import load_companion_settings


class CannedCompanionModel:
    timeout_seconds = 45.0

    def generate_reply(self, messages: Sequence[PromptMessage]) -> str:
        return "I’m glad you came here.\n\n[[source:quran-39-53]]\n\nWhat is on your mind?"


def create_dev_companion_model() -> CompanionModel:
    if os.environ.get("COMPANION_BASE_URL") or os.environ.get("COMPANION_MODEL"):
        return OpenAiCompatibleModel(load_companion_settings())
    return CannedCompanionModel()
