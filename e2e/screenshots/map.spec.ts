import { expect, signInDemoUser, test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

test("the schedule's map", async ({ app, page, context }) => {
  const user = await signInDemoUser("owner");
  const [{ lat, lng }] = (await user.get("/customers?query=Maple Street Bakery")).items[0].addresses;
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: lat - 0.006, longitude: lng - 0.03 });
  await app.open(user, "/schedule");
  await app.tap("Show map");
  await expect(app.findControl("You are here", "img")).toBeVisible();
  await captureScreen(page, "map/stops");
  await app.tap(/^Pin: /);
  await captureScreen(page, "map/selected-pin");
});

test("setting a pin", async ({ app, page, owner }) => {
  await owner.createJob({ assigneeId: await owner.getMemberId(), start: new Date().toISOString() });
  await app.open(owner, "/schedule");
  await app.tap("Show map");
  await expect(app.findText("No pin yet")).toBeVisible();
  await captureScreen(page, "map/no-pins");
  await app.tap("Set pin");
  await app.tap("Map", "img");
  await captureScreen(page, "map/set-pin");
  await app.tap("Use my location");
  await expect(app.findText("Location is off for Dayrig")).toBeVisible();
  await captureScreen(page, "map/permission-denied");
});
