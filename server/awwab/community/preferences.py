from blinker import Signal
from sqlalchemy import update

from awwab.accounts.locking import lock_user
from awwab.accounts.models import User
from awwab.community.models import Post
from awwab.community.schemas import CommunitySettingsRequest, CommunitySettingsResponse
from awwab.core.database import db

# Sent with the User as sender, inside the transaction that changes `shares_prayer_counts`.
prayer_sharing_changed = Signal()


def update_preferences(user: User, changes: CommunitySettingsRequest) -> CommunitySettingsResponse:
    lock_user(user)
    apply_preferences(user, changes)
    db.session.commit()
    return CommunitySettingsResponse.model_validate(user)


def apply_preferences(user: User, changes: CommunitySettingsRequest) -> None:
    """The caller locks `user` and commits."""
    if changes.is_feed_same_sex is not None:
        user.is_feed_same_sex = changes.is_feed_same_sex
    # Earlier posts are restricted too. Turning the setting off never widens a post's audience.
    if changes.is_feed_same_sex:
        db.session.execute(
            update(Post).filter_by(user_id=user.id, is_same_sex_only=False).values(is_same_sex_only=True)
        )
    if changes.shares_prayer_counts is not None:
        user.shares_prayer_counts = changes.shares_prayer_counts
        prayer_sharing_changed.send(user)
