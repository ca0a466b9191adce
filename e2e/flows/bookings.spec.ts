import { randomUUID } from "node:crypto";

import type { BrowserContext } from "@playwright/test";

import type { TestUser } from "../../dev/testApi";
import { expect, test } from "../support/fixtures";

async function submitPublicForm(context: BrowserContext, owner: TestUser): Promise<void> {
  const page = await context.newPage();
  await page.goto((await owner.get("/booking-link")).url);
  await page.getByLabel("What do you need?").fill("No hot water upstairs");
  await page.getByLabel("Address").fill("205 Willow Avenue");
  await page.getByLabel("Your name").fill("Nina Patel");
  await page.getByLabel("Phone").fill("(202) 555-0162");
  await page.getByRole("button", { name: "Send request" }).click();
  await expect(page.getByRole("heading", { name: "Request sent" })).toBeVisible();
  await page.close();
}

test("a request from the public form appears as new in the open inbox", async ({ app, context, owner }) => {
  await app.open(owner, "/bookings");
  await expect(app.findText("No new requests")).toBeVisible();

  await submitPublicForm(context, owner);

  await expect(app.findControl(/Nina Patel/)).toContainText("No hot water upstairs");
  await expect(app.findControl("New", "radio")).toBeChecked();
});

test("a request from the public form sends the admin a push notification", async ({ context, owner }) => {
  const pushToken = randomUUID();
  await owner.put("/me/push-token", { pushToken });

  await submitPublicForm(context, owner);

  await expect
    .poll(() => owner.listSentMessages(pushToken))
    .toMatchObject([{ subject: "New booking request", body: "Nina Patel · No hot water upstairs" }]);
});
