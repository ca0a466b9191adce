import { create } from "zustand";

import { getDevice } from "@/lib/device/device";

const TOKEN_KEY = "session-token";

interface SessionState {
  token: string | null;
  /** The server refused the token, as opposed to the user signing out. */
  hasExpired: boolean;
}

export const useSession = create<SessionState>(() => ({ token: null, hasExpired: false }));

export async function restoreToken(): Promise<void> {
  useSession.setState({ token: await getDevice().secureStorage.getItem(TOKEN_KEY), hasExpired: false });
}

export async function storeToken(token: string): Promise<void> {
  await getDevice().secureStorage.setItem(TOKEN_KEY, token);
  useSession.setState({ token, hasExpired: false });
}

export async function clearToken({ hasExpired }: { hasExpired: boolean }): Promise<void> {
  useSession.setState({ token: null, hasExpired });
  await getDevice().secureStorage.removeItem(TOKEN_KEY);
}
