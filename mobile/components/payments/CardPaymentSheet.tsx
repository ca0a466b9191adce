import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import * as z from "zod/mini";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { toAmountText } from "@/components/forms/schemas";
import { submitForm } from "@/components/forms/submitForm";
import { AmountField, createPaymentAmountSchema } from "@/components/payments/AmountField";
import { CardForm } from "@/components/payments/CardForm";
import { ChargeProgress } from "@/components/payments/ChargeProgress";
import { PaidSheet } from "@/components/payments/PaidSheet";
import { useCardCharge } from "@/components/payments/useCardCharge";
import { Banner } from "@/components/ui/Banner";
import { Column } from "@/components/ui/Flex";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { Sheet } from "@/components/ui/Sheet";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import type { ChargeInput } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";
import { type Payable, type PaymentTarget, usePayableQuery } from "@/lib/queries/cardPayments";

const CARD_METHODS = ["card_app", "card_phone"] as const;

function ChargeForm({ payable, onCharge }: { payable: Payable; onCharge: (charge: ChargeInput) => Promise<void> }) {
  const { dueMinor, version } = payable;
  const { currencyExponent } = useAccount().business;
  const amountSchema = createPaymentAmountSchema(currencyExponent).check(
    z.lte(dueMinor, t("errors.amount_exceeds_balance")),
  );
  const form = useForm({
    resolver: zodResolver(z.object({ method: z.enum(CARD_METHODS), amountMinor: amountSchema })),
    defaultValues: { method: "card_app" as const, amountMinor: toAmountText(dueMinor, currencyExponent) },
  });

  function chargeSource(source: string) {
    void KeyboardController.dismiss();
    void submitForm(form, (values) => onCharge({ ...values, version, source }));
  }

  if (dueMinor === 0) return <Banner tone="success" icon="checkmark" message={t("payments.nothingDue")} />;
  return (
    <>
      <ChoiceField
        control={form.control}
        name="method"
        label={t("payments.card.method")}
        layout="segmented"
        choices={CARD_METHODS.map((value) => ({ value, label: t(`payments.card.methods.${value}`) }))}
      />
      <AmountField control={form.control} name="amountMinor" dueMinor={dueMinor} />
      <CardForm onSubmit={chargeSource} />
    </>
  );
}

export function CardPaymentSheet({ onClose, ...target }: PaymentTarget & { onClose: () => void }) {
  const payableQuery = usePayableQuery(target);
  const { state, startCharge, retryCharge } = useCardCharge(target);

  if (state.status === "paid") {
    const payment = { id: state.paymentId, amountMinor: state.amountMinor };
    return <PaidSheet invoiceId={state.invoiceId} payment={payment} onClose={onClose} />;
  }

  function closeUnlessProcessing() {
    if (state.status !== "processing") onClose();
  }

  const isReady = state.status === "ready";
  return (
    <Sheet title={t(`payments.card.titles.${target.kind}`)} onClose={closeUnlessProcessing}>
      {!isReady && <ChargeProgress status={state.status} amountMinor={state.amountMinor} onRetry={retryCharge} />}
      {isReady && state.errorMessage ? <Banner tone="danger" message={state.errorMessage} /> : null}
      {/* The form stays mounted during a charge, so that a decline keeps what was typed. */}
      <Column gap="lg" collapsable={false} aria-hidden={!isReady} style={!isReady && styles.collapsed}>
        <QueryBoundary query={payableQuery} skeleton={<RowsSkeleton />}>
          {(payable) => <ChargeForm payable={payable} onCharge={startCharge} />}
        </QueryBoundary>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ collapsed: { height: 0, overflow: "hidden" } });
