import { drawSignature, expect, signInDemoUser, test } from "../support/fixtures";
import { controlNetwork, waitForPrefetch } from "../support/network";
import { SERVER_URL } from "../support/ports";
import { captureScreen } from "../support/screenshots";

test("sync", async ({ app, page, owner }) => {
  const technician = await owner.addStaff("technician", "Marcus Bell");
  const slot = { assigneeId: await technician.getMemberId(), start: new Date().toISOString() };
  const job = await owner.createJob({ title: "Water heater replacement", ...slot });
  await owner.post("/catalog-items", { name: "Call-out fee", unitPriceMinor: 8_500, taxable: false });
  const setNetworkState = await controlNetwork(page);
  await app.open(technician, "/sync");
  await waitForPrefetch(page);
  await captureScreen(page, "sync/synced");

  await setNetworkState("offline");
  await page.goto(`/customers/${job.customerId}`);
  await expect(app.findText("Contact")).toBeVisible();
  await captureScreen(page, "sync/customer-offline");
  await app.tap("New estimate");
  await app.tap("Add Call-out fee");
  await page.reload();
  await expect(app.findText("Picked up where you left off")).toBeVisible();
  await captureScreen(page, "sync/draft-restored");
  await page.goto("/sync");
  await expect(app.findText("Unsaved estimate")).toBeVisible();
  await captureScreen(page, "sync/drafts");

  await page.goto(`/jobs/${job.id}`);
  await app.tap("Start");
  await app.tap("Add notes");
  await app.fillField("Notes", "Old shut-off valve was seized. Replaced it and tested at 60 psi.");
  await app.tap("Done");
  await app.tap("Add photo");
  const fileChooser = page.waitForEvent("filechooser");
  await app.tap("Choose from gallery", "menuitem");
  await (await fileChooser).setFiles({ name: "photo.png", mimeType: "image/png", buffer: await page.screenshot() });
  await app.tap("Capture signature");
  await app.fillField("Signer name", "Pat Baker");
  await drawSignature(page.getByLabel("Signature pad"));
  await app.tap("Save");
  await expect(app.findText(/4 changes saved/)).toBeVisible();
  await page.goto(`/jobs/${job.id}`);
  await expect(app.findText(/4 changes saved/)).toBeVisible();
  await captureScreen(page, "sync/job-offline");
  await app.tap(/4 changes saved/);
  await captureScreen(page, "sync/pending");
  await page.goto("/account");
  await app.tap("Sign out");
  await captureScreen(page, "sync/sign-out");

  // These precede "unreachable", in which a request that starts as the page unloads can escape interception.
  await owner.put(`/jobs/${job.id}/notes`, { notes: "The tenant is away. Get the key from the shop.", baseNotes: "" });
  await owner.post(`/jobs/${job.id}/cancel`);
  await setNetworkState("unreachable");
  await page.goto("/");
  await expect(app.findText(/Can't reach Dayrig/)).toBeVisible();
  await captureScreen(page, "sync/unreachable");

  await page.goto(`/jobs/${job.id}`);
  await setNetworkState("online");
  await expect(app.findText("Keep both")).toBeVisible();
  await captureScreen(page, "sync/conflict");
  await app.tap("1 change couldn't sync");
  await captureScreen(page, "sync/refused");
});

test("slow server", async ({ app, page }) => {
  await app.open(await signInDemoUser("marcus"));
  await waitForPrefetch(page);
  await page.route(`${SERVER_URL}/**`, () => undefined);
  await page.reload();
  await expect(page.getByLabel("Updating")).toBeVisible();
  await captureScreen(page, "sync/slow-server");
});

test("notifications", async ({ app, page, owner }) => {
  const technician = await owner.addStaff("technician");
  const assigneeId = await technician.getMemberId();
  const getStart = (dayCount: number) => new Date(Date.now() + dayCount * 86_400_000).toISOString();
  await app.open(technician, "/notifications");
  await expect(app.findText("Nothing new")).toBeVisible();
  await captureScreen(page, "notifications/empty");

  const job = await owner.createJob({ assigneeId, start: getStart(1) });
  await app.tap("Mark all as read");
  await expect(app.findText("New")).toBeHidden();
  await owner.put(`/jobs/${job.id}/slot`, { assigneeId, start: getStart(2) });
  await owner.post(`/jobs/${job.id}/cancel`);
  const customer = await owner.createCustomer({ name: "Springfield Riverside Retirement Community and Care Center" });
  await owner.createJob({ title: "Water heater replacement", customerId: customer.id, assigneeId, start: getStart(3) });
  await expect(app.findText(/Water heater/)).toBeVisible();
  await captureScreen(page, "notifications/list");
  await app.tap("Back");
  await captureScreen(page, "notifications/bell");
});

test("search", async ({ app, page }) => {
  const setNetworkState = await controlNetwork(page);
  await app.open(await signInDemoUser("owner"), "/search");
  await waitForPrefetch(page);
  await captureScreen(page, "search/prompt");

  const searchInput = app.findControl("Search", "searchbox");
  await searchInput.fill("#1050");
  await expect(app.findText("Invoices")).toBeVisible();
  await captureScreen(page, "search/documents");
  await searchInput.fill("zebra");
  await expect(app.findText("No matches")).toBeVisible();
  await captureScreen(page, "search/no-results");
  await setNetworkState("offline");
  await searchInput.fill("oak");
  await expect(app.findText("Oakview Apartments")).toBeVisible();
  await captureScreen(page, "search/offline");
});
