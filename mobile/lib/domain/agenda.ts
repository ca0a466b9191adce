import type { JobStatus } from "@/lib/domain/jobStatus";

interface Agenda<Job> {
  /** The job in progress, else the one en route, else the earliest open one. */
  nextJob: Job | undefined;
  laterJobs: Job[];
  completedJobs: Job[];
  jobCount: number;
  bookedMinutes: number;
}

/** Groups one day's jobs, given in start order. Cancelled jobs are left out. */
export function buildAgenda<Job extends { status: JobStatus; durationMin: number }>(dayJobs: Job[]): Agenda<Job> {
  const jobs = dayJobs.filter((job) => job.status !== "cancelled");
  const openJobs = jobs.filter((job) => job.status !== "completed");
  const nextJob =
    openJobs.find((job) => job.status === "in_progress") ??
    openJobs.find((job) => job.status === "en_route") ??
    openJobs[0];
  return {
    nextJob,
    laterJobs: openJobs.filter((job) => job !== nextJob),
    completedJobs: jobs.filter((job) => job.status === "completed"),
    jobCount: jobs.length,
    bookedMinutes: jobs.reduce((sum, job) => sum + job.durationMin, 0),
  };
}
