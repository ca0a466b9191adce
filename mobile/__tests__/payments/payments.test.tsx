import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { CARD_SOURCES, connectAccounting, connectCardAccount, startPendingCharge } from "../../../dev/testBilling";
import { createOwner, fillField, findControl, renderApp, tap } from "../support/app";
import { disableCapabilities, dropNextResponse, rewriteResponses } from "../support/responses";

/** Opens a sent invoice of 100.00, in a business that takes cards. */
async function openInvoice({ hasLiveUpdates = true } = {}) {
  const owner = await createOwner();
  await connectCardAccount(owner);
  const invoice = await owner.createSentInvoice();
  const device = await renderApp({ user: owner, path: `/invoices/${invoice.id}`, hasLiveUpdates });
  return { owner, invoice, device, fetchInvoice: () => owner.get(`/invoices/${invoice.id}`) };
}

async function submitCard(source) {
  fireEvent(await screen.findByTestId("web-content"), "message", JSON.stringify({ type: "source", source }));
}

async function recordCash(amountText) {
  await tap("Record payment");
  await fillField("Amount", amountText);
  await tap(`Record $${amountText}`);
}

describe("the card sheet", () => {
  test("40.00 in cash and then 60.00 by card pay a 100.00 invoice and send a receipt", async () => {
    const { owner, invoice } = await openInvoice();
    await recordCash("40.00");
    await screen.findByText("Partly paid");

    await tap("Take card payment");
    await submitCard(CARD_SOURCES.success);
    await tap("Done");

    expect(await screen.findByText("Paid")).toBeOnTheScreen();
    await expect(owner.waitForLink(invoice.customer.email, /received \$60\.00/)).resolves.toBeDefined();
  });

  test("a declined card shows an error and records no payment", async () => {
    const { fetchInvoice } = await openInvoice();
    await tap("Take card payment");

    await submitCard(CARD_SOURCES.decline);

    expect(await screen.findByText(/The card was declined/)).toBeOnTheScreen();
    expect((await fetchInvoice()).payments).toEqual([]);
  });

  test("part of the balance can be charged by phone", async () => {
    const { fetchInvoice } = await openInvoice();
    await tap("Take card payment");
    await tap("On the phone", "radio");
    await fillField("Amount", "25");

    await submitCard(CARD_SOURCES.success);

    await screen.findByText("$75.00 still due");
    expect((await fetchInvoice()).payments).toMatchObject([{ method: "card_phone", amountMinor: 2_500 }]);
  });

  test("a second card during a charge is ignored", async () => {
    await openInvoice();
    const recordResponse = jest.fn((data) => data);
    rewriteResponses("/charges", recordResponse);
    await tap("Take card payment");
    await screen.findByTestId("web-content");

    await Promise.all([submitCard(CARD_SOURCES.success), submitCard(CARD_SOURCES.timeout)]);

    await screen.findByText(/Receipt sent to/);
    expect(recordResponse).toHaveBeenCalledTimes(1);
  });

  test("finishing a payment whose response was lost charges the card once", async () => {
    const { fetchInvoice } = await openInvoice();
    await tap("Take card payment");
    await fillField("Amount", "40");
    dropNextResponse("/charges");
    await submitCard(CARD_SOURCES.success);

    await tap("Finish payment");

    await screen.findByText("$40.00 paid");
    expect((await fetchInvoice()).paidMinor).toBe(4_000);
  });

  test("a charge that times out shows as confirming until the gateway answers", async () => {
    await openInvoice({ hasLiveUpdates: false });
    await tap("Take card payment");

    await submitCard(CARD_SOURCES.timeout);

    expect(await screen.findByText("Still confirming $100.00")).toBeOnTheScreen();
    expect(await screen.findByText("$100.00 paid")).toBeOnTheScreen();
  });

  test("the receipt is shared as a PDF", async () => {
    const { device } = await openInvoice();
    await tap("Take card payment");
    await submitCard(CARD_SOURCES.success);

    await tap("Share receipt");

    await waitFor(() => expect(device.pdf.share.mock.lastCall?.[0].title).toMatch(/^Receipt/));
  });
});

describe("an invoice", () => {
  test("cash during a pending card attempt is recorded after a confirmation", async () => {
    const { owner, invoice } = await openInvoice({ hasLiveUpdates: false });
    await tap("Record payment");
    await fillField("Amount", "40");
    const recordButton = await findControl("Record $40.00");
    await startPendingCharge(owner, invoice, 1_000);
    fireEvent.press(recordButton);

    await tap("Record anyway");

    expect(await screen.findByText("Cash payment")).toBeOnTheScreen();
  });

  test("voiding a partly paid invoice refunds it first", async () => {
    const { fetchInvoice } = await openInvoice();
    await recordCash("40.00");
    await screen.findByText("Partly paid");
    await tap("More actions");
    await tap("Refund and void", "menuitem");

    await tap("Refund and void");

    await screen.findByText("Void");
    expect((await fetchInvoice()).payments).toMatchObject([{ status: "refunded" }]);
  });

  test("a failed sync gives its reason", async () => {
    const owner = await createOwner();
    const setAccountingFailure = await connectAccounting(owner);
    await setAccountingFailure("rejected");

    await renderApp({ user: owner, path: `/invoices/${(await owner.createSentInvoice()).id}` });

    expect(await screen.findByText(/Your accounting service refused it/)).toBeOnTheScreen();
  });

  test("a sync that fails while accounting is unreachable succeeds on Retry", async () => {
    const owner = await createOwner();
    const setAccountingFailure = await connectAccounting(owner);
    await setAccountingFailure("unreachable");
    await renderApp({ user: owner, path: `/invoices/${(await owner.createInvoice()).id}` });
    await tap("Send");
    await tap(/By e-mail/);
    await screen.findByText(/^Not in your accounting yet/);
    const retryButton = await findControl("Retry");
    await setAccountingFailure(null);

    fireEvent.press(retryButton);

    expect(await screen.findByText("In your accounting")).toBeOnTheScreen();
  });
});

describe("with no providers", () => {
  test("an invoice offers no card entry", async () => {
    disableCapabilities();

    await openInvoice();

    await findControl("Record payment");
    expect(screen.queryByText("Take card payment")).not.toBeOnTheScreen();
  });

  test("sending by text opens the phone's composer with the invoice's link", async () => {
    const { invoice, device } = await openInvoice();
    rewriteResponses("/send", (sent) => ({ ...sent, messages: [{ ...sent.messages[0], status: "composed" }] }));
    await tap("More actions");
    await tap("Send invoice", "menuitem");

    await tap(/By text/);

    await waitFor(() =>
      expect(device.system.composeText).toHaveBeenCalledWith(
        "+12025550143",
        expect.stringContaining(invoice.publicUrl),
      ),
    );
  });

  test("accounting settings offer the export instead of a connection", async () => {
    disableCapabilities();

    await renderApp({ user: await createOwner(), path: "/settings/accounting" });

    await findControl("Export spreadsheets");
    expect(screen.queryByText("Connect")).not.toBeOnTheScreen();
  });
});

test("a rejected payment account id is explained beside its field", async () => {
  await renderApp({ user: await createOwner(), path: "/settings/payments" });
  await tap("Connect");
  await fillField("Account ID", "12345");

  await tap("Connect");

  expect(await screen.findByRole("alert")).toHaveTextContent(/doesn't accept that account ID/);
});
