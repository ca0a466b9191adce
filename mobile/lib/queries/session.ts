import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { api } from "@/lib/api/client";
import { checkReachability, monitorConnectivity } from "@/lib/api/connectivity";
import { queryClient } from "@/lib/api/queryClient";
import type { SessionToken, SignInInput, SignUpInput } from "@/lib/api/schema.generated";
import { closeMemberData, eraseUnsentWork, openMemberData } from "@/lib/offline/memberData";
import { clearToken, readMemberId, restoreToken, storeToken } from "@/lib/store/session";

/** Follows the network and the app's foreground state. The returned function stops that and all background work. */
export function monitorDevice(): () => void {
  const stopMonitoringConnectivity = monitorConnectivity();
  const subscription = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state === "active") checkReachability();
  });
  return () => {
    subscription.remove();
    stopMonitoringConnectivity();
    closeMemberData();
  };
}

/** Runs once at start-up, before the first screen. It needs no network. */
export async function restoreSession(): Promise<void> {
  await restoreToken();
  const memberId = await readMemberId();
  if (memberId) await openMemberData(memberId);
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

/** For a member who can never sign in again, and so can never send their work. */
export async function signOutAndEraseLocalData(): Promise<void> {
  await eraseUnsentWork().finally(signOut);
}

export function requestPasswordReset(email: string): Promise<void> {
  return api.post("/auth/password-reset", { body: { email } });
}
