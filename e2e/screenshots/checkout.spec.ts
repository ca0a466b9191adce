import { buildLine } from "../../dev/testApi";
import { connectCardAccount, createCompletedJob, createStartedJob } from "../../dev/testBilling";
import { expect, signInDemoUser, test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

test("job checkout", async ({ app, page, owner }) => {
  await connectCardAccount(owner);
  await app.open(owner, `/jobs/${(await createStartedJob(owner)).id}`);
  await app.tap("Complete");
  await captureScreen(page, "checkout/methods");
  await page.context().setOffline(true);
  await captureScreen(page, "checkout/offline");
  await page.context().setOffline(false);
  await app.tap("Paid in cash");
  await expect(app.findControl("Done")).toBeVisible();
  await captureScreen(page, "checkout/paid");
});

test("quick sale", async ({ app, page }) => {
  await app.open(await signInDemoUser("owner"), "/quick-sale");
  await app.tap("Paid in cash");
  await captureScreen(page, "checkout/quick-sale-errors");
  await app.fillField("Name", "Lee Walker");
  await app.fillField("Phone", "202 555 0177");
  await app.tap("Add Installation labor");
  await captureScreen(page, "checkout/quick-sale");
  await app.tap("Choose existing");
  await app.tap(/Harbor Dental/);
  await captureScreen(page, "checkout/quick-sale-existing");
});

test("unbilled work", async ({ app, page, owner }) => {
  const visits = [
    { customer: { name: "Elm School" }, lineItems: [buildLine(18_500)] },
    { customer: { name: "Harbor Dental", email: null }, lineItems: [buildLine(6_500)] },
    {
      customer: { name: "Oakview Apartments Residents and Owners Association of Maine" },
      lineItems: [buildLine(123_456_700)],
    },
    { customer: { name: "Pine Motel", phone: null, email: null }, lineItems: [buildLine(42_000)] },
    { customer: { name: "Riverside Gym" }, lineItems: [] },
  ];
  for (const { customer, lineItems } of visits) {
    await createCompletedJob(owner, { customerId: (await owner.createCustomer(customer)).id, lineItems });
  }
  await app.open(owner, "/unbilled");
  await app.tap(/^Invoice Oakview/, "checkbox");
  await captureScreen(page, "checkout/unbilled");
  await app.tap(/^Elm School/);
  await captureScreen(page, "checkout/unbilled-jobs");
  await app.tap("Close");
  await app.tap("Send 3 invoices");
  await page.route("**/unbilled-work/invoices", (route) => route.abort(), { times: 1 });
  await app.tap("Send");
  await captureScreen(page, "checkout/unbilled-interrupted");
  await app.tap("Send the rest");
  await expect(app.findControl("Done")).toBeVisible();
  await captureScreen(page, "checkout/unbilled-result");
});
