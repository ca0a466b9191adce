import { join } from "node:path";

import type { Page } from "@playwright/test";

export const OUTPUT_DIRECTORY = join(__dirname, "../../screenshots");
const SETTLE_TIME_MS = 350;

const VARIANTS = [
  { colorScheme: "dark", width: 390, height: 844 },
  { colorScheme: "light", width: 320, height: 640 },
  { colorScheme: "light", width: 1024, height: 768 },
  { colorScheme: "light", width: 390, height: 844 },
] as const;

/** Saves the page's current state as `<name>.<scheme>-<width>.png`, for each variant. */
export async function captureScreen(page: Page, name: string, { fullPage = false } = {}): Promise<void> {
  await page.mouse.move(0, 0);
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({
      path: join(OUTPUT_DIRECTORY, `${name}.${colorScheme}-${width}.png`),
      fullPage,
      animations: "disabled",
    });
  }
}
