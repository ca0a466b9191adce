"""Queries that are built once for each role, because building a statement takes longer than running it."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Generic, TypeVarTuple

from sqlalchemy import Result, Select, Uuid, bindparam
from sqlalchemy.orm import Session

from dayrig.domain.permissions import Role
from dayrig.models.member import Member

ColumnsT = TypeVarTuple("ColumnsT")


@dataclass(frozen=True)
class MemberPlaceholder:
    """Stands for any member who has `role`."""

    role: Role
    id = bindparam("member_id", type_=Uuid())
    business_id = bindparam("member_business_id", type_=Uuid())


Viewer = Member | MemberPlaceholder


class MemberQuery(Generic[*ColumnsT]):
    def __init__(self, build_statement: Callable[[Viewer], Select[*ColumnsT]]) -> None:
        self._statements = {role: build_statement(MemberPlaceholder(role)) for role in Role}

    def execute(self, session: Session, member: Member, **parameters: object) -> Result[*ColumnsT]:
        member_parameters = {"member_id": member.id, "member_business_id": member.business_id}
        return session.execute(self._statements[member.role], member_parameters | parameters)
