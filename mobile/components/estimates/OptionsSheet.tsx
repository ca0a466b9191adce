import { useState } from "react";

import { QuotePanel } from "@/components/estimates/QuotePanel";
import { LineItemRow } from "@/components/lineItems/LineItemRow";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { Checkbox } from "@/components/ui/Checkbox";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { Sheet } from "@/components/ui/Sheet";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import type { EstimateDetail } from "@/lib/api/schema.generated";
import { toggleItem } from "@/lib/domain/lists";
import { t } from "@/lib/i18n";
import { useEstimateQuoteQuery } from "@/lib/queries/estimates";

interface OptionsSheetProps {
  estimate: EstimateDetail;
  onContinue: (selectedLineIndexes: number[]) => void;
  onClose: () => void;
}

/** Lets the customer choose among the optional lines before signing. */
export function OptionsSheet({ estimate, onContinue, onClose }: OptionsSheetProps) {
  const { id, version, lineItems } = estimate;
  const [selectedLineIndexes, setSelectedLineIndexes] = useState<number[]>([]);
  const quoteQuery = useEstimateQuoteQuery(id, { version, selectedLineIndexes });

  function closeAndContinue() {
    onClose();
    onContinue(selectedLineIndexes);
  }

  return (
    <Sheet
      title={t("billing.approval.optionsTitle")}
      footer={
        <Button
          fill
          label={t("billing.approval.continue")}
          variant="primary"
          needsConnection
          onPress={closeAndContinue}
        />
      }
      onClose={onClose}
    >
      <RowGroup>
        {lineItems.map((line, index) => {
          const isSelected = selectedLineIndexes.includes(index);
          return (
            line.optional && (
              <LineItemRow
                key={line.id}
                role="checkbox"
                aria-checked={isSelected}
                line={{ ...line, selected: isSelected }}
                leading={<Checkbox isChecked={isSelected} />}
                onPress={() => setSelectedLineIndexes((indexes) => toggleItem(indexes, index))}
              />
            )
          );
        })}
      </RowGroup>
      <QueryBoundary query={quoteQuery} skeleton={<RowsSkeleton rowCount={2} />}>
        {(quote) => <QuotePanel quote={quote} />}
      </QueryBoundary>
    </Sheet>
  );
}
