import { createCompletedJob } from "../../dev/testBilling";
import { submitBookingRequest } from "../../dev/testBookings";
import { expect, test } from "../support/fixtures";
import { LARGE_LINE_ITEMS, LONG_NAME, recordCashPayment } from "../support/publicPages";
import { captureScreen } from "../support/screenshots";

const LONG_ADDRESS = "Building 14, 12800 North Massachusetts Turnpike Service Road, West Springfield";
const LONG_TITLE = "Replace the risers and branch lines in every building";

test("long names and seven-digit amounts", async ({ app, page, owner }) => {
  const email = "accounts.payable.department@springfield-residents.example.com";
  const customer = await owner.createCustomer({ name: LONG_NAME, email, addresses: [{ line: LONG_ADDRESS }] });
  const fields = { customerId: customer.id, lineItems: LARGE_LINE_ITEMS };
  const estimate = await owner.createSentEstimate({ ...fields, title: LONG_TITLE, depositPct: "90" });
  const invoice = await owner.createSentInvoice(fields);
  await recordCashPayment(owner, invoice.id, 100_000_000);
  await owner.createSentInvoice(fields);
  await createCompletedJob(owner, fields);
  const slot = { assigneeId: await owner.getMemberId(), start: new Date(), confirmOverlap: true };
  const job = await owner.createJob({ ...fields, ...slot, title: LONG_TITLE });
  const booking = await submitBookingRequest(owner, { name: LONG_NAME, email, address: LONG_ADDRESS });

  const pathsByName = {
    today: "/",
    schedule: "/schedule",
    customers: "/customers",
    customer: `/customers/${customer.id}`,
    billing: "/billing",
    estimate: `/estimates/${estimate.id}`,
    "estimate-editor": `/estimates/${estimate.id}/edit`,
    invoice: `/invoices/${invoice.id}`,
    jobs: "/jobs",
    job: `/jobs/${job.id}`,
    unbilled: "/unbilled",
    bookings: "/bookings",
    booking: `/bookings/${booking.id}`,
    reports: "/reports",
    outstanding: "/reports/outstanding",
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await app.open(owner, path);
    await expect(app.findText(/The Greater|\$1,\d{3},\d{3}/)).toBeVisible();
    await captureScreen(page, `long-values/${name}`);
  }
});
