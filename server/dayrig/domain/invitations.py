import re
import secrets
from enum import StrEnum, auto
from textwrap import wrap

from dayrig.domain.tokens import hash_token

# Crockford's base 32 leaves out the letters that look like digits. Twelve characters hold 60 bits.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 12
LOOKALIKE_DIGITS = str.maketrans("OIL", "011")


class InvitationStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    FAILED = auto()
    # Derived from `expires_at` and never stored.
    EXPIRED = auto()


def normalize_invitation_code(text: str) -> str:
    """Return the `XXXX-XXXX-XXXX` form of `text`, whatever its case, spaces and dashes."""
    characters = re.sub(r"[^0-9A-Z]", "", text.upper()).translate(LOOKALIKE_DIGITS)
    return "-".join(wrap(characters, 4))


def generate_invitation_code() -> str:
    return normalize_invitation_code("".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH)))


def hash_invitation_code(text: str) -> str:
    return hash_token(normalize_invitation_code(text))
