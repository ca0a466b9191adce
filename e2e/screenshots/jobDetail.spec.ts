import { buildLine, type TestUser } from "../../dev/testApi";
import { drawSignature, expect, test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

async function createScheduledJob(owner: TestUser, customerFields = {}) {
  const addresses = [{ line: "418 Maple Street, Springfield", accessNotes: "Use the side door, code 4410" }];
  return owner.createJob({
    customerId: (await owner.createCustomer({ addresses, ...customerFields })).id,
    title: "Water heater replacement",
    assigneeId: await owner.getMemberId(),
    start: new Date().toISOString(),
    durationMin: 120,
    lineItems: [
      buildLine(115_000, { description: "50 gal water heater", taxable: true }),
      buildLine(12_000, { description: "Installation labor", qty: "2.5" }),
    ],
  });
}

test("a job from scheduled to completed", async ({ app, page, owner }) => {
  await app.open(owner, `/jobs/${(await createScheduledJob(owner)).id}`);
  await expect(app.findControl("On my way")).toBeVisible();
  await captureScreen(page, "job/scheduled");
  await app.tap("More actions");
  await captureScreen(page, "job/menu");
  await app.tap("Close");
  await app.tap("Edit items");
  await captureScreen(page, "job/items");
  await app.tap("Back");
  await app.tap("Text an arrival time");
  await captureScreen(page, "job/arrival-time");
  await app.tap("In about 15 min", "radio");
  await expect(app.findControl("On my way")).toBeHidden();
  await app.tap("Start");
  await app.tap("Complete");
  await app.tap("Close");
  await expect(app.findControl("Get paid")).toBeVisible();
  await captureScreen(page, "job/completed");
});

test("notes, photos and a signature, offline", async ({ app, page, context, owner }) => {
  await app.open(owner, `/jobs/${(await createScheduledJob(owner)).id}`);
  await app.tap("Start");
  await expect(app.findControl("Complete")).toBeVisible();
  await context.setOffline(true);
  await app.tap("Add notes");
  await app.fillField("Notes", "Old shut-off valve was seized. Replaced it and tested at 60 psi.");
  await captureScreen(page, "job/notes");
  await app.tap("Done");
  await app.tap("Add photo");
  await captureScreen(page, "job/add-photo");
  await app.tap("Take photo", "menuitem");
  await app.tap("Take photo");
  await expect(app.findText("1 photo added")).toBeVisible();
  await captureScreen(page, "job/camera");
  await app.tap("Take photo");
  await expect(app.findText("2 photos added")).toBeVisible();
  await app.tap("Done");
  await app.tap("Capture signature");
  await app.tap("Save");
  await captureScreen(page, "job/signature-empty");
  await drawSignature(app.findControl("Signature pad", "img"));
  await captureScreen(page, "job/signature");
  await app.tap("Save");
  await app.findText("Signatures").scrollIntoViewIfNeeded();
  await captureScreen(page, "job/offline");
  await context.setOffline(false);
  await expect(app.findText("Waiting to sync")).toBeHidden();
  await app.tap("Photo 2 of 2");
  await captureScreen(page, "job/photo-viewer");
  await app.tap("More actions");
  await captureScreen(page, "job/photo-menu");
});

test("failed text, unscheduled and cancelled", async ({ app, page, owner }) => {
  await app.open(owner, `/jobs/${(await createScheduledJob(owner, { phone: null })).id}`);
  await app.tap("On my way");
  await expect(app.findText("Messages")).toBeVisible();
  await captureScreen(page, "job/failed-text");

  const job = await owner.createJob();
  await app.open(owner, `/jobs/${job.id}`);
  await expect(app.findControl("Start")).toBeVisible();
  await captureScreen(page, "job/unscheduled");
  await owner.post(`/jobs/${job.id}/cancel`);
  await expect(app.findText("This job was cancelled.")).toBeVisible();
  await captureScreen(page, "job/cancelled");
});
