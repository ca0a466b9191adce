"""The development server on a temporary database, for the app's tests. `--empty` leaves out the demo business."""

import sys

from dev.configuration import create_dev_settings
from dev.databases import create_temporary_database
from dev.demo.seed import seed_demo_business
from dev.server import create_dev_app, run_dev_server

with create_temporary_database("e2e") as database_url:
    app = create_dev_app(create_dev_settings(database_url))
    if "--empty" not in sys.argv:
        seed_demo_business(app)
    run_dev_server(app)
