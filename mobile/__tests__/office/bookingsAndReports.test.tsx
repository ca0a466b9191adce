import { screen, waitFor } from "@testing-library/react-native";

import { generateEmail } from "../../../dev/testApi";
import { submitBookingRequest } from "../../../dev/testBookings";
import { createOwner, fillField, findControl, renderApp, tap } from "../support/app";

describe("bookings", () => {
  test("the More tab counts new requests", async () => {
    const owner = await createOwner();
    await submitBookingRequest(owner);

    await renderApp({ user: owner });

    const moreTab = await findControl("More", "tab");
    await waitFor(() => expect(moreTab).toHaveAccessibilityValue({ text: "1 new booking request" }));
  });

  test("accepting creates a job for the matched customer and offers to schedule it", async () => {
    const owner = await createOwner();
    const customer = await owner.createCustomer();
    const booking = await submitBookingRequest(owner, { phone: customer.phone });
    await renderApp({ user: owner, path: `/bookings/${booking.id}` });

    await tap("Accept");
    await tap("Create job");

    expect(await findControl("Schedule job")).toBeOnTheScreen();
    expect((await owner.get(`/bookings/${booking.id}`)).customerId).toBe(customer.id);
  });

  test("a request that matches two customers needs a choice", async () => {
    const owner = await createOwner();
    const { phone } = await owner.createCustomer();
    const { email } = await owner.createCustomer({ name: "Pine Motel", phone: null });
    const booking = await submitBookingRequest(owner, { phone, email });
    await renderApp({ user: owner, path: `/bookings/${booking.id}` });

    await tap("Accept");
    await tap("Create job");

    expect(await screen.findByRole("alert")).toHaveTextContent(/Choose which customer/);
  });

  test("declining sends the customer the typed message", async () => {
    const owner = await createOwner();
    const booking = await submitBookingRequest(owner, { email: generateEmail() });
    await renderApp({ user: owner, path: `/bookings/${booking.id}` });

    await tap("Decline");
    await fillField("Message", "We are fully booked.");
    await tap("Decline request");

    const expected = expect.objectContaining({ body: expect.stringContaining("We are fully booked.") });
    await waitFor(async () => expect(await owner.listSentMessages(booking.email)).toContainEqual(expected));
  });
});

describe("reports", () => {
  async function openReportsAfterPayment() {
    const owner = await createOwner();
    const invoice = await owner.createSentInvoice();
    await owner.post(`/invoices/${invoice.id}/payments`, { method: "cash", amountMinor: 4_000 });
    await renderApp({ user: owner, path: "/reports" });
  }

  test("the latest bar is selected at first", async () => {
    await openReportsAfterPayment();

    expect(await findControl(/: \$40\.00, against/, "radio")).toBeChecked();
  });

  test("tapping a bar selects its period", async () => {
    await openReportsAfterPayment();

    await tap(/: \$0\.00, against/, "radio");

    expect(await findControl(/: \$0\.00, against/, "radio")).toBeChecked();
  });

  test("an age group opens its invoices", async () => {
    const owner = await createOwner();
    await owner.createSentInvoice();
    await renderApp({ user: owner, path: "/reports" });

    await tap(/Not due yet/);

    expect(await findControl(/Maple Street Bakery/)).toHaveTextContent(/\$100\.00/);
  });

  test("the CSV export covers the custom range", async () => {
    const owner = await createOwner();
    const device = await renderApp({ user: owner, path: "/reports" });
    await tap(/Last 5 weeks/);
    await tap("Custom dates", "radio");
    await tap(/^From:/);
    await fillField("Date picker", "2020-03-01T12:00");
    await tap(/^To:/);
    await fillField("Date picker", "2020-03-10T12:00");
    await tap("Show report");
    await screen.findByText("Mar 1 – Mar 10, 2020");

    await tap("Export as CSV");

    expect(device.files.downloadAndShare).toHaveBeenCalledWith(
      expect.stringContaining("/api/v1/reports/summary.csv?fromDate=2020-03-01&toDate=2020-03-10"),
      { Authorization: `Bearer ${owner.token}` },
      "report-2020-03-01-to-2020-03-10.csv",
    );
  });
});
