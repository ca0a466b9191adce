import re

from anyascii import anyascii


def normalize_search_text(text: str) -> str:
    """Drop case, accents and punctuation. Stored text and queries both pass through here."""
    return re.sub(r"[^a-z0-9\s]", "", anyascii(text).lower())


def has_same_words(first_text: str, second_text: str) -> bool:
    return normalize_search_text(first_text).split() == normalize_search_text(second_text).split()


def is_same_name(first_name: str, second_name: str) -> bool:
    """Return whether one name has all the words of the other, as "Pat Walker" and "Pat" do."""
    first_words, second_words = (set(normalize_search_text(name).split()) for name in (first_name, second_name))
    return first_words <= second_words or second_words <= first_words
