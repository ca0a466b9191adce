import { join } from "node:path";

import type { Page } from "@playwright/test";

import { signInDemoUser, test } from "../support/fixtures";
import { openLongInvoice, openMixedScriptsInvoice, openPrintable } from "../support/printables";
import { OUTPUT_DIRECTORY } from "../support/screenshots";

function savePdf(page: Page, name: string) {
  return page.pdf({ path: join(OUTPUT_DIRECTORY, `pdf/${name}.pdf`), format: "A4" });
}

test("estimate, invoice and receipt", async ({ page }) => {
  const owner = await signInDemoUser("owner");
  const [estimate] = (await owner.get("/estimates?filter=approved")).items;
  const [overdueInvoice] = (await owner.get("/invoices?filter=overdue")).items;
  const [paidInvoice] = (await owner.get("/invoices?filter=paid")).items;
  const [payment] = (await owner.get(`/invoices/${paidInvoice.id}`)).payments;

  await openPrintable(page, owner, `/estimates/${estimate.id}`);
  await savePdf(page, "estimate");
  await openPrintable(page, owner, `/invoices/${overdueInvoice.id}`);
  await savePdf(page, "invoice");
  await openPrintable(page, owner, `/payments/${payment.id}`);
  await savePdf(page, "receipt");
});

test("four scripts", async ({ page }) => {
  await openMixedScriptsInvoice(page);
  await savePdf(page, "invoice-scripts");
});

test("several pages", async ({ page, owner }) => {
  await openLongInvoice(page, owner);
  await savePdf(page, "invoice-long");
});
