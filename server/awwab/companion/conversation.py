from awwab.accounts.enums import Sex
from awwab.accounts.models import User
from awwab.companion.history import list_recent_messages
from awwab.companion.prompt import Conversation, Exchange
from awwab.core.clock import get_current_time
from awwab.streaks.current_streak import compute_streak_days, find_streak_start


def load_conversation(user: User, sex: Sex, text: str, is_crisis: bool) -> Conversation:
    now = get_current_time()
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
        streak_days=compute_streak_days(find_streak_start(user.id) or now, now),
        exchanges=exchanges,
        message=text,
        is_crisis=is_crisis,
    )
