import { getMinuteOfDay, MINUTES_PER_DAY, MS_PER_MINUTE, type ZonedDay } from "@/lib/domain/dates";
import type { JobStatus } from "@/lib/domain/jobStatus";

export const SNAP_MINUTES = 15;
export const DEFAULT_DURATION_MIN = 60;
export const WORKDAY_START_MINUTE = 9 * 60;
/** A shorter job is drawn this long, so that it can be read and tapped. */
const MIN_BLOCK_MINUTES = 30;

interface TimedJob {
  start: string;
  durationMin: number;
}

/** The part of a job that falls on one day. Its start and end are wall-clock minutes from 00:00. */
export interface Segment<Job> {
  job: Job;
  startMinute: number;
  endMinute: number;
  /** Differs from `endMinute - startMinute` across a clock change. */
  elapsedMinutes: number;
  /** The job started on an earlier day. */
  isContinuation: boolean;
}

interface Block<Job> extends Segment<Job> {
  bottomMinute: number;
  laneIndex: number;
  laneCount: number;
}

export function isMovable({ status }: { status: JobStatus }): boolean {
  return status === "unscheduled" || status === "scheduled" || status === "en_route";
}

export function getEndMs({ start, durationMin }: TimedJob): number {
  return Date.parse(start) + durationMin * MS_PER_MINUTE;
}

/** The segments of `jobs` on `day`, in start order. */
export function listSegments<Job extends TimedJob>(jobs: Job[], day: ZonedDay): Segment<Job>[] {
  return jobs
    .map((job) => ({ job, startMs: Date.parse(job.start), endMs: getEndMs(job) }))
    .filter(({ startMs, endMs }) => startMs < day.endMs && endMs > day.startMs)
    .sort((first, second) => first.startMs - second.startMs)
    .map(({ job, startMs, endMs }) => ({
      job,
      startMinute: getMinuteOfDay(startMs, day),
      endMinute: getMinuteOfDay(endMs, day),
      elapsedMinutes: Math.round((Math.min(endMs, day.endMs) - Math.max(startMs, day.startMs)) / MS_PER_MINUTE),
      isContinuation: startMs < day.startMs,
    }));
}

export function sumElapsedMinutes(segments: Segment<unknown>[]): number {
  return segments.reduce((total, segment) => total + segment.elapsedMinutes, 0);
}

/** Puts overlapping segments in separate lanes. A cluster is a chain of overlaps, and shares one `laneCount`. */
export function assignLanes<Job>(segments: Segment<Job>[]): Block<Job>[] {
  const blocks: Block<Job>[] = [];
  let cluster: Block<Job>[] = [];
  for (const segment of [...segments].sort((first, second) => first.startMinute - second.startMinute)) {
    const overlappingBlocks = cluster.filter((block) => block.bottomMinute > segment.startMinute);
    if (overlappingBlocks.length === 0) cluster = [];

    const usedLanes = new Set(overlappingBlocks.map((block) => block.laneIndex));
    let laneIndex = 0;
    while (usedLanes.has(laneIndex)) laneIndex += 1;

    const laneCount = Math.max(laneIndex + 1, cluster[0]?.laneCount ?? 1);
    for (const block of cluster) block.laneCount = laneCount;

    const bottomMinute = Math.max(segment.endMinute, segment.startMinute + MIN_BLOCK_MINUTES);
    const block = { ...segment, bottomMinute, laneIndex, laneCount };
    cluster.push(block);
    blocks.push(block);
  }
  return blocks;
}

/** The first minute from `fromMinute` with `durationMin` free, or `fromMinute` if the day has none. */
export function findFreeMinute(segments: Segment<unknown>[], fromMinute: number, durationMin: number): number {
  let minute = fromMinute;
  for (const { startMinute, endMinute } of segments) {
    if (startMinute < minute + durationMin && endMinute > minute) {
      minute = Math.ceil(endMinute / SNAP_MINUTES) * SNAP_MINUTES;
    }
  }
  return minute < MINUTES_PER_DAY ? minute : fromMinute;
}

/** Gives `jobs` new starts in the order given. The day keeps its first start and the gaps between its jobs. */
export function rescheduleInOrder<Job extends TimedJob>(jobs: Job[]): Job[] {
  const slots = jobs
    .map((job) => ({ startMs: Date.parse(job.start), endMs: getEndMs(job) }))
    .sort((first, second) => first.startMs - second.startMs);
  const gapsMs = slots.map(({ endMs }, index) => Math.max(0, (slots[index + 1]?.startMs ?? endMs) - endMs));

  let startMs = slots[0]?.startMs ?? 0;
  return jobs.map((job, index) => {
    const movedJob = { ...job, start: new Date(startMs).toISOString() };
    startMs = getEndMs(movedJob) + (gapsMs[index] ?? 0);
    return movedJob;
  });
}
