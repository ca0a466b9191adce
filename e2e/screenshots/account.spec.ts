import { generateEmail, TestUser } from "../../dev/testApi";
import { expect, signInDemoUser, test } from "../support/fixtures";
import { SERVER_URL } from "../support/ports";
import { captureScreen } from "../support/screenshots";

test("account", async ({ app, page }) => {
  await app.open(await signInDemoUser("marcus"), "/account");
  await expect(app.findText("Appearance")).toBeVisible();
  await captureScreen(page, "account/account");
  await app.tap(/Name and phone/);
  await captureScreen(page, "account/profile");
  await app.tap("Close");
  await app.tap("Change password");
  await captureScreen(page, "account/password");
  await app.tap("Close");
  await app.tap("What is collected and why");
  await captureScreen(page, "account/privacy");
  await app.tap("Back");
  await app.tap("Delete my account");
  await captureScreen(page, "account/delete");
  await app.tap("Delete my account");
  await captureScreen(page, "account/delete-password");

  await app.open(await signInDemoUser("owner"), "/account/delete");
  await expect(app.findText("You're the only admin")).toBeVisible();
  await captureScreen(page, "account/delete-last-admin");
});

test("joining a team", async ({ app, page, owner }) => {
  const email = generateEmail();
  await owner.post("/invitations", { email, role: "technician" });
  const joinPath = `/join?code=${(await owner.waitForLink(email, /invited you/)).split("/").at(-1)}`;

  await page.goto("/");
  await app.tap("Join a team with a code");
  await captureScreen(page, "join/code");
  await page.goto("/join?code=AAAA-AAAA-AAAA");
  await expect(app.findText(/has been used/)).toBeVisible();
  await captureScreen(page, "join/invalid-link");
  await app.tap("Cancel");
  await expect(app.findControl("Sign in")).toBeVisible();
  await captureScreen(page, "join/offer-at-sign-in");
  await page.goto(joinPath);
  await expect(app.findControl("Join the team")).toBeVisible();
  await captureScreen(page, "join/new-account");
  await app.open(await TestUser.signUp(SERVER_URL), joinPath);
  await expect(app.findControl("Join the team")).toBeVisible();
  await captureScreen(page, "join/signed-in");
  await app.tap("Cancel");
  await expect(app.findControl("Join a team")).toBeVisible();
  await captureScreen(page, "join/offer-at-setup");
  await app.open(await signInDemoUser("marcus"), joinPath);
  await expect(app.findControl("Sign out")).toBeVisible();
  await captureScreen(page, "join/already-member");
});
