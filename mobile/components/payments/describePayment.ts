import type { PaymentDetail } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";

export function describePayment({ method, isDeposit }: PaymentDetail): string {
  if (isDeposit) return joinDetails(t("billing.deposit.name"), t(`statuses.paymentMethod.${method}`));
  return t(`payments.entries.${method}`);
}
