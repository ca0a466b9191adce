import { buildLine } from "../../dev/testApi";
import { connectCardAccount } from "../../dev/testBilling";
import { drawSignature, expect, signInDemoUser, test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

test("optional lines and deposit", async ({ app, page, owner }) => {
  await connectCardAccount(owner);
  const lineItems = [
    buildLine(115_000, { description: "50 gal water heater", taxable: true }),
    buildLine(18_000, { description: "Expansion tank", taxable: true, optional: true }),
    buildLine(5_000, { description: "Haul away old unit", optional: true }),
  ];
  const estimate = await owner.createSentEstimate({ title: "Water heater", lineItems, depositPct: "25" });
  await app.open(owner, `/estimates/${estimate.id}`);
  await app.tap("Edit");
  await captureScreen(page, "estimates/editor");
  await app.tap(/^Deposit/);
  await captureScreen(page, "estimates/deposit");
  await app.tap("Close");
  await app.tap("Back");
  await captureScreen(page, "estimates/sent");
  await app.tap("Sign on site");
  await app.tap(/^Expansion tank/, "checkbox");
  await captureScreen(page, "estimates/options");
  await app.tap("Continue to sign");
  await drawSignature(page.getByLabel("Signature pad"));
  await captureScreen(page, "estimates/signature");
  await app.tap("Save");
  await expect(app.findControl("Record deposit")).toBeVisible();
  await captureScreen(page, "estimates/deposit-due");
  await app.tap("Record deposit");
  await app.tap(/^Record \$/);
  await captureScreen(page, "estimates/deposit-paid");
  await app.tap(/^25% deposit/);
  await captureScreen(page, "estimates/deposit-invoice");
});

for (const filter of ["declined", "expired"]) {
  test(`${filter} estimate`, async ({ app, page }) => {
    const owner = await signInDemoUser("owner");
    const [estimate] = (await owner.get(`/estimates?filter=${filter}`)).items;
    await app.open(owner, `/estimates/${estimate.id}`);
    await expect(app.findText("Estimate total")).toBeVisible();
    await captureScreen(page, `estimates/${filter}`);
  });
}

test("empty billing lists", async ({ app, page, owner }) => {
  await app.open(owner, "/billing");
  await expect(app.findText("No invoices yet")).toBeVisible();
  await captureScreen(page, "estimates/no-invoices");
  await app.tap("Estimates", "radio");
  await captureScreen(page, "estimates/no-estimates");
});
