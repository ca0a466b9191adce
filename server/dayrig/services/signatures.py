from uuid import UUID

from sqlalchemy.orm import Session

from dayrig.domain.signature import render_signature_svg
from dayrig.models.member import Member
from dayrig.models.priced_record import PricedRecord
from dayrig.models.signature import Signature
from dayrig.schemas.signature import SignatureInput
from dayrig.services.records import get_record
from dayrig.services.visibility import select_visible_signatures


def build_signature(record: PricedRecord, signature_input: SignatureInput, ip: str | None) -> Signature:
    return Signature(
        business_id=record.business_id,
        signer_name=signature_input.signer_name,
        strokes=signature_input.strokes,
        signed_total_minor=record.total_minor,
        ip=ip,
    )


def render_signature_image(session: Session, member: Member, signature_id: UUID) -> str:
    return render_signature_svg(get_record(session, select_visible_signatures(member), signature_id).strokes)
