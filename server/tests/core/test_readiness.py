import pytest
from sqlalchemy import delete, update

from awwab.core.database import db
from awwab.core.errors import ServiceUnavailableError
from awwab.core.health import VERSION_TABLE
from awwab.library.models import Source


def check_readiness_after(app, statement):
    """Calls the view in the test's own transaction, which is rolled back."""
    db.session.execute(statement)
    with app.test_request_context("/ready"):
        return app.make_response(app.dispatch_request())


def test_pending_migration_makes_the_server_unready(app):
    with pytest.raises(ServiceUnavailableError, match="db upgrade"):
        check_readiness_after(app, update(VERSION_TABLE).values(version_num="0001"))


def test_migration_of_a_later_release_leaves_the_server_ready(app):
    assert check_readiness_after(app, update(VERSION_TABLE).values(version_num="9999")).json == {
        "status": "ok"
    }


def test_empty_sources_table_makes_the_server_unready(app):
    with pytest.raises(ServiceUnavailableError, match="load-sources"):
        check_readiness_after(app, delete(Source))
