import { router } from "expo-router";

import { buildEventEntries, History } from "@/components/documents/History";
import { DepositStatus } from "@/components/estimates/DepositStatus";
import { PricedItems } from "@/components/lineItems/PricedItems";
import { SignatureCard } from "@/components/signatures/SignatureCard";
import { Banner } from "@/components/ui/Banner";
import { NotesSection } from "@/components/ui/NotesSection";
import { Section } from "@/components/ui/Section";
import { EstimateBadge } from "@/components/ui/StatusBadges";
import { SummaryPanel } from "@/components/ui/SummaryPanel";
import { Text } from "@/components/ui/Text";
import type { EstimateDetail } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";

function buildHistoryEntries({ viewedAt, answeredAt, signature }: EstimateDetail) {
  return [
    ...buildEventEntries(viewedAt, { title: t("billing.estimate.viewed"), icon: "eye-outline", tone: "info" }),
    ...buildEventEntries(
      answeredAt,
      signature
        ? {
            title: t("billing.estimate.approvedBy", { name: signature.signerName }),
            icon: "checkmark",
            tone: "success",
          }
        : { title: t("billing.estimate.declined"), icon: "close", tone: "danger" },
    ),
  ];
}

export function EstimateContent({ estimate }: { estimate: EstimateDetail }) {
  const { formatMoney, formatDate } = useFormatters();
  const { id, status, revision, latestRevisionId, signature, deposit, declineReason } = estimate;
  const isSuperseded = latestRevisionId !== id;
  // An approved revision takes over the deposit, which leaves this one with nothing paid or due.
  const hasDepositMoved = isSuperseded && !deposit?.paidMinor && !deposit?.dueMinor;
  return (
    <>
      <SummaryPanel
        label={revision > 1 ? t("billing.estimate.revision", { revision }) : t("billing.estimate.total")}
        amount={formatMoney(estimate.totalMinor)}
        badge={<EstimateBadge status={status} />}
        detail={joinDetails(estimate.customer.name, estimate.title)}
      >
        {status !== "approved" && status !== "declined" && (
          <Text variant="secondary" color="onPanelSecondary">
            {t(status === "expired" ? "billing.wasValidUntil" : "billing.validUntil", {
              date: formatDate(estimate.validUntil),
            })}
          </Text>
        )}
      </SummaryPanel>
      {status === "expired" && (
        <Banner tone="warning" icon="time-outline" message={t("billing.estimate.expiredNotice")} />
      )}
      {status === "declined" && declineReason !== "" && (
        <Banner
          tone="danger"
          icon="chatbubble-outline"
          message={t("billing.estimate.declineReason", { reason: declineReason })}
        />
      )}
      {isSuperseded && (
        <Banner
          tone="info"
          message={t("billing.estimate.superseded")}
          action={{
            label: t("billing.estimate.openRevision"),
            onPress: () => router.push(`/estimates/${latestRevisionId}`),
          }}
        />
      )}
      {deposit && !hasDepositMoved && <DepositStatus estimate={estimate} deposit={deposit} />}
      <Section
        title={t("lineItems.items")}
        action={
          !isSuperseded && {
            label: t(status === "approved" ? "billing.estimate.revise" : "common.edit"),
            onPress: () => router.push(`/estimates/${id}/edit`),
          }
        }
      >
        <PricedItems record={estimate} />
      </Section>
      <NotesSection title={t("documents.notes")} text={estimate.notes} />
      {signature && (
        <Section title={t("billing.estimate.signature")}>
          <SignatureCard signature={signature} />
        </Section>
      )}
      <History document={estimate} entries={buildHistoryEntries(estimate)} />
    </>
  );
}
