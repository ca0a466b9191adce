import { expect, test } from "../support/fixtures";

test("the header search opens an invoice by its number", async ({ app, page, owner }) => {
  const invoice = await owner.createSentInvoice();
  await app.open(owner);

  await app.tap("Search");
  await app.findControl("Search", "searchbox").fill(`inv ${invoice.number}`);
  await app.tap(new RegExp(`#${invoice.number}`));

  await expect(page).toHaveURL(`/invoices/${invoice.id}`);
});
