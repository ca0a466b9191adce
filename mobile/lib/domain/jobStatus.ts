export type JobStatus = "unscheduled" | "scheduled" | "en_route" | "in_progress" | "completed" | "cancelled";

const NEXT_JOB_STATUSES: Record<JobStatus, JobStatus[]> = {
  unscheduled: ["scheduled", "cancelled"],
  scheduled: ["en_route", "in_progress", "cancelled"],
  en_route: ["in_progress", "cancelled"],
  in_progress: ["completed", "cancelled"],
  completed: [],
  cancelled: [],
};

export function canTransitionJob(fromStatus: JobStatus, toStatus: JobStatus): boolean {
  return NEXT_JOB_STATUSES[fromStatus].includes(toStatus);
}
