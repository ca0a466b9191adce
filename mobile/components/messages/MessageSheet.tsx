import { router } from "expo-router";

import { describeFailure, describeMessage, useRecipientFormatter } from "@/components/messages/messageTexts";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { MessageDetail, MessageLogEntry } from "@/lib/api/schema.generated";
import type { Action } from "@/lib/hooks/useAction";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { createStyles } from "@/lib/theme/theme";

/** A message inside a job or document lacks the fields that the log adds. */
export type LoggedMessage = MessageDetail & Partial<MessageLogEntry>;

function findRecordLink({ invoiceId, estimateId, jobId }: LoggedMessage): { label: string; path: string } | undefined {
  if (invoiceId) return { label: t("documents.invoices.open"), path: `/invoices/${invoiceId}` };
  if (estimateId) return { label: t("documents.estimates.open"), path: `/estimates/${estimateId}` };
  return jobId ? { label: t("documents.openJob"), path: `/jobs/${jobId}` } : undefined;
}

interface MessageSheetProps {
  message: LoggedMessage;
  onResend: Action;
  onClose: () => void;
}

export function MessageSheet({ message, onResend, onClose }: MessageSheetProps) {
  const { channel, subject, body, failure, canResend } = message;
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const formatRecipient = useRecipientFormatter();
  const recipient = formatRecipient(message) || message.recipientName;
  const link = findRecordLink(message);

  function openRecord(path: string) {
    onClose();
    router.push(path);
  }

  const footer = (link || canResend) && (
    <>
      {link && <Button fill label={link.label} onPress={() => openRecord(link.path)} />}
      {canResend && <Button fill label={t("messages.resend")} variant="primary" needsConnection onPress={onResend} />}
    </>
  );
  return (
    <Sheet title={describeMessage(message)} footer={footer} onClose={onClose}>
      {failure && <Banner tone="danger" message={describeFailure(failure, channel)} />}
      <Column gap="sm">
        <Text variant="secondary">
          {joinDetails(recipient && t("messages.recipient", { recipient }), formatDateTime(message.createdAt))}
        </Text>
        <Card style={styles.body}>
          {subject && channel !== "sms" ? <Text variant="rowTitle">{subject}</Text> : null}
          <Text selectable>{body}</Text>
        </Card>
      </Column>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({ body: { backgroundColor: colors.background } }));
