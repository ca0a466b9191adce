import { useState } from "react";

import { EstimateActions } from "@/components/estimates/EstimateActions";
import { EstimateContent } from "@/components/estimates/EstimateContent";
import { EstimateFooter } from "@/components/estimates/EstimateFooter";
import { EstimateSheet, type EstimateSheetName } from "@/components/estimates/EstimateSheet";
import { QueryScreen } from "@/components/ui/QueryBoundary";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { t } from "@/lib/i18n";
import { useEstimateQuery } from "@/lib/queries/estimates";

export function EstimateScreen({ estimateId }: { estimateId: string }) {
  const estimateQuery = useEstimateQuery(estimateId);
  const [sheetName, setSheetName] = useState<EstimateSheetName>();
  return (
    <QueryScreen title={t("documents.estimates.name")} query={estimateQuery}>
      {(estimate) => (
        <Screen
          title={t("documents.estimates.numbered", { number: estimate.number })}
          actions={<EstimateActions estimate={estimate} />}
          footer={<EstimateFooter estimate={estimate} onOpenSheet={setSheetName} />}
        >
          <ScrollContent query={estimateQuery}>
            <EstimateContent estimate={estimate} />
          </ScrollContent>
          {sheetName && <EstimateSheet name={sheetName} estimate={estimate} onClose={() => setSheetName(undefined)} />}
        </Screen>
      )}
    </QueryScreen>
  );
}
