import { expect, test } from "../support/fixtures";

test.use({ viewport: { width: 1180, height: 820 } });

test("Keep editing after a tap in the sidebar stays on the form", async ({ app, owner }) => {
  await app.open(owner, "/customers");
  await app.tap("New customer");
  await app.fillField("Name", "Pine Motel");

  await app.tap("Reports", "tab");
  await app.tap("Keep editing");

  await expect(app.findControl("Name", "textbox")).toHaveValue("Pine Motel");
});

test("Discard after a tap in the sidebar leaves a form in a nested stack", async ({ app, page, owner }) => {
  await app.open(owner, "/settings");
  await app.tap(/^Business profile/);
  await app.fillField("Business name", "Riverbend Plumbing");

  await app.tap("Reports", "tab");
  await app.tap("Discard");

  await expect(page).toHaveURL("/reports");
});

test("a slow deletion leaves the next selection open", async ({ app, page, owner }) => {
  const draft = await owner.createInvoice();
  await owner.createSentInvoice();
  await app.open(owner, "/billing");
  await app.tap(/#1/);
  await app.tap("More actions");
  await app.tap("Delete draft", "menuitem");
  await page.route(`**/invoices/${draft.id}`, async (route) => {
    if (route.request().method() === "DELETE") await app.tap(/#2/);
    await route.continue();
  });

  await app.tap("Delete");

  await expect(app.findText("Draft deleted")).toBeVisible();
  await expect(app.findControl("Invoice 2", "heading")).toBeVisible();
});

test("a rotation keeps the customer search", async ({ app, page, owner }) => {
  await owner.createCustomer();
  await app.open(owner, "/customers");
  await app.findControl("Search", "searchbox").fill("Maple");

  await page.setViewportSize({ width: 820, height: 1180 });

  await expect(app.findText("Choose a customer")).toBeHidden();
  await expect(app.findControl("Search", "searchbox")).toHaveValue("Maple");
});

test("an invoice selects Billing in the sidebar", async ({ app, owner }) => {
  await app.open(owner, `/invoices/${(await owner.createInvoice()).id}`);

  await expect(app.findControl("Billing", "tab")).toHaveAttribute("aria-selected", "true");
});
