"""The hash of the app lock's PIN."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("users", sa.Column("pin_hash", sa.LargeBinary(), nullable=True))


def downgrade() -> None:
    op.drop_column("users", "pin_hash")
