from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentMember, DatabaseSession
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.attention import AttentionSummary
from dayrig.services.attention import summarize_attention

router = create_member_router("attention", Permission.VIEW_ALL_WORK)


@router.get("/attention")
def get_attention_summary(session: DatabaseSession, member: CurrentMember) -> AttentionSummary:
    return summarize_attention(session, member)
