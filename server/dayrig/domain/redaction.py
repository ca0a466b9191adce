import re
from collections.abc import Iterable

REDACTION_MARKER = "[erased]"


def redact_terms(text: str, terms: Iterable[str]) -> str:
    """Replace each whole-word occurrence of `terms` in `text`, in any letter case."""
    alternatives = "|".join(map(re.escape, sorted(terms, key=len, reverse=True)))
    return re.sub(rf"(?<!\w)(?:{alternatives})(?!\w)", REDACTION_MARKER, text, flags=re.IGNORECASE)
