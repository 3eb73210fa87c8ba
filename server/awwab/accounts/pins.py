"""The app hashes the PIN, so that neither its outbox nor its secure store holds the digits."""

import hashlib
import hmac
from typing import Annotated

from pydantic import Field

PinHash = Annotated[
    str,
    Field(
        pattern=r"^[0-9a-f-]{16,64}:[0-9a-f]{64}$",
        description="The salt, a colon, and the hexadecimal SHA-256 of the salt followed by the PIN.",
    ),
]


def matches_pin_hash(pin: str, pin_hash: str) -> bool:
    salt, digest = pin_hash.split(":")
    return hmac.compare_digest(hashlib.sha256((salt + pin).encode()).hexdigest(), digest)
