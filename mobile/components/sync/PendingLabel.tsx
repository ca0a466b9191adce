import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { t } from "@/lib/i18n";
import type { JobChange } from "@/lib/offline/queuedWrite";
import { useWriteQueue } from "@/lib/offline/writeQueue";

/** Shows while the job has a pending write of `kind`, or of any kind if that is omitted. */
export function PendingLabel({ jobId, kind }: { jobId: string; kind?: JobChange["kind"] }) {
  const isPending = useWriteQueue(({ pendingWrites }) =>
    pendingWrites.some(({ job, change }) => job.id === jobId && (!kind || change.kind === kind)),
  );
  if (!isPending) return null;
  return (
    <Row gap="xs">
      <Icon name="time-outline" size={16} color="secondaryText" />
      <Text variant="secondary">{t("sync.waiting")}</Text>
    </Row>
  );
}
