import type { Page, Route } from "@playwright/test";

import { expect, signInDemoUser, test } from "../support/fixtures";
import { controlNetwork } from "../support/network";
import { PREVIEW_URL } from "../support/ports";
import { captureScreen } from "../support/screenshots";

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

/** Every route that has nothing to show until a request succeeds. */
const PATHS_BY_NAME = {
  today: "/",
  schedule: "/schedule",
  customers: "/customers",
  customer: `/customers/${UNKNOWN_ID}`,
  "customer-edit": `/customers/${UNKNOWN_ID}/edit`,
  billing: "/billing",
  unbilled: "/unbilled",
  estimate: `/estimates/${UNKNOWN_ID}`,
  "estimate-edit": `/estimates/${UNKNOWN_ID}/edit`,
  "estimate-approve": `/estimates/${UNKNOWN_ID}/approve`,
  invoice: `/invoices/${UNKNOWN_ID}`,
  "invoice-edit": `/invoices/${UNKNOWN_ID}/edit`,
  preview: `/preview/invoices/${UNKNOWN_ID}`,
  jobs: "/jobs",
  job: `/jobs/${UNKNOWN_ID}`,
  "job-edit": `/jobs/${UNKNOWN_ID}/edit`,
  "job-items": `/jobs/${UNKNOWN_ID}/items`,
  "job-photos": `/jobs/${UNKNOWN_ID}/photos`,
  "job-pin": `/jobs/${UNKNOWN_ID}/pin`,
  "job-signature": `/jobs/${UNKNOWN_ID}/signature`,
  "move-day": "/jobs/move-day",
  bookings: "/bookings",
  booking: `/bookings/${UNKNOWN_ID}`,
  messages: "/messages",
  notifications: "/notifications",
  reports: "/reports",
  outstanding: "/reports/outstanding",
  "settings-booking": "/settings/booking",
  "settings-business": "/settings/business",
  "settings-catalog": "/settings/catalog",
  "settings-staff": "/settings/staff",
  "settings-accounting": "/settings/accounting",
  rules: "/settings/messages",
  "rules-event": "/settings/messages/job_reminder",
  "rules-template": `/settings/messages/templates/${UNKNOWN_ID}`,
};

function respondWithServerError(route: Route): Promise<void> {
  const json = { code: "internal_error", message: "", fieldErrors: [], details: {} };
  return route.fulfill({ status: 500, json, headers: { "Access-Control-Allow-Origin": PREVIEW_URL } });
}

/** Intercepts every API request but the account's, without which no route renders. */
function interceptDataRequests(page: Page, handler: (route: Route) => unknown) {
  return page.route(/\/api\/v1\/(?!me$)/, handler);
}

for (const [name, path] of Object.entries(PATHS_BY_NAME)) {
  test(`${name}: loading, offline and error`, async ({ app, page }) => {
    const setNetworkState = await controlNetwork(page);
    const pendingRoutes: Route[] = [];
    await interceptDataRequests(page, (route) => pendingRoutes.push(route));
    await app.open(await signInDemoUser("owner"), path);
    await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
    await captureScreen(page, `loading/${name}`);

    await setNetworkState("offline");
    await interceptDataRequests(page, respondWithServerError);
    await Promise.all(pendingRoutes.map((route) => route.abort()));
    await expect(
      app.findText("This isn't saved on your phone yet. It loads as soon as you have signal."),
    ).toBeVisible();
    await captureScreen(page, `offline/${name}`);

    await setNetworkState("online");
    await expect(app.findText("That didn't load")).toBeVisible();
    await captureScreen(page, `error/${name}`);
  });
}

for (const [name, path] of Object.entries({ route: "/nowhere", record: `/invoices/${UNKNOWN_ID}` })) {
  test(`${name} not found`, async ({ app, page }) => {
    await app.open(await signInDemoUser("owner"), path);
    await expect(app.findControl("Go to Today")).toBeVisible();
    await captureScreen(page, `error/${name}-not-found`);
  });
}

for (const name of ["reports", "settings", "bookings", "unbilled"]) {
  test(`${name} not allowed`, async ({ app, page }) => {
    await app.open(await signInDemoUser("marcus"), `/${name}`);
    await expect(app.findControl("Go to Today")).toBeVisible();
    await captureScreen(page, `error/${name}-not-allowed`);
  });
}

test("a screen that throws while rendering", async ({ app, page, owner }) => {
  const invoice = await owner.createInvoice();
  await page.route(`**/api/v1/invoices/${invoice.id}`, (route) =>
    route.fulfill({ json: { ...invoice, lineItems: null } }),
  );
  await app.open(owner, `/invoices/${invoice.id}`);
  await expect(app.findControl("Retry")).toBeVisible();
  await captureScreen(page, "error/crash");
});
