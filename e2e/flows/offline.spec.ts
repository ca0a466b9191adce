import { drawSignature, expect, test } from "../support/fixtures";
import { controlNetwork, waitForPrefetch } from "../support/network";

test("a job completed and signed offline reaches the server after a restart", async ({ app, page, owner }) => {
  const technician = await owner.addStaff("technician");
  const job = await owner.createJob({ assigneeId: await technician.getMemberId(), start: new Date().toISOString() });
  const getServerJob = () => owner.get(`/jobs/${job.id}`);
  const setNetworkState = await controlNetwork(page);
  await app.open(technician);
  await waitForPrefetch(page);

  await setNetworkState("offline");
  await page.reload();
  await app.findText("Leak repair").click();
  await app.tap("Start");
  await app.tap("Capture signature");
  await app.fillField("Signer name", "Pat Baker");
  await drawSignature(page.getByLabel("Signature pad"));
  await app.tap("Save");
  await app.tap("Complete");
  await expect(app.findText("Offline · 3 changes saved on this phone")).toBeVisible();

  await page.reload();
  await expect(app.findText("Pat Baker")).toBeVisible();
  await expect(app.findText("Waiting to sync")).toBeVisible();
  expect(await getServerJob()).toMatchObject({ status: "scheduled", signatures: [] });

  await setNetworkState("online");
  await expect(app.findText("Waiting to sync")).toBeHidden();
  expect(await getServerJob()).toMatchObject({ status: "completed", signatures: [{ signerName: "Pat Baker" }] });
});
