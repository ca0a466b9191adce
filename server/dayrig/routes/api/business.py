from fastapi import UploadFile

from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentMember, DatabaseSession, open_upload
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.business import BusinessDetail, BusinessProfileInput, DocumentNumbers, DocumentNumbersInput
from dayrig.services.businesses import document_numbers, logo
from dayrig.services.businesses.profile import describe_business, update_profile

router = create_member_router("business", Permission.MANAGE_SETTINGS)


@router.put("/business")
def update_business(session: DatabaseSession, member: CurrentMember, body: BusinessProfileInput) -> BusinessDetail:
    return describe_business(session, update_profile(session, member.business, body))


@router.put("/business/logo")
def replace_logo(session: DatabaseSession, member: CurrentMember, file: UploadFile) -> BusinessDetail:
    return describe_business(session, logo.replace_logo(session, member.business, open_upload(file)))


@router.delete("/business/logo")
def remove_logo(session: DatabaseSession, member: CurrentMember) -> BusinessDetail:
    return describe_business(session, logo.remove_logo(session, member.business))


@router.get("/business/document-numbers")
def get_document_numbers(session: DatabaseSession, member: CurrentMember) -> DocumentNumbers:
    return document_numbers.get_document_numbers(session, member.business)


@router.patch("/business/document-numbers")
def raise_document_numbers(
    session: DatabaseSession, member: CurrentMember, body: DocumentNumbersInput
) -> DocumentNumbers:
    return document_numbers.raise_document_numbers(session, member.business, body)
