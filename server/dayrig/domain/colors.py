DEFAULT_BRAND_COLOR = "#0F2A42"


def calculate_luminance(hex_color: str) -> float:
    """Return the WCAG 2 relative luminance of a `#RRGGBB` color."""
    red, green, blue = (
        channel / 12.92 if channel <= 0.04045 else ((channel + 0.055) / 1.055) ** 2.4
        for channel in (byte / 255 for byte in bytes.fromhex(hex_color[1:]))
    )
    return float(0.2126 * red + 0.7152 * green + 0.0722 * blue)


def choose_text_color(background_color: str) -> str:
    """Return white where it reaches a contrast ratio of 4.5. Black reaches it on every other color."""
    white_contrast = 1.05 / (calculate_luminance(background_color) + 0.05)
    return "#FFFFFF" if white_contrast >= 4.5 else "#000000"
