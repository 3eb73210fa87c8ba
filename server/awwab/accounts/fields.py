"""Credentials as people type or paste them."""

import unicodedata
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from awwab.core.fields import Text, TrimmedText

LOOKALIKE_DIGITS = str.maketrans("OIL", "011")


def _normalize_email(text: str) -> str:
    # Text pasted from a right-to-left message carries invisible direction marks.
    visible_text = "".join(character for character in text if unicodedata.category(character) != "Cf")
    try:
        address = validate_email(
            visible_text.strip(), check_deliverability=False, allow_smtputf8=False, test_environment=True
        )
    except EmailNotValidError:
        # The library's message quotes parts of the address.
        raise ValueError("expected an email address, such as name@example.com") from None
    return (address.ascii_email or address.normalized).lower()


def normalize_code(text: str) -> str:
    """Drops separators, and converts digits of any script and letters that resemble digits."""
    characters = (str(unicodedata.digit(character, character)) for character in text if character.isalnum())
    return "".join(characters).upper().translate(LOOKALIKE_DIGITS)


BirthYear = Annotated[int, Field(strict=True, ge=1900, le=9999)]
DeviceName = Annotated[TrimmedText, Field(max_length=100)]
EmailAddress = Annotated[Text, Field(max_length=320), AfterValidator(_normalize_email)]
Code = Annotated[Text, Field(max_length=100), AfterValidator(normalize_code)]
