import { screen, waitFor } from "@testing-library/react-native";

import { useWriteQueue } from "@/lib/offline/writeQueue";

import { TEST_PASSWORD } from "../../../dev/testApi";
import { fillField, findControl, renderApp, tap } from "../support/app";
import { interceptRequests, limitStorage } from "../support/faults";
import { startOfflineDay, waitForPrefetch, writeNotes } from "../support/offline";
import { drawSignature } from "../support/signatures";

async function captureSignature() {
  await drawSignature();
  await fillField("Signer name", "Pat Baker");
  await tap("Save");
  await screen.findByText("Pat Baker");
}

async function signIn(user) {
  await fillField("E-mail", user.email);
  await fillField("Password", TEST_PASSWORD);
  await tap("Sign in");
  await findControl("Today", "tab");
}

async function signOutWithUnsentWork(device) {
  await renderApp({ device, path: "/account" });
  await tap("Sign out");
  await screen.findByText("Some work hasn't synced");
  await tap("Sign out");
  await findControl("Sign in");
}

function assignJob(owner, job, assigneeId) {
  return owner.put(`/jobs/${job.id}/slot`, { assigneeId, start: job.start });
}

test("a job completed and signed offline reaches the server after a restart and reconnection", async () => {
  const { device, expectServerJob } = await startOfflineDay();
  await tap("Start");
  await captureSignature();
  await tap("Complete");
  await screen.findByText("Offline · 3 changes saved on this phone");
  await renderApp({ device });
  await screen.findByText("That's every job done for today.");
  await expectServerJob({ status: "scheduled", signatures: [] });

  device.setOnline(true);

  await expectServerJob({ status: "completed", signatures: [{ signerName: "Pat Baker" }] });
});

test("a completion is dated when the work was done, not when it syncs", async () => {
  const { owner, job, device, expectServerJob } = await startOfflineDay();
  await tap("Start");
  await tap("Complete");
  await screen.findByText("Offline · 2 changes saved on this phone");
  const { occurredAt } = useWriteQueue.getState().pendingWrites.at(-1);

  device.setOnline(true);

  await expectServerJob({ status: "completed" });
  expect(new Date((await owner.get(`/jobs/${job.id}`)).completedAt)).toEqual(new Date(occurredAt));
});

test("a photo added offline survives a restart and is uploaded", async () => {
  const { job, device, expectServerJob } = await startOfflineDay();
  await tap("Add photo");
  await tap("Choose from gallery", "menuitem");
  await screen.findByText("Waiting to sync");
  await renderApp({ device, path: `/jobs/${job.id}` });
  await findControl(/Photo 1 of 1/);

  device.setOnline(true);

  await expectServerJob({ photos: [expect.anything()] });
});

describe("deleting a queued photo in the viewer", () => {
  async function requestPhotoDeletion() {
    const day = await startOfflineDay();
    await tap("Add photo");
    await tap("Choose from gallery", "menuitem");
    await tap(/Photo 1 of 1/);
    await tap("More actions");
    await tap("Delete photo", "menuitem");
    await screen.findByText("Delete this photo?");
    return day;
  }

  test("removes it from the queue while offline", async () => {
    await requestPhotoDeletion();

    await tap("Delete");

    await screen.findByText("Photo deleted");
    expect(useWriteQueue.getState().pendingWrites).toEqual([]);
  });

  test("removes it from the server if its upload was in flight", async () => {
    const { device, expectServerJob } = await requestPhotoDeletion();
    let releaseResponses;
    const release = new Promise((resolve) => (releaseResponses = resolve));
    interceptRequests((_request, forward) => forward().finally(() => release));
    device.setOnline(true);
    await expectServerJob({ photos: [expect.anything()] });

    await tap("Delete");
    releaseResponses();

    await expectServerJob({ photos: [] });
  });
});

test("a refetch never hides a pending change", async () => {
  const { owner, job, device } = await startOfflineDay();
  await writeNotes("Valve replaced");
  await owner.put(`/jobs/${job.id}`, { title: "Renamed by the office" });
  interceptRequests((request, forward) => (request.method === "put" ? Promise.reject(new Error("Lost")) : forward()));

  device.setOnline(true);

  await screen.findByText("Renamed by the office");
  expect(screen.getByText("Valve replaced")).toBeOnTheScreen();
});

test("a signature survives its job being reassigned", async () => {
  const { owner, job, device, expectServerJob } = await startOfflineDay();
  await tap("Start");
  await captureSignature();
  await assignJob(owner, job, await owner.getMemberId());

  device.setOnline(true);

  await expectServerJob({ signatures: [{ signerName: "Pat Baker" }] });
  expect(await screen.findByText("Nothing here")).toBeOnTheScreen();
});

describe("notes that the office also changed", () => {
  async function createConflict() {
    const day = await startOfflineDay();
    await writeNotes("Valve replaced");
    await day.owner.put(`/jobs/${day.job.id}/notes`, { notes: "Bring a ladder", baseNotes: "" });
    day.device.setOnline(true);
    return day;
  }

  test("show the replaced text and its author", async () => {
    await createConflict();

    expect(await screen.findByText("Sam Staff's notes replaced what Dana Owner wrote:")).toBeOnTheScreen();
    expect(screen.getByText("Bring a ladder")).toBeOnTheScreen();
  });

  test("are announced when they sync", async () => {
    await createConflict();

    expect(await screen.findByText(/^Your notes for Maple Street Bakery replaced/)).toBeOnTheScreen();
  });

  test("can both be kept", async () => {
    const { expectServerJob } = await createConflict();

    await tap("Keep both");

    await expectServerJob({ notes: "Valve replaced\n\nBring a ladder", noteConflicts: [] });
  });
});

describe("a refused change", () => {
  async function openRefusal() {
    const day = await startOfflineDay();
    await writeNotes("Valve replaced");
    await assignJob(day.owner, day.job, await day.owner.getMemberId());
    await tap(/1 change saved/);
    day.device.setOnline(true);
    await screen.findByText("This job was deleted or given to someone else.");
    return day;
  }

  test("can be retried", async () => {
    const { owner, job, expectServerJob } = await openRefusal();
    await assignJob(owner, job, job.assigneeId);

    await tap("Retry");

    await expectServerJob({ notes: "Valve replaced" });
  });

  test("can be discarded", async () => {
    await openRefusal();

    await tap("Discard");
    await screen.findByText("Discard this change?");
    await tap("Discard");

    expect(await screen.findByText("No changes waiting")).toBeOnTheScreen();
  });
});

test("a second member on the phone sees and sends nothing of the first's", async () => {
  const { owner, device, expectServerJob } = await startOfflineDay();
  await writeNotes("Valve replaced");
  await signOutWithUnsentWork(device);
  device.setOnline(true);

  await signIn(await owner.addStaff("technician", "Second Member"));
  await waitForPrefetch();
  device.setOnline(false);
  await renderApp({ device, path: "/customers" });

  expect(await screen.findByText("No customers yet")).toBeOnTheScreen();
  expect(screen.queryByText(/saved on this phone/)).toBeNull();
  await expectServerJob({ notes: "" });
});

test("work kept at sign-out is sent when the member signs in again", async () => {
  const { technician, device, expectServerJob } = await startOfflineDay();
  await writeNotes("Valve replaced");
  await signOutWithUnsentWork(device);
  device.setOnline(true);

  await signIn(technician);

  await expectServerJob({ notes: "Valve replaced" });
});

test("full storage shows an error and no change", async () => {
  await startOfflineDay();
  limitStorage(0);

  await tap("Start");

  await waitFor(() => expect(screen.getByText(/storage is full/)).toBeOnTheScreen());
  expect(screen.queryByText("Waiting to sync")).toBeNull();
});
