import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";

import { queryClient } from "@/lib/api/queryClient";
import { installDevice } from "@/lib/device/device";
import { openMemberData } from "@/lib/offline/memberData";
import { useWriteQueue } from "@/lib/offline/writeQueue";
import { queueJobNotes, queueJobPhoto, queueJobSignature, queueJobStatus } from "@/lib/queries/jobWrites";
import { monitorDevice, restoreSession } from "@/lib/queries/session";
import { clearToken, storeToken, useSession } from "@/lib/store/session";

import { createFakeDevice } from "../support/fakeDevice";
import { SAMPLE_IMAGE } from "../support/sampleImage";
import { advanceTime, FAULTS, LATENCY_MS, simulateServer } from "../support/simulatedServer";

const MAX_BACKOFF_MS = 30_000;
const MAX_DRAIN_STEPS = 200;

const WRITERS = {
  status: (job) => queueJobStatus(job, "completed"),
  notes: (job) => queueJobNotes(job, { notes: "Valve replaced", baseNotes: "" }),
  photo: (job) => queueJobPhoto(job, { uri: SAMPLE_IMAGE.uri, mimeType: "image/png" }),
  signature: (job) => queueJobSignature(job, { signerName: "Pat", strokes: [[[1, 2]]] }),
};

const writeStep = fc.record({
  type: fc.constant("write"),
  kind: fc.constantFrom(...Object.keys(WRITERS)),
  isRefused: fc.constantFrom(false, false, false, true),
});
const waitStep = fc.record({ type: fc.constant("wait"), durationMs: fc.constantFrom(LATENCY_MS, MAX_BACKOFF_MS) });
const eventStep = fc.record({ type: fc.constantFrom("restart", "goOffline", "goOnline", "switchMember") });
const stepsArbitrary = fc.array(fc.oneof(writeStep, waitStep, eventStep), { minLength: 5, maxLength: 30 });
const faultsArbitrary = fc.array(fc.constantFrom(...Object.keys(FAULTS)), { maxLength: 15, size: "max" });

async function signInAs(memberId) {
  await storeToken(`${memberId}-token`);
  await openMemberData(memberId);
}

/** Runs `steps`, then lets the queue drain. Each write is on a job of its own, whose id identifies it. */
async function runScenario(steps, faults) {
  const errorsByJobId = {};
  const server = simulateServer({ faults, errorsByJobId });
  const device = createFakeDevice();
  await AsyncStorage.clear();
  installDevice(device);
  let stopApp = monitorDevice();
  await signInAs("first");

  const actions = {
    async write({ kind, isRefused }, jobId) {
      if (isRefused) errorsByJobId[jobId] = [409, "job_cancelled"];
      await WRITERS[kind]({ id: jobId, title: "Leak repair", customer: { name: "Pat" } });
    },
    wait: ({ durationMs }) => advanceTime(durationMs),
    goOffline: () => device.setOnline(false),
    goOnline: () => device.setOnline(true),
    async restart() {
      stopApp();
      queryClient.clear();
      stopApp = monitorDevice();
      await restoreSession();
    },
    async switchMember() {
      await clearToken({ hasExpired: false });
      await signInAs("second");
      await advanceTime(MAX_BACKOFF_MS);
      await clearToken({ hasExpired: false });
    },
  };

  async function runStep(step, jobId?) {
    await actions[step.type](step, jobId);
    await advanceTime(0);
    if (!useSession.getState().token) await signInAs("first");
  }

  for (const [index, step] of steps.entries()) await runStep(step, `job-${index}`);
  await runStep({ type: "goOnline" });
  for (let count = 0; count < MAX_DRAIN_STEPS && useWriteQueue.getState().pendingWrites.length > 0; count += 1) {
    await runStep({ type: "wait", durationMs: MAX_BACKOFF_MS });
  }
  await runStep({ type: "restart" });
  const queue = useWriteQueue.getState();
  stopApp();
  jest.clearAllMocks();
  return { server, queue };
}

function listJobIds(steps, isRefused) {
  return steps.flatMap((step, index) => (step.type === "write" && step.isRefused === isRefused ? `job-${index}` : []));
}

test("under any faults, accepted writes apply exactly once in order and refused ones stay visible", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });

  const property = fc.asyncProperty(stepsArbitrary, faultsArbitrary, async (steps, faults) => {
    const { server, queue } = await runScenario(steps, faults);

    expect(server.appliedWrites.map(({ jobId }) => jobId)).toEqual(listJobIds(steps, false));
    expect(queue.refusedWrites.map(({ job }) => job.id)).toEqual(listJobIds(steps, true));
    expect(queue.pendingWrites).toEqual([]);
    expect(server.maxConcurrency).toBeLessThanOrEqual(1);
    expect(server.tokens.filter((token) => token !== "first-token")).toEqual([]);
  });

  await fc.assert(property, { seed: 4, numRuns: 1000 });
});
