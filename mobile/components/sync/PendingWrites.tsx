import { DiscardButton } from "@/components/sync/DiscardButton";
import { describeChange, WriteRow } from "@/components/sync/WriteRow";
import { RowGroup } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { t } from "@/lib/i18n";
import { removeWrite, useWriteQueue } from "@/lib/offline/writeQueue";

export function PendingWrites() {
  const { pendingWrites } = useWriteQueue();
  if (pendingWrites.length === 0) return null;
  return (
    <Section title={t("sync.waiting")}>
      <RowGroup>
        {pendingWrites.map((write) => (
          <WriteRow
            key={write.id}
            write={write}
            trailing={<DiscardButton description={describeChange(write.change)} onDiscard={() => removeWrite(write)} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
