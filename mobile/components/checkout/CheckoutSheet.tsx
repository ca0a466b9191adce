import { useState } from "react";

import { CheckoutStepSheet } from "@/components/checkout/CheckoutStepSheet";
import {
  type CheckoutMethod,
  listDeliveryMethods,
  METHOD_ICONS,
  usePaymentMethods,
} from "@/components/checkout/methods";
import { useCheckout } from "@/components/checkout/useCheckout";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { SummaryPanel } from "@/components/ui/SummaryPanel";
import type { JobDetail } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { useCheckOutJob } from "@/lib/queries/checkout";

interface CheckoutMethodsProps {
  job: JobDetail;
  dueMinor: number;
  onSelect: (method: CheckoutMethod) => Promise<void>;
}

function CheckoutMethods({ job, dueMinor, onSelect }: CheckoutMethodsProps) {
  const { formatMoney } = useFormatters();
  const paymentMethods = usePaymentMethods();
  const [runningMethod, setRunningMethod] = useState<CheckoutMethod>();
  // An invoice can cover several jobs.
  const subject = job.invoice ? t("documents.invoices.numbered", { number: job.invoice.number }) : job.title;

  function selectMethod(method: CheckoutMethod) {
    setRunningMethod(method);
    return onSelect(method).finally(() => setRunningMethod(undefined));
  }

  function renderSection(title: string, methods: CheckoutMethod[]) {
    return (
      <Section title={title}>
        <Row gap="sm" align="stretch" wrap>
          {methods.map((method) => (
            <Button
              key={method}
              fill
              label={t(`payments.checkout.methods.${method}.action`)}
              icon={METHOD_ICONS[method]}
              disabled={runningMethod !== undefined && runningMethod !== method}
              needsConnection
              onPress={() => selectMethod(method)}
            />
          ))}
        </Row>
      </Section>
    );
  }

  return (
    <>
      <SummaryPanel
        label={t("billing.invoice.balanceDue")}
        amount={formatMoney(dueMinor)}
        detail={joinDetails(job.customer.name, subject)}
      />
      {dueMinor > 0 && renderSection(t("payments.checkout.payNow"), paymentMethods)}
      {renderSection(t("payments.checkout.sendInvoice"), listDeliveryMethods(job.customer))}
    </>
  );
}

/** Follows a job's completion, and leads to its payment or its invoice. */
export function CheckoutSheet({ job, onClose }: { job: JobDetail; onClose: () => void }) {
  const dueMinor = job.invoice?.balanceMinor ?? job.totalMinor;
  const checkout = useCheckout({ onCheckOut: useCheckOutJob(job.id), onFinish: onClose });

  if (checkout.step) return <CheckoutStepSheet checkout={checkout} dueMinor={dueMinor} />;
  return (
    <Sheet
      title={t("payments.checkout.title")}
      footer={<Button fill label={t("payments.checkout.later")} variant="subtle" onPress={onClose} />}
      onClose={onClose}
    >
      <CheckoutMethods job={job} dueMinor={dueMinor} onSelect={(method) => checkout.startCheckout(method, dueMinor)} />
    </Sheet>
  );
}
