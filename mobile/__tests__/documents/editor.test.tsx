import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import * as listRowModule from "@/components/ui/ListRow";

import { buildLine } from "../../../dev/testApi";
import { createOwner, fillField, renderApp, tap } from "../support/app";
import { setPhoneLocale } from "../support/phoneLocale";

async function openNewEstimate(businessFields?) {
  const owner = await createOwner(businessFields);
  await owner.post("/catalog-items", { name: "Call-out fee", unitPriceMinor: 8_500, taxable: false });
  const customer = await owner.createCustomer();
  await renderApp({ user: owner, path: `/estimates/new?customerId=${customer.id}` });
  return owner;
}

async function addCustomItem(description, quantity, unitPrice, { isTaxable = true } = {}) {
  await tap("Add item");
  await tap(/Something else/);
  await fillField("Description", description);
  await fillField("Quantity", quantity);
  await fillField("Unit price", unitPrice);
  if (!isTaxable) await tap("Taxable", "switch");
  await tap("Done");
  await waitFor(() => expect(screen.queryByLabelText("Quantity")).not.toBeOnTheScreen());
}

test("the live total applies tax to taxable items only", async () => {
  await openNewEstimate({ taxRatePct: "10" });

  await addCustomItem("Valve", "2", "50.00");
  await addCustomItem("Labor", "1", "30", { isTaxable: false });

  expect(await screen.findByLabelText("Total $140.00")).toBeOnTheScreen();
});

test("decimal commas are saved as typed", async () => {
  setPhoneLocale({ regionCode: "DE", decimalSeparator: "," });
  const owner = await openNewEstimate({ currency: "EUR", taxRatePct: "0" });
  await addCustomItem("Labor", "1,5", "123,00");

  await tap("Save draft");

  await waitFor(async () => expect((await owner.get("/estimates")).items).toMatchObject([{ totalMinor: 18_450 }]));
});

test("sending an estimate with no items is blocked with a message", async () => {
  await openNewEstimate();

  await tap("Send");

  expect(await screen.findByText("Add at least one item before sending.")).toBeOnTheScreen();
});

test("a suggested catalog item takes one tap", async () => {
  await openNewEstimate();

  await tap("Add Call-out fee");

  expect(await screen.findByLabelText("Total $85.00")).toBeOnTheScreen();
});

test("a discount above the items is refused", async () => {
  await openNewEstimate();
  await tap("Add Call-out fee");
  await tap(/Discount/);
  await fillField("Amount", "85.01");

  await tap("Done");

  expect(await screen.findByText("The discount can't be more than the items.")).toBeOnTheScreen();
});

test("a new customer is added without leaving the editor", async () => {
  await renderApp({ user: await createOwner(), path: "/estimates/new" });
  await tap("New customer");
  await fillField("Name", "Harbor Dental");

  await tap("Save customer");

  expect(await screen.findByRole("button", { name: /Harbor Dental/ })).toBeOnTheScreen();
});

test("previewing and then sending creates one estimate", async () => {
  const owner = await openNewEstimate();
  await tap("Add Call-out fee");
  await tap("Preview");
  await screen.findByTestId("web-content");
  await tap("Back");

  await tap("Send");
  await tap(/By e-mail/);

  await screen.findByText("Estimate sent");
  expect((await owner.get("/estimates")).items).toMatchObject([{ number: 1, status: "sent" }]);
});

test("saving over a colleague's edit asks first", async () => {
  const owner = await createOwner();
  const { id, customerId } = await owner.createInvoice();
  await renderApp({ user: owner, path: `/invoices/${id}/edit` });
  await addCustomItem("Valve", "1", "5");
  await owner.put(`/invoices/${id}`, { customerId, lineItems: [buildLine(20_000)] });

  await tap("Save draft");

  expect(await screen.findByText("Someone else changed this")).toBeOnTheScreen();
});

test("typing in a 100-line estimate renders only that row and the total", async () => {
  const owner = await createOwner();
  const lineItems = Array.from({ length: 100 }, (_, index) => buildLine(100, { description: `Part ${index}` }));
  const { id } = await owner.createEstimate({ lineItems });
  const renderRowSpy = jest.spyOn(listRowModule, "ListRow");
  await renderApp({ user: owner, path: `/estimates/${id}/edit`, hasLiveUpdates: false });
  fireEvent.press(await screen.findByText("Part 42"));
  await screen.findByLabelText("Quantity");
  renderRowSpy.mockClear();

  await fillField("Quantity", "3");
  fireEvent.press(screen.getByText("Done"));

  await screen.findByLabelText("Total $102.00");
  const renderedTitles = renderRowSpy.mock.calls.map(([{ title }]) => title);
  expect(renderedTitles.filter((title) => title.startsWith("Part"))).toEqual(["Part 42"]);
});
