from awwab.companion.quotation_guard.sanitization import find_removed_passages, sanitize_reply

__all__ = ["find_removed_passages", "sanitize_reply"]
