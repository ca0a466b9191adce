"""Production entry point of the API: `uvicorn dayrig.main:app`."""

import gc

from dayrig.app import create_app
from dayrig.routes.request_log import RequestLogMiddleware
from dayrig.routes.response_headers import ResponseHeadersMiddleware
from dayrig.startup import initialize_process

HSTS_HEADERS = {"Strict-Transport-Security": "max-age=31536000"}

settings, providers = initialize_process()
# Middleware added with `add_middleware` does not see the 500 response of an unhandled exception.
app = RequestLogMiddleware(ResponseHeadersMiddleware(create_app(settings, providers), HSTS_HEADERS))

# Imported code and the route table are never garbage, so collections need not traverse them.
gc.freeze()
