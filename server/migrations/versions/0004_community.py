"""Posts, partnerships, moderation and notifications."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocks")),
        sa.UniqueConstraint("blocker_id", "blocked_id", name=op.f("uq_blocks_blocker_id_blocked_id")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"])
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_user_id"), "notifications", ["user_id"])
    op.create_table(
        "partnerships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_a_id", sa.Uuid(), nullable=False),
        sa.Column("user_b_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "active", "ended", name="partnershipstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("matched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'pending') = (user_b_id IS NULL)", name=op.f("ck_partnerships_pending_has_one_user")
        ),
        sa.CheckConstraint("user_a_id <> user_b_id", name=op.f("ck_partnerships_distinct_users")),
        sa.ForeignKeyConstraint(
            ["user_a_id"], ["users.id"], name=op.f("fk_partnerships_user_a_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_b_id"], ["users.id"], name=op.f("fk_partnerships_user_b_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_partnerships")),
    )
    op.create_index(
        "ix_partnerships_pending",
        "partnerships",
        ["created_at"],
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("ix_partnerships_user_a_id"), "partnerships", ["user_a_id"])
    op.create_index(op.f("ix_partnerships_user_b_id"), "partnerships", ["user_b_id"])
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "author_sex", sa.Enum("man", "woman", name="sex", native_enum=False, length=32), nullable=False
        ),
        sa.Column("is_same_sex_only", sa.Boolean(), nullable=False),
        sa.Column("is_author_banned", sa.Boolean(), nullable=False),
        sa.Column("day_bucket", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_posts_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    op.create_index(
        "ix_posts_feed",
        "posts",
        ["day_bucket", "created_at", "id"],
        postgresql_where=sa.text("NOT hidden AND NOT is_author_banned AND deleted_at IS NULL"),
    )
    op.create_index(op.f("ix_posts_user_id_created_at"), "posts", ["user_id", "created_at"])
    op.create_table(
        "encouragements",
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partnership_id", sa.Uuid(), nullable=False),
        sa.Column(
            "preset_key",
            sa.Enum(
                "made_dua",
                "keep_going",
                "with_you",
                "well_done",
                "begin_again",
                "thank_you",
                "support_request",
                name="encouragementpreset",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_id"], ["users.id"], name=op.f("fk_encouragements_from_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["partnership_id"],
            ["partnerships.id"],
            name=op.f("fk_encouragements_partnership_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("from_id", "id", name=op.f("pk_encouragements")),
    )
    op.create_index(op.f("ix_encouragements_partnership_id_at"), "encouragements", ["partnership_id", "at"])
    op.create_table(
        "open_partnerships",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("partnership_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["partnership_id"],
            ["partnerships.id"],
            name=op.f("fk_open_partnerships_partnership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_open_partnerships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_open_partnerships")),
    )
    op.create_index(op.f("ix_open_partnerships_partnership_id"), "open_partnerships", ["partnership_id"])
    op.create_table(
        "reactions",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("dua", "with_you", name="reactionkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_reactions_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reactions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_reactions")),
    )
    op.create_index(op.f("ix_reactions_user_id"), "reactions", ["user_id"])
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("is_automatic", sa.Boolean(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("post", "user", name="reporttargettype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("reported_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "explicit",
                "harassment",
                "self_harm",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("open", "actioned", "dismissed", name="reportstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(target_type = 'post') = (post_id IS NOT NULL)", name=op.f("ck_reports_target")),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_reports_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reported_user_id"], ["users.id"], name=op.f("fk_reports_reported_user_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("reporter_id", "post_id", name=op.f("uq_reports_reporter_id_post_id")),
        sa.UniqueConstraint(
            "reporter_id", "reported_user_id", name=op.f("uq_reports_reporter_id_reported_user_id")
        ),
    )
    op.create_index("ix_reports_open", "reports", ["created_at"], postgresql_where=sa.text("status = 'open'"))
    op.create_index(op.f("ix_reports_post_id"), "reports", ["post_id"])
    op.create_index(op.f("ix_reports_reported_user_id"), "reports", ["reported_user_id"])
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "hide",
                "dismiss",
                "ban",
                "lift_ban",
                name="moderationactiontype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.Column("target_user_id", sa.Uuid(), nullable=True),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["moderator_id"],
            ["users.id"],
            name=op.f("fk_moderation_actions_moderator_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["report_id"], ["reports.id"], name=op.f("fk_moderation_actions_report_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["target_user_id"],
            ["users.id"],
            name=op.f("fk_moderation_actions_target_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(op.f("ix_moderation_actions_created_at_id"), "moderation_actions", ["created_at", "id"])
    op.create_index(op.f("ix_moderation_actions_moderator_id"), "moderation_actions", ["moderator_id"])
    op.create_index(op.f("ix_moderation_actions_target_user_id"), "moderation_actions", ["target_user_id"])


def downgrade() -> None:
    op.drop_index(op.f("ix_moderation_actions_target_user_id"), table_name="moderation_actions")
    op.drop_index(op.f("ix_moderation_actions_moderator_id"), table_name="moderation_actions")
    op.drop_index(op.f("ix_moderation_actions_created_at_id"), table_name="moderation_actions")
    op.drop_table("moderation_actions")
    op.drop_index(op.f("ix_reports_reported_user_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_post_id"), table_name="reports")
    op.drop_index("ix_reports_open", table_name="reports", postgresql_where=sa.text("status = 'open'"))
    op.drop_table("reports")
    op.drop_index(op.f("ix_reactions_user_id"), table_name="reactions")
    op.drop_table("reactions")
    op.drop_index(op.f("ix_open_partnerships_partnership_id"), table_name="open_partnerships")
    op.drop_table("open_partnerships")
    op.drop_index(op.f("ix_encouragements_partnership_id_at"), table_name="encouragements")
    op.drop_table("encouragements")
    op.drop_index(op.f("ix_posts_user_id_created_at"), table_name="posts")
    op.drop_index(
        "ix_posts_feed",
        table_name="posts",
        postgresql_where=sa.text("NOT hidden AND NOT is_author_banned AND deleted_at IS NULL"),
    )
    op.drop_table("posts")
    op.drop_index(op.f("ix_partnerships_user_b_id"), table_name="partnerships")
    op.drop_index(op.f("ix_partnerships_user_a_id"), table_name="partnerships")
    op.drop_index(
        "ix_partnerships_pending", table_name="partnerships", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_table("partnerships")
    op.drop_index(op.f("ix_notifications_user_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
