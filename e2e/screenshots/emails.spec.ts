import { execFileSync } from "node:child_process";
import { join } from "node:path";

import { expect, signInDemoUser, test } from "../support/fixtures";
import { SERVER_URL } from "../support/ports";
import { captureWebPage } from "../support/screenshots";

const SUBJECT_PATTERNS = {
  estimate: /^Estimate \d+ from/,
  "estimate-follow-up": /^Any questions/,
  invoice: /^Invoice \d+ from/,
  "invoice-follow-up": /is past due$/,
  receipt: /^Your receipt/,
  "job-reminder": /^Reminder/,
  "job-moved": /has moved/,
  "booking-received": /received your request$/,
  "booking-declined": /request to/,
  invitation: /^Join|invited/,
  "password-reset": /password/,
};

/** Reminders and follow-ups need a later clock, so a separate process sends the e-mails. */
function listDemoEmails(): { subject: string; html: string }[] {
  const options = { cwd: join(__dirname, "../../server"), encoding: "utf8" } as const;
  return JSON.parse(execFileSync(".venv/bin/python", ["-m", "dev.print_demo_emails"], options));
}

test("e-mails", async ({ page }) => {
  const emails = listDemoEmails();
  const { business } = await (await signInDemoUser("owner")).get("/me");
  await page.route("**/logos/**", (route) => route.continue({ url: `${SERVER_URL}${business.logoUrl}` }));

  for (const [name, pattern] of Object.entries(SUBJECT_PATTERNS)) {
    const email = emails.find(({ subject, html }) => html && pattern.test(subject));
    expect(email, name).toBeDefined();
    await page.setContent(email!.html);
    await captureWebPage(page, `email/${name}`);
  }
});
