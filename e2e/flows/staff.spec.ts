import { generateEmail, TEST_PASSWORD } from "../../dev/testApi";
import { expect, test } from "../support/fixtures";

test("an invited technician follows the e-mailed link and lands on Today", async ({ app, page, owner }) => {
  const email = generateEmail();
  await app.open(owner, "/settings/staff");
  await app.tap("Invite someone");
  await app.fillField("E-mail", email);
  await app.tap("Send invitation");

  await page.goto(await owner.waitForLink(email, /invited you/));
  const deepLink = await page.locator('a[href^="dayrig://"]').getAttribute("href");
  await page.goto(deepLink!.replace("dayrig://", "/"));
  await app.tap("Sign out");
  await app.fillField("Your name", "Sam Staff");
  await app.fillField("Password", TEST_PASSWORD);
  await app.tap("Join the team");

  await expect(app.findText("No jobs today")).toBeVisible();
});
