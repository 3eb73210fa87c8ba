"""Finds links, phone numbers, email addresses and usernames in text that other users can read."""

from enum import StrEnum

from awwab.contact_details.emails import contains_email_address
from awwab.contact_details.handles import contains_handle
from awwab.contact_details.links import contains_link
from awwab.contact_details.normalization import normalize_text
from awwab.contact_details.phone_numbers import contains_phone_number


class ContactKind(StrEnum):
    EMAIL = "email"
    LINK = "link"
    PHONE_NUMBER = "phone_number"
    HANDLE = "handle"


# An email address also matches the link detector, so it is tested first.
_DETECTORS = {
    ContactKind.EMAIL: contains_email_address,
    ContactKind.LINK: contains_link,
    ContactKind.PHONE_NUMBER: contains_phone_number,
    ContactKind.HANDLE: contains_handle,
}


def find_contact_kind(text: str) -> ContactKind | None:
    normalized_text = normalize_text(text)
    return next((kind for kind, detector in _DETECTORS.items() if detector(normalized_text)), None)


def contains_contact_details(text: str) -> bool:
    return find_contact_kind(text) is not None
