import { readFile } from "node:fs/promises";

import { chooseCsvFile } from "../support/files";
import { expect, test } from "../support/fixtures";

test("an imported spreadsheet fills the empty customer list", async ({ app, owner }) => {
  await app.open(owner, "/customers");
  await app.tap("Import a spreadsheet");

  await chooseCsvFile(app, "Choose a file", ["Client;Tel", "Harbor Dental;202-555-0106", "Corner Café;202-555-0103"]);
  await app.tap("Import 2 customers");
  await app.tap("See customers");

  await expect(app.findControl(/Corner Café/)).toContainText("(202) 555-0103");
});

test("the customer export downloads as a CSV file", async ({ app, page, owner }) => {
  await owner.createCustomer({ name: "Harbor Dental" });
  await app.open(owner, "/settings/export");
  const download = page.waitForEvent("download");

  await app.tap(/^Customers/);

  expect(await readFile(await (await download).path(), "utf8")).toContain("Harbor Dental");
});
