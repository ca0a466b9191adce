import { join } from "node:path";

import { expect, signInDemoUser, test } from "../support/fixtures";
import { OUTPUT_DIRECTORY } from "../support/screenshots";

const STYLESHEET = `
  body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 24px; background: #cbd2db; }
  img { width: 390px; }`;

test.use({ deviceScaleFactor: 2 });

test("the source of docs/images/screens.png", async ({ app, page }) => {
  const owner = await signInDemoUser("owner");
  const { items: invoices } = await owner.get("/invoices?filter=open");
  const { items: estimates } = await owner.get("/estimates");
  const invoice = invoices.find(({ customerName }: { customerName: string }) => customerName === "Maple Street Bakery");
  const estimate = estimates.find(({ customerName }: { customerName: string }) => customerName === "Corner Café");
  const screens = [
    { url: "/", loadedText: "Needs attention" },
    { url: "/schedule", loadedText: /unscheduled jobs/ },
    { url: `/invoices/${invoice.id}`, loadedText: "History" },
    { url: (await owner.get(`/estimates/${estimate.id}`)).publicUrl, loadedText: "Your signature" },
  ];

  const images = [];
  for (const { url, loadedText } of screens) {
    await app.open(owner, url);
    await expect(app.findText(loadedText)).toBeVisible();
    await page.waitForLoadState("networkidle");
    images.push(`<img src="data:image/png;base64,${(await page.screenshot()).toString("base64")}">`);
  }

  await page.goto("about:blank");
  await page.setContent(`<!doctype html><style>${STYLESHEET}</style>${images.join("")}`);
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, "screens.png"), fullPage: true });
});
