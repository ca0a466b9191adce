import { buildAgenda } from "@/lib/domain/agenda";

function buildJobs(statuses) {
  return statuses.map((status, index) => ({ index, status, durationMin: 60 }));
}

test.each([
  [["completed", "scheduled", "scheduled"], 1],
  [["scheduled", "en_route"], 1],
  [["scheduled", "en_route", "in_progress"], 2],
  [["completed", "cancelled"], undefined],
])("the next job of %j has index %s", (statuses, expectedIndex) => {
  expect(buildAgenda(buildJobs(statuses)).nextJob?.index).toBe(expectedIndex);
});

test("cancelled jobs are left out of the totals", () => {
  expect(buildAgenda(buildJobs(["completed", "cancelled", "scheduled"]))).toMatchObject({
    jobCount: 2,
    bookedMinutes: 120,
  });
});
