from uuid import UUID

from awwab.accounts.models import User
from awwab.core.database import db
from awwab.programme.models import Plan
from awwab.programme.schemas import PlanRequest
from awwab.records.storage import delete_record, find_tombstone, require_tombstone, upsert_record


def save_plan(user: User, plan_id: UUID, plan: PlanRequest) -> None:
    if find_tombstone(user, Plan, plan_id) is None:
        upsert_record(user, Plan, plan_id, **plan.model_dump())


def remove_plan(user: User, plan_id: UUID) -> None:
    if db.session.get(Plan, {"user_id": user.id, "id": plan_id}):
        delete_record(user, Plan, plan_id)
    else:
        require_tombstone(user, Plan, plan_id)
