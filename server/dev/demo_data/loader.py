from awwab.core.database import db
from dev.demo_data.community import load_community_demo_data
from dev.demo_data.library import load_library_demo_data
from dev.demo_data.logins import load_demo_logins
from dev.demo_data.moderation import load_moderation_demo_data
from dev.demo_data.partners import load_partners_demo_data
from dev.demo_data.programme import load_programme_demo_data


def load_demo_data() -> None:
    """Runs at every start of the dev server, so each loader is idempotent."""
    load_library_demo_data()
    load_demo_logins()
    load_programme_demo_data()
    load_partners_demo_data()
    load_community_demo_data()
    load_moderation_demo_data()
    db.session.commit()
