import { getDevice } from "@/lib/device/device";
import { closeDrafts, deleteDraft, openDrafts, useDrafts } from "@/lib/offline/drafts";
import { closePersistedCache, openPersistedCache } from "@/lib/offline/persistedCache";
import { startReplay } from "@/lib/offline/replay";
import { closeWriteQueue, openWriteQueue, removeWrite, useWriteQueue } from "@/lib/offline/writeQueue";
import { storeMemberId, useSession } from "@/lib/store/session";

let openMember: { id: string; controller: AbortController; loading: Promise<void> } | undefined;

async function loadMemberData(memberId: string, signal: AbortSignal): Promise<void> {
  // Signing in again needs a connection, so the cache has no use once the session ends. Unsent work stays on disk.
  const unsubscribe = useSession.subscribe(({ token }, previous) => {
    if (token !== previous.token) closeMemberData({ deletesCache: token === null });
  });
  signal.addEventListener("abort", unsubscribe);

  try {
    await Promise.all([
      openWriteQueue(memberId, signal),
      openDrafts(memberId, signal),
      openPersistedCache(memberId, signal),
      // Without it the app still works, but cannot start offline.
      storeMemberId(memberId).catch(() => undefined),
    ]);
  } catch (error) {
    if (!signal.aborted) closeMemberData();
    throw error;
  }
  if (!signal.aborted) startReplay(signal);
}

/** Loads the member's cache, queue and drafts, unless they are loaded, and keeps them open until the token changes. */
export function openMemberData(memberId: string): Promise<void> {
  if (openMember?.id === memberId) return openMember.loading;
  closeMemberData();
  const controller = new AbortController();
  openMember = { id: memberId, controller, loading: loadMemberData(memberId, controller.signal) };
  return openMember.loading;
}

export function closeMemberData({ deletesCache = false } = {}): void {
  openMember?.controller.abort();
  openMember = undefined;
  closeWriteQueue();
  closeDrafts();
  closePersistedCache({ deletesEntries: deletesCache });
  if (deletesCache) void getDevice().images.clearCache();
}

/** Deletes the open member's queued writes, their photos and the drafts. */
export async function eraseUnsentWork(): Promise<void> {
  const { pendingWrites, refusedWrites } = useWriteQueue.getState();
  await Promise.all([
    ...[...pendingWrites, ...refusedWrites].map(removeWrite),
    ...useDrafts.getState().drafts.map(({ id }) => deleteDraft(id)),
  ]);
}
