import sys

from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from dayrig.logs import configure_logging
from dayrig.providers.registry import Providers, load_providers
from dayrig.settings import ProductionSettings, Settings


def initialize_process() -> tuple[Settings, Providers]:
    """Configure logging and load the production configuration, or exit with one line that names each error."""
    configure_logging()
    try:
        settings = ProductionSettings()
        return settings, load_providers(settings)
    except ValidationError as error:
        reason = "; ".join(f"{'.'.join(map(str, item['loc'])).upper()}: {item['msg']}" for item in error.errors())
    except ValueError as error:
        reason = str(error)
    print(f"Dayrig cannot start. {reason}", file=sys.stderr)
    # With any other exit code, `uvicorn --workers` restarts the process forever.
    raise SystemExit(STARTUP_FAILURE)
