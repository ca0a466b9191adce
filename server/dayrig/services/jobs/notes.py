from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.models.note_conflict import NoteConflict
from dayrig.schemas.job import JobNotesInput
from dayrig.services.jobs.queries import get_job, lock_job
from dayrig.services.records import lock_record
from dayrig.services.visibility import select_visible_jobs


def update_job_notes(session: Session, member: Member, job_id: UUID, update: JobNotesInput) -> Job:
    """The last write wins. Notes that differ from `update.base_notes` are kept as a conflict."""
    job = lock_job(session, member, job_id)
    if job.notes == update.notes:
        return job
    if job.notes and job.notes != update.base_notes:
        conflict = NoteConflict(
            business_id=job.business_id,
            overwritten_notes=job.notes,
            author_id=job.notes_author_id,
            overwritten_by_id=member.id,
        )
        job.note_conflicts.append(conflict)
    job.notes = update.notes
    job.notes_author_id = member.id
    job.detached = True
    return job


def dismiss_note_conflict(session: Session, member: Member, conflict_id: UUID) -> Job:
    is_visible = select_visible_jobs(member).where(Job.id == NoteConflict.job_id).exists()
    conflict = lock_record(session, select(NoteConflict).where(is_visible), conflict_id)
    session.delete(conflict)
    return get_job(session, member, conflict.job_id)
