from typing import Literal

from alembic import context

from awwab.core.database import Base, db
from awwab.core.encryption import Encrypted


def render_item(item_type: str, item: object, _context: object) -> str | Literal[False]:
    """Renders an encrypted column as its storage type, so that migrations import no application code."""
    return "sa.LargeBinary()" if item_type == "type" and isinstance(item, Encrypted) else False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
