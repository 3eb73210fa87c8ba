from datetime import timedelta

from awwab.accounts.enums import Sex
from awwab.community.report_models import ReportReason
from awwab.moderation.reporting import file_post_report
from dev.demo_data.users import create_demo_post, create_demo_user, has_demo_user

ADVERTISER_ALIAS = "FastTrackCoach"
STREAK_DAYS_BY_REPORTER_ALIAS = {"QuietHill": 64, "WarmStone": 21, "BlueDome": 0}


def load_moderation_demo_data() -> None:
    """Queues one hidden post and one post with a single report."""
    if has_demo_user(ADVERTISER_ALIAS):
        return
    advertiser = create_demo_user(ADVERTISER_ALIAS, Sex.MAN, streak_days=21)
    reporters = [
        create_demo_user(alias, Sex.MAN, days) for alias, days in STREAK_DAYS_BY_REPORTER_ALIAS.items()
    ]

    advertisement = create_demo_post(
        advertiser, "My paid course fixes this in a week. Ask me how!", timedelta(hours=5)
    )
    for reporter in reporters:
        file_post_report(reporter, advertisement.id, ReportReason.SPAM)

    critic = create_demo_user("IronWill", Sex.MAN, streak_days=45)
    insult = create_demo_post(
        critic, "If you slipped again you clearly aren’t even trying.", timedelta(hours=2)
    )
    file_post_report(reporters[0], insult.id, ReportReason.HARASSMENT)
