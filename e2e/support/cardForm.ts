import type { Page } from "@playwright/test";

/** Fills in and submits the fake gateway's form, in the app's sheet or on a public page. */
export async function submitTestCard(page: Page, card: "Succeeds" | "Declines" | "Times out"): Promise<void> {
  const form = page.getByTitle("Card details").contentFrame();
  await form.getByRole("button", { name: card }).click();
  await form.getByRole("button", { name: /^(Charge card|Pay )/ }).click();
}
