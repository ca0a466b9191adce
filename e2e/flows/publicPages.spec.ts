import { AxeBuilder } from "@axe-core/playwright";
import type { Locator, Page } from "@playwright/test";

import { expect, test } from "../support/fixtures";
import { SERVER_URL } from "../support/ports";
import { ARABIC_WORD, MIXED_SCRIPTS_TEXT, openLongInvoice, openMixedScriptsInvoice } from "../support/printables";
import {
  createBrandedOwner,
  openBookingForm,
  openEstimate,
  openInvoice,
  PUBLIC_PAGES,
  submitBookingForm,
} from "../support/publicPages";
import { getBox } from "../support/schedule";

const MAX_TAB_COUNT = 20;

/** Presses Tab until `control` has the focus. */
async function tabToControl(control: Locator): Promise<void> {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await control.evaluate((element) => element.matches(":focus"))) return;
    await control.page().keyboard.press("Tab");
  }
  throw new Error(`${control} did not get the focus within ${MAX_TAB_COUNT} presses of Tab.`);
}

async function typeIntoField(field: Locator, text: string): Promise<void> {
  await tabToControl(field);
  await field.page().keyboard.type(text);
}

async function pressButton(button: Locator): Promise<void> {
  await tabToControl(button);
  await button.page().keyboard.press("Enter");
}

/** The box of each rendered line of text. */
function listTextBoxes(page: Page) {
  return page.evaluate(() => {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const boxes = [];
    while (walker.nextNode()) {
      const range = new Range();
      range.selectNode(walker.currentNode);
      const text = range.toString().trim();
      for (const { left, right, top, bottom } of range.getClientRects()) {
        if (text) boxes.push({ text, left, right, top, bottom });
      }
    }
    return boxes;
  });
}

for (const [name, openPage] of Object.entries(PUBLIC_PAGES)) {
  test.describe(`the ${name} page`, () => {
    const requestedOrigins = new Set<string>();
    let page: Page;

    test.beforeAll(async ({ browser }) => {
      page = await (await browser.newContext()).newPage();
      page.on("request", (request) => requestedOrigins.add(new URL(request.url()).origin));
      await openPage(page, await createBrandedOwner());
      await page.waitForLoadState();
    });

    test.afterAll(() => page.context().close());

    test("has no axe violations", async () => {
      const { violations } = await new AxeBuilder({ page }).analyze();

      expect(violations.map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }))).toEqual([]);
    });

    test("loads nothing from another host", () => {
      expect([...requestedOrigins]).toEqual([SERVER_URL]);
    });
  });
}

test.describe("by keyboard alone", () => {
  test("a customer approves an estimate", async ({ page, owner }) => {
    await openEstimate(page, owner);

    await typeIntoField(page.getByLabel("Your full name"), "Pat Baker");
    await tabToControl(page.getByRole("application", { name: "Your signature" }));
    for (const key of ["ArrowUp", "ArrowRight", "ArrowDown", "ArrowRight"]) await page.keyboard.press(key);
    await pressButton(page.getByRole("button", { name: /^Approve/ }));

    await expect(page.getByText("has your approval")).toBeVisible();
  });

  test("a customer pays an invoice", async ({ page, owner }) => {
    await openInvoice(page, owner);
    const cardForm = page.getByTitle("Card details").contentFrame();

    await pressButton(cardForm.getByRole("button", { name: "Succeeds" }));
    await page.keyboard.press("Shift+Tab");
    await pressButton(cardForm.getByRole("button", { name: /^Pay / }));

    await expect(page.getByText("has received your payment")).toBeVisible();
  });

  test("a customer requests a visit", async ({ page, owner }) => {
    await openBookingForm(page, owner);

    await typeIntoField(page.getByLabel("What do you need?"), "No hot water");
    await typeIntoField(page.getByLabel("Address"), "205 Willow Avenue");
    await typeIntoField(page.getByLabel("Your name"), "Nina Patel");
    await typeIntoField(page.getByLabel("Phone"), "202 555 0162");
    await pressButton(page.getByRole("button", { name: "Send request" }));

    await expect(page.getByRole("heading", { name: "Request sent" })).toBeVisible();
  });
});

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false });

  test("a customer requests a visit", async ({ page, owner }) => {
    await openBookingForm(page, owner);

    await submitBookingForm(page);

    expect((await owner.get("/bookings")).items).toMatchObject([{ name: "Nina Patel" }]);
  });
});

test.describe("a long invoice in print", () => {
  test.beforeEach(({ page, owner }) => openLongInvoice(page, owner));

  test("keeps its text inside the page", async ({ page }) => {
    const boxes = await listTextBoxes(page);

    expect(boxes.filter(({ left, right }) => left < 0 || right > page.viewportSize()!.width)).toEqual([]);
  });

  test("has no overlapping text", async ({ page }) => {
    const boxes = await listTextBoxes(page);

    const overlappingBoxes = boxes.filter((box) =>
      boxes.some(
        (other) =>
          other !== box &&
          Math.min(box.right, other.right) - Math.max(box.left, other.left) > 1 &&
          Math.min(box.bottom, other.bottom) - Math.max(box.top, other.top) > 1,
      ),
    );

    expect(overlappingBoxes).toEqual([]);
  });

  test("shows the total once, after the last item", async ({ page }) => {
    const total = page.getByText("Total", { exact: true });
    const lastItemBox = await getBox(page.getByText("Part 40"));

    await expect(total).toHaveCount(1);
    expect((await getBox(total)).y).toBeGreaterThan(lastItemBox.y + lastItemBox.height);
  });
});

test.describe("an invoice with four scripts in print", () => {
  test.beforeEach(({ page }) => openMixedScriptsInvoice(page));

  test("keeps every letter and the rupee sign", async ({ page }) => {
    await expect(page.getByRole("listitem")).toContainText(`${MIXED_SCRIPTS_TEXT} 1 × ₹1,500.00`);
  });

  test("lays out the Arabic word from right to left", async ({ page }) => {
    const letterOffsets = await page.getByText(MIXED_SCRIPTS_TEXT).evaluate(({ firstChild, textContent }, word) => {
      return [...word].map((letter) => {
        const range = new Range();
        range.setStart(firstChild!, textContent.indexOf(letter));
        range.setEnd(firstChild!, textContent.indexOf(letter) + 1);
        return range.getBoundingClientRect().left;
      });
    }, ARABIC_WORD);

    expect(letterOffsets).toEqual([...new Set(letterOffsets)].sort((first, second) => second - first));
  });
});
