from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from cryptography.fernet import Fernet, MultiFernet
from sqlalchemy import select, text

from awwab.core.database import Base, db, run_after_commit
from awwab.core.encryption import column_cipher


def test_migrations_match_the_models(app):
    assert compare_metadata(MigrationContext.configure(db.session.connection()), Base.metadata) == []


def test_encrypted_column_stores_no_plaintext(create_account):
    create_account(why_text="private-sentinel")

    assert b"sentinel" not in db.session.scalar(text("SELECT why_text FROM users"))


def test_value_encrypted_with_an_older_key_stays_readable(create_account, override_dependency):
    old_key, new_key = Fernet(Fernet.generate_key()), Fernet(Fernet.generate_key())
    override_dependency(column_cipher, MultiFernet([old_key]))
    account = create_account(why_text="لأجل أهلي")

    override_dependency(column_cipher, MultiFernet([new_key, old_key]))

    assert account.client.get("/me").json["whyText"] == "لأجل أهلي"


def test_rollback_discards_after_commit_callbacks(app):
    calls = []
    db.session.execute(select(1))
    run_after_commit(lambda: calls.append("called"))

    db.session.rollback()
    db.session.commit()

    assert calls == []


def test_callback_waits_for_the_outermost_commit(app):
    calls = []
    with db.session.begin_nested():
        run_after_commit(lambda: calls.append("callback"))
    calls.append("savepoint released")

    db.session.commit()

    assert calls == ["savepoint released", "callback"]
