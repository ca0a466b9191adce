// The on-site writes that need a connection. Those that can wait for one are in jobWrites.ts.
import { api } from "@/lib/api/client";
import { queryClient } from "@/lib/api/queryClient";
import type { JobDetail, OnMyWayInput, PhotoDetail, PricingInput } from "@/lib/api/schema.generated";
import { jobKeys } from "@/lib/offline/jobCache";
import { cancelWrite } from "@/lib/offline/replay";
import { useApiWrite } from "@/lib/queries/useApiWrite";

export function useSendOnMyWay(id: string) {
  return useApiWrite(
    (body: OnMyWayInput, idempotencyKey) => api.post("/jobs/{id}/on-my-way", { id, body, idempotencyKey }),
    jobKeys.detail,
  );
}

export function useSaveJobPricing(id: string) {
  return useApiWrite(
    (body: PricingInput, idempotencyKey) => api.put("/jobs/{id}/pricing", { id, body, idempotencyKey }),
    jobKeys.detail,
  );
}

/** Only a photo that has reached the server needs a connection. */
export function useDeletePhoto(jobId: string) {
  const deleteUploadedPhoto = useApiWrite(
    (id: string, idempotencyKey) => api.delete("/photos/{id}", { id, idempotencyKey }),
    jobKeys.detail,
  );

  return async function deletePhoto({ id, clientId }: PhotoDetail): Promise<void> {
    if (clientId) await cancelWrite(clientId);
    // A queued photo has its `clientId` as `id`, and may have been uploaded since it was rendered.
    const serverPhotos = queryClient.getQueryData<JobDetail>(jobKeys.detail({ id: jobId }))?.photos;
    const serverId = id === clientId ? serverPhotos?.find((photo) => photo.clientId === clientId)?.id : id;
    if (serverId) await deleteUploadedPhoto(serverId);
  };
}
