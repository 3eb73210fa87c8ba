"""The filter for post text. Its implementation is a separate package because `accounts` applies it to aliases."""

from awwab.contact_details.detection import contains_contact_details, find_contact_kind

__all__ = ["contains_contact_details", "find_contact_kind"]
