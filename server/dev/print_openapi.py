import json

from dayrig.app import create_app
from dev.configuration import create_dev_settings
from dev.fakes.registry import create_fake_providers

settings = create_dev_settings()
print(json.dumps(create_app(settings, create_fake_providers(settings)).openapi(), indent=2))
