import { StyleSheet } from "react-native";

import { confirmDiscardUnsent } from "@/components/sync/confirmDiscardUnsent";
import { QuotedNotes } from "@/components/sync/QuotedNotes";
import { WriteRow } from "@/components/sync/WriteRow";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { t } from "@/lib/i18n";
import { describeErrorCode } from "@/lib/i18n/errors";
import type { QueuedWrite } from "@/lib/offline/queuedWrite";
import { removeWrite, useWriteQueue } from "@/lib/offline/writeQueue";
import { retryWrite } from "@/lib/queries/jobWrites";
import { showToast } from "@/lib/store/toast";
import { spacing } from "@/lib/theme/metrics";

function describeRefusal({ code, details }: NonNullable<QueuedWrite["refusal"]>): string {
  if (code === "not_found") return t("sync.jobUnavailable");
  return details.fromStatus === "cancelled" ? t("errors.job_cancelled") : describeErrorCode(code, details);
}

async function retryAndReport(write: QueuedWrite): Promise<void> {
  await retryWrite(write);
  const isRefusedAgain = useWriteQueue.getState().refusedWrites.some(({ id }) => id === write.id);
  if (isRefusedAgain) showToast(t("sync.refusedAgain"), { isError: true });
}

export function RefusedWriteCard({ write }: { write: QueuedWrite }) {
  const { change, refusal } = write;
  if (!refusal) return null;
  return (
    <RowGroup>
      <WriteRow write={write} />
      <Column gap="md" style={styles.details}>
        <Text color="danger">{describeRefusal(refusal)}</Text>
        {change.kind === "notes" && change.notes ? <QuotedNotes text={change.notes} /> : null}
        <Row gap="sm" align="stretch" wrap>
          <Button
            fill
            label={t("sync.discard.action")}
            variant="subtle"
            onPress={() => confirmDiscardUnsent(() => removeWrite(write))}
          />
          <Button fill label={t("common.retry")} needsConnection onPress={() => retryAndReport(write)} />
        </Row>
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ details: { padding: spacing.lg, paddingTop: spacing.md } });
