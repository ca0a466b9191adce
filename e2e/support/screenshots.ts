import { join } from "node:path";

import type { Page } from "@playwright/test";

import { darkColors, lightColors } from "../../mobile/lib/theme/colors";

export const OUTPUT_DIRECTORY = join(__dirname, "../../screenshots");
const TRANSITION_TIME_MS = 300;
const MAX_SCHEME_ATTEMPT_COUNT = 10;
/** A resize takes one frame to render, one for `onLayout`, and one for the render that follows it. */
const LAYOUT_FRAME_COUNT = 3;

/** The last one is the tests' own viewport. */
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 1024, height: 768 },
  { width: 390, height: 844 },
];

type ColorScheme = "light" | "dark";

function waitForLayout(page: Page): Promise<void> {
  return page.evaluate(async (frameCount) => {
    for (let count = 0; count < frameCount; count += 1) await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
  }, LAYOUT_FRAME_COUNT);
}

function hasBackgroundColor(page: Page, color: string): Promise<boolean> {
  return page.evaluate((expectedColor) => {
    const { style } = document.createElement("div");
    style.backgroundColor = expectedColor;
    return [...document.querySelectorAll("div")].some(
      (element) => getComputedStyle(element).backgroundColor === style.backgroundColor,
    );
  }, color);
}

async function emulateColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForLayout(page);
}

/**
 * Chromium drops a media query's change event if a script reads `matches` first, and react-native-web reads it on
 * every render. So the switch is repeated until nothing has the previous scheme's background.
 */
async function switchColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  const previousScheme = colorScheme === "dark" ? "light" : "dark";
  const previousColors = colorScheme === "dark" ? lightColors : darkColors;
  for (let count = 0; count < MAX_SCHEME_ATTEMPT_COUNT; count += 1) {
    await emulateColorScheme(page, colorScheme);
    if (!(await hasBackgroundColor(page, previousColors.background))) return;
    await emulateColorScheme(page, previousScheme);
  }
  throw new Error(`The app did not take colorScheme=${colorScheme} in ${MAX_SCHEME_ATTEMPT_COUNT} attempts.`);
}

/** Saves the page as it is, as `<name>.<colorScheme>-<width>.png`. */
export async function saveScreenshot(
  page: Page,
  name: string,
  colorScheme: ColorScheme,
  fullPage = false,
): Promise<void> {
  const path = join(OUTPUT_DIRECTORY, `${name}.${colorScheme}-${page.viewportSize()!.width}.png`);
  await page.screenshot({ path, fullPage, animations: "disabled" });
}

async function captureViewports(page: Page, name: string, fullPage: boolean): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await waitForLayout(page);
    await saveScreenshot(page, name, "light", fullPage);
  }
}

/** Saves the app's current state: light at each width, and dark at the last. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(TRANSITION_TIME_MS);
  await captureViewports(page, name, false);
  await switchColorScheme(page, "dark");
  await saveScreenshot(page, name, "dark");
  await switchColorScheme(page, "light");
}

/** Saves the whole of a public page or an e-mail. Neither has a dark scheme. */
export function captureWebPage(page: Page, name: string): Promise<void> {
  return captureViewports(page, name, true);
}
