"""The fake gateway's card form, and the fake accounting service's controls for browser tests."""

from typing import Annotated, Literal, cast

from fastapi import APIRouter, Body
from fastapi.responses import HTMLResponse

from dayrig.domain.invoice_status import SyncFailure
from dayrig.providers.registry import Providers
from dayrig.schemas.business import HexColor
from dev.fakes.accounting_sync import FakeAccountingSync, FakeRealm
from dev.fakes.payment_gateway import FAKE_CARDS
from dev.message_viewer import dev_templates


def create_fake_service_router(providers: Providers) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)
    realms = cast(FakeAccountingSync, providers.accounting_sync).realms

    @router.get("/card-form")
    def show_card_form(
        color_scheme: Literal["light", "dark"], button_label: str, button_color: HexColor, button_text_color: HexColor
    ) -> HTMLResponse:
        html = dev_templates.get_template("card_form.html").render(
            color_scheme=color_scheme,
            button_label=button_label,
            button_color=button_color,
            button_text_color=button_text_color,
            cards=FAKE_CARDS,
        )
        return HTMLResponse(html)

    @router.get("/accounting/{realm_id}")
    def get_realm(realm_id: str) -> FakeRealm:
        return realms[realm_id]

    @router.put("/accounting/{realm_id}", status_code=204)
    def set_realm_failure(realm_id: str, failure: Annotated[SyncFailure | None, Body(embed=True)] = None) -> None:
        realms[realm_id].failure = failure

    return router
