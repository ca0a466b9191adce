import { queryOptions, useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import { fetchAllPages } from "@/lib/api/pagination";
import { queryClient } from "@/lib/api/queryClient";
import type { InvitationInput, InvitationPreview, JoinInput } from "@/lib/api/schema.generated";
import { accountQueryOptions } from "@/lib/queries/account";
import { startSession } from "@/lib/queries/session";
import { useApiWrite } from "@/lib/queries/useApiWrite";

export function useInvitationsQuery() {
  return useQuery({
    queryKey: ["invitations"],
    queryFn: () => fetchAllPages((query) => api.get("/invitations", { query })),
  });
}

export function useCreateInvitation() {
  return useApiWrite((body: InvitationInput, idempotencyKey) => api.post("/invitations", { body, idempotencyKey }));
}

export function useResendInvitation() {
  return useApiWrite((id: string, idempotencyKey) => api.post("/invitations/{id}/resend", { id, idempotencyKey }));
}

export function useRevokeInvitation() {
  return useApiWrite((id: string, idempotencyKey) => api.delete("/invitations/{id}", { id, idempotencyKey }));
}

function buildPreviewOptions(code: string) {
  return queryOptions({
    queryKey: ["invitationPreview", code],
    queryFn: () => api.post("/auth/join/preview", { body: { code } }),
    // Each request counts against the rate limit on codes, and fails once `code` is used.
    staleTime: "static",
  });
}

export function useInvitationPreviewQuery(code: string) {
  return useQuery(buildPreviewOptions(code));
}

export function fetchInvitationPreview(code: string): Promise<InvitationPreview> {
  return queryClient.fetchQuery(buildPreviewOptions(code));
}

export async function joinWithPassword(body: JoinInput): Promise<void> {
  await startSession(await api.post("/auth/join", { body }));
}

/** Resolves once the account query holds the new membership. */
export async function joinWithSession(code: string): Promise<void> {
  await api.post("/me/join", { body: { code } });
  await queryClient.invalidateQueries({ queryKey: accountQueryOptions.queryKey });
}
