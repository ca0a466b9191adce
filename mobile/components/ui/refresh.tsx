import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { Banner } from "@/components/ui/Banner";
import type { QueryState } from "@/components/ui/QueryBoundary";
import { invalidateAllQueries } from "@/lib/api/queryClient";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { t } from "@/lib/i18n";
import { useColors } from "@/lib/theme/theme";

export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshQueries() {
    setIsRefreshing(true);
    void invalidateAllQueries().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshQueries}
      tintColor={colors.accent}
      colors={[colors.panel]}
    />
  );
}

/** Says that the data on screen is cached because its refetch failed. Offline, the header's banner says so. */
export function RefreshFailure({ query }: { query: QueryState<unknown> }) {
  const isOnline = useIsOnline();
  if (!isOnline || !query.error || query.data === undefined) return null;
  return (
    <Banner
      tone="warning"
      message={t("common.states.refreshFailed")}
      action={{ label: t("common.retry"), onPress: () => query.refetch() }}
    />
  );
}
