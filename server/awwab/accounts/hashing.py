import hmac

from flask import current_app


def hash_credential(credential: str) -> bytes:
    """The hash is keyed, so that a stolen database cannot confirm a guessed address or code."""
    return hmac.digest(current_app.config["EMAIL_HASH_KEY"].encode(), credential.encode(), "sha256")
