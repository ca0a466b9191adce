import { useQuery } from "@tanstack/react-query";

import { api, createUploadForm } from "@/lib/api/client";
import type { BusinessProfileInput, BusinessSetupInput } from "@/lib/api/schema.generated";
import type { LocalFile } from "@/lib/device/files";
import { useApiWrite } from "@/lib/queries/useApiWrite";

export function useSetupOptionsQuery() {
  return useQuery({ queryKey: ["setupOptions"], queryFn: () => api.get("/setup-options"), staleTime: "static" });
}

export function useCreateBusiness() {
  return useApiWrite((body: BusinessSetupInput) => api.post("/business", { body }));
}

export function useUpdateBusiness() {
  return useApiWrite((body: BusinessProfileInput, idempotencyKey) => api.put("/business", { body, idempotencyKey }));
}

/** A `file` of null removes the logo. */
export function useSetLogo() {
  return useApiWrite(async (file: LocalFile | null, idempotencyKey) =>
    file
      ? api.put("/business/logo", { body: await createUploadForm(file), idempotencyKey })
      : api.delete("/business/logo", { idempotencyKey }),
  );
}
