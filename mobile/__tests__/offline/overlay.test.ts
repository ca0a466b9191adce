import { filterJobsByRange } from "@/lib/offline/jobWindow";
import { overlayJobDetail, overlayJobSummaries } from "@/lib/offline/overlay";

const JOB = { id: "job-1", status: "scheduled", notes: "", photos: [], signatures: [] };

const buildWrite = (change, jobId = JOB.id) => ({ id: "write-1", job: { id: jobId }, change });

test.each([
  ["unscheduled", "in_progress"],
  ["scheduled", "in_progress"],
  ["completed", "completed"],
  ["cancelled", "cancelled"],
])("a pending start shows a job that is %s as %s", (status, expected) => {
  const jobs = overlayJobSummaries([{ ...JOB, status }], [buildWrite({ kind: "status", status: "in_progress" })]);

  expect(jobs).toMatchObject([{ status: expected }]);
});

test("a pending signature that the server already has shows once", () => {
  const job = { ...JOB, signatures: [{ clientId: "write-1" }] };

  expect(overlayJobDetail(job, [buildWrite({ kind: "signature" })]).signatures).toHaveLength(1);
});

test("another job's write changes nothing", () => {
  expect(overlayJobDetail(JOB, [buildWrite({ kind: "notes", notes: "Other" }, "job-2")])).toBe(JOB);
});

test.each([
  ["runs past midnight into the day", "2027-03-13T23:30:00-05:00", 1],
  ["ends as the day starts", "2027-03-13T23:00:00-05:00", 0],
  ["starts in the last minute of a 23-hour day", "2027-03-14T23:59:00-04:00", 1],
  ["starts as a 23-hour day ends", "2027-03-15T00:00:00-04:00", 0],
])("the job window filters a job that %s", (_description, start, expectedCount) => {
  const range = { fromDate: "2027-03-14", toDate: "2027-03-14" };

  expect(filterJobsByRange([{ start, durationMin: 60 }], range, "America/New_York")).toHaveLength(expectedCount);
});
