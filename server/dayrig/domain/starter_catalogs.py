from enum import StrEnum, auto


class Trade(StrEnum):
    LAWN_CARE = auto()
    LOCKSMITH = auto()
    LANDSCAPING = auto()
    CARPET_CLEANING = auto()
    CLEANING = auto()
    AUTO_DETAILING = auto()
    HVAC = auto()
    TREE_CARE = auto()
    HANDYMAN = auto()
    PLUMBING = auto()


# Prices are in major units of a currency near the US dollar. Other currencies start at 0.
PRICED_CURRENCIES = {"USD", "CAD", "AUD", "NZD", "EUR", "GBP", "CHF", "SGD"}

STARTER_PRICES: dict[Trade, dict[str, int]] = {
    Trade.LAWN_CARE: {
        "Lawn mowing": 45,
        "Edging and trimming": 20,
        "Fertilizer treatment": 65,
        "Aeration": 120,
        "Leaf removal": 150,
    },
    Trade.LOCKSMITH: {
        "Call-out fee": 65,
        "House lockout": 95,
        "Car lockout": 85,
        "Rekey a lock": 30,
        "Deadbolt installation": 140,
    },
    Trade.LANDSCAPING: {
        "Labor, per hour": 65,
        "Mulch, per yard": 85,
        "Hedge trimming": 110,
        "Planting": 45,
        "Spring cleanup": 280,
    },
    Trade.CARPET_CLEANING: {"Carpet, per room": 50, "Stairs": 45, "Area rug": 70, "Sofa": 120, "Stain treatment": 30},
    Trade.CLEANING: {
        "Standard clean": 140,
        "Deep clean": 260,
        "Move-out clean": 340,
        "Inside oven": 35,
        "Inside windows": 60,
    },
    Trade.AUTO_DETAILING: {
        "Wash and wax": 90,
        "Interior detail": 150,
        "Full detail": 240,
        "Headlight restoration": 80,
        "Ceramic coating": 750,
    },
    Trade.HVAC: {
        "Diagnostic visit": 95,
        "Seasonal tune-up": 130,
        "Labor, per hour": 125,
        "Filter replacement": 35,
        "Thermostat installation": 210,
    },
    Trade.TREE_CARE: {
        "Tree pruning": 420,
        "Tree removal": 950,
        "Stump grinding": 180,
        "Debris hauling": 120,
        "Tree assessment": 90,
    },
    Trade.HANDYMAN: {
        "Labor, per hour": 75,
        "TV mounting": 120,
        "Drywall patch": 150,
        "Furniture assembly": 95,
        "Door repair": 130,
    },
    Trade.PLUMBING: {
        "Call-out fee": 85,
        "Labor, per hour": 120,
        "Drain clearing": 185,
        "Faucet replacement": 220,
        "Toilet repair": 160,
    },
}
