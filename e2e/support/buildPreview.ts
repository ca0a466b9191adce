import { request } from "@playwright/test";

import { PREVIEW_URL } from "./ports";

const BUILD_TIMEOUT_MS = 600_000;

/** Metro builds on the first request, which must not count against the first test's timeout. */
export default async function buildPreview(): Promise<void> {
  const context = await request.newContext({ baseURL: PREVIEW_URL, timeout: BUILD_TIMEOUT_MS, failOnStatusCode: true });
  const html = await (await context.get("/")).text();
  for (const [, bundlePath] of html.matchAll(/<script src="([^"]+)"/g)) await context.get(bundlePath);
  await context.dispose();
}
