import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { api } from "@/lib/api/client";
import { queryClient } from "@/lib/api/queryClient";
import type { SessionToken, SignInInput, SignUpInput } from "@/lib/api/schema.generated";
import { getDevice } from "@/lib/device/device";
import { clearToken, restoreToken, storeToken } from "@/lib/store/session";

/** Runs once at start-up, before the first screen. */
export async function restoreSession(): Promise<void> {
  onlineManager.setEventListener((setOnline) => getDevice().network.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) => setFocused(state === "active"));
    return () => subscription.remove();
  });
  await restoreToken();
}

export async function startSession({ token }: SessionToken): Promise<void> {
  queryClient.clear();
  await storeToken(token);
}

export async function signIn(body: SignInInput): Promise<void> {
  await startSession(await api.post("/auth/sign-in", { body }));
}

export async function signUp(body: SignUpInput): Promise<void> {
  await startSession(await api.post("/auth/sign-up", { body }));
}

export async function signOut(): Promise<void> {
  // Signing out must also work offline, so the phone forgets the token whether or not the server hears of it.
  api.post("/auth/sign-out").catch(() => undefined);
  await clearToken({ hasExpired: false });
  queryClient.clear();
}

export function requestPasswordReset(email: string): Promise<void> {
  return api.post("/auth/password-reset", { body: { email } });
}
