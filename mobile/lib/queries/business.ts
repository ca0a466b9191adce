import { useQuery } from "@tanstack/react-query";

import { api, createUploadForm } from "@/lib/api/client";
import type {
  BusinessProfileInput,
  BusinessSetupInput,
  DocumentNumbersInput,
  PasswordConfirmationInput,
} from "@/lib/api/schema.generated";
import type { LocalFile } from "@/lib/device/files";
import { signOutAndEraseLocalData } from "@/lib/queries/session";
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

const DOCUMENT_NUMBERS_KEY = ["documentNumbers"];

export function useDocumentNumbersQuery() {
  return useQuery({ queryKey: DOCUMENT_NUMBERS_KEY, queryFn: () => api.get("/business/document-numbers") });
}

export function useUpdateDocumentNumbers() {
  return useApiWrite(
    (body: DocumentNumbersInput, idempotencyKey) => api.patch("/business/document-numbers", { body, idempotencyKey }),
    () => DOCUMENT_NUMBERS_KEY,
  );
}

export async function deleteBusiness(body: PasswordConfirmationInput): Promise<void> {
  await api.post("/business/delete", { body });
  await signOutAndEraseLocalData();
}
