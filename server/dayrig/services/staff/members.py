from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session, joinedload

from dayrig.domain.errors.staff import LastAdminError
from dayrig.domain.job_status import OPEN_JOB_STATUSES
from dayrig.domain.permissions import Role
from dayrig.models.business import Business
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.schemas.base import Page
from dayrig.schemas.staff import MemberDetail, MemberQuery
from dayrig.services.accounts.revocation import revoke_sessions
from dayrig.services.jobs.unassignment import unassign_open_work
from dayrig.services.pagination import AnyRow, fetch_page
from dayrig.services.records import get_record, lock_record
from dayrig.services.visibility import select_active_members


def select_member_details(business_id: UUID) -> Select[Member, int]:
    open_job_count = select(func.count()).where(Job.assignee_id == Member.id, Job.status.in_(OPEN_JOB_STATUSES))
    return (
        select(Member, open_job_count.scalar_subquery().label("open_job_count"))
        .options(joinedload(Member.user))
        .where(Member.business_id == business_id)
    )


def build_member_detail(row: AnyRow) -> MemberDetail:
    return MemberDetail.from_record(row.Member, open_job_count=row.open_job_count)


def list_members(session: Session, member: Member, query: MemberQuery) -> Page[MemberDetail]:
    statement = select_member_details(member.business_id)
    if not query.include_removed:
        statement = statement.where(Member.active)
    return fetch_page(session, statement, query, [Member.name, Member.id], build_member_detail)


def describe_member(session: Session, member: Member) -> MemberDetail:
    statement = select_member_details(member.business_id).where(Member.id == member.id)
    return build_member_detail(session.execute(statement).one())


def lock_membership(session: Session, member: Member, target_id: UUID) -> Member:
    """Return member `target_id` under the business's row lock, which serializes every change to its set of admins."""
    lock_record(session, select(Business), member.business_id)
    return get_record(session, select_active_members(member).execution_options(populate_existing=True), target_id)


def check_another_admin_exists(session: Session, member: Member) -> None:
    other_admins = select_active_members(member).where(Member.role == Role.ADMIN, Member.id != member.id)
    if not session.scalar(select(other_admins.exists())):
        raise LastAdminError(member_id=member.id)


def change_role(session: Session, member: Member, target_id: UUID, role: Role) -> Member:
    target = lock_membership(session, member, target_id)
    if role is not Role.ADMIN:
        check_another_admin_exists(session, target)
    target.role = role
    return target


def remove_member(session: Session, member: Member, target_id: UUID) -> None:
    target = lock_membership(session, member, target_id)
    check_another_admin_exists(session, target)
    # Dispatch locks a job before its assignee. The first call keeps to that order, and the second
    # unassigns any job that was assigned while the flush waited for the member's row lock.
    unassign_open_work(session, target)
    target.active = False
    session.flush()
    unassign_open_work(session, target)
    if target.user_id:
        revoke_sessions(session, target.user_id)
