from apiflask import APIBlueprint

from awwab.accounts.authentication import get_current_user
from awwab.companion.history import clear_history, read_message_page
from awwab.companion.quota import read_usage
from awwab.companion.schemas import ChatMessagePage, ChatUsage
from awwab.core.pagination import PageQuery

blueprint = APIBlueprint("companion", __name__)


@blueprint.get("/chat/messages")
@blueprint.input(PageQuery, location="query", arg_name="page")
@blueprint.output(ChatMessagePage)
def list_chat_messages(page: PageQuery) -> ChatMessagePage:
    return read_message_page(get_current_user().id, page)


@blueprint.delete("/chat/messages")
@blueprint.output({}, 204)
def delete_chat_messages() -> str:
    clear_history(get_current_user())
    return ""


@blueprint.get("/chat/usage")
@blueprint.output(ChatUsage)
def get_chat_usage() -> ChatUsage:
    return read_usage(get_current_user())
