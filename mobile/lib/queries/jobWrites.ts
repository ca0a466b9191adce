import { randomUUID } from "expo-crypto";

import { api } from "@/lib/api/client";
import { NetworkError } from "@/lib/api/errors";
import type { JobSummary } from "@/lib/api/schema.generated";
import { getDevice } from "@/lib/device/device";
import type { LocalFile } from "@/lib/device/files";
import type { Strokes } from "@/lib/domain/signature";
import { StorageError } from "@/lib/offline/durableStorage";
import { jobKeys } from "@/lib/offline/jobCache";
import type { JobChange, QueuedWrite } from "@/lib/offline/queuedWrite";
import { replayWrites } from "@/lib/offline/replay";
import { enqueueWrite, setRefusal, useWriteQueue } from "@/lib/offline/writeQueue";
import { useApiWrite } from "@/lib/queries/useApiWrite";

/** Resolves once the change is on disk, whether or not the phone is online. Rejects with `StorageError`. */
async function queueChange({ id, title, customer }: JobSummary, change: JobChange): Promise<void> {
  await enqueueWrite({ id, title, customerName: customer.name }, change);
  void replayWrites();
}

export function queueJobStatus(job: JobSummary, status: "in_progress" | "completed"): Promise<void> {
  return queueChange(job, { kind: "status", status });
}

export function queueJobNotes(job: JobSummary, body: { notes: string; baseNotes: string }): Promise<void> {
  return queueChange(job, { kind: "notes", ...body });
}

export function queueJobSignature(job: JobSummary, body: { signerName: string; strokes: Strokes }): Promise<void> {
  return queueChange(job, { kind: "signature", ...body });
}

export async function queueJobPhoto(job: JobSummary, { uri, mimeType }: LocalFile): Promise<void> {
  const { files } = getDevice();
  const fileName = `photo-${randomUUID()}.${mimeType.replace("image/", "")}`;
  try {
    // The system may clear the cache directory that `uri` is in.
    await files.saveDocument(uri, fileName);
    await queueChange(job, { kind: "photo", fileName, mimeType });
  } catch (cause) {
    files.deleteDocument(fileName);
    throw new StorageError(`Queueing the photo ${fileName} failed.`, { cause });
  }
}

/** Resolves once the job has no pending write. Rejects with `NetworkError` if they cannot be sent now. */
export async function flushJobWrites(jobId: string): Promise<void> {
  const hasPendingWrite = () => useWriteQueue.getState().pendingWrites.some(({ job }) => job.id === jobId);
  if (hasPendingWrite()) await replayWrites();
  if (hasPendingWrite()) throw new NetworkError(`Job ${jobId} still has pending writes.`);
}

export async function retryWrite(write: QueuedWrite): Promise<void> {
  await setRefusal(write, undefined);
  await flushJobWrites(write.job.id);
}

/** Whether the photo or signature with `clientId` exists only on this phone so far. */
export function useIsPendingAttachment(clientId: string | null): boolean {
  return useWriteQueue(({ pendingWrites }) => pendingWrites.some(({ id }) => id === clientId));
}

export function useDismissNoteConflict() {
  return useApiWrite(
    (id: string, idempotencyKey) => api.delete("/note-conflicts/{id}", { id, idempotencyKey }),
    jobKeys.detail,
  );
}
