import type { Page } from "@playwright/test";

import type { TestUser } from "../../dev/testApi";
import { bookJob, bookWeekOfJobs, SCHEDULE_PATH, toStart } from "../../dev/testSchedule";
import { expect, test } from "../support/fixtures";
import { dragBy, getBox, pressAndHold, startDrag } from "../support/schedule";

const HOUR_HEIGHT = 64;

function pollJob(owner: TestUser, { id }: { id: string }) {
  return expect.poll(() => owner.get(`/jobs/${id}`));
}

/** Counts React's commits through the hook that React DevTools uses. Call it before the app opens. */
async function trackCommits(page: Page): Promise<() => Promise<number>> {
  await page.addInitScript(`
    globalThis.commitCount = 0;
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => (globalThis.commitCount += 1),
    };
  `);
  return () => page.evaluate("globalThis.commitCount");
}

test("a job dragged to 9:30 over a 9:00–10:00 job is saved only after the overlap warning", async ({ app, owner }) => {
  await bookJob(owner, "Corner Cafe", "09:00");
  const job = await bookJob(owner, "Pine Motel", "11:00");
  await app.open(owner, SCHEDULE_PATH);

  await dragBy(app.findControl(/^Pine Motel/), { y: -1.5 * HOUR_HEIGHT });
  await app.page.mouse.up();

  await expect(app.page.getByRole("alertdialog", { name: "This overlaps another job" })).toContainText("Corner Cafe");
  await pollJob(owner, job).toMatchObject({ start: toStart("11:00") });
  await app.tap("Book anyway");
  await pollJob(owner, job).toMatchObject({ start: toStart("09:30") });
});

test("Undo returns a dragged job to its slot", async ({ app, owner }) => {
  const job = await bookJob(owner, "Pine Motel", "11:00");
  await app.open(owner, SCHEDULE_PATH);
  await dragBy(app.findControl(/^Pine Motel/), { y: 2 * HOUR_HEIGHT });
  await app.page.mouse.up();

  await app.tap("Undo");

  await expect(app.findText("Moved back")).toBeVisible();
  await pollJob(owner, job).toMatchObject({ start: toStart("11:00") });
});

test("an unscheduled job dragged onto the team's week takes that person's first free time", async ({ app, owner }) => {
  const assigneeId = await (await owner.addStaff("technician")).getMemberId();
  await bookJob(owner, "Corner Cafe", null, { assigneeId, start: toStart("09:00", "2036-01-16") });
  const job = await bookJob(owner, "Union Garage", null);
  await app.open(owner, SCHEDULE_PATH);
  await app.tap("Week", "radio");
  await app.tap("1 unscheduled job");
  const cell = await getBox(app.findControl(/^Corner Cafe/));

  await startDrag(app.findControl(/^Union Garage/));
  await app.page.mouse.move(cell.x + 40, cell.y + 20, { steps: 2 });
  await app.page.mouse.up();

  await pollJob(owner, job).toMatchObject({ assigneeId, start: toStart("10:00", "2036-01-16") });
});

test("holding a job at the bottom edge scrolls to the end of the day", async ({ app, owner, page }) => {
  await bookJob(owner, "Pine Motel", "09:00");
  await app.open(owner, SCHEDULE_PATH);
  const board = await getBox(page.getByTestId("board"));

  const { x } = await startDrag(app.findControl(/^Pine Motel/));
  await page.mouse.move(x, board.y + board.height - 4, { steps: 4 });

  await expect(app.findText("11 PM")).toBeInViewport();
});

/** The queries that the app starts with go on committing for a while after the first screen appears. */
async function waitUntilStable(getCount: () => Promise<number>): Promise<number> {
  let count = -1;
  async function hasCountChanged() {
    const previousCount = count;
    count = await getCount();
    return count !== previousCount;
  }
  await expect.poll(hasCountChanged, { intervals: [3000], timeout: 60_000 }).toBe(false);
  return count;
}

test("a drag causes no React commit per frame in a week of 300 jobs", async ({ app, owner, page }) => {
  test.slow();
  const frameCount = 120;
  const getCommitCount = await trackCommits(page);
  await bookJob(owner, "Pine Motel", "01:00");
  await bookWeekOfJobs(owner, 299);
  await app.open(owner, SCHEDULE_PATH);
  await app.tap("Week", "radio");
  const { x, y } = await startDrag(app.findControl(/^Pine Motel/));
  const initialCount = await waitUntilStable(getCommitCount);
  expect(initialCount).toBeGreaterThan(0);

  await page.mouse.move(x + 150, y + 6 * HOUR_HEIGHT, { steps: frameCount });

  await expect(page.getByTestId("drag-overlay").locator("input")).toHaveValue("7:00 AM – 8:00 AM");
  // The now line's clock and the live connection may each commit during the drag.
  expect((await getCommitCount()) - initialCount).toBeLessThan(frameCount / 20);
});

test("dragging a card in the list swaps the jobs' times", async ({ app, owner, page }) => {
  const firstJob = await bookJob(owner, "Corner Cafe", "09:00");
  const secondJob = await bookJob(owner, "Pine Motel", "11:00");
  await app.open(owner, SCHEDULE_PATH);
  await app.tap("List", "radio");
  const card = app.findControl(/AM Corner Cafe/);
  const { width, height } = await getBox(card);

  const { x, y } = await pressAndHold(card);
  // The list enlarges a card once its drag has started.
  await expect.poll(async () => (await getBox(card)).width).toBeGreaterThan(width);
  await page.mouse.move(x, y + 1.5 * height, { steps: 12 });
  await page.mouse.up();
  await app.tap("Save new times");

  await pollJob(owner, firstJob).toMatchObject({ start: toStart("11:00") });
  await pollJob(owner, secondJob).toMatchObject({ start: toStart("09:00") });
});

test("an empty slot becomes a job in three taps", async ({ app, owner }) => {
  await owner.createCustomer({ name: "Corner Cafe" });
  await app.open(owner, SCHEDULE_PATH);

  await app.tap("Add a job: Dana Owner · 10 AM");
  await app.tap(/Corner Cafe/);
  await app.tap("Save job");

  await expect(app.findControl("Corner Cafe · Service visit · 10:00 AM – 11:00 AM · Scheduled")).toBeVisible();
  expect(app.tapCount).toBe(3);
});

test("Undo returns a moved day", async ({ app, owner }) => {
  const job = await bookJob(owner, "Corner Cafe", "09:00");
  await app.open(owner, SCHEDULE_PATH);
  await app.tap("More actions");
  await app.tap(/^Move a day/, "menuitem");
  await app.tap("Move 1 job");
  await pollJob(owner, job).toMatchObject({ start: toStart("09:00", "2036-01-16") });

  await app.tap("Undo");

  await pollJob(owner, job).toMatchObject({ start: toStart("09:00") });
});

test.describe("on a phone in Tokyo", () => {
  test.use({ timezoneId: "Asia/Tokyo" });

  test("the schedule shows and saves the business's times", async ({ app, owner }) => {
    const job = await bookJob(owner, "Pine Motel", "13:00");
    await app.open(owner, SCHEDULE_PATH);

    await dragBy(app.findControl(/^Pine Motel.* 1:00 PM – 2:00 PM/), { y: 1.3 * HOUR_HEIGHT });
    await app.page.mouse.up();

    await pollJob(owner, job).toMatchObject({ start: toStart("14:15") });
  });
});
