"""API clients for the demo data and the tests."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

import httpx2
from fastapi import FastAPI
from fastapi.testclient import TestClient

from dayrig.domain.permissions import Role
from dayrig.models.business import Business
from dayrig.models.user import User
from dayrig.services.businesses.setup import add_member

JsonObject = dict[str, Any]


@contextmanager
def serve_in_process(app: FastAPI) -> Iterator[FastAPI]:
    """Run the lifespan of `app` on one event loop, which every `ApiClient` shares. A nested call reuses that loop."""
    if hasattr(app.state, "lifespan_client"):
        yield app
        return
    with TestClient(app) as app.state.lifespan_client:
        try:
            yield app
        finally:
            del app.state.lifespan_client


class JsonClient(httpx2.Client):
    """The `*_json` methods raise on an error status."""

    def request_json(self, method: str, path: str, body: JsonObject | None = None) -> JsonObject:
        response = self.request(method, path, json=body)
        if response.is_error:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        content: JsonObject = response.json() if response.content else {}
        return content

    def get_json(self, path: str) -> JsonObject:
        return self.request_json("GET", path)

    def post_json(self, path: str, **body: object) -> JsonObject:
        return self.request_json("POST", path, body)

    def put_json(self, path: str, **body: object) -> JsonObject:
        return self.request_json("PUT", path, body)

    def patch_json(self, path: str, **body: object) -> JsonObject:
        return self.request_json("PATCH", path, body)

    def get_token(self) -> str:
        return self.headers["Authorization"].removeprefix("Bearer ")

    def set_token(self, token: str) -> None:
        self.headers["Authorization"] = f"Bearer {token}"

    def get_member_id(self) -> str:
        return str(self.get_json("/me")["member"]["id"])


class ApiClient(TestClient, JsonClient):
    """Calls `app` in this process, inside `serve_in_process`. Relative paths start at `/api/v1`."""

    def __init__(self, app: FastAPI) -> None:
        super().__init__(app, base_url="http://testserver/api/v1")
        self.api_app = app
        self.portal = app.state.lifespan_client.portal
        self.app_state.update(app.state.lifespan_client.app_state)


def sign_in(app: FastAPI, email: str, password: str) -> ApiClient:
    client = ApiClient(app)
    client.set_token(client.post_json("/auth/sign-in", email=email, password=password)["token"])
    return client


def sign_up(app: FastAPI, email: str, password: str, name: str) -> ApiClient:
    client = ApiClient(app)
    client.set_token(client.post_json("/auth/sign-up", email=email, password=password, name=name)["token"])
    return client


def add_staff_member(admin_client: ApiClient, staff_client: ApiClient, role: Role) -> ApiClient:
    """Make the user of `staff_client` a member of the admin's business, without an invitation."""
    business_id = UUID(admin_client.get_json("/me")["business"]["id"])
    user_id = UUID(staff_client.get_json("/me")["user"]["id"])
    with admin_client.api_app.state.session_factory.begin() as session:
        add_member(session, session.get_one(Business, business_id), session.get_one(User, user_id), role)
    return staff_client
