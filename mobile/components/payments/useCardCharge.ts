import { useEffect, useRef, useState } from "react";

import { playPaymentHaptic } from "@/components/payments/submitPayment";
import { isRetryable } from "@/lib/api/errors";
import type { ChargeInput, PaymentAttemptDetail } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { describeError } from "@/lib/i18n/errors";
import { type PaymentTarget, useCreateCharge, usePaymentAttemptQuery } from "@/lib/queries/cardPayments";

/** `unknown` means that the request got no answer, so the card may have been charged. */
type ChargeState =
  | { status: "ready"; errorMessage?: string }
  | { status: "processing" | "unknown"; amountMinor: number }
  | { status: "pending"; amountMinor: number; attemptId: string }
  | { status: "paid"; amountMinor: number; invoiceId: string; paymentId: string };

function toChargeState({ id, amountMinor, invoiceId, paymentId, failure }: PaymentAttemptDetail): ChargeState {
  if (paymentId) return { status: "paid", amountMinor, invoiceId, paymentId };
  if (failure) return { status: "ready", errorMessage: t(`payments.card.failures.${failure}`) };
  return { status: "pending", amountMinor, attemptId: id };
}

export function useCardCharge(target: PaymentTarget) {
  const createCharge = useCreateCharge(target);
  const [requestState, setRequestState] = useState<ChargeState>({ status: "ready" });
  // Until the server answers this charge, it is the only one that is sent, always with the same idempotency key.
  const unansweredChargeRef = useRef<ChargeInput>(null);
  const attemptQuery = usePaymentAttemptQuery(requestState.status === "pending" ? requestState.attemptId : undefined);
  const state = attemptQuery.data ? toChargeState(attemptQuery.data) : requestState;

  useEffect(() => {
    if (state.status === "paid") playPaymentHaptic();
  }, [state.status]);

  async function sendCharge(charge: ChargeInput): Promise<ChargeState> {
    try {
      return toChargeState(await createCharge(charge));
    } catch (error) {
      return isRetryable(error)
        ? { status: "unknown", amountMinor: charge.amountMinor }
        : { status: "ready", errorMessage: describeError(error) };
    }
  }

  async function runCharge(charge: ChargeInput) {
    unansweredChargeRef.current = charge;
    setRequestState({ status: "processing", amountMinor: charge.amountMinor });
    const result = await sendCharge(charge);
    if (result.status !== "unknown") unansweredChargeRef.current = null;
    setRequestState(result);
  }

  async function startCharge(charge: ChargeInput) {
    if (!unansweredChargeRef.current) await runCharge(charge);
  }

  async function retryCharge() {
    if (unansweredChargeRef.current) await runCharge(unansweredChargeRef.current);
  }

  return { state, startCharge, retryCharge };
}
