from datetime import datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from awwab.accounts.models import User
from awwab.core.clock import get_current_time
from awwab.core.database import db
from awwab.exercises.models import SosOutcome, SosSession
from awwab.programme.models import LessonCompletion, Plan
from awwab.records.models import SyncedRecord
from dev.demo_data.logins import DEMO_LOGINS

TIME_ZONE = ZoneInfo("Europe/London")
COMPLETED_LESSON_IDS = ("how-urges-work", "your-why", "triggers")
SOS_HOURS = (23, 22, 15, 23, 0, 22, 23)


def load_programme_demo_data() -> None:
    for login in DEMO_LOGINS:
        user = db.session.get_one(User, login.user_id)
        if db.session.get(LessonCompletion, {"user_id": user.id, "id": COMPLETED_LESSON_IDS[0]}):
            continue
        for record in _build_records(get_current_time()):
            user.revision += 1
            record.user_id = user.id
            record.revision = user.revision
            db.session.add(record)


def _build_records(now: datetime) -> list[SyncedRecord]:
    sos_sessions = [
        SosSession(
            id=uuid4(),
            started_at=datetime.combine(now.date() - timedelta(days=2 * position), time(hour, 20), TIME_ZONE),
            steps_completed=5,
            outcome=SosOutcome.COMPLETED,
            tz=TIME_ZONE.key,
        )
        for position, hour in enumerate(SOS_HOURS, start=1)
    ]
    completions = [LessonCompletion(id=lesson_id, completed_at=now) for lesson_id in COMPLETED_LESSON_IDS]
    return [*sos_sessions, *completions, Plan(id=uuid4(), trigger="I feel lonely", action="Message a friend")]
