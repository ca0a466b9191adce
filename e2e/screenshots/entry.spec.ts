import { generateEmail, TEST_PASSWORD } from "../../dev/testApi";
import { expect, test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

test("sign-in and password reset", async ({ app, page }) => {
  await page.goto("/");
  await expect(app.findControl("Sign in")).toBeVisible();
  await captureScreen(page, "entry/sign-in");
  await app.tap("Sign in");
  await captureScreen(page, "entry/sign-in-errors");
  await app.tap("Forgot password?");
  await app.fillField("E-mail", "dana@example.com");
  await captureScreen(page, "entry/forgot-password");
  await app.tap("Send link");
  await expect(app.findText("Check your e-mail")).toBeVisible();
  await captureScreen(page, "entry/forgot-password-sent");
});

test("sign-up and business setup", async ({ app, page }) => {
  await page.goto("/sign-up");
  await app.fillField("Your name", "Dana Whitfield");
  await app.fillField("E-mail", generateEmail());
  await app.fillField("Password", TEST_PASSWORD);
  await captureScreen(page, "entry/sign-up");
  await app.tap("Create account");
  await app.fillField("Business name", "Green Acres Lawn Care");
  await app.tap("Green", "radio");
  await captureScreen(page, "entry/setup");
  await app.tap("More actions");
  await captureScreen(page, "entry/setup-menu");
  await app.tap("Close");
  await app.tap("Lawn care", "radio");
  await app.findControl("Add service").scrollIntoViewIfNeeded();
  await captureScreen(page, "entry/setup-trade");
  await app.tap(/^Time zone/);
  await captureScreen(page, "entry/setup-time-zone");
  await app.tap(/^Chicago/, "radio");
  await app.findControl("arrival").scrollIntoViewIfNeeded();
  await captureScreen(page, "entry/setup-text");
  await app.tap("Start using Dayrig");
  await app.tap("Customers", "tab");
  await expect(app.findText("Add your first customer")).toBeVisible();
  await captureScreen(page, "customers/list-empty");
});
