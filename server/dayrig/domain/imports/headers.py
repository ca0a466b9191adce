"""What the words of a header say about its column."""

import re
from enum import StrEnum, auto
from functools import lru_cache

from anyascii import anyascii

MAX_HEADER_LENGTH = 60


class ImportField(StrEnum):
    IGNORE = auto()
    NAME = auto()
    FIRST_NAME = auto()
    MIDDLE_NAME = auto()
    LAST_NAME = auto()
    COMPANY = auto()
    CONTACT_NAME = auto()
    MOBILE_PHONE = auto()
    PHONE = auto()
    EMAIL = auto()
    ADDRESS = auto()
    ADDRESS_LINE_2 = auto()
    CITY = auto()
    REGION = auto()
    POSTAL_CODE = auto()
    COUNTRY = auto()
    ACCESS_NOTES = auto()
    NOTES = auto()
    MESSAGES_OPTED_OUT = auto()
    DESCRIPTION = auto()
    PRICE = auto()
    TAXABLE = auto()
    TAX_EXEMPT = auto()
    ACTIVE = auto()
    ARCHIVED = auto()


# Each pattern matches whole words of a normalized header. The first match wins, so "E-mail address" is no address.
HeaderPatterns = dict[ImportField, str]

STATUS_PATTERNS: HeaderPatterns = {ImportField.ARCHIVED: "archived|inactive|deleted", ImportField.ACTIVE: "active"}

CUSTOMER_PATTERNS: HeaderPatterns = {
    ImportField.IGNORE: (
        "label|type|fax|pager|id|uuid|date|created|updated|modified|since|balance|phonetic|yomi|nickname|title|web"
        "|website|url|source|tax|vat|ip|rep|by|technician|spouse|assistant|department|ext|extension|rating"
        "|(property|site|location|job|file|user) name|(customer|client|account) (no|number|code|ref|status|group)"
    ),
    **STATUS_PATTERNS,
    ImportField.MESSAGES_OPTED_OUT: "opt(ed)? out|unsubscribed|do not (contact|text|e ?mail)",
    ImportField.EMAIL: r"e ?mail\w*|^mail$|correo|courriel",
    ImportField.MOBILE_PHONE: r"mob|mobil\w*|cell\w*|sms|whats ?app|handy|movil|celular|portable",
    ImportField.PHONE: r"\w*phone\w*|tel|telefon\w*|ph|landline|(contact|home|work|office) (no|number)",
    ImportField.ACCESS_NOTES: "access|(gate|door|alarm|entry|key) code|lockbox|directions",
    ImportField.NOTES: r"notes?|comments?|memo|remarks?|description|details|instructions|notas|notiz\w*",
    ImportField.POSTAL_CODE: r"zip\w*|post(al)? ?code|postal$|plz|cp",
    ImportField.CITY: "city|town|suburb|locality|ort|stadt|ville|ciudad",
    ImportField.COUNTRY: "country|land|pays|pais",
    ImportField.REGION: "state|province|region|county|prov|^st$",
    ImportField.ADDRESS_LINE_2: "(street|address|addr|line) [2-5]$|extended|apt|apartment|suite|unit|po box",
    ImportField.ADDRESS: r"addr\w*|street|property|location|site|premises|adresse|anschrift|strasse|direccion",
    ImportField.FIRST_NAME: "(first|given|fore|f) ?name|^first$|vorname|prenom",
    ImportField.MIDDLE_NAME: "middle|additional name",
    ImportField.LAST_NAME: "(last|family|sur|l) ?name|^last$|nachname|apellidos?",
    ImportField.COMPANY: "company|organi[sz]ation|business|firma?|empresa|societe",
    ImportField.CONTACT_NAME: "contact|attention|attn",
    ImportField.NAME: r"\w*name|customer|client|account|(home)?owner|tenant|resident|kunde|nom|nombre|cliente",
}

CATALOG_PATTERNS: HeaderPatterns = {
    ImportField.IGNORE: (
        "id|sku|code|number|type|category|account|purchase|wholesale|supplier|vendor|markup|margin|quantity|qty"
        "|duration|date|cost price|(tax|vat|gst) (rate|amount|name)"
    ),
    **STATUS_PATTERNS,
    ImportField.PRICE: r"\w*price|rate|amount|fee|charge|sell|retail|\w*preis|prix|precio",
    ImportField.TAX_EXEMPT: "exempt|non ?taxable|tax free|no tax",
    ImportField.TAXABLE: "tax(able|ed)?|vat|gst|hst",
    ImportField.DESCRIPTION: "desc(ription)?|details|beschreibung",
    ImportField.NAME: r"\w*name|items?|products?|services?|title|task|work|part|material|artikel|nom|nombre",
}


@lru_cache(maxsize=1024)
def normalize_header(header: str) -> str:
    """Return lowercase ASCII words: `billingStreet2` becomes `billing street 2`."""
    return " ".join(re.findall(r"[A-Z]?[a-z]+|[A-Z]+(?![a-z])|\d+", anyascii(header))).lower()


def match_header(header: str, patterns: HeaderPatterns) -> ImportField | None:
    if not 0 < len(header) <= MAX_HEADER_LENGTH:
        return None
    words = normalize_header(header)
    return next((field for field, pattern in patterns.items() if re.search(rf"\b({pattern})\b", words)), None)
