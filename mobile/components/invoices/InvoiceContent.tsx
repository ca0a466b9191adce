import { router } from "expo-router";

import { InvoiceSyncStatus } from "@/components/accounting/InvoiceSyncStatus";
import { buildEventEntries, History, type HistoryEntry } from "@/components/documents/History";
import { InvoicePanel } from "@/components/invoices/InvoicePanel";
import { PricedItems } from "@/components/lineItems/PricedItems";
import { PaymentRow } from "@/components/payments/PaymentRow";
import { PendingAttemptBanner } from "@/components/payments/PendingAttemptBanner";
import { Banner } from "@/components/ui/Banner";
import { NotesSection } from "@/components/ui/NotesSection";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { InvoiceDetail } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";

function InvoiceNotices({ invoice }: { invoice: InvoiceDetail }) {
  const { status, pendingAttempt, overpaidMinor, followsJob } = invoice;
  const { formatMoney } = useFormatters();
  const canRefund = useHasPermission("refund_payments");
  return (
    <>
      {pendingAttempt && <PendingAttemptBanner attempt={pendingAttempt} />}
      {overpaidMinor > 0 && (
        <Banner
          tone="danger"
          message={t(canRefund ? "billing.invoice.overpaid" : "billing.invoice.overpaidAskAdmin", {
            amount: formatMoney(overpaidMinor),
          })}
        />
      )}
      {followsJob && <Banner tone="info" icon="link-outline" message={t("billing.invoice.followsJob")} />}
      {status === "void" && <Banner tone="neutral" icon="ban-outline" message={t("billing.invoice.voidNotice")} />}
      <InvoiceSyncStatus invoice={invoice} />
    </>
  );
}

function InvoiceHistory({ invoice }: { invoice: InvoiceDetail }) {
  const { formatMoney } = useFormatters();
  const entries: HistoryEntry[] = [
    ...buildEventEntries(invoice.voidedAt, {
      title: t("billing.invoice.voided"),
      icon: "ban-outline",
      tone: "neutral",
    }),
    ...invoice.payments.flatMap((payment) => [
      ...buildEventEntries(payment.refundedAt, {
        title: t("statuses.payment.refunded"),
        icon: "arrow-undo-outline",
        tone: "neutral",
        trailing: <Text variant="rowAmount">{formatMoney(-payment.amountMinor)}</Text>,
      }),
      { key: payment.id, occurredAt: payment.createdAt, row: <PaymentRow invoice={invoice} payment={payment} /> },
    ]),
  ];
  return <History document={invoice} entries={entries} />;
}

export function InvoiceContent({ invoice }: { invoice: InvoiceDetail }) {
  const { id, status, pendingAttempt } = invoice;
  const isEditable = status !== "paid" && status !== "void" && !pendingAttempt;
  return (
    <>
      <InvoicePanel invoice={invoice} />
      <InvoiceNotices invoice={invoice} />
      <Section
        title={t("lineItems.items")}
        action={isEditable && { label: t("common.edit"), onPress: () => router.push(`/invoices/${id}/edit`) }}
      >
        <PricedItems record={invoice} />
      </Section>
      <NotesSection title={t("documents.notes")} text={invoice.notes} />
      <InvoiceHistory invoice={invoice} />
    </>
  );
}
