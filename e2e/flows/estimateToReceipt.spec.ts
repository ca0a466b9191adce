import { generateEmail, TEST_PASSWORD, TestUser } from "../../dev/testApi";
import { type AppDriver, drawSignature, expect, test } from "../support/fixtures";
import { SERVER_URL } from "../support/ports";

async function addCustomItem(app: AppDriver, description: string, unitPrice: string) {
  await app.tap("Add item");
  await app.tap(/^Something else/);
  await app.fillField("Description", description);
  await app.fillField("Unit price", unitPrice);
  await app.tap("Done");
}

test("a new owner goes from sign-up through a signed estimate to a branded receipt", async ({ app, page, context }) => {
  const owner = new TestUser(SERVER_URL, generateEmail());
  const customerEmail = generateEmail();

  await test.step("sign up and set up the business", async () => {
    await page.goto("/");
    await app.tap("Create an account");
    await app.fillField("Your name", "Dana Owner");
    await app.fillField("E-mail", owner.email);
    await app.fillField("Password", TEST_PASSWORD);
    await app.tap("Create account");
    await app.fillField("Business name", "Riverbend Plumbing");
    await app.tap("Green", "radio");
    await app.tap("Start using Dayrig");
    await expect(app.findText("No jobs today")).toBeVisible();
  });

  await test.step("add a customer", async () => {
    await app.tap("Add");
    await app.tap("New customer", "menuitem");
    await app.fillField("Name", "Maple Street Bakery");
    await app.fillField("E-mail", customerEmail);
    await app.tap("Save customer");
    await expect(app.findText("Nothing owed")).toBeVisible();
  });

  await test.step("send an estimate", async () => {
    await app.tap("New estimate");
    await addCustomItem(app, "Leak repair", "100");
    await app.tap("Send");
    await app.tap(/^By e-mail/);
    await expect(app.findText("Estimate sent")).toBeVisible();
  });

  await test.step("the customer signs on the web page", async () => {
    const estimatePage = await context.newPage();
    await estimatePage.goto(await owner.waitForLink(customerEmail, /estimate/i));
    await estimatePage.getByLabel("Your full name").fill("Pat Baker");
    await drawSignature(estimatePage.getByRole("application", { name: "Your signature" }));
    await estimatePage.getByRole("button", { name: "Approve $100.00" }).click();
    await expect(estimatePage.getByText("has your approval")).toBeVisible();
    await estimatePage.close();
  });

  await test.step("invoice the job", async () => {
    await app.tap("Open job");
    await app.tap("Create invoice");
  });

  await test.step("40.00 in cash leaves the invoice partly paid", async () => {
    await app.tap("Record payment");
    await app.fillField("Amount", "40");
    await app.tap("Record $40.00");
    await expect(app.findText("Partly paid")).toBeVisible();
  });

  await test.step("the remaining 60.00 pays it", async () => {
    await app.tap("Record payment");
    await app.tap("Record $60.00");
    await expect(app.findText("Paid")).toBeVisible();
  });

  await test.step("the receipt page carries the business's name and color", async () => {
    await page.goto(await owner.waitForLink(customerEmail, /received \$60\.00/));
    await expect(page).toHaveTitle(/Receipt/);
    const header = page.locator("header").first();
    await expect(header).toContainText("Riverbend Plumbing");
    await expect(header).toHaveCSS("background-color", "rgb(22, 106, 76)");
  });
});
