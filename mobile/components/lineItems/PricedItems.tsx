import { LineItemRow } from "@/components/lineItems/LineItemRow";
import { TotalsBreakdown } from "@/components/lineItems/Totals";
import { RowGroup } from "@/components/ui/Card";
import type { EstimateDetail, InvoiceDetail, JobDetail } from "@/lib/api/schema.generated";

/** A saved record's lines and totals, read-only. */
export function PricedItems({ record }: { record: EstimateDetail | JobDetail | InvoiceDetail }) {
  return (
    <RowGroup>
      {record.lineItems.map((line) => (
        <LineItemRow key={line.id} line={line} isSelectionFinal={record.status === "approved"} />
      ))}
      <TotalsBreakdown totals={record} hasTotalLine />
    </RowGroup>
  );
}
