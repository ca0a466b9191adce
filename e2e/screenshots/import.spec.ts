import { chooseCsvFile } from "../support/files";
import { expect, test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

test("import", async ({ app, page, owner }) => {
  await owner.createCustomer();
  await app.open(owner, "/settings/import");
  await expect(app.findControl("Choose a file")).toBeVisible();
  await captureScreen(page, "import/start");
  await chooseCsvFile(app, "Choose a file", [
    "Client,Tel,E-mail,Street,Balance,Fax",
    "Harbor Dental,202-555-0106,desk@example.com,22 Quay Road,120.00,",
    "Elm School,ask Pam,,5 Elm Street,0.00,",
    "Maple Bakery,202-555-0143,,,0.00,",
    ",202-555-0199,,9 Oak Lane,40.00,",
  ]);
  await expect(app.findText("Columns")).toBeVisible();
  await captureScreen(page, "import/review");
  await app.tap(/^Balance/);
  await captureScreen(page, "import/column");
  await app.tap("Close");

  await page.route("**/imports/customers", async (route) => {
    await captureScreen(page, "import/progress");
    await route.continue();
  });
  await app.tap("Import 2 customers");
  await expect(app.findText("Import finished")).toBeVisible();
  await captureScreen(page, "import/result");

  await app.tap("Import another");
  await app.tap("Services", "radio");
  await chooseCsvFile(app, "Choose a file", ["Item,Price", "Call-out fee,45", 'Water heater,"1,150"']);
  await expect(app.findText(/write prices/)).toBeVisible();
  await captureScreen(page, "import/ambiguous-price");
  await chooseCsvFile(app, "Change", ["Item,Summer,Winter", "Call-out fee,45,60"]);
  await expect(app.findText(/No column is set/)).toBeVisible();
  await captureScreen(page, "import/missing-column");
});
