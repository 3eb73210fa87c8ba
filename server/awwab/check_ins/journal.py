from awwab.core.errors import UnprocessableError

MAX_JOURNAL_LENGTH = 2_000
MAX_MERGED_JOURNAL_LENGTH = 20_000
SEPARATOR = "\n\n"


def validate_journal_length(journal: str, max_length: int) -> None:
    if len(journal) > max_length:
        message = f"journal has {len(journal)} characters; the limit is {max_length}"
        raise UnprocessableError("journal_too_long", message, {"journal": [message]})


def get_journal_limit(*earlier_versions: str) -> int:
    """Only a merge exceeds MAX_JOURNAL_LENGTH, and its result must stay editable."""
    is_merged = any(len(journal) > MAX_JOURNAL_LENGTH for journal in earlier_versions)
    return MAX_MERGED_JOURNAL_LENGTH if is_merged else MAX_JOURNAL_LENGTH


def merge_journals(earlier: str, later: str) -> str:
    """Keeps both texts, without repeating one that an earlier merge already included."""
    if _contains_paragraphs(earlier, later):
        return earlier
    if _contains_paragraphs(later, earlier):
        return later
    merged = earlier + SEPARATOR + later
    validate_journal_length(merged, MAX_MERGED_JOURNAL_LENGTH)
    return merged


def _contains_paragraphs(journal: str, paragraphs: str) -> bool:
    return not paragraphs or SEPARATOR + paragraphs + SEPARATOR in SEPARATOR + journal + SEPARATOR
