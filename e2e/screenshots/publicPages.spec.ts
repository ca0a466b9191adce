import { test } from "../support/fixtures";
import { createBrandedOwner, PUBLIC_PAGES } from "../support/publicPages";
import { captureWebPage } from "../support/screenshots";

for (const [name, openPage] of Object.entries(PUBLIC_PAGES)) {
  test(name, async ({ page }) => {
    await openPage(page, await createBrandedOwner());
    await captureWebPage(page, `public/${name}`);
  });
}
