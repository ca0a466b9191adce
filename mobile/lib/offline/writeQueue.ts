import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";

import { getDevice } from "@/lib/device/device";
import { loadRecords, saveRecord, StorageError } from "@/lib/offline/durableStorage";
import { type JobChange, QUEUE_FORMAT_VERSION, type QueuedWrite, queuedWriteSchema } from "@/lib/offline/queuedWrite";

interface WriteQueueState {
  pendingWrites: QueuedWrite[];
  refusedWrites: QueuedWrite[];
}

interface OpenQueue {
  keyPrefix: string;
  lastSequence: number;
}

/** The signed-in member's unsent writes, oldest first. A write appears here only once it is on disk. */
export const useWriteQueue = create<WriteQueueState>(() => ({ pendingWrites: [], refusedWrites: [] }));

let openQueue: OpenQueue | undefined;

function getOpenQueue(): OpenQueue {
  if (!openQueue) throw new StorageError("No member's write queue is open.");
  return openQueue;
}

export function listWrites(): QueuedWrite[] {
  const { pendingWrites, refusedWrites } = useWriteQueue.getState();
  return [...pendingWrites, ...refusedWrites];
}

function publishWrites(writes: QueuedWrite[]): void {
  writes.sort((first, second) => first.sequence - second.sequence);
  useWriteQueue.setState({
    pendingWrites: writes.filter((write) => !write.refusal),
    refusedWrites: writes.filter((write) => write.refusal),
  });
}

function replaceWrite(queue: OpenQueue, writeId: string, replacements: QueuedWrite[]): void {
  // The member may have signed out while the row was being written.
  if (queue === openQueue) publishWrites([...listWrites().filter(({ id }) => id !== writeId), ...replacements]);
}

export async function openWriteQueue(memberId: string, signal: AbortSignal): Promise<void> {
  const keyPrefix = `queue:${memberId}:`;
  const writes = await loadRecords(keyPrefix, queuedWriteSchema);
  if (signal.aborted) return;
  openQueue = { keyPrefix, lastSequence: Math.max(0, ...writes.map((write) => write.sequence)) };
  publishWrites(writes);
}

export function closeWriteQueue(): void {
  openQueue = undefined;
  publishWrites([]);
}

/** Resolves once the write is on disk. Rejects with `StorageError`, and then the write is never sent. */
export async function enqueueWrite(job: QueuedWrite["job"], change: JobChange): Promise<void> {
  const queue = getOpenQueue();
  const write: QueuedWrite = {
    version: QUEUE_FORMAT_VERSION,
    id: randomUUID(),
    sequence: ++queue.lastSequence,
    occurredAt: new Date().toISOString(),
    job,
    change,
  };
  try {
    await saveRecord(queue.keyPrefix + write.id, write);
  } catch (error) {
    // On iOS a failed row stays in AsyncStorage's memory, and would reach the disk with the next successful one.
    await AsyncStorage.removeItem(queue.keyPrefix + write.id).catch(() => undefined);
    throw error;
  }
  replaceWrite(queue, write.id, [write]);
}

/** A `refusal` of undefined makes the write pending again, at its original position. */
export async function setRefusal(write: QueuedWrite, refusal: QueuedWrite["refusal"]): Promise<void> {
  const isDiscarded = !listWrites().some(({ id }) => id === write.id);
  if (isDiscarded) return;
  const queue = getOpenQueue();
  const updatedWrite = { ...write, refusal };
  await saveRecord(queue.keyPrefix + write.id, updatedWrite);
  replaceWrite(queue, write.id, [updatedWrite]);
}

export async function removeWrite({ id, change }: QueuedWrite): Promise<void> {
  const queue = getOpenQueue();
  await AsyncStorage.removeItem(queue.keyPrefix + id);
  replaceWrite(queue, id, []);
  // The file is deleted last, so that no stored write names a missing file.
  if (change.kind === "photo") getDevice().files.deleteDocument(change.fileName);
}
