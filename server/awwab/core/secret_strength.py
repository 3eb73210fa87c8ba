import re

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_CHARACTER_COUNT = 8
# Also matches the dev server's keys, which are public.
PLACEHOLDER = re.compile(r"change.?me|development|example|password|placeholder", re.IGNORECASE)
REPEATED_SEQUENCE = re.compile(r"(.+)\1+", re.DOTALL)


def validate_secret(secret: str) -> str:
    if (
        len(secret) < MIN_SECRET_LENGTH
        or len(set(secret)) < MIN_DISTINCT_CHARACTER_COUNT
        or PLACEHOLDER.search(secret)
        or REPEATED_SEQUENCE.fullmatch(secret)
    ):
        raise ValueError(f"the secret is guessable; expected at least {MIN_SECRET_LENGTH} random characters")
    return secret
