from collections.abc import Collection
from contextlib import suppress
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Query, Response
from pydantic import ValidationError
from sqlalchemy.orm import Session

from dayrig.domain.errors.documents import EstimateNotOpenError, StaleVersionError
from dayrig.domain.estimate_status import UNANSWERED_STATUSES
from dayrig.routes.dependencies import ClientIp, DatabaseSession
from dayrig.routes.pages import PublicToken, list_invalid_fields, redirect_to_page, render_page
from dayrig.routes.pay_pages import charge_and_redirect, render_pay_page
from dayrig.schemas.estimate import ApprovalForm, SelectionInput, WebApprovalInput
from dayrig.schemas.fields import LongText
from dayrig.schemas.payment import PayPageQuery, WebChargeForm
from dayrig.services.estimates import answers
from dayrig.services.estimates.deposits import find_deposit
from dayrig.services.estimates.options import build_quote, quote_selection
from dayrig.services.estimates.queries import get_public_estimate
from dayrig.services.payments.pay_panel import build_deposit_panel
from dayrig.services.payments.web_charges import pay_deposit_on_web

router = APIRouter()


def render_estimate_page(
    session: Session,
    token: str,
    form: ApprovalForm,
    errors: Collection[str] = (),
    status_code: int = HTTPStatus.OK,
    query: PayPageQuery | None = None,
) -> Response:
    query = query or PayPageQuery()
    estimate = get_public_estimate(session, token)
    deposit = find_deposit(session, estimate)
    is_open = estimate.current_status in UNANSWERED_STATUSES
    return render_pay_page(
        "pages/estimate.html",
        estimate,
        build_deposit_panel(session, estimate, deposit, query.attempt),
        query,
        status_code,
        quote=build_quote(estimate, form.selected_line_indexes) if is_open else None,
        deposit=deposit,
        form=form,
        errors=errors,
    )


@router.get("/e/{token}")
def show_estimate(session: DatabaseSession, token: PublicToken, query: Annotated[PayPageQuery, Query()]) -> Response:
    return render_estimate_page(session, token, ApprovalForm(), query=query)


@router.get("/e/{token}/quote")
def show_quote(session: DatabaseSession, token: PublicToken, selection: Annotated[SelectionInput, Query()]) -> Response:
    estimate = get_public_estimate(session, token)
    quote = quote_selection(estimate, selection)
    return render_page("documents/quote.html", business=estimate.business, document=estimate, quote=quote)


@router.post("/e/{token}/viewed", status_code=204)
def mark_estimate_viewed(session: DatabaseSession, token: PublicToken) -> None:
    answers.mark_estimate_viewed(session, token)


@router.post("/e/{token}/approve")
def approve_estimate(
    session: DatabaseSession, token: PublicToken, form: Annotated[ApprovalForm, Form()], ip: ClientIp
) -> Response:
    try:
        answers.approve_on_web(session, token, WebApprovalInput.model_validate(form.model_dump()), ip)
    except ValidationError as error:
        return render_estimate_page(session, token, form, list_invalid_fields(error), HTTPStatus.UNPROCESSABLE_ENTITY)
    except StaleVersionError:
        # The drawn signature covered the previous figures, so only the name is kept.
        form = ApprovalForm(signer_name=form.signer_name)
        return render_estimate_page(session, token, form, {"version"}, HTTPStatus.CONFLICT)
    except EstimateNotOpenError:
        return render_estimate_page(session, token, form, status_code=HTTPStatus.CONFLICT)
    return redirect_to_page(f"/e/{token}")


@router.post("/e/{token}/decline")
def decline_estimate(
    session: DatabaseSession, token: PublicToken, reason: Annotated[LongText, Form()] = ""
) -> Response:
    # The page that follows shows the status of an estimate that is already answered or expired.
    with suppress(EstimateNotOpenError):
        answers.decline_estimate(session, token, reason)
    return redirect_to_page(f"/e/{token}")


@router.post("/e/{token}/pay")
def pay_deposit(session: DatabaseSession, token: PublicToken, form: Annotated[WebChargeForm, Form()]) -> Response:
    return charge_and_redirect(session, f"/e/{token}", lambda: pay_deposit_on_web(session, token, form))
