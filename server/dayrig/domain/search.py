import re

from anyascii import anyascii


def normalize_search_text(text: str) -> str:
    """Drop case, accents and punctuation. Stored text and queries both pass through here."""
    return re.sub(r"[^a-z0-9\s]", "", anyascii(text).lower())


def has_same_words(first_text: str, second_text: str) -> bool:
    return normalize_search_text(first_text).split() == normalize_search_text(second_text).split()


def is_same_name(name: str, other_name: str) -> bool:
    """Return whether one name has all the words of the other, as "Pat Walker" and "Pat" do. "?" matches none."""
    words, other_words = (set(normalize_search_text(text).split()) for text in (name, other_name))
    return bool(words and other_words) and (words <= other_words or other_words <= words)
