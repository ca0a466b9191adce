import { expect, signInDemoUser, test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

test("customers", async ({ app, page }) => {
  await app.open(await signInDemoUser("owner"), "/customers");
  await expect(app.findText("City Library")).toBeVisible();
  await captureScreen(page, "customers/list");
  await app.tap(/Hillside Clinic/);
  await expect(app.findText("History")).toBeVisible();
  await captureScreen(page, "customers/detail");
  await app.tap("More actions");
  await captureScreen(page, "customers/menu");
  await app.tap("Edit customer", "menuitem");
  await app.fillField("Phone", "555");
  await app.tap("Save customer");
  await expect(app.findText(/area code/)).toBeVisible();
  await captureScreen(page, "customers/form-error");
  await app.tap("Back");
  await captureScreen(page, "customers/form-discard");
});

test("new customer", async ({ app, page, owner }) => {
  await app.open(owner, "/customers/new");
  await expect(app.findControl("Save customer")).toBeVisible();
  await captureScreen(page, "customers/form");
});
