import { join } from "node:path";

import type { Page } from "@playwright/test";

export const OUTPUT_DIRECTORY = join(__dirname, "../../screenshots");
const TRANSITION_TIME_MS = 300;
const LAYOUT_TIME_MS = 150;

// The scheme changes only while the size does not: a page that renders at that moment misses the media query's event.
const VARIANTS = [
  { colorScheme: "light", width: 320, height: 640 },
  { colorScheme: "light", width: 1024, height: 768 },
  { colorScheme: "light", width: 390, height: 844 },
  { colorScheme: "dark", width: 390, height: 844 },
] as const;

type Variant = (typeof VARIANTS)[number];

async function waitForLayout(page: Page): Promise<void> {
  await page.waitForTimeout(LAYOUT_TIME_MS);
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })));
}

async function captureVariant(page: Page, name: string, variant: Variant, fullPage: boolean): Promise<void> {
  const { colorScheme, width, height } = variant;
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await waitForLayout(page);
  const path = join(OUTPUT_DIRECTORY, `${name}.${colorScheme}-${width}.png`);
  await page.screenshot({ path, fullPage, animations: "disabled" });
}

/** Saves the app's current state as `<name>.<scheme>-<width>.png`, for each variant. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(TRANSITION_TIME_MS);
  for (const variant of VARIANTS) await captureVariant(page, name, variant, false);
  await page.emulateMedia({ colorScheme: "light" });
  await waitForLayout(page);
}

/** Saves the whole of a public page or an e-mail. Neither has a dark scheme. */
export async function captureWebPage(page: Page, name: string): Promise<void> {
  for (const variant of VARIANTS.filter(({ colorScheme }) => colorScheme === "light")) {
    await captureVariant(page, name, variant, true);
  }
}
