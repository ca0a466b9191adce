import { submitBookingRequest } from "../../dev/testBookings";
import { expect, signInDemoUser, test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

test("bookings inbox", async ({ app, page }) => {
  await app.open(await signInDemoUser("owner"), "/bookings");
  await expect(app.findText("Rosa Delgado")).toBeVisible();
  await captureScreen(page, "bookings/inbox");
  await app.tap(/Rosa Delgado/);
  await expect(app.findControl("Accept")).toBeVisible();
  await captureScreen(page, "bookings/request");
  await app.tap("Accept");
  await captureScreen(page, "bookings/accept");
  await app.tap("Close");
  await app.tap("Decline");
  await captureScreen(page, "bookings/decline");
});

test("answered requests and booking settings", async ({ app, page, owner }) => {
  await app.open(owner, `/bookings/${(await submitBookingRequest(owner)).id}`);
  await app.tap("Accept");
  await app.tap("Create job");
  await expect(app.findControl("Schedule job")).toBeVisible();
  await captureScreen(page, "bookings/accepted");

  await page.goto(`/bookings/${(await submitBookingRequest(owner)).id}`);
  await app.tap("Decline");
  await app.tap("Decline request");
  await expect(app.findText("Your reply")).toBeVisible();
  await captureScreen(page, "bookings/declined");

  await page.goto("/bookings");
  await expect(app.findControl("Share booking link")).toBeVisible();
  await captureScreen(page, "bookings/empty");
  await app.tap("Online booking");
  await captureScreen(page, "bookings/settings");
  await app.findControl("Copy snippet").scrollIntoViewIfNeeded();
  await captureScreen(page, "bookings/settings-snippet");
  await app.tap("Edit");
  await captureScreen(page, "bookings/edit-link");
});
