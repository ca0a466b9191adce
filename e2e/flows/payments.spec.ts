import { buildLine } from "../../dev/testApi";
import { connectCardAccount } from "../../dev/testBilling";
import { submitTestCard } from "../support/cardForm";
import { drawSignature, expect, test } from "../support/fixtures";

test.beforeEach(({ owner }) => connectCardAccount(owner));

test("the pay page takes another card after a decline, then shows the receipt", async ({ page, owner }) => {
  const invoice = await owner.createSentInvoice();
  await page.goto(invoice.publicUrl);
  await submitTestCard(page, "Declines");
  await expect(page.getByText("Your card was declined")).toBeVisible();

  await submitTestCard(page, "Succeeds");

  await expect(page.getByText("has received your payment")).toBeVisible();
  expect((await owner.get(`/invoices/${invoice.id}`)).payments).toMatchObject([{ method: "card_web" }]);
});

test("the QR code gives way to the payment once the customer has paid", async ({ app, context, owner }) => {
  const invoice = await owner.createInvoice();
  await app.open(owner, `/invoices/${invoice.id}`);
  await app.tap("More actions");
  await app.tap(/^Show QR code/, "menuitem");
  await expect(app.findControl("QR code", "img")).toBeVisible();

  const payPage = await context.newPage();
  await payPage.goto(invoice.publicUrl);
  await submitTestCard(payPage, "Succeeds");

  await expect(app.findText("$100.00 paid")).toBeVisible();
});

test("a customer chooses an optional line on the web, and pays the deposit on that total", async ({
  app,
  context,
  owner,
}) => {
  const lineItems = [buildLine(), buildLine(2_000, { description: "Expansion tank" })];
  const estimate = await owner.createEstimate({ lineItems });
  await app.open(owner, `/estimates/${estimate.id}`);

  await test.step("offer the line as optional, with a deposit", async () => {
    await app.tap("Edit");
    await app.tap(/^Expansion tank/);
    await app.tap(/^Optional/, "switch");
    await app.tap("Done");
    await app.tap(/^Deposit/);
    await app.fillField("Percent of the total", "25");
    await app.tap("Done");
    await app.tap("Send");
    await app.tap(/^By e-mail/);
    await expect(app.findText("Estimate sent")).toBeVisible();
  });

  await test.step("the customer chooses, signs and pays", async () => {
    const estimatePage = await context.newPage();
    await estimatePage.goto(estimate.publicUrl);
    await estimatePage.getByRole("checkbox", { name: /Expansion tank/ }).check();
    await estimatePage.getByLabel("Your full name").fill("Pat Baker");
    await drawSignature(estimatePage.getByRole("application", { name: "Your signature" }));
    await estimatePage.getByRole("button", { name: "Approve $120.00" }).click();
    await submitTestCard(estimatePage, "Succeeds");
    await expect(estimatePage.getByText("has received your payment")).toBeVisible();
    await estimatePage.close();
  });

  await app.tap(/^25% deposit.*Paid/);
  await expect(app.findText("$30.00 paid of $120.00")).toBeVisible();
});

test("a customer chooses an optional line on site, and pays the deposit by card", async ({ app, page, owner }) => {
  const lineItems = [buildLine(), buildLine(2_000, { description: "Expansion tank", optional: true })];
  const estimate = await owner.createEstimate({ lineItems, depositPct: "25" });
  await app.open(owner, `/estimates/${estimate.id}`);

  await app.tap("Sign on site");
  await app.tap(/^Expansion tank/, "checkbox");
  await app.tap("Continue to sign");
  await drawSignature(page.getByLabel("Signature pad"));
  await app.tap("Save");
  await app.tap("Take card deposit");
  await submitTestCard(page, "Succeeds");

  await expect(app.findText("Payment received")).toBeVisible();
  expect(await owner.get(`/estimates/${estimate.id}`)).toMatchObject({
    signature: { signedTotalMinor: 12_000 },
    deposit: { paidMinor: 3_000 },
  });
});
