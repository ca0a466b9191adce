import type { Locator } from "@playwright/test";

import { expect } from "./fixtures";

interface Point {
  x: number;
  y: number;
}

export async function getBox(locator: Locator) {
  await expect(locator).toBeVisible();
  return (await locator.boundingBox())!;
}

/** Presses the middle of `control` and keeps the button down. Returns the pointer's position. */
export async function pressAndHold(control: Locator): Promise<Point> {
  await control.hover();
  const { x, y, width, height } = await getBox(control);
  await control.page().mouse.down();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Long-presses a job until the schedule starts its drag. Returns the pointer's position. */
export async function startDrag(job: Locator): Promise<Point> {
  const position = await pressAndHold(job);
  await expect(job.page().getByTestId("drag-overlay")).toBeVisible();
  return position;
}

/** Drags a job by `offset` without releasing it. */
export async function dragBy(job: Locator, offset: Partial<Point>): Promise<void> {
  const { x, y } = await startDrag(job);
  await job.page().mouse.move(x + (offset.x ?? 0), y + (offset.y ?? 0), { steps: 8 });
}
