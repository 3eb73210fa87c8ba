from typing import Any
from uuid import UUID

from sqlalchemy import Select, select

from awwab.accounts.models import DeviceSession, User
from awwab.billing.entitlements import read_entitlement
from awwab.bookmarks.models import Bookmark
from awwab.check_ins.models import CheckIn
from awwab.community.models import Block, Post, Reaction
from awwab.community.report_models import Report
from awwab.companion.history import export_chat_messages
from awwab.companion.models import UsageCounter
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.exercises.models import SosSession, ToolSession
from awwab.notifications.models import Notification
from awwab.partners.models import Encouragement, Partnership
from awwab.partners.partnerships import build_membership_condition
from awwab.privacy.export_schemas import AccountExport
from awwab.programme.models import LessonCompletion, Plan
from awwab.reminders.models import ReminderSetting
from awwab.streaks.models import MilestoneAward, Streak
from awwab.sync.changes import commit_due_awards

STREAK_ORDER = (Streak.is_first.desc(), Streak.start_at, Streak.id)


def build_export(user: User) -> AccountExport:
    commit_due_awards(user)
    # Every write locks this row, so the collections are consistent with each other.
    db.session.refresh(user, with_for_update={"read": True})
    statements = _build_statements(user.id)
    return AccountExport.model_validate(
        {
            "exported_at": get_current_time(),
            "profile": user,
            "community_settings": user,
            "entitlement": read_entitlement(user.id),
            "chat_messages": export_chat_messages(user.id),
            **{name: db.session.scalars(statement).all() for name, statement in statements.items()},
        }
    )


def _build_statements(user_id: UUID) -> dict[str, Select[Any]]:
    owned_records: dict[str, Select[Any]] = {
        "streaks": select(Streak).order_by(*STREAK_ORDER),
        "awards": select(MilestoneAward).order_by(MilestoneAward.earned_at, MilestoneAward.id),
        "check_ins": select(CheckIn).order_by(CheckIn.local_date),
        "sos_sessions": select(SosSession).order_by(SosSession.started_at, SosSession.id),
        "tool_sessions": select(ToolSession).order_by(ToolSession.at, ToolSession.id),
        "reminder_settings": select(ReminderSetting).order_by(ReminderSetting.id),
        "bookmarks": select(Bookmark).order_by(Bookmark.id),
        "plans": select(Plan).order_by(Plan.created_at, Plan.id),
        "lesson_completions": select(LessonCompletion).order_by(LessonCompletion.id),
        "chat_usage": select(UsageCounter).order_by(UsageCounter.date),
        "posts": select(Post).order_by(Post.created_at),
        "reactions": select(Reaction).order_by(Reaction.kind),
        "notifications": select(Notification).order_by(Notification.created_at),
        "devices": select(DeviceSession).order_by(DeviceSession.created_at),
    }
    return {
        **{name: statement.filter_by(user_id=user_id) for name, statement in owned_records.items()},
        "blocks": select(Block).filter_by(blocker_id=user_id).order_by(Block.created_at),
        "reports": select(Report).filter_by(reporter_id=user_id).order_by(Report.created_at),
        "encouragements": select(Encouragement).filter_by(from_id=user_id).order_by(Encouragement.at),
        "partnerships": (
            select(Partnership).where(build_membership_condition(user_id)).order_by(Partnership.created_at)
        ),
    }
