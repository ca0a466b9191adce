import { buildLine } from "../../dev/testApi";
import { connectAccounting, connectCardAccount, REJECTED_EMAIL, startPendingCharge } from "../../dev/testBilling";
import { submitTestCard } from "../support/cardForm";
import { expect, test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

const lineItems = [
  buildLine(115_000, { description: "50 gal water heater", taxable: true }),
  buildLine(12_000, { description: "Installation labor", qty: "2.5" }),
];

test("card sheet", async ({ app, page, owner }) => {
  await connectCardAccount(owner);
  await app.open(owner, `/invoices/${(await owner.createSentInvoice({ lineItems })).id}`);
  await app.tap("More actions");
  await captureScreen(page, "payments/invoice-menu");
  await app.tap(/^Show QR code/, "menuitem");
  await captureScreen(page, "payments/qr-code");
  await app.tap("Close");
  await app.tap("Take card payment");
  await app.fillField("Amount", "500");
  await captureScreen(page, "payments/card");
  await submitTestCard(page, "Declines");
  await expect(app.findText(/The card was declined/)).toBeVisible();
  await captureScreen(page, "payments/card-declined");

  await page.route("**/charges", (route) => captureScreen(page, "payments/card-processing").then(() => route.abort()), {
    times: 1,
  });
  await submitTestCard(page, "Times out");
  await expect(app.findControl("Finish payment")).toBeVisible();
  await captureScreen(page, "payments/card-unknown");
  await app.tap("Finish payment");
  await expect(app.findText(/Still confirming/)).toBeVisible();
  await captureScreen(page, "payments/card-pending");
  await expect(app.findText(/still due/)).toBeVisible();
  await captureScreen(page, "payments/card-paid");
});

test("invoice states", async ({ app, page, owner }) => {
  await connectCardAccount(owner);
  const invoice = await owner.createSentInvoice({ lineItems });
  await app.open(owner, `/invoices/${invoice.id}`);
  await expect(app.findText("Balance due")).toBeVisible();
  await startPendingCharge(owner, invoice, 10_000);
  await captureScreen(page, "payments/invoice-pending");
  await expect(app.findText("Partly paid")).toBeVisible();
  await startPendingCharge(owner, invoice, 50_000);
  await owner.post(`/invoices/${invoice.id}/payments`, { method: "cash", amountMinor: 146_500, confirmPending: true });
  await expect(app.findText(/^Overpaid/)).toBeVisible();
  await captureScreen(page, "payments/invoice-overpaid");
  await app.tap(/^Cash payment/);
  await captureScreen(page, "payments/payment-menu");
  await app.tap("Close");
  await app.tap("More actions");
  await app.tap("Refund and void", "menuitem");
  await captureScreen(page, "payments/refund-and-void");
  await app.tap("Refund and void");
  await app.findText("Void").scrollIntoViewIfNeeded();
  await captureScreen(page, "payments/invoice-void");
});

test("payment and accounting settings", async ({ app, page, owner }) => {
  await app.open(owner, "/settings/accounting");
  await expect(app.findText("Not connected")).toBeVisible();
  await captureScreen(page, "payments/accounting-disconnected");
  await app.tap("Connect");
  await captureScreen(page, "payments/connect");

  await connectCardAccount(owner);
  const setAccountingFailure = await connectAccounting(owner);
  await setAccountingFailure("rejected");
  const invoice = await owner.createSentInvoice({ lineItems });
  await owner.post(`/invoices/${invoice.id}/payments`, { method: "cash", amountMinor: 50_000 });
  await page.reload();
  await expect(app.findControl("Retry")).toBeVisible();
  await captureScreen(page, "payments/accounting-failures");
  await app.tap(/^Invoice 1/);
  await captureScreen(page, "payments/invoice-sync-failed");
  await setAccountingFailure(null);
  await app.tap("Retry");
  await expect(app.findText("In your accounting")).toBeVisible();
  await captureScreen(page, "payments/invoice-synced");
  await app.tap("Back");
  await captureScreen(page, "payments/accounting-connected");

  await page.goto("/settings/payments");
  await expect(app.findText("Card payments")).toBeVisible();
  await captureScreen(page, "payments/settings");
});

test("settings with no providers", async ({ app, page, owner }) => {
  const capabilities = { sms: false, push: false, cardPayments: false, accounting: false };
  const account = { ...(await owner.get("/me")), capabilities };
  await page.route("**/api/v1/me", (route) => route.fulfill({ json: account }));
  await app.open(owner, "/settings/accounting");
  await expect(app.findControl("Export spreadsheets")).toBeVisible();
  await captureScreen(page, "payments/accounting-unavailable");
  await page.goto("/settings/payments");
  await expect(app.findText(/^Card entry/)).toBeVisible();
  await captureScreen(page, "payments/settings-no-cards");
});

test("message log", async ({ app, page, owner }) => {
  await app.open(owner, "/messages");
  await expect(app.findText("No messages yet")).toBeVisible();
  await captureScreen(page, "payments/messages-empty");

  await owner.post(`/estimates/${(await owner.createEstimate()).id}/send`, { channel: "sms" });
  const customer = await owner.createCustomer({ name: "Pine Motel", email: REJECTED_EMAIL });
  await owner.createSentInvoice({ customerId: customer.id });
  await expect(app.findControl("Resend")).toBeVisible();
  await captureScreen(page, "payments/messages");
  await app.tap(/^Invoice not sent/);
  await captureScreen(page, "payments/message");
});
