import { router } from "expo-router";
import type { ReactNode } from "react";

import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { EstimateBadge, InvoiceBadge, JobBadge, PaymentBadge } from "@/components/ui/StatusBadges";
import { Text } from "@/components/ui/Text";
import { IconTile } from "@/components/ui/Tile";
import type {
  EstimateStatus,
  InvoiceStatus,
  JobStatus,
  PaymentMethod,
  PaymentStatus,
  TimelineEntry,
} from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";

interface EntryPresentation {
  icon: IconName;
  title: string;
  detail?: string;
  badge: ReactNode;
  path: string;
}

function presentEntry({ kind, targetId, number, title, status }: TimelineEntry): EntryPresentation {
  switch (kind) {
    case "estimate":
      return {
        icon: "document-text-outline",
        title: t("customers.timeline.estimate", { number }),
        detail: title,
        badge: <EstimateBadge status={status as EstimateStatus} />,
        path: `/estimates/${targetId}`,
      };
    case "job":
      return {
        icon: "construct-outline",
        title,
        badge: <JobBadge job={{ status: status as JobStatus }} />,
        path: `/jobs/${targetId}`,
      };
    case "invoice":
      return {
        icon: "receipt-outline",
        title: t("customers.timeline.invoice", { number }),
        badge: <InvoiceBadge status={status as InvoiceStatus} />,
        path: `/invoices/${targetId}`,
      };
    case "payment":
      return {
        icon: "cash-outline",
        title: t("customers.timeline.payment"),
        detail: t(`statuses.paymentMethod.${title as PaymentMethod}`),
        badge: <PaymentBadge status={status as PaymentStatus} />,
        path: `/invoices/${targetId}`,
      };
  }
}

export function TimelineRow({ entry }: { entry: TimelineEntry }) {
  const { formatDate, formatMoney, toBusinessDate } = useFormatters();
  const { isCompact } = useLayout();
  const { icon, title, detail, badge, path } = presentEntry(entry);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(formatDate(toBusinessDate(entry.occurredAt)), detail)}
      leading={!isCompact && <IconTile icon={icon} />}
      trailing={
        <>
          <Text variant="rowAmount">{formatMoney(entry.amountMinor)}</Text>
          {badge}
        </>
      }
      onPress={() => router.push(path)}
    />
  );
}
