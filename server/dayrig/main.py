"""Production entry point of the API: `uvicorn dayrig.main:app`."""

import gc

from dayrig.app import create_app
from dayrig.routes.request_log import RequestLogMiddleware
from dayrig.routes.response_headers import ResponseHeadersMiddleware
from dayrig.startup import initialize_process

HSTS_HEADERS = {"Strict-Transport-Security": "max-age=31536000"}

settings, providers = initialize_process()
api_app = create_app(settings, providers)
# Middleware added with `add_middleware` does not see the 500 response of an unhandled exception.
app = RequestLogMiddleware(ResponseHeadersMiddleware(api_app, HSTS_HEADERS), api_app.routes)

# Imported code and the route table are never garbage, so collections need not traverse them.
gc.freeze()
