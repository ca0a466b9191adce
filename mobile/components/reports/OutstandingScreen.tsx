import { router } from "expo-router";
import { useState } from "react";

import { InvoiceRow } from "@/components/billing/BillingRows";
import { ChoiceGroup } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import type { InvoiceAge } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useOutstandingInvoicesQuery } from "@/lib/queries/reports";

const AGES: InvoiceAge[] = ["not_due", "days_1_to_30", "days_31_to_60", "days_61_to_90", "over_90_days"];
const AGE_CHOICES = [
  { value: undefined, label: t("common.all") },
  ...AGES.map((value) => ({ value, label: t(`reports.ages.${value}`) })),
];

/** An unknown `initialAge` lists every age. */
export function OutstandingScreen({ initialAge }: { initialAge?: string }) {
  const [age, setAge] = useState(AGES.find((value) => value === initialAge));
  const invoicesQuery = useOutstandingInvoicesQuery(age);
  return (
    <Screen title={t("reports.outstanding.title")}>
      <QueryList
        query={invoicesQuery}
        header={<ChoiceGroup layout="wrap" choices={AGE_CHOICES} value={age} onChange={setAge} />}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t("reports.outstanding.emptyTitle")}
            message={t("reports.outstanding.emptyMessage")}
          />
        }
        renderRow={(invoice) => <InvoiceRow invoice={invoice} onPress={() => router.push(`/invoices/${invoice.id}`)} />}
      />
    </Screen>
  );
}
