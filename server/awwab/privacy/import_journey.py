from collections.abc import Sequence

from sqlalchemy import insert, select

from awwab.accounts.models import User
from awwab.bookmarks.models import Bookmark
from awwab.check_ins.editing import merge_edit
from awwab.check_ins.models import CheckIn
from awwab.community.preferences import apply_preferences
from awwab.community.schemas import CommunitySettingsRequest
from awwab.companion.models import ChatMessage
from awwab.companion.schemas import ChatMessageStatus, Citation
from awwab.core.database import db
from awwab.core.errors import UnprocessableError
from awwab.exercises.models import SosSession, ToolSession
from awwab.library.catalogue import read_catalogue
from awwab.privacy.import_schemas import ImportedChatMessage, ImportedCheckIn, ImportedJourney
from awwab.privacy.import_storage import insert_missing_records, insert_records
from awwab.privacy.import_streaks import import_streaks
from awwab.privacy.schemas import ImportSummary
from awwab.profiles.editing import save_onboarding
from awwab.profiles.schemas import OnboardingRequest
from awwab.programme.models import LessonCompletion, Plan
from awwab.records.revisions import commit_revision, set_profile_columns, start_revision
from awwab.records.signals import progress_changed
from awwab.reminders.models import ReminderSetting

OPTIONAL_PROFILE_FIELDS = {"why_text", "check_in_reminder_time", "hardest_hour_reminder_time"}


def import_journey(user: User, journey: ImportedJourney) -> ImportSummary:
    """Adds what the account lacks, in one transaction. A second import of `journey` adds nothing."""
    start_revision(user)
    streak_count = import_streaks(user, journey.streaks, journey.awards)
    _import_profile(user, journey.profile)
    _import_sharing_limits(user, journey.community_settings)
    summary = ImportSummary(
        streaks=streak_count,
        check_ins=_import_check_ins(user, journey.check_ins),
        sos_sessions=insert_missing_records(user, SosSession, journey.sos_sessions),
        tool_sessions=insert_missing_records(user, ToolSession, journey.tool_sessions),
        reminder_settings=insert_missing_records(user, ReminderSetting, journey.reminder_settings),
        bookmarks=insert_missing_records(user, Bookmark, journey.bookmarks),
        plans=insert_missing_records(user, Plan, journey.plans),
        lesson_completions=insert_missing_records(user, LessonCompletion, journey.lesson_completions),
        chat_messages=_import_chat_messages(user, journey.chat_messages),
    )
    progress_changed.send(user)
    commit_revision(user)
    return summary


def _import_profile(user: User, profile: OnboardingRequest) -> None:
    """An onboarded user keeps their answers; only empty fields are filled."""
    if not user.is_onboarded:
        save_onboarding(user, profile)
        return
    values = profile.model_dump(include=OPTIONAL_PROFILE_FIELDS, exclude_none=True)
    if missing_values := {name: value for name, value in values.items() if not getattr(user, name)}:
        set_profile_columns(user, **missing_values)


def _import_sharing_limits(user: User, settings: CommunitySettingsRequest) -> None:
    """A file can reduce what the user shares, but never increase it."""
    if settings.shares_prayer_counts is False:
        apply_preferences(user, CommunitySettingsRequest(shares_prayer_counts=False))
    if settings.is_feed_same_sex:
        apply_preferences(user, CommunitySettingsRequest(is_feed_same_sex=True))


def _import_check_ins(user: User, check_ins: Sequence[ImportedCheckIn]) -> int:
    stored_rows = db.session.scalars(select(CheckIn).filter_by(user_id=user.id)).all()
    stored_by_date = {stored.local_date: stored for stored in stored_rows}
    stored_ids = {stored.id for stored in stored_rows}
    new_rows = []
    merged_count = 0
    for index, check_in in enumerate(check_ins):
        stored = stored_by_date.get(check_in.local_date)
        if stored is None and check_in.id in stored_ids:
            message = f"id {check_in.id} belongs to the check-in of another date"
            raise UnprocessableError("import_invalid_value", message, {f"checkIns.{index}.id": [message]})
        if stored is None:
            new_rows.append(check_in.model_dump(exclude={"previous_journal"}))
        elif check_in.id not in (stored.id, *stored.merged_ids) or check_in.updated_at > stored.updated_at:
            merge_edit(stored, check_in)
            user.revision += 1
            stored.revision = user.revision
            merged_count += 1
    return merged_count + insert_records(user, CheckIn, new_rows)


def _import_chat_messages(user: User, messages: Sequence[ImportedChatMessage]) -> int:
    stored_ids = set(db.session.scalars(select(ChatMessage.id).filter_by(user_id=user.id)))
    # A reference comes from the catalogue, never from the file.
    citations = {
        source.id: Citation(source_id=source.id, kind=source.kind, ref=source.ref).model_dump(by_alias=False)
        for source in read_catalogue()
    }
    rows = [
        {
            **message.model_dump(exclude={"status"}),
            "user_id": user.id,
            "awaits_reply": message.status != ChatMessageStatus.COMPLETE,
            "citations": [
                citations[citation.source_id]
                for citation in message.citations
                if citation.source_id in citations
            ],
        }
        for message in messages
        if message.id not in stored_ids
    ]
    if rows:
        db.session.connection().execute(insert(ChatMessage), rows)
    return len(rows)
