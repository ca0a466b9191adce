import { router } from "expo-router";

import { ConnectionCard } from "@/components/payments/ConnectionCard";
import { ActionRow } from "@/components/ui/ActionRow";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { IconTile } from "@/components/ui/Tile";
import type { InvoiceSummary } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { useAccount } from "@/lib/queries/account";
import { useSetAccountingConnection, useSyncFailuresQuery, useSyncInvoice } from "@/lib/queries/accounting";

function openExport(): void {
  router.push("/settings/export");
}

function SyncFailureRow({ invoice }: { invoice: InvoiceSummary }) {
  const { id, number, customerName, totalMinor, syncFailure } = invoice;
  const { formatMoney } = useFormatters();
  const syncInvoice = useSyncInvoice();
  return (
    <ActionRow
      title={t("documents.invoices.numbered", { number })}
      subtitle={joinDetails(customerName, formatMoney(totalMinor))}
      action={<TextButton label={t("common.retry")} needsConnection onPress={() => syncInvoice(id)} />}
      onPress={() => router.push(`/invoices/${id}`)}
    >
      {syncFailure && (
        <Text variant="secondary" color="danger">
          {t(`payments.accounting.failures.${syncFailure}`)}
        </Text>
      )}
    </ActionRow>
  );
}

function AccountingConnection() {
  const { accountingRealmId } = useAccount().business;
  return <ConnectionCard service="accounting" accountId={accountingRealmId} onChange={useSetAccountingConnection()} />;
}

function SyncFailureList() {
  return (
    <QueryList
      query={useSyncFailuresQuery()}
      header={<AccountingConnection />}
      getSectionTitle={() => t("payments.accounting.statuses.failed")}
      renderRow={(invoice) => <SyncFailureRow invoice={invoice} />}
      emptyState={
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={t("payments.accounting.noFailuresTitle")}
          message={t("payments.accounting.noFailuresMessage")}
        />
      }
    />
  );
}

function AccountingContent() {
  const { business, capabilities } = useAccount();
  if (!capabilities.accounting) {
    return (
      <EmptyState
        icon="calculator-outline"
        title={t("payments.accounting.unavailableTitle")}
        message={t("payments.accounting.unavailableMessage")}
      >
        <Button
          label={t("payments.accounting.export")}
          icon="download-outline"
          variant="primary"
          onPress={openExport}
        />
      </EmptyState>
    );
  }
  if (business.accountingRealmId) return <SyncFailureList />;
  return (
    <ScrollContent>
      <AccountingConnection />
      <RowGroup>
        <ListRow
          title={t("payments.accounting.export")}
          subtitle={t("payments.accounting.exportHint")}
          leading={<IconTile icon="download-outline" />}
          hasChevron
          onPress={openExport}
        />
      </RowGroup>
    </ScrollContent>
  );
}

export function AccountingScreen() {
  return (
    <Screen title={t("payments.accounting.title")}>
      <AccountingContent />
    </Screen>
  );
}
