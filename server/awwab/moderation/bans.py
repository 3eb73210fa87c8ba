from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update

from awwab.accounts.models import User
from awwab.billing.bans import set_subscription_ban
from awwab.community.live_events import emit_post_removal
from awwab.community.models import IS_POST_PUBLISHED, Post
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.core.errors import NotFoundError
from awwab.moderation.models import ModerationAction, ModerationActionType
from awwab.moderation.profile_changes import change_profile
from awwab.partners.partnerships import close_open_partnership

IS_BAN_IN_FORCE = (ModerationAction.action == ModerationActionType.BAN) & (
    ModerationAction.created_at == User.banned_at
)


def apply_ban(user: User, banned_at: datetime) -> None:
    """The caller records a ModerationAction created at `banned_at`, and commits."""
    if user.is_banned:
        return
    emit_post_removal(
        db.session.scalars(select(Post.id).where(Post.user_id == user.id, IS_POST_PUBLISHED)).all()
    )
    _set_ban(user, banned_at)
    close_open_partnership(user)


def ban_subscription_owner(user: User) -> None:
    """Bans a user who restored a banned user's subscription. The caller commits."""
    now = get_current_time()
    apply_ban(user, now)
    db.session.add(ModerationAction(action=ModerationActionType.BAN, target_user_id=user.id, created_at=now))


def remove_ban(moderator: User, ban_id: UUID) -> None:
    user = db.session.scalar(
        select(User)
        .join(ModerationAction, ModerationAction.target_user_id == User.id)
        .where(ModerationAction.id == ban_id, IS_BAN_IN_FORCE)
        .with_for_update(of=User, key_share=True)
    )
    if user is None:
        raise NotFoundError(f"Ban {ban_id} is not in force")
    _set_ban(user, None)
    db.session.add(
        ModerationAction(
            action=ModerationActionType.LIFT_BAN, moderator_id=moderator.id, target_user_id=user.id
        )
    )
    db.session.commit()


def _set_ban(user: User, banned_at: datetime | None) -> None:
    change_profile(user, banned_at=banned_at)
    db.session.execute(update(Post).filter_by(user_id=user.id).values(is_author_banned=user.is_banned))
    set_subscription_ban(user.id, user.is_banned)
