import { expect, signInDemoUser, test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

const DAY_MS = 86_400_000;

test("an owner's day", async ({ app, page }) => {
  await app.open(await signInDemoUser("owner"));
  await expect(app.findText("Needs attention")).toBeVisible();
  await captureScreen(page, "today/owner");
  await app.findControl("Open job").scrollIntoViewIfNeeded();
  await captureScreen(page, "today/attention");
  await app.tap("Add");
  await captureScreen(page, "today/add-menu");
});

test("next job, online and offline", async ({ app, page, context, owner }) => {
  const slot = { assigneeId: await owner.getMemberId(), start: new Date().toISOString(), confirmOverlap: true };
  const customer = await owner.createCustomer({ name: "The Greater Springfield Homeowners and Residents Association" });
  await owner.createJob({ ...slot, title: "Water heater replacement" });
  await owner.createJob({ ...slot, customerId: customer.id });
  await app.open(owner);
  await expect(app.findText("Later today")).toBeVisible();
  await captureScreen(page, "today/next-job");
  await context.setOffline(true);
  await captureScreen(page, "today/offline");
});

test("no jobs", async ({ app, page, owner }) => {
  await app.open(owner);
  await expect(app.findText("No jobs today")).toBeVisible();
  await captureScreen(page, "today/empty");

  const technician = await owner.addStaff("technician");
  await owner.createJob({ assigneeId: await technician.getMemberId(), start: new Date(Date.now() + DAY_MS) });
  await app.open(technician);
  await expect(app.findText("First job tomorrow")).toBeVisible();
  await captureScreen(page, "today/empty-technician");
});
