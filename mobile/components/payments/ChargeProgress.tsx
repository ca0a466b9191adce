import { ActivityIndicator } from "react-native-paper";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { Action } from "@/lib/hooks/useAction";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";

const APPEARANCES = {
  processing: { icon: "card-outline", tone: "accent" },
  pending: { icon: "time-outline", tone: "warning" },
  unknown: { icon: "cloud-offline-outline", tone: "warning" },
} as const;

interface ChargeProgressProps {
  status: keyof typeof APPEARANCES;
  amountMinor: number;
  onRetry: Action;
}

export function ChargeProgress({ status, amountMinor, onRetry }: ChargeProgressProps) {
  const amount = useFormatters().formatMoney(amountMinor);
  return (
    <EmptyState
      title={t(`payments.card.${status}.title`, { amount })}
      message={t(`payments.card.${status}.message`, { amount })}
      {...APPEARANCES[status]}
    >
      {status === "unknown" ? (
        <Button label={t("payments.card.unknown.retry")} variant="primary" needsConnection onPress={onRetry} />
      ) : (
        <ActivityIndicator aria-label={t("common.loading")} />
      )}
    </EmptyState>
  );
}
