import { router } from "expo-router";

import { RowGroup } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { AttentionSummary } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { useAttentionQuery } from "@/lib/queries/attention";
import type { Tone } from "@/lib/theme/colors";

interface AttentionItem {
  name: "failedMessages" | "overdueInvoices" | "unfinishedJobs" | "unscheduledJobs" | "waitingEstimates";
  count: number;
  amountMinor?: number;
}

const ITEM_LINKS: Record<AttentionItem["name"], { icon: IconName; tone: Tone; path: string }> = {
  failedMessages: { icon: "chatbubble-outline", tone: "danger", path: "/messages?status=failed" },
  overdueInvoices: { icon: "receipt-outline", tone: "danger", path: "/billing?kind=invoices&filter=overdue" },
  unfinishedJobs: { icon: "construct-outline", tone: "warning", path: "/jobs?filter=unfinished" },
  unscheduledJobs: { icon: "calendar-outline", tone: "accent", path: "/jobs?filter=unscheduled" },
  waitingEstimates: { icon: "document-text-outline", tone: "info", path: "/billing?kind=estimates&filter=waiting" },
};

function listAttentionItems(summary: AttentionSummary): AttentionItem[] {
  const items: AttentionItem[] = [
    { name: "failedMessages", count: summary.failedMessageCount },
    { name: "overdueInvoices", count: summary.overdueInvoiceCount, amountMinor: summary.overdueMinor },
    { name: "unfinishedJobs", count: summary.unfinishedJobCount },
    { name: "unscheduledJobs", count: summary.unscheduledJobCount },
    { name: "waitingEstimates", count: summary.waitingEstimateCount, amountMinor: summary.waitingEstimateMinor },
  ];
  return items.filter((item) => item.count > 0);
}

/** Needs the view_all_work permission. Renders nothing while every count is 0 or unknown. */
export function AttentionSection() {
  const { formatMoney } = useFormatters();
  const { data: summary } = useAttentionQuery();
  const items = summary ? listAttentionItems(summary) : [];

  if (items.length === 0) return null;
  return (
    <Section title={t("today.attention.title")}>
      <RowGroup>
        {items.map(({ name, count, amountMinor }) => (
          <ListRow
            key={name}
            title={t(`today.attention.${name}`, { count })}
            leading={<Icon name={ITEM_LINKS[name].icon} color={ITEM_LINKS[name].tone} />}
            trailing={amountMinor ? <Text variant="secondary">{formatMoney(amountMinor)}</Text> : null}
            hasChevron
            onPress={() => router.navigate(ITEM_LINKS[name].path)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
