import { needsCheckout } from "@/lib/domain/jobBilling";

const PRICED_JOB = { status: "completed", totalMinor: 100, noCharge: false, invoiceId: null, invoice: null };

test.each([
  ["a price and no invoice", true, {}],
  ["a total of 0", false, { totalMinor: 0 }],
  ["no charge", false, { noCharge: true }],
  ["an open invoice", true, { invoiceId: "1", invoice: { status: "sent", balanceMinor: 100 } }],
  ["a draft that its deposit covers", true, { invoiceId: "1", invoice: { status: "draft", balanceMinor: 0 } }],
  ["a paid invoice", false, { invoiceId: "1", invoice: { status: "paid", balanceMinor: 0 } }],
  ["an invoice that the member may not see", false, { invoiceId: "1" }],
])("needsCheckout for a job with %s is %s", (_description, expected, fields) => {
  expect(needsCheckout({ ...PRICED_JOB, ...fields })).toBe(expected);
});
