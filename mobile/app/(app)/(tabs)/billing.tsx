import { BillingScreen, type DocumentSelection } from "@/components/billing/BillingScreen";
import { EstimateScreen } from "@/components/estimates/EstimateScreen";
import { InvoiceScreen } from "@/components/invoices/InvoiceScreen";
import { SplitView } from "@/components/navigation/SplitView";
import { EmptyState } from "@/components/ui/EmptyState";
import { t } from "@/lib/i18n";

export default function BillingRoute() {
  return (
    <SplitView<DocumentSelection>
      getPath={({ kind, id }) => `/${kind}/${id}`}
      renderList={(selection) => <BillingScreen {...selection} />}
      renderDetail={({ kind, id }) =>
        kind === "invoices" ? <InvoiceScreen invoiceId={id} /> : <EstimateScreen estimateId={id} />
      }
      emptyDetail={
        <EmptyState
          icon="receipt-outline"
          tone="neutral"
          title={t("billing.chooseTitle")}
          message={t("billing.chooseMessage")}
        />
      }
    />
  );
}
