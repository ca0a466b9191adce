import { screen, waitFor } from "@testing-library/react-native";

import { TEST_PASSWORD, TestUser } from "../../../dev/testApi";
import { createOwner, fillField, findControl, renderApp, SERVER_URL, tap } from "../support/app";

describe("notification rules", () => {
  async function openReminderTemplate() {
    await renderApp({ user: await createOwner(), path: "/settings/messages/job_reminder" });
    await tap("Edit message: Text");
  }

  test("a follow-up stores its switch and its delay", async () => {
    const owner = await createOwner();
    await renderApp({ user: owner, path: "/settings/messages/invoice_follow_up" });

    await tap(/E-mail the customer/, "switch");
    await tap(/3 days past due/);
    await tap(/7 days past due/, "radio");

    const expected = { event: "invoice_follow_up", channel: "email", enabled: true, leadMinutes: 7 * 24 * 60 };
    await waitFor(async () =>
      expect((await owner.get("/notification-rules")).items).toContainEqual(expect.objectContaining(expected)),
    );
  });

  test("the preview fills a placeholder that a chip inserted", async () => {
    await openReminderTemplate();

    await fillField("Text", "Regards, ");
    await tap("business");

    expect(await screen.findByText("Regards, Example Plumbing")).toBeOnTheScreen();
  });

  test("Reset restores the default template", async () => {
    await openReminderTemplate();
    await fillField("Text", "See you soon");

    await tap("Reset");

    await waitFor(() => expect(screen.getByLabelText("Text")).toHaveDisplayValue(/^Hi \{customer\}, a reminder/));
  });

  test("an unknown placeholder is refused by name", async () => {
    await openReminderTemplate();

    await fillField("Text", "See you on {weekday}");
    await tap("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent(/“weekday”/);
  });
});

describe("import", () => {
  async function chooseCsvFile(owner, kind, lines) {
    const device = await renderApp({ user: owner, path: `/settings/import?kind=${kind}` });
    const uri = `data:text/csv;base64,${Buffer.from(lines.join("\n")).toString("base64")}`;
    device.files.pickDocument.mockResolvedValue({ uri, name: "export.csv", mimeType: "text/csv" });
    await tap("Choose a file");
  }

  test("a corrected column is imported as the chosen field", async () => {
    const owner = await createOwner();
    await chooseCsvFile(owner, "catalog", ["Item,Summer,Winter", "Call-out fee,45,60"]);

    await tap(/Winter/);
    await tap("Price", "radio");
    await tap("Import 1 service");

    await screen.findByText("Import finished");
    expect((await owner.get("/catalog-items")).items).toMatchObject([{ name: "Call-out fee", unitPriceMinor: 6_000 }]);
  });

  test("an ambiguous price is read with the chosen separator", async () => {
    await chooseCsvFile(await createOwner(), "catalog", ["Item,Price", 'Water heater,"1,150"']);

    await tap("1,250.00", "radio");

    expect(await screen.findByText("$1,150.00")).toBeOnTheScreen();
  });

  test("the result gives a matched row's number and cause", async () => {
    const owner = await createOwner();
    await owner.createCustomer({ name: "Pine Motel", phone: "202-555-0107" });
    await chooseCsvFile(owner, "customers", ["Name,Phone", "Harbor Dental,202-555-0106", "The motel,202-555-0107"]);

    await tap("Import 1 customer");

    await screen.findByText("Import finished");
    expect(screen.getByText("Same phone as Pine Motel")).toBeOnTheScreen();
    expect(screen.getByText("Row 3")).toBeOnTheScreen();
  });
});

test("raising the invoice number succeeds although an estimate number was used meanwhile", async () => {
  const owner = await createOwner();
  await renderApp({ user: owner, path: "/settings" });
  await tap(/Next: estimate/);
  await fillField("Next invoice", "5000");
  await owner.createEstimate();

  await tap("Save");

  expect(await screen.findByText(/invoice 5000/)).toBeOnTheScreen();
});

test("erasing a customer removes their name from their estimates", async () => {
  const owner = await createOwner();
  const estimate = await owner.createSentEstimate();
  await renderApp({ user: owner, path: `/customers/${estimate.customerId}` });

  await tap("More actions");
  await tap(/Erase personal details/, "menuitem");
  await tap("Erase");

  await screen.findByText("Personal details erased");
  expect(JSON.stringify(await owner.get("/estimates"))).not.toContain("Maple Street Bakery");
});

test("deleting the business ends its sign-ins", async () => {
  const owner = await createOwner();
  await renderApp({ user: owner, path: "/settings/delete" });

  await tap("Delete business");
  await fillField("Your password", TEST_PASSWORD);
  await tap("Delete for good");

  await findControl("Sign in");
  await expect(TestUser.signIn(SERVER_URL, owner.email, TEST_PASSWORD)).rejects.toThrow(/business_deleted/);
});

test("a payment link typed without a scheme is saved as https", async () => {
  const owner = await createOwner();
  await renderApp({ user: owner, path: "/settings/payments" });

  await fillField("Your own payment link", "example.com/pay");
  await tap("Save");

  await screen.findByText("Saved");
  expect((await owner.get("/me")).business.paymentLink).toBe("https://example.com/pay");
});
