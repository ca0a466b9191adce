import { Banner } from "@/components/ui/Banner";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import type { InvoiceDetail } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useCanSyncInvoices, useSyncInvoice } from "@/lib/queries/accounting";

const ICONS = { none: "remove-circle-outline", pending: "sync-outline", synced: "checkmark-circle-outline" } as const;

/** A banner after a failed accounting sync, and one quiet line otherwise. */
export function InvoiceSyncStatus({ invoice }: { invoice: InvoiceDetail }) {
  const { id, issuedAt, syncStatus, syncFailure } = invoice;
  const canSync = useCanSyncInvoices();
  const syncInvoice = useSyncInvoice();
  if (!canSync || !issuedAt) return null;

  const message = t(`payments.accounting.statuses.${syncStatus}`);
  const action = { needsConnection: true, onPress: () => syncInvoice(id) };
  if (syncStatus === "failed") {
    const explanation = syncFailure ? `${message}. ${t(`payments.accounting.failures.${syncFailure}`)}` : message;
    return <Banner tone="danger" message={explanation} action={{ label: t("common.retry"), ...action }} />;
  }
  return (
    <Row gap="sm" justify="space-between" wrap>
      <Row gap="xs">
        <Icon name={ICONS[syncStatus]} size={16} color={syncStatus === "synced" ? "success" : "secondaryText"} />
        <Text variant="secondary">{message}</Text>
      </Row>
      {syncStatus === "none" && <TextButton label={t("payments.accounting.addInvoice")} {...action} />}
    </Row>
  );
}
