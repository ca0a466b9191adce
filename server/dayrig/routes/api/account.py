"""Routes for a signed-in user who may not have a business yet."""

from fastapi import APIRouter, Depends

from dayrig.routes.dependencies import CurrentIdentity, DatabaseSession, get_identity
from dayrig.schemas.account import Account
from dayrig.schemas.business import BusinessDetail, BusinessSetupInput
from dayrig.schemas.setup_options import SetupOptions
from dayrig.services.accounts.profile import describe_account
from dayrig.services.businesses import setup, setup_options
from dayrig.services.businesses.profile import describe_business

router = APIRouter(tags=["account"], dependencies=[Depends(get_identity)])


@router.get("/me")
def get_account(session: DatabaseSession, identity: CurrentIdentity) -> Account:
    return describe_account(session, identity)


@router.get("/setup-options")
def get_setup_options() -> SetupOptions:
    return setup_options.get_setup_options()


@router.post("/business", status_code=201)
def create_business(session: DatabaseSession, identity: CurrentIdentity, body: BusinessSetupInput) -> BusinessDetail:
    return describe_business(session, setup.create_business(session, identity.auth_session.user, body))
