import { expect, signInDemoUser, test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

test("settings hub", async ({ app, page }) => {
  await app.open(await signInDemoUser("owner"), "/more");
  await expect(app.findControl("Bookings")).toContainText(/\d/);
  await captureScreen(page, "settings/more");
  await app.tap("Settings");
  await expect(app.findText(/^Next: estimate/)).toBeVisible();
  await captureScreen(page, "settings/hub");
  await app.tap(/Business profile/);
  await expect(app.findControl("Save")).toBeVisible();
  await captureScreen(page, "settings/profile");
  await app.tap("Back");
  await app.tap(/Service catalog/);
  await captureScreen(page, "settings/catalog");
  await app.tap(/^Call-out fee/);
  await captureScreen(page, "settings/catalog-item");
  await app.tap("Close");
  await app.tap("Back");
  await app.tap(/Document numbers/);
  await captureScreen(page, "settings/numbers");
  await app.tap("Close");
  await app.tap(/^Export/);
  await captureScreen(page, "settings/export");
  await app.tap("Back");
  await app.findControl(/Delete business/).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings/hub-end");
  await app.tap(/Delete business/);
  await captureScreen(page, "settings/delete");
});

test("empty catalog", async ({ app, page, owner }) => {
  await app.open(owner, "/settings/catalog");
  await expect(app.findText("No services yet")).toBeVisible();
  await captureScreen(page, "settings/catalog-empty");
});

test("staff", async ({ app, page, owner }) => {
  await app.open(await signInDemoUser("owner"), "/settings/staff");
  await expect(app.findText("tomas@example.com")).toBeVisible();
  await captureScreen(page, "staff/list");
  await app.tap(/Marcus/);
  await captureScreen(page, "staff/member");
  await app.tap("Remove");
  await captureScreen(page, "staff/remove");
  await page.reload();
  await app.tap(/tomas@/);
  await captureScreen(page, "staff/invitation");

  await app.open(owner, "/settings/staff");
  await expect(app.findText("Working with others?")).toBeVisible();
  await captureScreen(page, "staff/single-member");
  await app.tap("Invite someone");
  await captureScreen(page, "staff/invite");
});

test("notification rules", async ({ app, page, owner }) => {
  await app.open(owner, "/settings/messages");
  await expect(app.findText("Follow-ups")).toBeVisible();
  await captureScreen(page, "rules/list");
  await app.tap(/Job reminder/);
  await captureScreen(page, "rules/event");
  await app.tap(/1 day before/);
  await captureScreen(page, "rules/lead-time");
  await app.tap("Close");
  await app.tap("Edit message: Team alert");
  await expect(app.findText(/^Coming up/)).toBeVisible();
  await captureScreen(page, "rules/template-push");
  await app.tap("Back");
  await app.tap("Edit message: Text");
  await expect(app.findText(/\d texts?$/)).toBeVisible();
  await captureScreen(page, "rules/template-text");
  await app.fillField("Text", "See you on {weekday}");
  await expect(app.findText(/isn't a placeholder/)).toBeVisible();
  await captureScreen(page, "rules/template-error");

  await page.goto("/settings/messages/invoice_follow_up");
  await expect(app.findText("Text the customer")).toBeVisible();
  await captureScreen(page, "rules/follow-up");
  await app.tap("Edit message: E-mail");
  await expect(app.findText("View invoice")).toBeVisible();
  await captureScreen(page, "rules/template-email");
});
