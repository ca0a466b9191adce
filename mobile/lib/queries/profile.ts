import { api } from "@/lib/api/client";
import type { MemberProfileInput, PasswordChangeInput, PasswordConfirmationInput } from "@/lib/api/schema.generated";
import { signOutAndEraseLocalData } from "@/lib/queries/session";
import { useApiWrite } from "@/lib/queries/useApiWrite";

export function useUpdateProfile() {
  return useApiWrite((body: MemberProfileInput, idempotencyKey) => api.put("/me/profile", { body, idempotencyKey }));
}

export function changePassword(body: PasswordChangeInput): Promise<void> {
  return api.post("/auth/password-change", { body });
}

export async function deleteAccount(body: PasswordConfirmationInput): Promise<void> {
  await api.post("/me/delete", { body });
  await signOutAndEraseLocalData();
}
