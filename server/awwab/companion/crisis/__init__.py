from awwab.companion.crisis.detection import detect_crisis

__all__ = ["detect_crisis"]
