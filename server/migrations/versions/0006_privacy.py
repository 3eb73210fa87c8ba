"""Credential hashes of purged accounts."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "purged_credentials",
        sa.Column("credential_hash", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("credential_hash", name=op.f("pk_purged_credentials")),
    )


def downgrade() -> None:
    op.drop_table("purged_credentials")
