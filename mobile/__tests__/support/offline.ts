import { screen, waitFor } from "@testing-library/react-native";

import { queryClient } from "@/lib/api/queryClient";
import { flushPersistedCache } from "@/lib/offline/persistedCache";

import { createOwner, fillField, renderApp, tap } from "./app";

export async function waitForPrefetch() {
  for (const resource of ["jobWindow", "customerDirectory", "catalog"]) {
    await waitFor(() => expect(queryClient.getQueryData([resource])).toBeDefined());
  }
  await flushPersistedCache();
}

/** A technician opens only Today while online. The app then starts again with no network, at `getPath(job)`. */
export async function startOfflineDay(getPath = (job) => `/jobs/${job.id}`) {
  const owner = await createOwner();
  const technician = await owner.addStaff("technician");
  await owner.post("/catalog-items", { name: "Call-out fee", unitPriceMinor: 8_500, taxable: false });
  const job = await owner.createJob({ assigneeId: await technician.getMemberId(), start: new Date().toISOString() });
  const device = await renderApp({ user: technician });
  await waitForPrefetch();

  device.setOnline(false);
  await renderApp({ device, path: getPath(job) });
  const expectServerJob = (expected) =>
    waitFor(async () => expect(await owner.get(`/jobs/${job.id}`)).toMatchObject(expected));
  return { owner, technician, job, device, expectServerJob };
}

export async function writeNotes(text) {
  await tap("Add notes");
  await fillField("Notes", text);
  await tap("Done");
  await screen.findByText("Waiting to sync");
}
