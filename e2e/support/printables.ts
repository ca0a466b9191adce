import type { Page } from "@playwright/test";

import { SERVER_URL } from "./ports";
import { buildLine, TestUser } from "../../dev/testApi";

export const ARABIC_WORD = "مثال";
export const MIXED_SCRIPTS_TEXT = `Łódź Пример 測試 ${ARABIC_WORD}`;
/** An A4 page inside its margins, in CSS pixels. */
const PRINTABLE_AREA = { width: 688, height: 1017 };

/** Shows, in print media, the HTML that the phone turns into a PDF. `recordPath` is such as `/invoices/<id>`. */
export async function openPrintable(page: Page, owner: TestUser, recordPath: string): Promise<void> {
  await page.setViewportSize(PRINTABLE_AREA);
  await page.emulateMedia({ media: "print" });
  await page.setContent((await owner.get(`${recordPath}/printable`)).html);
  await page.evaluate(() => document.fonts.ready);
}

export async function openMixedScriptsInvoice(page: Page): Promise<void> {
  const owner = await TestUser.createOwner(SERVER_URL, { currency: "INR" });
  const invoice = await owner.createSentInvoice({
    lineItems: [buildLine(150_000, { description: MIXED_SCRIPTS_TEXT })],
  });
  await openPrintable(page, owner, `/invoices/${invoice.id}`);
}

/** A description of 60 lines, a word of 200 characters, and 40 more items. */
export async function openLongInvoice(page: Page, owner: TestUser): Promise<void> {
  const descriptions = [
    Array.from({ length: 60 }, (_, index) => `Apartment ${index + 1}: tested the valves`).join("\n"),
    "W".repeat(200),
    ...Array.from({ length: 40 }, (_, index) => `Part ${index + 1}`),
  ];
  const lineItems = descriptions.map((description) => buildLine(12_500, { description, taxable: true }));
  await openPrintable(page, owner, `/invoices/${(await owner.createSentInvoice({ lineItems })).id}`);
}
