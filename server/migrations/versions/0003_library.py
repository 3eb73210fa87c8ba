"""Library sources."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "sources",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("quran", "hadith", "dua", name="sourcekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("collection", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("arabic", sa.Text(), nullable=False),
        sa.Column("transliteration", sa.Text(), nullable=True),
        sa.Column("translation", sa.Text(), nullable=False),
        sa.Column("translation_credit", sa.Text(), nullable=False),
        sa.Column("ref", sa.Text(), nullable=False),
        sa.Column("short_ref", sa.Text(), nullable=False),
        sa.Column("speaker", sa.Text(), nullable=True),
        sa.Column("narrator", sa.Text(), nullable=True),
        sa.Column("grading", sa.Text(), nullable=True),
        sa.Column(
            "madhhab",
            sa.Enum("both", "sunni", "shia", name="sourcemadhhab", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("topics", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "audience", sa.Enum("man", "woman", name="sex", native_enum=False, length=32), nullable=True
        ),
        sa.Column("is_excerpt", sa.Boolean(), nullable=False),
        sa.Column("is_cautionary", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sources")),
    )


def downgrade() -> None:
    op.drop_table("sources")
