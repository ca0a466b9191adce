import { router } from "expo-router";

import { CustomerRow } from "@/components/customers/CustomerRow";
import { JobRow } from "@/components/jobs/JobRow";
import { ListRow } from "@/components/ui/ListRow";
import { EstimateBadge, InvoiceBadge } from "@/components/ui/StatusBadges";
import { Text } from "@/components/ui/Text";
import type { SearchResults } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { joinDetails } from "@/lib/i18n/formatters";

export type SearchResult = {
  [Kind in keyof SearchResults]: SearchResults[Kind][number] & { kind: Kind };
}[keyof SearchResults];

export function SearchResultRow({ result }: { result: SearchResult }) {
  const { formatMoney } = useFormatters();
  const openResult = () => router.push(`/${result.kind}/${result.id}`);

  if (result.kind === "jobs") return <JobRow job={result} />;
  if (result.kind === "customers") return <CustomerRow customer={result} hasChevron onPress={openResult} />;
  return (
    <ListRow
      title={result.customer.name}
      subtitle={joinDetails(`#${result.number}`, result.kind === "estimates" && result.title)}
      trailing={
        <>
          <Text variant="rowAmount">{formatMoney(result.totalMinor)}</Text>
          {result.kind === "estimates" ? (
            <EstimateBadge status={result.status} />
          ) : (
            <InvoiceBadge status={result.status} overdueDays={result.overdueDays} />
          )}
        </>
      }
      onPress={openResult}
    />
  );
}
