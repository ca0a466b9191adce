import { test as base, expect, type Locator, type Page } from "@playwright/test";

import { SERVER_URL } from "./ports";
import { DEMO_PASSWORD, TestUser } from "../../dev/testApi";

type Role = Parameters<Page["getByRole"]>[0];

/** The app in one browser page, driven as a user would. */
export class AppDriver {
  tapCount = 0;

  constructor(readonly page: Page) {}

  /** Opens `path` with `user` already signed in. */
  async open(user: TestUser, path = "/"): Promise<void> {
    await this.page.goto("/status");
    await this.page.evaluate((token) => localStorage.setItem("session-token", token), user.token);
    await this.page.goto(path);
  }

  /** Finds a control by its whole name or a pattern. Of several, the last is on the topmost layer. */
  findControl(name: string | RegExp, role: Role = "button"): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  /** Screens lower in the stack stay in the DOM, hidden, so only visible text counts. */
  findText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async tap(name: string | RegExp, role: Role = "button"): Promise<void> {
    await this.findControl(name, role).click();
    this.tapCount += 1;
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.findControl(label, "textbox").fill(text);
  }
}

export async function drawSignature(pad: Locator): Promise<void> {
  await pad.hover();
  const { x, y, width, height } = (await pad.boundingBox())!;
  const { mouse } = pad.page();
  await mouse.move(x + width * 0.2, y + height / 2);
  await mouse.down();
  for (let step = 1; step <= 30; step += 1) {
    await mouse.move(
      x + width * (0.2 + step / 50) + 12 * Math.cos(step * 0.8),
      y + height / 2 + (36 - step) * Math.sin(step * 0.8),
    );
  }
  await mouse.up();
}

export function signInDemoUser(name: "owner" | "office" | "marcus" | "elena"): Promise<TestUser> {
  return TestUser.signIn(SERVER_URL, `${name}@example.com`, DEMO_PASSWORD);
}

export const test = base.extend<{ app: AppDriver; owner: TestUser }>({
  app: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await use(new AppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  owner: async ({}, use) => use(await TestUser.createOwner(SERVER_URL)),
});

export { expect };
