from collections.abc import Collection
from contextlib import suppress
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Response
from pydantic import ValidationError
from sqlalchemy.orm import Session

from dayrig.domain.errors.documents import EstimateNotOpenError, StaleVersionError
from dayrig.routes.dependencies import ClientIp, DatabaseSession
from dayrig.routes.pages import PublicToken, list_invalid_fields, redirect_to_page, render_page
from dayrig.schemas.estimate import ApprovalForm, WebApprovalInput
from dayrig.schemas.fields import LongText
from dayrig.services.estimates import answers
from dayrig.services.estimates.queries import get_public_estimate

router = APIRouter()


def render_estimate_page(
    session: Session, token: str, form: ApprovalForm, errors: Collection[str] = (), status_code: int = HTTPStatus.OK
) -> Response:
    estimate = get_public_estimate(session, token)
    return render_page(
        "pages/estimate.html",
        business=estimate.business,
        status_code=status_code,
        document=estimate,
        form=form,
        errors=errors,
    )


@router.get("/e/{token}")
def show_estimate(session: DatabaseSession, token: PublicToken) -> Response:
    return render_estimate_page(session, token, ApprovalForm())


@router.post("/e/{token}/viewed", status_code=204)
def mark_viewed(session: DatabaseSession, token: PublicToken) -> None:
    answers.mark_viewed(session, token)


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
