import type { TestUser } from "../../dev/testApi";
import { bookJob, SCHEDULE_PATH, TEST_DATE, toStart } from "../../dev/testSchedule";
import { expect, signInDemoUser, test } from "../support/fixtures";
import { dragBy, startDrag } from "../support/schedule";
import { captureScreen, saveScreenshot } from "../support/screenshots";

const LONG_NAME = "The Greater Springfield Homeowners and Residents Association";

async function bookCrew(owner: TestUser, names: string[]) {
  for (const [index, name] of names.entries()) {
    const assigneeId = await (await owner.addStaff("technician", name)).getMemberId();
    const customerName = ["Elm School", "City Library", "Riverside Gym"][index % 3]!;
    await bookJob(owner, customerName, `${10 + (index % 4)}:15`, { assigneeId, durationMin: 90, title: "Inspection" });
  }
}

test("schedule views", async ({ app, page }) => {
  await app.open(await signInDemoUser("owner"), "/schedule");
  await expect(page.getByTestId("board")).toBeVisible();
  await captureScreen(page, "schedule/day");
  await app.tap("Week", "radio");
  await captureScreen(page, "schedule/week-team");
  await app.tap(/^Marcus/, "radio");
  await captureScreen(page, "schedule/week-assignee");
  await app.tap("List", "radio");
  await captureScreen(page, "schedule/list-assignee");
  await app.tap("Everyone", "radio");
  await captureScreen(page, "schedule/list");
  await app.tap("Show map");
  await captureScreen(page, "schedule/map");
  await app.tap("More actions");
  await captureScreen(page, "schedule/menu");
  await app.tap("All jobs", "menuitem");
  await captureScreen(page, "schedule/jobs");
  await app.open(await signInDemoUser("marcus"), "/schedule");
  await expect(page.getByTestId("board")).toBeVisible();
  await captureScreen(page, "schedule/day-technician");
});

test("schedule drag", async ({ app, page, owner }) => {
  await bookCrew(owner, ["Elena Cruz", "Marcus Lee"]);
  await bookJob(owner, "Corner Cafe", "08:00", { durationMin: 90 });
  await bookJob(owner, "Pine Motel", "11:00");
  await bookJob(owner, LONG_NAME, "13:00", { durationMin: 120 });
  await bookJob(owner, "Hillside Clinic", null, { title: "Repipe", durationMin: 240 });
  await bookJob(owner, "Union Garage", null, { title: "Faucet swap", start: toStart("15:00") });
  await app.open(owner, SCHEDULE_PATH);
  await dragBy(app.findControl(/^Pine Motel/), { x: 136, y: -10 });
  // captureScreen moves the pointer and resizes the page, and either would disturb the drag.
  await saveScreenshot(page, "schedule/drag", "light");
  await page.mouse.up();
  await expect(app.findControl("Book anyway")).toBeVisible();
  await captureScreen(page, "schedule/overlap");
  await app.tap("Book anyway");
  await captureScreen(page, "schedule/moved");
  await startDrag(app.findControl(/^Corner Cafe/));
  await page.mouse.up();
  await captureScreen(page, "schedule/job-menu");
  await app.tap("Close");
  await app.tap("2 unscheduled jobs");
  await captureScreen(page, "schedule/unscheduled");
  await app.tap("List", "radio");
  await app.tap("Dana", "radio");
  await app.tap("Actions for Corner Cafe");
  await app.tap("Move later", "menuitem");
  await captureScreen(page, "schedule/reorder");
});

test("schedule of 15", async ({ app, page, owner }) => {
  const names = Array.from({ length: 14 }, (_, index) => `Van ${index + 10}`);
  await bookCrew(owner, names);
  await app.open(owner, SCHEDULE_PATH);
  await expect(page.getByTestId("board")).toBeVisible();
  await captureScreen(page, "schedule/day-15");
});

test("schedule states", async ({ app, page, owner }) => {
  await app.open(owner, "/jobs");
  await expect(app.findText("No jobs yet")).toBeVisible();
  await captureScreen(page, "schedule/jobs-empty");
  await app.open(owner, SCHEDULE_PATH);
  await app.tap("List", "radio");
  await expect(app.findText("Nothing booked")).toBeVisible();
  await captureScreen(page, "schedule/list-empty");
  await app.tap("Day", "radio");
  await page.route(/\/api\/v1\/jobs\?/, () => undefined);
  await app.tap("Next week");
  await captureScreen(page, "schedule/loading");
  await page.route(/\/api\/v1\/jobs\?/, (route) => route.abort());
  await app.tap("Next week");
  await expect(app.findText(/That didn't load|You're offline/)).toBeVisible();
  await captureScreen(page, "schedule/unreachable");
});

test("move a day", async ({ app, page, owner }) => {
  const customer = await owner.createCustomer({ name: LONG_NAME, messagesOptedOut: true });
  await bookCrew(owner, ["Elena Cruz"]);
  await bookJob(owner, "Corner Cafe", "09:00");
  await bookJob(owner, LONG_NAME, "13:00", { customerId: customer.id, addressId: null });
  await bookJob(owner, "Pine Motel", "09:30", { start: toStart("09:30", "2036-01-16") });
  await app.open(owner, `/jobs/move-day?date=${TEST_DATE}`);
  await app.tap(/Tell the customers/, "switch");
  await expect(app.findText("Overlaps Pine Motel")).toBeVisible();
  await captureScreen(page, "schedule/move-day");
  await app.tap("Move 3 jobs");
  await app.tap("Book anyway");
  await expect(app.findText("3 jobs moved")).toBeVisible();
  await captureScreen(page, "schedule/move-day-result");
  await page.reload();
  await expect(app.findText("Nothing to move")).toBeVisible();
  await captureScreen(page, "schedule/move-day-empty");
});

test("job address", async ({ app, page, owner }) => {
  const addresses = [{ line: "418 Maple Street" }, { line: "22 Quay Road" }];
  const job = await owner.createJob({ customerId: (await owner.createCustomer({ addresses })).id });
  await app.open(owner, `/jobs/${job.id}/edit`);
  await app.tap(/^Address:/);
  await captureScreen(page, "job-form/address");
});

test("job form", async ({ app, page, owner }) => {
  await app.open(await signInDemoUser("owner"), "/jobs/new");
  await app.tap(/City Library/);
  await captureScreen(page, "job-form/new");
  await app.tap(/^Repeat/);
  await captureScreen(page, "job-form/repeat");
  await app.tap(/^Custom/, "radio");
  await app.tap("After…", "radio");
  await captureScreen(page, "job-form/repeat-weekly");
  await app.tap("Monthly", "radio");
  await app.tap("On a date", "radio");
  await captureScreen(page, "job-form/repeat-monthly");

  const job = await bookJob(owner, LONG_NAME, "09:00", { recurrence: { frequency: "weekly", weekdays: [2, 5] } });
  await app.open(owner, SCHEDULE_PATH);
  await startDrag(app.findControl(/^The Greater/));
  await page.mouse.up();
  await captureScreen(page, "job-form/recurring-menu");
  await app.tap("Edit or reschedule", "menuitem");
  await app.tap("This and later", "radio");
  await captureScreen(page, "job-form/edit-recurring");
  await owner.post(`/jobs/${job.id}/status`, { status: "in_progress" });
  await page.reload();
  await expect(app.findText(/This job has started/)).toBeVisible();
  await captureScreen(page, "job-form/edit-started");
  await owner.post(`/jobs/${job.id}/cancel`);
  await page.reload();
  await expect(app.findText("Nothing to edit")).toBeVisible();
  await captureScreen(page, "job-form/edit-cancelled");
});
