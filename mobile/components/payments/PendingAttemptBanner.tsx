import { Banner } from "@/components/ui/Banner";
import type { PaymentAttemptDetail } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";

export function PendingAttemptBanner({ attempt }: { attempt: PaymentAttemptDetail }) {
  const amount = useFormatters().formatMoney(attempt.amountMinor);
  return <Banner tone="warning" icon="time-outline" message={t("payments.pendingNotice", { amount })} />;
}
