import { randomUUID } from "node:crypto";

import type { BrowserContext } from "@playwright/test";

import type { TestUser } from "../../dev/testApi";
import { expect, test } from "../support/fixtures";
import { openBookingForm, submitBookingForm } from "../support/publicPages";

async function submitPublicForm(context: BrowserContext, owner: TestUser): Promise<void> {
  const page = await context.newPage();
  await openBookingForm(page, owner);
  await submitBookingForm(page);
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
