import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";

import { CheckoutStepSheet } from "@/components/checkout/CheckoutStepSheet";
import {
  type CheckoutMethod,
  listDeliveryMethods,
  METHOD_ICONS,
  usePaymentMethods,
} from "@/components/checkout/methods";
import { QuickSaleCustomer } from "@/components/checkout/QuickSaleCustomer";
import { type QuickSaleControl, quickSaleSchema, toQuickSaleInput } from "@/components/checkout/quickSaleForm";
import { useCheckout } from "@/components/checkout/useCheckout";
import { submitForm } from "@/components/forms/submitForm";
import { useDiscardGuard } from "@/components/forms/useDiscardGuard";
import { calculateLiveTotals, toPricing } from "@/components/lineItems/pricing";
import { PricingField } from "@/components/lineItems/PricingField";
import { TotalBar } from "@/components/lineItems/Totals";
import { Button } from "@/components/ui/Button";
import { ChoiceGroup } from "@/components/ui/ChoiceGroup";
import { ActionBar, Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import type { PaymentInput } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";
import { useCreateQuickSale } from "@/lib/queries/checkout";

interface PaymentBarProps {
  control: QuickSaleControl;
  onSubmit: (method: CheckoutMethod) => Promise<void>;
}

function PaymentBar({ control, onSubmit }: PaymentBarProps) {
  const [phone, email] = useWatch({ control, name: ["phone", "email"] });
  const methods = [...usePaymentMethods(), ...listDeliveryMethods({ phone, email })];
  const [chosenMethod, setChosenMethod] = useState<CheckoutMethod>("cash");
  // Clearing the phone number or e-mail address removes its method.
  const method = methods.includes(chosenMethod) ? chosenMethod : null;
  return (
    <ActionBar
      options={
        <ChoiceGroup
          layout="scroll"
          choices={methods.map((value) => ({ value, label: t(`payments.checkout.methods.${value}.name`) }))}
          value={method}
          onChange={setChosenMethod}
        />
      }
    >
      <Button
        fill
        label={t(`payments.checkout.methods.${chosenMethod}.action`)}
        icon={METHOD_ICONS[chosenMethod]}
        variant="primary"
        disabled={method === null}
        needsConnection
        onPress={() => onSubmit(chosenMethod)}
      />
    </ActionBar>
  );
}

export function QuickSaleScreen() {
  const { business } = useAccount();
  const createQuickSale = useCreateQuickSale();
  const form = useForm({
    resolver: zodResolver(quickSaleSchema),
    defaultValues: { customerId: null, name: "", phone: "", email: "", pricing: toPricing(business) },
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const { totalMinor } = calculateLiveTotals(useWatch({ control, name: "pricing" }));
  const [invoiceId, setInvoiceId] = useState<string>();
  const checkout = useCheckout({
    onCheckOut: (input) => createQuickSale({ ...toQuickSaleInput(quickSaleSchema.parse(form.getValues())), ...input }),
    onFinish: (invoice) => setInvoiceId(invoice.id),
  });
  useDiscardGuard(isDirty && !invoiceId);

  // Navigation waits for the render in which the discard guard is off.
  useEffect(() => {
    if (invoiceId) router.replace(`/invoices/${invoiceId}`);
  }, [invoiceId]);

  /** Passing through `form` closes the payment sheet on an error in the sale's own fields, and shows it there. */
  function recordPayment(payment: PaymentInput) {
    return submitForm(form, () => checkout.recordPayment(payment));
  }

  const footer = (
    <>
      <TotalBar totalMinor={totalMinor} />
      <PaymentBar
        control={control}
        onSubmit={(method) => submitForm(form, () => checkout.startCheckout(method, totalMinor))}
      />
    </>
  );
  return (
    <Screen title={t("payments.quickSale.title")} footer={footer}>
      <ScrollContent>
        <QuickSaleCustomer form={form} />
        <PricingField control={control} name="pricing" />
      </ScrollContent>
      <CheckoutStepSheet checkout={{ ...checkout, recordPayment }} dueMinor={totalMinor} />
    </Screen>
  );
}
