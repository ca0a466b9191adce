from fastapi import APIRouter, Response

from dayrig.domain.invitations import normalize_invitation_code
from dayrig.domain.permissions import ROLE_PHRASES
from dayrig.routes.dependencies import ClientIp, DatabaseSession
from dayrig.routes.pages import PublicToken, render_page
from dayrig.services.staff.joining import lock_invitation_by_code

router = APIRouter()


@router.get("/join/{token}")
def show_invitation(session: DatabaseSession, token: PublicToken, ip: ClientIp) -> Response:
    invitation = lock_invitation_by_code(session, token, ip)
    return render_page(
        "pages/invitation.html",
        business=invitation.business,
        invitation=invitation,
        role_phrase=ROLE_PHRASES[invitation.role],
        code=normalize_invitation_code(token),
    )
