from awwab.accounts.models import User
from awwab.contact_details.detection import contains_contact_details
from awwab.core.clock import get_current_time
from awwab.core.errors import ConflictError, UnprocessableError
from awwab.core.fields import truncate_to_milliseconds
from awwab.profiles.schemas import OnboardingRequest, ProfileChangesRequest
from awwab.records.revisions import set_profile_columns
from awwab.streaks.first_streak import correct_first_start, find_first_streak, start_first_streak


def _save_fields(user: User, changes: OnboardingRequest | ProfileChangesRequest) -> None:
    if changes.alias and changes.alias != user.alias and contains_contact_details(changes.alias):
        message = "alias contains a link, a phone number, an email address or a handle"
        raise UnprocessableError("contact_details", message, {"alias": [message]})
    set_profile_columns(user, **changes.model_dump(exclude_unset=True, exclude={"streak_start_at"}))
    if changes.model_fields_set & {"lat", "city"} and user.lat is None and not user.city:
        message = "city is required when lat and lng are null"
        raise UnprocessableError("location_required", message, {"city": [message]})


def save_profile(user: User, changes: ProfileChangesRequest) -> None:
    if changes.streak_start_at:
        correct_first_start(user, changes.streak_start_at)
    _save_fields(user, changes)


def save_onboarding(user: User, onboarding: OnboardingRequest) -> None:
    """A repeated onboarding updates the profile and leaves the streaks alone."""
    if user.sex not in (None, onboarding.sex):
        raise ConflictError("sex_immutable", "sex cannot change after onboarding")
    if find_first_streak(user) is None:
        start_first_streak(user, onboarding.streak_start_at or truncate_to_milliseconds(get_current_time()))
    _save_fields(user, onboarding)
