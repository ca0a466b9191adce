import type { JobDetail, JobSummary } from "@/lib/api/schema.generated";
import { getDevice } from "@/lib/device/device";
import { canTransitionJob, type JobStatus } from "@/lib/domain/jobStatus";
import type { QueuedWrite } from "@/lib/offline/queuedWrite";

function canApplyStatus(job: JobSummary, status: JobStatus): boolean {
  // The server schedules an unscheduled job when it is started.
  return canTransitionJob(job.status === "unscheduled" ? "scheduled" : job.status, status);
}

/** After a lost response, `job` already includes the pending write, so applying it again must change nothing. */
function applyWrite(job: JobDetail, { id, change, occurredAt }: QueuedWrite): JobDetail {
  if ([...job.photos, ...job.signatures].some(({ clientId }) => clientId === id)) return job;
  switch (change.kind) {
    case "status": {
      if (!canApplyStatus(job, change.status)) return job;
      const timestampField = change.status === "completed" ? "completedAt" : "startedAt";
      return { ...job, status: change.status, [timestampField]: occurredAt };
    }
    case "notes":
      return { ...job, notes: change.notes };
    case "photo": {
      const uri = getDevice().files.getDocumentUri(change.fileName);
      const photo = { id, clientId: id, createdAt: occurredAt, imageUrl: uri, thumbnailUrl: uri };
      return { ...job, photos: [...job.photos, photo] };
    }
    case "signature": {
      const signature = {
        id,
        clientId: id,
        signerName: change.signerName,
        strokes: change.strokes,
        imageUrl: "",
        signedAt: occurredAt,
        signedVersion: null,
        signedTotalMinor: job.totalMinor,
      };
      return { ...job, signatures: [...job.signatures, signature] };
    }
  }
}

/** The job as it will be once the server has `pendingWrites`. */
export function overlayJobDetail(job: JobDetail, pendingWrites: QueuedWrite[]): JobDetail {
  return pendingWrites.filter((write) => write.job.id === job.id).reduce(applyWrite, job);
}

/** Of the fields that can be written offline, a summary has only the status and its `completedAt`. */
export function overlayJobSummaries(jobs: JobSummary[], pendingWrites: QueuedWrite[]): JobSummary[] {
  return jobs.map((serverJob) =>
    pendingWrites.reduce((job, { job: { id }, change, occurredAt }) => {
      const changesStatus = id === job.id && change.kind === "status" && canApplyStatus(job, change.status);
      if (!changesStatus) return job;
      return { ...job, status: change.status, completedAt: change.status === "completed" ? occurredAt : null };
    }, serverJob),
  );
}
