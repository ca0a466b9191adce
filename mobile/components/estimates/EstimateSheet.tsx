import { SendSheet } from "@/components/documents/SendSheet";
import { openApproval } from "@/components/estimates/ApprovalScreen";
import { OptionsSheet } from "@/components/estimates/OptionsSheet";
import { CardPaymentSheet } from "@/components/payments/CardPaymentSheet";
import { RecordPaymentSheet } from "@/components/payments/RecordPaymentSheet";
import { submitPayment } from "@/components/payments/submitPayment";
import type { EstimateDetail, PaymentInput } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useSendEstimate } from "@/lib/queries/estimates";
import { useRecordDeposit } from "@/lib/queries/payments";
import { showToast } from "@/lib/store/toast";

export type EstimateSheetName = "send" | "options" | "recordDeposit" | "cardDeposit";

interface EstimateSheetProps {
  name: EstimateSheetName;
  estimate: EstimateDetail;
  onClose: () => void;
}

export function EstimateSheet({ name, estimate, onClose }: EstimateSheetProps) {
  const { id, customer, deposit } = estimate;
  const sendEstimate = useSendEstimate();
  const recordDeposit = useRecordDeposit(id);

  async function recordAndReport(payment: PaymentInput) {
    if (await submitPayment(payment, recordDeposit)) showToast(t("billing.deposit.recorded"));
  }

  switch (name) {
    case "send":
      return (
        <SendSheet
          kind="estimates"
          customer={customer}
          onSend={(send) => sendEstimate({ id, ...send })}
          onClose={onClose}
        />
      );
    case "options":
      return (
        <OptionsSheet estimate={estimate} onContinue={(indexes) => openApproval(estimate, indexes)} onClose={onClose} />
      );
    case "recordDeposit":
      return (
        <RecordPaymentSheet
          title={t("billing.deposit.record")}
          dueMinor={deposit?.dueMinor ?? 0}
          onSubmit={recordAndReport}
          onClose={onClose}
        />
      );
    case "cardDeposit":
      return <CardPaymentSheet kind="estimates" id={id} onClose={onClose} />;
  }
}
