from dayrig.domain.errors.base import ConflictError, InvalidInputError, NotFoundError


class LastAdminError(ConflictError):
    code = "last_admin"
    message = "Member {member_id} is the business's only admin."


class AlreadyOnStaffError(ConflictError):
    code = "already_on_staff"
    message = "email belongs to member {member_id} of this business."
    field = "email"


class AlreadyInvitedError(ConflictError):
    code = "already_invited"
    message = "email already has an invitation to this business; resend or revoke it."
    field = "email"


class InvalidInvitationCodeError(NotFoundError):
    code = "invalid_invitation_code"
    message = "code is unknown, used, revoked or expired."
    field = "code"


class NameRequiredError(InvalidInputError):
    code = "name_required"
    message = "name is required, because the invited email has no account."
    field = "name"
