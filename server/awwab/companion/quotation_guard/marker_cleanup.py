import re

from awwab.companion.markers import LENIENT_CRISIS_MARKER, format_source_marker

# Also matches what small models write instead of a marker: one bracket, spaces, or no closing brackets.
MARKER_CANDIDATE = re.compile(
    r"(?P<space> ?)(?:\[\[(?P<double>[^\[\]\n]{0,400})\]\]?"
    r"|[\[({]{1,2}(?P<single> ?sources? ?: ?[\w:, -]{0,100})[\])}]{1,2}"
    rf"|{LENIENT_CRISIS_MARKER.pattern}"
    r"|\[\[ ?sources?(?: ?: ?[\w:-]{0,100})?(?![\w:\[-]))",
    re.IGNORECASE,
)
MARKER_LABEL = re.compile(r"sources? ?:")


def remove_unknown_markers(text: str, allowed_source_ids: set[str]) -> str:
    """Rewrites each marker of an allowed source in canonical form and deletes every other marker."""

    def rewrite_marker(match: re.Match[str]) -> str:
        content = MARKER_LABEL.sub("", (match["double"] or match["single"] or "").lower())
        source_ids = [part.strip() for part in content.split(",") if part.strip() in allowed_source_ids]
        return match["space"] + " ".join(map(format_source_marker, source_ids)) if source_ids else ""

    # Deleting a nested marker can join the text around it into a new one.
    while (rewritten_text := MARKER_CANDIDATE.sub(rewrite_marker, text)) != text:
        text = rewritten_text
    return text
