import re

from anyascii import anyascii


def normalize_search_text(text: str) -> str:
    """Drop case, accents and punctuation. Stored text and queries both pass through here."""
    return re.sub(r"[^a-z0-9\s]", "", anyascii(text).lower())
