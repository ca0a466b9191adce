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

test("estimates", async ({ app, page }) => {
  await app.open(await signInDemoUser("owner"), "/billing");
  await app.tap("Estimates", "radio");
  await expect(app.findText("Approved")).toBeVisible();
  await captureScreen(page, "billing/estimates");
  await app.tap(/Corner Café/);
  await app.tap("More actions");
  await captureScreen(page, "billing/estimate-menu");
});

test("invoice editor", async ({ app, page, owner }) => {
  await app.open(owner, "/invoices/new");
  await app.tap("New customer");
  await captureScreen(page, "billing/new-customer");

  await page.goto(`/invoices/${(await owner.createInvoice()).id}`);
  await expect(app.findControl("Send")).toBeVisible();
  await captureScreen(page, "billing/invoice-draft");
  await app.tap("Edit");
  await captureScreen(page, "billing/invoice-editor");
  for (const [title, name] of Object.entries({ Discount: "discount", "Due date": "due-date", Note: "note" })) {
    await app.tap(new RegExp(`^${title}`));
    await captureScreen(page, `billing/${name}`);
    await app.tap("Close");
  }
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
