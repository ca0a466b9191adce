import { screen, waitFor } from "@testing-library/react-native";

import { createOwner, fillField, renderApp, tap } from "../support/app";

test("an added customer appears in the list", async () => {
  await renderApp({ user: await createOwner(), path: "/customers" });
  await tap("Add customer");
  await fillField("Name", "Harbor Dental");

  await tap("Save customer");
  await screen.findByText("Nothing owed");
  await tap("Back");

  expect(await screen.findByRole("button", { name: /Harbor Dental/ })).toBeOnTheScreen();
});

test("the server's refusal of a phone number keeps what was typed", async () => {
  await renderApp({ user: await createOwner(), path: "/customers/new" });
  await fillField("Name", "Harbor Dental");
  await fillField("Phone", "555");

  await tap("Save customer");

  expect(await screen.findByText(/with its area code/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Phone")).toHaveDisplayValue("555");
});

test("leaving a form after a refused save asks first", async () => {
  await renderApp({ user: await createOwner(), path: "/customers/new" });
  await fillField("Name", "Harbor Dental");
  await fillField("Phone", "555");
  await tap("Save customer");
  await screen.findByText(/with its area code/);

  await tap("Back");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("search narrows the list", async () => {
  const owner = await createOwner();
  await owner.createCustomer({ name: "Corner Café" });
  await owner.createCustomer({ name: "Pine Motel" });
  await renderApp({ user: owner, path: "/customers" });
  await screen.findByText("Pine Motel");

  await fillField("Search", "CAFE");

  await waitFor(() => expect(screen.queryByText("Pine Motel")).not.toBeOnTheScreen());
  expect(screen.getByText("Corner Café")).toBeOnTheScreen();
});

test("Call dials the customer's number", async () => {
  const owner = await createOwner();
  const customer = await owner.createCustomer();
  const device = await renderApp({ user: owner, path: `/customers/${customer.id}` });

  await tap("Call");

  expect(device.system.openUrl).toHaveBeenCalledWith("tel:+12025550143");
});

test("deleting a customer with an open invoice is blocked with the reason", async () => {
  const owner = await createOwner();
  const invoice = await owner.createSentInvoice();
  await renderApp({ user: owner, path: `/customers/${invoice.customerId}` });
  await screen.findByText("1 open invoice");

  await tap("More actions");
  await tap("Delete customer", "menuitem");

  expect(await screen.findByText(/has open invoices/)).toBeOnTheScreen();
});
