from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.domain.permissions import Role
from dayrig.models.business import Business
from dayrig.models.member import Member
from dayrig.models.user import User
from dayrig.providers.email_sender import OutgoingEmail
from dayrig.runtime import build_public_url, get_providers
from dayrig.services.messages.content import MessageContent
from dayrig.services.rendering import render_template


def find_reply_address(session: Session, business: Business) -> str | None:
    """Return the business's e-mail address, or else that of its longest-serving admin."""
    return business.email or session.scalar(
        select(User.email)
        .join_from(Member, User)
        .where(Member.business_id == business.id, Member.active, Member.role == Role.ADMIN)
        .order_by(Member.created_at)
        .limit(1)
    )


def send_email(session: Session, to: str, content: MessageContent, business: Business | None) -> None:
    """Send `content` now, in the branding of `business`, or Dayrig's own if it is None. Only the worker calls this."""
    sender_name = business.name if business else "Dayrig"
    logo_url = business and business.logo_url and build_public_url(session, business.logo_url)
    action_lines = [f"{content.action_label}: {content.action_url}"] if content.action_url else []
    email = OutgoingEmail(
        to=to,
        from_name=sender_name,
        reply_to=find_reply_address(session, business) if business else None,
        subject=content.subject,
        text="\n\n".join([content.body, *action_lines, sender_name]),
        html=render_template(
            "email.html", content=content, business=business, sender_name=sender_name, logo_url=logo_url
        ),
    )
    get_providers(session).email_sender.send(email)
