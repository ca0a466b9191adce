import { api, createUploadForm } from "@/lib/api/client";
import { NetworkError } from "@/lib/api/errors";
import type { AttachmentResult, JobDetail } from "@/lib/api/schema.generated";
import { getDevice } from "@/lib/device/device";
import type { QueuedWrite } from "@/lib/offline/queuedWrite";

/** Every attempt must build the same body, because the server refuses a reused idempotency key otherwise. */
async function requestWrite(write: QueuedWrite, signal: AbortSignal): Promise<JobDetail | AttachmentResult> {
  const { id: clientId, change, occurredAt } = write;
  const options = { id: write.job.id, idempotencyKey: write.id, config: { signal } };
  switch (change.kind) {
    case "status":
      return api.post("/jobs/{id}/status", { ...options, body: { status: change.status, occurredAt } });
    case "notes":
      return api.put("/jobs/{id}/notes", { ...options, body: { notes: change.notes, baseNotes: change.baseNotes } });
    case "signature": {
      const body = { signerName: change.signerName, strokes: change.strokes, clientId, occurredAt };
      return api.post("/jobs/{id}/signatures", { ...options, body });
    }
    case "photo": {
      const { fileName, mimeType } = change;
      const file = { uri: getDevice().files.getDocumentUri(fileName), name: fileName, mimeType };
      return api.post("/jobs/{id}/photos", { ...options, body: await createUploadForm(file, { clientId }) });
    }
  }
}

/** Resolves with the job after the write, or with null if the member may no longer see the job. */
export async function sendWrite(write: QueuedWrite, signal: AbortSignal): Promise<JobDetail | null> {
  const response = await requestWrite(write, signal);
  if (response && "clientId" in response && response.clientId === write.id) return response.job;
  if (response && "status" in response && response.id === write.job.id) return response;
  // A captive portal can also answer with 204, or with JSON of its own.
  throw new NetworkError(`The response does not acknowledge write ${write.id}.`);
}
