from awwab.accounts.signals import account_deleted
from awwab.companion.history import export_chat_messages
from awwab.core.database import db


def test_pages_run_from_newest_to_oldest(chat, model):
    for text in ("first", "second"):
        chat.send_message(text)

    first_page = chat.account.client.get("/chat/messages?limit=3").json
    last_page = chat.account.client.get(
        "/chat/messages", query_string={"cursor": first_page["nextCursor"]}
    ).json

    assert [item["text"] for item in first_page["items"]] == ["I hear you.", "second", "I hear you."]
    assert ([item["text"] for item in last_page["items"]], last_page["nextCursor"]) == (["first"], None)


def test_query_count_does_not_grow_with_the_page(chat, record_queries):
    query_counts = []
    for message_count in (1, 8):
        chat.send_messages(message_count)
        with record_queries() as statements:
            chat.list_history()
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]


def test_clearing_deletes_only_the_users_own_messages(chat, create_account, open_chat):
    other_chat = open_chat(create_account())
    chat.send_message()
    other_chat.send_message()

    assert chat.account.client.delete("/chat/messages").status_code == 204
    assert (len(chat.list_history()), len(other_chat.list_history())) == (0, 2)


def test_pending_reply_does_not_restore_a_cleared_history(chat, model):
    model.during_reply = lambda: chat.account.client.delete("/chat/messages")

    chat.send_message()

    assert chat.list_history() == []


def test_export_lists_every_message_oldest_first(chat, model):
    chat.send_message("first")

    assert [message.text for message in export_chat_messages(chat.account.id)] == ["first", "I hear you."]


def test_account_deletion_deletes_the_messages_at_once(chat):
    chat.send_message()

    account_deleted.send(chat.account.user)
    db.session.commit()

    assert export_chat_messages(chat.account.id) == []
