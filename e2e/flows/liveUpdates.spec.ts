import { expect, test } from "../support/fixtures";
import { controlNetwork } from "../support/network";

test("changes made elsewhere appear live, also after an outage", async ({ app, page, owner }) => {
  const setNetworkState = await controlNetwork(page);
  await app.open(owner);
  await expect(app.findText("No jobs today")).toBeVisible();

  const job = await owner.createJob({ assigneeId: await owner.getMemberId(), start: new Date().toISOString() });
  await expect(app.findText("Leak repair")).toBeVisible();

  await setNetworkState("unreachable");
  await expect(app.findText(/Can't reach Dayrig/)).toBeVisible();
  await owner.put(`/jobs/${job.id}`, { title: "Changed during the outage" });
  await setNetworkState("online");
  await expect(app.findText("Changed during the outage")).toBeVisible();

  await owner.put(`/jobs/${job.id}`, { title: "Changed after the outage" });
  await expect(app.findText("Changed after the outage")).toBeVisible();
});
