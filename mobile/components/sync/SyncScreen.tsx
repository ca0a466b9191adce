import { useQuery } from "@tanstack/react-query";

import { Drafts } from "@/components/sync/Drafts";
import { RefusedWrites } from "@/components/sync/JobSyncNotices";
import { OfflineAvailability } from "@/components/sync/OfflineAvailability";
import { PendingWrites } from "@/components/sync/PendingWrites";
import { HidesSyncBannerContext } from "@/components/sync/SyncBanner";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { ActionBar, Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SummaryPanel } from "@/components/ui/SummaryPanel";
import { Text } from "@/components/ui/Text";
import { useConnectivity } from "@/lib/api/connectivity";
import { queryClient } from "@/lib/api/queryClient";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { useWriteQueue } from "@/lib/offline/writeQueue";
import { useAccount } from "@/lib/queries/account";
import { getJobWindowQueryOptions } from "@/lib/queries/jobWindow";
import { flushJobWrites } from "@/lib/queries/jobWrites";

async function syncEverything(): Promise<void> {
  const lastWrite = useWriteQueue.getState().pendingWrites.at(-1);
  if (lastWrite) await flushJobWrites(lastWrite.job.id);
  // Unlike `invalidateAllQueries`, this includes the customer directory.
  await queryClient.invalidateQueries();
}

function SyncSummary({ lastSyncTime }: { lastSyncTime: number }) {
  const { formatDateTime } = useFormatters();
  const connectivity = useConnectivity();
  const { pendingWrites, refusedWrites } = useWriteQueue();
  const tone = connectivity === "online" ? "success" : "warning";
  return (
    <SummaryPanel
      label={t("sync.summary.label")}
      badge={<Badge label={t(`sync.connectivity.${connectivity}`)} tone={tone} />}
    >
      <Text variant="title" color="onPanel">
        {refusedWrites.length > 0
          ? t("sync.banner.refused", { count: refusedWrites.length })
          : t("sync.summary.pending", { count: pendingWrites.length })}
      </Text>
      <Text color="onPanelSecondary">
        {lastSyncTime > 0
          ? t("sync.summary.lastSync", { time: formatDateTime(lastSyncTime) })
          : t("sync.summary.neverSynced")}
      </Text>
    </SummaryPanel>
  );
}

export function SyncScreen() {
  const { hasSidebar } = useLayout();
  const jobWindowQuery = useQuery(getJobWindowQueryOptions(useAccount()));
  const footer = (
    <ActionBar>
      <Button
        fill
        label={t("sync.syncNow")}
        icon="sync-outline"
        variant="primary"
        needsConnection
        onPress={syncEverything}
      />
    </ActionBar>
  );
  return (
    <HidesSyncBannerContext value>
      <Screen title={t("sync.title")} isRoot={hasSidebar} footer={footer}>
        <ScrollContent query={jobWindowQuery}>
          <SyncSummary lastSyncTime={jobWindowQuery.dataUpdatedAt} />
          <RefusedWrites />
          <PendingWrites />
          <Drafts />
          <OfflineAvailability jobWindow={jobWindowQuery.data} />
        </ScrollContent>
      </Screen>
    </HidesSyncBannerContext>
  );
}
