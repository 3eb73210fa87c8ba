from uuid import UUID

from awwab.billing.ownership import Claim
from awwab.billing.purchases import apply_state
from awwab.billing.receipt_verifier import Store
from dev.fake_receipt_verifier import FakeReceiptVerifier


def grant_premium(user_id: UUID, kind: str = "active") -> None:
    """Commits a yearly subscription for demo data and tests. `kind` is "trial", "active" or "expired"."""
    state = FakeReceiptVerifier().verify_receipt(Store.APP_STORE, f"dev:{kind}:yearly-{user_id}")
    apply_state(state, Claim(user_id))
