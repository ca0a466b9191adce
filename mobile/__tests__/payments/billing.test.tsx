import { screen } from "@testing-library/react-native";

import { buildLine, generateEmail } from "../../../dev/testApi";
import { approveEstimate, createCompletedJob, REJECTED_EMAIL } from "../../../dev/testBilling";
import { createOwner, fillField, findControl, renderApp, tap } from "../support/app";
import { dropNextResponse } from "../support/responses";

describe("unbilled work", () => {
  /** Opens the review with one completed job for each of `customers`. */
  async function openReview(customers) {
    const owner = await createOwner();
    for (const fields of customers) {
      await createCompletedJob(owner, { customerId: (await owner.createCustomer(fields)).id });
    }
    await renderApp({ user: owner, path: "/unbilled" });
    return owner;
  }

  async function sendInvoices() {
    await tap(/^Send \d+ invoices?$/);
    await tap("Send");
  }

  test("a customer who is left out gets no invoice", async () => {
    const owner = await openReview([{ name: "Elm School" }, { name: "Pine Motel" }]);
    await tap("Invoice Pine Motel", "checkbox");

    await sendInvoices();

    await screen.findByText("1 invoice sent");
    expect((await owner.get("/invoices")).items).toMatchObject([{ customerName: "Elm School" }]);
  });

  test("a job marked no charge leaves the review", async () => {
    await openReview([{ name: "Elm School" }]);
    await tap(/Elm School/);

    await tap("Mark no charge");

    expect(await screen.findByText("All billed")).toBeOnTheScreen();
  });

  test("the result names a customer whose invoice could not be sent", async () => {
    await openReview([{ name: "Elm School" }, { name: "Pine Motel", phone: null, email: null }]);

    await sendInvoices();

    expect(await screen.findByRole("button", { name: /send it yourself/ })).toHaveTextContent(/Pine Motel/);
  });

  test("a batch whose response was lost reports its invoices when it is resumed", async () => {
    await openReview([{ name: "Elm School" }]);
    dropNextResponse("/unbilled-work/invoices");
    await sendInvoices();

    await tap("Send the rest");

    expect(await screen.findByText("1 invoice sent")).toBeOnTheScreen();
  });
});

describe("a quick sale", () => {
  async function fillTechnicianSale(phone) {
    const owner = await createOwner();
    await owner.post("/catalog-items", { name: "Rekey", unitPriceMinor: 8_500, taxable: false });
    await renderApp({ user: await owner.addStaff("technician"), path: "/quick-sale" });
    await fillField("Name", "Lee Walker");
    await fillField("Phone", phone);
    await tap("Add Rekey");
    return owner;
  }

  test("a technician sells to a new customer", async () => {
    const owner = await fillTechnicianSale("202 555 0177");

    await tap("Paid in cash");

    await screen.findByText("Receipt sent to (202) 555-0177");
    expect((await owner.get("/invoices")).items).toMatchObject([{ customerName: "Lee Walker", status: "paid" }]);
  });

  test("an invalid phone number is explained beside its field", async () => {
    await fillTechnicianSale("555");

    await tap("Paid in cash");

    expect(await screen.findByRole("alert")).toHaveTextContent(/Enter the full number/);
  });

  test("an invalid phone number closes the payment sheet to show its field", async () => {
    await fillTechnicianSale("555");
    await tap("Other", "radio");
    await tap("Other payment");

    await tap("Record $85.00");

    expect(await screen.findByRole("alert")).toHaveTextContent(/Enter the full number/);
  });
});

describe("editing", () => {
  async function saveNote(saveLabel) {
    await tap(/^Note/);
    await fillField("Note", "Thank you");
    await tap("Done");
    await screen.findByText("Thank you");
    await tap(saveLabel);
    await screen.findByText("Saved");
  }

  test("an invoice keeps the dates of its lines", async () => {
    const owner = await createOwner();
    const job = await createCompletedJob(owner);
    const [{ invoiceId, jobs }] = (await owner.post("/unbilled-work/invoices", { jobIds: [job.id] })).invoices;
    await renderApp({ user: owner, path: `/invoices/${invoiceId}/edit` });

    await saveNote("Save");

    expect((await owner.get(`/invoices/${invoiceId}`)).lineItems).toMatchObject([{ serviceDate: jobs[0].serviceDate }]);
  });

  test("a revision counts the optional lines that the customer chose", async () => {
    const owner = await createOwner();
    const lineItems = [buildLine(), buildLine(2_000, { optional: true }), buildLine(500, { optional: true })];
    const estimate = await approveEstimate(owner, await owner.createEstimate({ lineItems }), [1]);
    await renderApp({ user: owner, path: `/estimates/${estimate.id}/edit` });

    await saveNote("Save");

    expect((await owner.get("/estimates?filter=draft")).items).toMatchObject([{ totalMinor: 12_000 }]);
  });

  test("the editor renews an estimate's passed date", async () => {
    const owner = await createOwner();
    const estimate = await owner.createEstimate({ validUntil: "2026-01-05" });
    await renderApp({ user: owner, path: `/estimates/${estimate.id}/edit` });

    await tap("Send");
    await tap(/^By e-mail/);

    expect(await screen.findByText("Estimate sent")).toBeOnTheScreen();
  });

  test("a draft invoice without items offers Edit invoice", async () => {
    const owner = await createOwner();
    const invoice = await owner.createInvoice({ lineItems: [] });

    await renderApp({ user: owner, path: `/invoices/${invoice.id}` });

    expect(await screen.findByRole("button", { name: "Edit invoice" })).toBeOnTheScreen();
  });

  test("an estimate whose date has passed can be sent once it is extended", async () => {
    const owner = await createOwner();
    const estimate = await owner.createEstimate({ validUntil: "2026-01-05" });
    await renderApp({ user: owner, path: `/estimates/${estimate.id}` });

    await tap(/^Extend to/);

    expect(await screen.findByRole("button", { name: "Send" })).toBeOnTheScreen();
  });
});

test("a draft invoice for a customer without contact details can be marked as sent", async () => {
  const owner = await createOwner();
  const { id: customerId } = await owner.createCustomer({ phone: null, email: null });
  await renderApp({ user: owner, path: `/invoices/${(await owner.createInvoice({ customerId })).id}` });

  await tap("More actions");
  await tap(/^Mark as sent/, "menuitem");

  expect(await screen.findByText("Unpaid")).toBeOnTheScreen();
});

test("an issued invoice that was never delivered does not read Sent", async () => {
  const owner = await createOwner();
  await owner.post(`/invoices/${(await owner.createInvoice()).id}/issue`);

  await renderApp({ user: owner, path: "/billing" });

  expect(await findControl(/Maple Street Bakery/)).toHaveTextContent(/Unpaid$/);
});

test("an estimate replaced by an approved revision shows no deposit", async () => {
  const owner = await createOwner();
  const { id, version, customerId } = await approveEstimate(owner, await owner.createEstimate({ depositPct: "25" }));
  await approveEstimate(owner, await owner.put(`/estimates/${id}`, { version, customerId, lineItems: [buildLine()] }));

  await renderApp({ user: owner, path: `/estimates/${id}` });

  await screen.findByText("There is a newer revision.");
  expect(screen.queryByText("25% deposit")).not.toBeOnTheScreen();
});

test("the estimate list marks a revision", async () => {
  const owner = await createOwner();
  const { id, version, customerId } = await approveEstimate(owner, await owner.createEstimate());
  await owner.put(`/estimates/${id}`, { version, customerId, lineItems: [buildLine()] });

  await renderApp({ user: owner, path: "/billing?kind=estimates" });

  expect(await screen.findByText("#2 · Revision 2")).toBeOnTheScreen();
});

test("a link with a filter opens Billing filtered", async () => {
  const owner = await createOwner();
  await owner.createSentEstimate({ title: "Repipe" });
  await owner.createEstimate({ title: "Boiler" });

  await renderApp({ user: owner, path: "/billing?kind=estimates&filter=waiting" });

  await screen.findByText(/Repipe/);
  expect(screen.queryByText(/Boiler/)).not.toBeOnTheScreen();
});

test("a refused e-mail is resent to the corrected address", async () => {
  const owner = await createOwner();
  const { id: customerId, name } = await owner.createCustomer({ email: REJECTED_EMAIL, addresses: [] });
  await owner.createSentInvoice({ customerId });
  await renderApp({ user: owner, path: `/messages?customerId=${customerId}` });
  await screen.findByText("It was refused. Check the e-mail address.");
  await owner.put(`/customers/${customerId}`, { name, email: generateEmail() });

  await tap("Resend");

  expect(await screen.findByText("Invoice sent by e-mail")).toBeOnTheScreen();
});
