import { createCompletedJob, createStartedJob } from "../../dev/testBilling";
import { expect, test } from "../support/fixtures";

const CUSTOMER_COUNT = 60;
const JOBS_PER_CUSTOMER = 4;

test("a job in progress is completed, invoiced and paid in cash, with a receipt, in 3 taps", async ({ app, owner }) => {
  const job = await createStartedJob(owner);
  await app.open(owner, `/jobs/${job.id}`);

  await app.tap("Complete");
  await app.tap("Paid in cash");
  await app.tap("Done");

  expect(await owner.get(`/jobs/${job.id}`)).toMatchObject({ status: "completed", invoice: { status: "paid" } });
  await owner.waitForLink(job.customer.email, /received \$100\.00/);
  expect(app.tapCount).toBeLessThanOrEqual(3);
});

test("a quick sale to a new customer is paid within 8 taps of Today", async ({ app, owner }) => {
  await owner.post("/catalog-items", { name: "Rekey", unitPriceMinor: 8_500, taxable: false });
  await app.open(owner);

  await app.tap("Add");
  await app.tap(/^Quick sale/, "menuitem");
  await app.fillField("Name", "Lee Walker");
  await app.fillField("Phone", "202 555 0177");
  await app.tap("Add Rekey");
  await app.tap("Paid in cash");
  await app.tap("Done");

  await expect(app.findText("$85.00 paid of $85.00")).toBeVisible();
  expect(app.tapCount).toBeLessThanOrEqual(8);
});

test("a month's jobs for 60 customers are invoiced and sent within 4 taps of Today", async ({ app, owner }) => {
  test.slow();
  for (let index = 1; index <= CUSTOMER_COUNT; index += 1) {
    const { id: customerId } = await owner.createCustomer({ name: `Customer ${index}` });
    await Promise.all(Array.from({ length: JOBS_PER_CUSTOMER }, () => createCompletedJob(owner, { customerId })));
  }
  await app.open(await owner.addStaff("dispatcher"));

  await app.tap(/^240 finished jobs to invoice/);
  await app.tap("Send 60 invoices");
  await app.tap("Send");
  await expect(app.findText("60 invoices sent")).toBeVisible({ timeout: 90_000 });
  await app.tap("Done");

  expect(await owner.get("/open-balances")).toMatchObject({ outstandingCount: 60, outstandingMinor: 2_400_000 });
  expect(app.tapCount).toBeLessThanOrEqual(4);
});
