import { expect, signInDemoUser, test } from "../support/fixtures";
import { saveScreenshot } from "../support/screenshots";

const SPLIT_VIEWS = [
  { name: "customers", rowName: /Hillside Clinic/, detailText: "History" },
  { name: "billing", rowName: /Maple Street Bakery.*Partly paid/, detailText: "Balance due" },
  { name: "bookings", rowName: /Rosa Delgado/, detailText: "What they need" },
];

test.use({ viewport: { width: 1024, height: 768 }, colorScheme: "dark" });

for (const { name, rowName, detailText } of SPLIT_VIEWS) {
  test(`${name} beside its detail`, async ({ app, page }) => {
    await app.open(await signInDemoUser("owner"), `/${name}`);
    await app.tap(rowName);
    await expect(app.findText(detailText)).toBeVisible();
    await saveScreenshot(page, `tablet/${name}`, "dark");
  });
}
