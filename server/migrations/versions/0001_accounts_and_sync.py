"""Accounts and synced records."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "email_codes",
        sa.Column("email_hash", sa.LargeBinary(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "role", sa.Enum("member", "moderator", name="role", native_enum=False, length=32), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("banned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("alias", sa.Text(), nullable=True),
        sa.Column("sex", sa.Enum("man", "woman", name="sex", native_enum=False, length=32), nullable=True),
        sa.Column(
            "madhhab", sa.Enum("sunni", "shia", name="madhhab", native_enum=False, length=32), nullable=False
        ),
        sa.Column("tz", sa.Text(), nullable=False),
        sa.Column("shares_prayer_counts", sa.Boolean(), nullable=False),
        sa.Column("is_feed_same_sex", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("profile_revision", sa.BigInteger(), nullable=False),
        sa.Column("sync_epoch", sa.Uuid(), nullable=False),
        sa.Column("next_award_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("birth_year", sa.Integer(), nullable=False),
        sa.Column("email_hash", sa.LargeBinary(), nullable=True),
        sa.Column("recovery_code_hash", sa.LargeBinary(), nullable=True),
        sa.Column("why_text", sa.LargeBinary(), nullable=True),
        sa.Column("lat", sa.LargeBinary(), nullable=True),
        sa.Column("lng", sa.LargeBinary(), nullable=True),
        sa.Column("city", sa.LargeBinary(), nullable=True),
        sa.Column("country_code", sa.LargeBinary(), nullable=True),
        sa.Column(
            "calc_method",
            sa.Enum(
                "MuslimWorldLeague",
                "Egyptian",
                "Karachi",
                "UmmAlQura",
                "Dubai",
                "MoonsightingCommittee",
                "NorthAmerica",
                "Kuwait",
                "Qatar",
                "Singapore",
                "Tehran",
                "Turkey",
                "Jafari",
                name="calcmethod",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "asr_method",
            sa.Enum("standard", "hanafi", name="asrmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("prayer_adjustments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("check_in_reminder_time", sa.Text(), nullable=True),
        sa.Column("hardest_hour_reminder_time", sa.LargeBinary(), nullable=True),
        sa.CheckConstraint(
            "(alias IS NULL) = (sex IS NULL) OR deleted_at IS NOT NULL", name=op.f("ck_users_onboarding")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email_hash", name=op.f("uq_users_email_hash")),
        sa.UniqueConstraint("recovery_code_hash", name=op.f("uq_users_recovery_code_hash")),
    )
    op.create_table(
        "bookmarks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_bookmarks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_bookmarks")),
    )
    op.create_index(op.f("ix_bookmarks_user_id_revision"), "bookmarks", ["user_id", "revision"], unique=False)
    op.create_table(
        "check_ins",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("tz", sa.Text(), nullable=False),
        sa.Column("mood", sa.Integer(), nullable=False),
        sa.Column("urge", sa.Integer(), nullable=False),
        sa.Column("triggers", sa.LargeBinary(), nullable=False),
        sa.Column("prayers_kept", sa.Integer(), nullable=False),
        sa.Column("prayers_excused", sa.Boolean(), nullable=False),
        sa.Column("journal", sa.LargeBinary(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("merged_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("mood BETWEEN 1 AND 5", name=op.f("ck_check_ins_mood")),
        sa.CheckConstraint("prayers_kept BETWEEN 0 AND 5", name=op.f("ck_check_ins_prayers_kept")),
        sa.CheckConstraint("urge BETWEEN 0 AND 10", name=op.f("ck_check_ins_urge")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_check_ins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_check_ins")),
        sa.UniqueConstraint("user_id", "local_date", name=op.f("uq_check_ins_user_id_local_date")),
    )
    op.create_index(op.f("ix_check_ins_user_id_revision"), "check_ins", ["user_id", "revision"], unique=False)
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("device_name", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_device_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_sessions")),
        sa.UniqueConstraint("device_token_hash", name=op.f("uq_device_sessions_device_token_hash")),
    )
    op.create_index(op.f("ix_device_sessions_user_id"), "device_sessions", ["user_id"], unique=False)
    op.create_table(
        "idempotency_keys",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_keys_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_table(
        "lesson_completions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_lesson_completions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_lesson_completions")),
    )
    op.create_table(
        "milestone_awards",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("streak_id", sa.Uuid(), nullable=False),
        sa.Column("days", sa.Integer(), nullable=False),
        sa.Column("earned_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_milestone_awards_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_milestone_awards")),
        sa.UniqueConstraint(
            "user_id", "streak_id", "days", name=op.f("uq_milestone_awards_user_id_streak_id_days")
        ),
    )
    op.create_index(
        op.f("ix_milestone_awards_user_id_revision"),
        "milestone_awards",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "plans",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("trigger", sa.LargeBinary(), nullable=False),
        sa.Column("action", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_plans_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_plans")),
    )
    op.create_index(op.f("ix_plans_user_id_revision"), "plans", ["user_id", "revision"], unique=False)
    op.create_table(
        "reminder_settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "id",
            sa.Enum("fajr", "dhuhr", "asr", "maghrib", "isha", name="prayer", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("offset_min", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("offset_min BETWEEN -30 AND 30", name=op.f("ck_reminder_settings_offset_min")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reminder_settings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_reminder_settings")),
    )
    op.create_table(
        "sos_sessions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("steps_completed", sa.Integer(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum("completed", "abandoned", name="sosoutcome", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("tz", sa.Text(), nullable=True),
        sa.Column("urge_eased", sa.Boolean(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sos_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_sos_sessions")),
    )
    op.create_index(
        op.f("ix_sos_sessions_user_id_revision"), "sos_sessions", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "streaks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end_note", sa.LargeBinary(), nullable=True),
        sa.Column("is_first", sa.Boolean(), nullable=False),
        sa.Column("has_final_awards", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("end_at >= start_at", name=op.f("ck_streaks_interval")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_streaks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_streaks")),
    )
    op.create_index(
        "uq_streaks_first", "streaks", ["user_id"], unique=True, postgresql_where=sa.text("is_first")
    )
    op.create_index(
        "ix_streaks_awards_pending", "streaks", ["user_id"], postgresql_where=sa.text("NOT has_final_awards")
    )
    op.create_index(op.f("ix_streaks_user_id_revision"), "streaks", ["user_id", "revision"], unique=False)
    op.create_index(op.f("ix_streaks_user_id_start_at"), "streaks", ["user_id", "start_at"], unique=False)
    op.create_index(
        "uq_streaks_open", "streaks", ["user_id"], unique=True, postgresql_where=sa.text("end_at IS NULL")
    )
    op.create_table(
        "tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tombstones_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "table_name", "id", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_user_id_revision"), "tombstones", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "tool_sessions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "tool",
            sa.Enum("box", "surf", "grounding", "distance", name="tool", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("intensity_before", sa.Integer(), nullable=True),
        sa.Column("intensity_after", sa.Integer(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tool_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_tool_sessions")),
    )
    op.create_index(
        op.f("ix_tool_sessions_user_id_revision"), "tool_sessions", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "socket_connections",
        sa.Column("sid", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["device_sessions.id"],
            name=op.f("fk_socket_connections_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("sid", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_session_id"), "socket_connections", ["session_id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("socket_connections")
    op.drop_table("tool_sessions")
    op.drop_table("tombstones")
    op.drop_table("streaks")
    op.drop_table("sos_sessions")
    op.drop_table("reminder_settings")
    op.drop_table("plans")
    op.drop_table("milestone_awards")
    op.drop_table("lesson_completions")
    op.drop_table("idempotency_keys")
    op.drop_table("device_sessions")
    op.drop_table("check_ins")
    op.drop_table("bookmarks")
    op.drop_table("users")
    op.drop_table("email_codes")
