import { format } from "date-fns/format";
import { subMonths } from "date-fns/subMonths";

import { expect, signInDemoUser, test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

test("reports", async ({ app, page, owner }) => {
  await app.open(await signInDemoUser("owner"), "/reports");
  await expect(app.findText("Tax invoiced")).toBeVisible();
  await captureScreen(page, "reports/by-week");
  await app.tap("Day", "radio");
  await expect(app.findControl("Day", "radio")).toBeChecked();
  await captureScreen(page, "reports/by-day");
  await app.tap(/Last 5 weeks/);
  await captureScreen(page, "reports/periods");
  await app.tap("Custom dates", "radio");
  await captureScreen(page, "reports/custom-dates");
  await app.tap("Close");
  await app.findControl(/Open on a computer/).scrollIntoViewIfNeeded();
  await captureScreen(page, "reports/breakdowns");
  await app.tap(/Open on a computer/);
  await captureScreen(page, "reports/computer-link");
  await app.tap("Close");
  await app.tap(/1–30 days late/);
  await expect(app.findControl(/#\d+/)).toBeVisible();
  await captureScreen(page, "reports/outstanding");

  await page.goto("/reports");
  await app.tap(/Last 5 weeks/);
  await app.tap("Custom dates", "radio");
  await app.tap(/^From:/);
  await page.getByLabel("Pick a date").fill(format(subMonths(new Date(), 11), "yyyy-MM-01"));
  await app.tap("Done");
  await app.tap("Show report");
  await expect(app.findControl("Month", "radio")).toBeChecked();
  await captureScreen(page, "reports/year-by-month");
  await app.tap("Day", "radio");
  await expect(app.findControl("Day", "radio")).toBeChecked();
  await captureScreen(page, "reports/year-by-day");

  await app.open(owner, "/reports");
  await expect(app.findText("None sent")).toBeVisible();
  await captureScreen(page, "reports/empty");
});
