"""The filter for post text. It is implemented in a lower package, because aliases use it too."""

from awwab.contact_details.detection import contains_contact_details, find_contact_kind

__all__ = ["contains_contact_details", "find_contact_kind"]
