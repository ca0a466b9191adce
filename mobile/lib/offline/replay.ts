import { focusManager, onlineManager } from "@tanstack/react-query";

import { ApiError, hasErrorCode, isRetryable } from "@/lib/api/errors";
import { invalidateAllQueries } from "@/lib/api/queryClient";
import { getBackoffDelayMs } from "@/lib/domain/backoff";
import { replaceCachedJob } from "@/lib/offline/jobCache";
import { listCachedConflictIds, publishNewConflict } from "@/lib/offline/noteConflicts";
import { flushPersistedCache } from "@/lib/offline/persistedCache";
import type { QueuedWrite } from "@/lib/offline/queuedWrite";
import { sendWrite } from "@/lib/offline/sendWrite";
import { listWrites, removeWrite, setRefusal, useWriteQueue } from "@/lib/offline/writeQueue";

interface Replayer {
  /** Aborts when the member's session ends, so that no write goes out under another member's token. */
  signal: AbortSignal;
  isRunning: boolean;
  lastRun?: Promise<void>;
  lastAttempt?: { writeId: string; result: Promise<void> };
  failureCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

let currentReplayer: Replayer | undefined;

function isTemporaryFailure(error: unknown): boolean {
  const isUnauthenticated = error instanceof ApiError && error.status === 401;
  return isRetryable(error) || isUnauthenticated;
}

/** Resolves with the refusal, or with undefined if the server has the write. Rejects on a temporary failure. */
async function deliverWrite(write: QueuedWrite, signal: AbortSignal): Promise<QueuedWrite["refusal"]> {
  try {
    const knownConflictIds = listCachedConflictIds(write.job.id);
    const job = await sendWrite(write, signal);
    await replaceCachedJob(write.job.id, job);
    if (job && write.change.kind === "notes") publishNewConflict(job, knownConflictIds);
    // Otherwise a restart could find the change in neither the cache nor the queue.
    await flushPersistedCache();
    return undefined;
  } catch (error) {
    if (isTemporaryFailure(error)) throw error;
    // An earlier attempt succeeded, and its stored response has since been erased with the customer.
    if (hasErrorCode(error, "response_erased")) return undefined;
    return error instanceof ApiError
      ? { code: error.code, details: error.details }
      : { code: "unexpected", details: {} };
  }
}

async function attemptWrite(write: QueuedWrite, signal: AbortSignal): Promise<void> {
  const refusal = await deliverWrite(write, signal);
  if (signal.aborted) return;
  await (refusal ? setRefusal(write, refusal) : removeWrite(write));
  void invalidateAllQueries();
}

async function drainQueue(replayer: Replayer): Promise<void> {
  const { signal } = replayer;
  clearTimeout(replayer.retryTimer);
  replayer.isRunning = true;
  try {
    while (!signal.aborted && onlineManager.isOnline()) {
      const [write] = useWriteQueue.getState().pendingWrites;
      if (!write) return;
      replayer.lastAttempt = { writeId: write.id, result: attemptWrite(write, signal) };
      await replayer.lastAttempt.result;
      replayer.failureCount = 0;
    }
  } catch {
    if (!signal.aborted) replayer.retryTimer = setTimeout(replayWrites, getBackoffDelayMs(replayer.failureCount++));
  } finally {
    replayer.isRunning = false;
  }
}

/** Sends the pending writes in order, one at a time. Resolves when none is left, or when one has to wait. */
export async function replayWrites(): Promise<void> {
  const replayer = currentReplayer;
  if (replayer && !replayer.isRunning) replayer.lastRun = drainQueue(replayer);
  await replayer?.lastRun;
}

/** Removes the write if it is still queued. A request in flight cannot be recalled, so its result is awaited first. */
export async function cancelWrite(writeId: string): Promise<void> {
  const attempt = currentReplayer?.lastAttempt;
  if (attempt?.writeId === writeId) await attempt.result.catch(() => undefined);
  const write = listWrites().find(({ id }) => id === writeId);
  if (write) await removeWrite(write);
}

/** Replays now, on reconnection and on foreground, until `signal` aborts. */
export function startReplay(signal: AbortSignal): void {
  const replayer: Replayer = { signal, isRunning: false, failureCount: 0 };
  const unsubscribers = [onlineManager, focusManager].map((manager) => manager.subscribe(() => void replayWrites()));
  signal.addEventListener("abort", () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearTimeout(replayer.retryTimer);
  });
  currentReplayer = replayer;
  void replayWrites();
}
