import { expect, signInDemoUser, test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

test("invoices", async ({ app, page }) => {
  await app.open(await signInDemoUser("owner"), "/billing");
  await expect(app.findText("Pine Motel")).toBeVisible();
  await captureScreen(page, "billing/invoices");
  await app.tap("Unpaid", "radio");
  await app.tap(/Maple Street Bakery.*Partly paid/);
  await expect(app.findText("Balance due")).toBeVisible();
  await captureScreen(page, "billing/invoice");
  await app.tap("Record payment");
  await captureScreen(page, "billing/record-payment");
});

test("estimate editor", async ({ app, page }) => {
  await app.open(await signInDemoUser("owner"), "/estimates/new");
  await expect(app.findText("City Library")).toBeVisible();
  await captureScreen(page, "billing/customer-picker");
  await app.tap(/Harbor Dental/);
  await app.tap("Add Installation labor");
  await app.tap("Add item");
  await captureScreen(page, "billing/catalog-picker");
  await app.tap(/^50 gal water heater/);
  await captureScreen(page, "billing/estimate-editor");
  await app.tap(/^Installation labor/);
  await app.fillField("Quantity", "2.5");
  await captureScreen(page, "billing/line-item");
  await app.tap("Done");
  await app.tap("Preview");
  await expect(app.findControl("Share PDF")).toBeVisible();
  await captureScreen(page, "billing/preview");
  await app.tap("Back");
  await app.tap("Send");
  await captureScreen(page, "billing/send");
  await app.tap(/^By text/);
  await expect(app.findText("Estimate total")).toBeVisible();
  await captureScreen(page, "billing/estimate");
});
