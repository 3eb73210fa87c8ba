"""The markers that the model writes in place of scripture and of crisis guidance."""

import re

SOURCE_MARKER = re.compile(r"\[\[source:([a-z0-9-]{1,80})\]\]")
CRISIS_MARKER = "[[crisis]]"
# Small models vary the brackets, spacing and case of a marker.
LENIENT_CRISIS_MARKER = re.compile(r"\[{1,2} ?crisis ?\]{1,2}", re.IGNORECASE)


def format_source_marker(source_id: str) -> str:
    return f"[[source:{source_id}]]"


def find_source_ids(text: str) -> list[str]:
    """Returns each cited id once, in order of first appearance."""
    return list(dict.fromkeys(SOURCE_MARKER.findall(text)))


def contains_crisis_marker(text: str) -> bool:
    return LENIENT_CRISIS_MARKER.search(text) is not None
