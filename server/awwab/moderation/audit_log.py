from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import aliased

from awwab.accounts.models import User
from awwab.community.report_models import Report
from awwab.community.visibility import PUBLIC_ALIAS
from awwab.core.database import db
from awwab.core.pagination import PageQuery, limit_to_page, split_page
from awwab.moderation.models import ModerationAction
from awwab.moderation.schemas import ModerationActionPage, ModerationActionResponse


def read_action_page(page: PageQuery, *conditions: ColumnElement[bool]) -> ModerationActionPage:
    moderator = aliased(User)
    statement = (
        select(
            ModerationAction.id,
            ModerationAction.action,
            ModerationAction.created_at,
            PUBLIC_ALIAS,
            moderator.alias.label("moderator_alias"),
            Report.reason,
        )
        .select_from(ModerationAction)
        .outerjoin(User, User.id == ModerationAction.target_user_id)
        .outerjoin(
            moderator, (moderator.id == ModerationAction.moderator_id) & moderator.deleted_at.is_(None)
        )
        .outerjoin(Report, Report.id == ModerationAction.report_id)
        .where(*conditions)
    )
    rows = db.session.execute(
        limit_to_page(statement, page, ModerationAction.created_at, ModerationAction.id)
    ).all()
    actions, next_cursor = split_page(rows, page, lambda row: (row.created_at, row.id))
    items = [ModerationActionResponse.model_validate(action) for action in actions]
    return ModerationActionPage(items=items, next_cursor=next_cursor)
