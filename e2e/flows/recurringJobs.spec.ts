import type { TestUser } from "../../dev/testApi";
import { bookJob } from "../../dev/testSchedule";
import { type AppDriver, expect, test } from "../support/fixtures";

const DAY_MS = 86_400_000;

function pollVisits(owner: TestUser, field: "title" | "status") {
  return expect.poll(async () => {
    const { items } = await owner.get("/jobs?fromDate=2020-01-01");
    return items.map((job: Record<string, string>) => job[field]);
  });
}

async function chooseAction(app: AppDriver, label: string) {
  await app.tap("More actions");
  await app.tap(label, "menuitem");
}

test.beforeEach("open the second of three weekly visits", async ({ app, owner }) => {
  const start = new Date(Date.now() + 7 * DAY_MS);
  start.setUTCHours(15, 0, 0, 0);
  await bookJob(owner, "Corner Cafe", null, {
    title: "Mowing",
    start,
    assigneeId: await owner.getMemberId(),
    recurrence: { frequency: "weekly", occurrenceCount: 3 },
  });
  const { items } = await owner.get("/jobs?fromDate=2020-01-01");
  await app.open(owner, `/jobs/${items[1].id}`);
});

for (const [scope, expectedTitles] of [
  ["This visit", ["Mowing", "Edging", "Mowing"]],
  ["This and later", ["Mowing", "Edging", "Edging"]],
] as const) {
  test(`an edit of "${scope}" changes only those visits`, async ({ app, owner }) => {
    await chooseAction(app, "Edit or reschedule");
    await app.tap(scope, "radio");
    await app.fillField("What's the job?", "Edging");
    await app.tap("Save job");

    await pollVisits(owner, "title").toEqual(expectedTitles);
  });
}

test("skipping cancels one visit", async ({ app, owner }) => {
  await chooseAction(app, "Skip this visit");
  await app.tap("Skip visit");

  await pollVisits(owner, "status").toEqual(["scheduled", "cancelled", "scheduled"]);
});

test("resuming restores the visits that pausing removed", async ({ app, owner }) => {
  await chooseAction(app, "Pause after this visit");
  await app.tap("Pause");
  await pollVisits(owner, "status").toHaveLength(2);

  await chooseAction(app, "Resume repeating");

  await pollVisits(owner, "status").toHaveLength(3);
});

test("ending removes the later visits", async ({ app, owner }) => {
  await chooseAction(app, "End after this visit");
  await app.tap("End visits");

  await pollVisits(owner, "status").toEqual(["scheduled", "scheduled"]);
});
