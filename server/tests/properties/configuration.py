import os

from hypothesis import HealthCheck, Phase, settings

# A request changes the database, so replaying it to shrink a failure would not be repeatable.
PROPERTY_SETTINGS = settings(
    max_examples=int(os.environ.get("PROPERTY_EXAMPLE_COUNT", "12")),
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
