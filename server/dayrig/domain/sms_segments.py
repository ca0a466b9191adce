from math import ceil

# The GSM 03.38 alphabet. An extension character takes two septets, and any other character forces UTF-16.
GSM_BASIC_CHARACTERS = frozenset(
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
)
GSM_EXTENSION_CHARACTERS = frozenset("\f^{}\\[~]|€")


def count_sms_segments(text: str) -> int:
    if set(text) <= GSM_BASIC_CHARACTERS | GSM_EXTENSION_CHARACTERS:
        unit_count = len(text) + sum(character in GSM_EXTENSION_CHARACTERS for character in text)
        single_capacity, multipart_capacity = 160, 153
    else:
        unit_count = len(text.encode("utf-16-be")) // 2
        single_capacity, multipart_capacity = 70, 67
    return 1 if unit_count <= single_capacity else ceil(unit_count / multipart_capacity)
