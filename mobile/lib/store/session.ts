import { create } from "zustand";

import { getDevice } from "@/lib/device/device";

const TOKEN_KEY = "session-token";
const MEMBER_KEY = "session-member";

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
  await Promise.all([TOKEN_KEY, MEMBER_KEY].map((key) => getDevice().secureStorage.removeItem(key)));
}

/** Records whose token this is, so that a start without a network knows whose data to open. */
export function storeMemberId(memberId: string): Promise<void> {
  return getDevice().secureStorage.setItem(
    MEMBER_KEY,
    JSON.stringify({ token: useSession.getState().token, memberId }),
  );
}

/** Resolves with null unless the member was recorded for the current token. */
export async function readMemberId(): Promise<string | null> {
  const json = await getDevice().secureStorage.getItem(MEMBER_KEY);
  if (!json) return null;
  const { token, memberId } = JSON.parse(json);
  return token === useSession.getState().token ? memberId : null;
}
