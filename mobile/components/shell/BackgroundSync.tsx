import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { usePush } from "@/components/notifications/usePush";
import { useNoteConflictToast } from "@/components/sync/useNoteConflictToast";
import { openLiveSocket } from "@/lib/api/liveSocket";
import { ALL_TABLES, invalidateAllQueries, invalidateTables } from "@/lib/api/queryClient";
import { useIsForeground } from "@/lib/hooks/useIsForeground";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { useAccount } from "@/lib/queries/account";
import { useCatalogQuery } from "@/lib/queries/catalog";
import { useCustomerDirectoryQuery } from "@/lib/queries/customerDirectory";
import { getJobWindowQueryOptions } from "@/lib/queries/jobWindow";
import { useMembersQuery } from "@/lib/queries/members";
import { useSession } from "@/lib/store/session";

/** Moves the job window's dates forward after midnight, and covers a network that blocks WebSockets. */
const JOB_WINDOW_REFETCH_INTERVAL_MS = 15 * 60_000;

/** Keeps what a day without signal needs in the cache, whichever screens the member opens. */
function usePrefetch(): void {
  useQuery({ ...getJobWindowQueryOptions(useAccount()), refetchInterval: JOB_WINDOW_REFETCH_INTERVAL_MS });
  useCustomerDirectoryQuery();
  useCatalogQuery();
  useMembersQuery();
}

function useLiveUpdates(): void {
  const token = useSession((session) => session.token);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!token || !isOnline || !isForeground) return;
    // If the session has ended, the refetch gets the 401 that returns the user to Sign in.
    return openLiveSocket({ token, onTablesChanged: invalidateTables, onSessionEnded: invalidateAllQueries });
  }, [token, isOnline, isForeground]);
}

/** The role decides which rows of every table the member sees. */
function useRefetchOnRoleChange(): void {
  const { role } = useAccount().member;
  const previousRoleRef = useRef(role);

  useEffect(() => {
    if (role !== previousRoleRef.current) invalidateTables([ALL_TABLES]);
    previousRoleRef.current = role;
  }, [role]);
}

/** A component of its own, so that its state changes do not render the screens again. */
export function BackgroundSync() {
  usePrefetch();
  useLiveUpdates();
  useRefetchOnRoleChange();
  usePush();
  useNoteConflictToast();
  return null;
}
