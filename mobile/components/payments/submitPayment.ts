import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { hasErrorCode } from "@/lib/api/errors";
import type { PaymentInput } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { requestConfirmation } from "@/lib/store/confirmation";

export function playPaymentHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

function confirmDuringPendingAttempt(): Promise<boolean> {
  return requestConfirmation({
    title: t("payments.duringPending.title"),
    message: t("payments.duringPending.message"),
    confirmLabel: t("payments.duringPending.confirm"),
    cancelLabel: t("payments.duringPending.cancel"),
  });
}

/** Records `payment`, asking first if a card attempt is pending. Resolves with null if the user chooses to wait. */
export async function submitPayment<Result>(
  payment: PaymentInput,
  recordPayment: (payment: PaymentInput) => Promise<Result>,
): Promise<Result | null> {
  const result = await recordPayment(payment).catch(async (error: unknown) => {
    if (!hasErrorCode(error, "payment_pending")) throw error;
    return (await confirmDuringPendingAttempt()) ? recordPayment({ ...payment, confirmPending: true }) : null;
  });
  if (result) playPaymentHaptic();
  return result;
}
