from awwab.accounts.enums import Sex
from awwab.accounts.models import User
from awwab.companion.history import list_recent_messages
from awwab.companion.prompt import Conversation, Exchange
from awwab.streaks.current_streak import read_streak_days


def load_conversation(user: User, sex: Sex, text: str, is_crisis: bool) -> Conversation:
    messages = list_recent_messages(user.id)
    texts_by_id = {message.id: message.text for message in messages}
    exchanges = [
        Exchange(texts_by_id[reply.reply_to_id], reply.text)
        for reply in reversed(messages)
        if reply.reply_to_id in texts_by_id and not reply.is_crisis_guidance
    ]
    return Conversation(
        sex=sex,
        madhhab=user.madhhab,
        streak_days=read_streak_days(user.id),
        exchanges=exchanges,
        message=text,
        is_crisis=is_crisis,
    )
