import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager } from "@tanstack/react-query";

import { NetworkError } from "@/lib/api/errors";
import { queryClient } from "@/lib/api/queryClient";
import { getDevice, installDevice } from "@/lib/device/device";
import { StorageError } from "@/lib/offline/durableStorage";
import { closeMemberData, eraseUnsentWork, openMemberData } from "@/lib/offline/memberData";
import { flushPersistedCache } from "@/lib/offline/persistedCache";
import { removeWrite, useWriteQueue } from "@/lib/offline/writeQueue";
import { flushJobWrites, queueJobPhoto, queueJobStatus } from "@/lib/queries/jobWrites";

import queueVersion1 from "./queueVersion1.json";
import { createFakeDevice } from "../support/fakeDevice";
import { countStoredBytes, limitStorage } from "../support/faults";
import { SAMPLE_IMAGE } from "../support/sampleImage";
import { advanceTime, LATENCY_MS, simulateServer } from "../support/simulatedServer";

const JOB = { id: "job-1", title: "Leak repair", customer: { name: "Maple Street Bakery" } };
const PHOTO = { uri: SAMPLE_IMAGE.uri, mimeType: "image/png" };
const EMPTY_QUEUE = { pendingWrites: [], refusedWrites: [] };

async function reopenMemberData(rows = {}) {
  closeMemberData();
  queryClient.clear();
  for (const [key, row] of Object.entries(rows)) await AsyncStorage.setItem(key, JSON.stringify(row));
  await openMemberData("member-1");
}

function getCopiedPhotoUri() {
  const { saveDocument, getDocumentUri } = getDevice().files;
  const [, fileName] = saveDocument.mock.lastCall;
  return getDocumentUri(fileName);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  installDevice(createFakeDevice());
  onlineManager.setOnline(true);
  simulateServer();
  await openMemberData("member-1");
});

afterEach(() => closeMemberData());

// Released apps have written rows like these. The fixture must never change, and must always open.
describe("a stored version 1 queue", () => {
  beforeEach(() => getDevice().files.saveDocument(PHOTO.uri, "photo-1.png"));

  test("replays in sequence order", async () => {
    const server = simulateServer();

    await reopenMemberData(queueVersion1);
    for (let count = 0; count < 4; count += 1) await advanceTime(LATENCY_MS);

    expect(server.appliedWrites).toMatchObject([
      { route: "status", body: { status: "in_progress", occurredAt: "2027-01-12T15:00:00.000Z" } },
      { route: "notes", body: { notes: "Valve replaced", baseNotes: "Bring a valve" } },
      { route: "photos", body: { clientId: "c" } },
      { route: "signatures", body: { clientId: "d", signerName: "Pat Baker", strokes: [[[10, 20]]] } },
    ]);
  });

  test("keeps its refusals", async () => {
    await reopenMemberData(queueVersion1);

    expect(useWriteQueue.getState().refusedWrites).toMatchObject([{ id: "e", refusal: { code: "job_cancelled" } }]);
  });
});

test("a row of an unknown version is left on disk and not sent", async () => {
  await reopenMemberData({ "queue:member-1:a": { ...queueVersion1["queue:member-1:a"], version: 99 } });

  expect(useWriteQueue.getState()).toEqual(EMPTY_QUEUE);
  expect(await AsyncStorage.getItem("queue:member-1:a")).not.toBeNull();
});

test("full storage rejects a write and queues nothing", async () => {
  limitStorage(0);

  await expect(queueJobStatus(JOB, "completed")).rejects.toThrow(StorageError);

  expect(useWriteQueue.getState()).toEqual(EMPTY_QUEUE);
});

test("the cache is evicted to make room for a write", async () => {
  queryClient.setQueryData(["customerDirectory"], ["x".repeat(1000)]);
  await flushPersistedCache();
  limitStorage(await countStoredBytes());

  await queueJobStatus(JOB, "completed");

  expect(useWriteQueue.getState().pendingWrites).toHaveLength(1);
});

test("a photo that cannot be copied is rejected", async () => {
  getDevice().files.saveDocument.mockRejectedValue(new Error("No space left on device"));

  await expect(queueJobPhoto(JOB, PHOTO)).rejects.toThrow(StorageError);
});

test("a photo's copy is kept after a failed upload", async () => {
  simulateServer({ faults: ["lostResponse"] });

  await queueJobPhoto(JOB, PHOTO);
  await advanceTime(LATENCY_MS);

  expect(getCopiedPhotoUri()).toBe(PHOTO.uri);
});

test("a photo's copy is deleted after its upload", async () => {
  await queueJobPhoto(JOB, PHOTO);
  await advanceTime(LATENCY_MS);

  expect(getCopiedPhotoUri()).toBeUndefined();
});

test("an acknowledged write is in the cache after a restart", async () => {
  queryClient.setQueryData(["jobWindow"], { jobs: [{ ...JOB, status: "scheduled" }] });
  await queueJobStatus(JOB, "in_progress");
  await advanceTime(LATENCY_MS);

  await reopenMemberData();

  expect(queryClient.getQueryData(["jobWindow"]).jobs).toMatchObject([{ status: "in_progress" }]);
});

test("an erased response counts as success", async () => {
  simulateServer({ errorsByJobId: { [JOB.id]: [410, "response_erased"] } });

  await queueJobStatus(JOB, "completed");
  await advanceTime(LATENCY_MS);

  expect(useWriteQueue.getState()).toEqual(EMPTY_QUEUE);
});

test("a write discarded in flight does not return as refused", async () => {
  simulateServer({ errorsByJobId: { [JOB.id]: [409, "job_cancelled"] } });
  await queueJobStatus(JOB, "completed");

  await removeWrite(useWriteQueue.getState().pendingWrites[0]);
  await advanceTime(LATENCY_MS);

  expect(useWriteQueue.getState()).toEqual(EMPTY_QUEUE);
});

test("returning to the foreground replays without waiting for the backoff", async () => {
  const server = simulateServer({ faults: ["serverError"] });
  await queueJobStatus(JOB, "completed");
  await advanceTime(LATENCY_MS);

  focusManager.setFocused(true);
  await advanceTime(0);

  expect(server.appliedWrites).toHaveLength(1);
});

test("flushJobWrites rejects while offline", async () => {
  onlineManager.setOnline(false);
  await queueJobStatus(JOB, "completed");

  await expect(flushJobWrites(JOB.id)).rejects.toThrow(NetworkError);
});

test("eraseUnsentWork leaves no row or photo on the phone", async () => {
  onlineManager.setOnline(false);
  await queueJobPhoto(JOB, PHOTO);

  await eraseUnsentWork();

  expect(await countStoredBytes()).toBe(0);
  expect(getCopiedPhotoUri()).toBeUndefined();
});
