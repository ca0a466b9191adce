import { CatalogItemRow } from "@/components/catalog/CatalogItemRow";
import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Avatar } from "@/components/ui/Tile";
import type { ImportedCustomerPreview } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import type { ImportResult } from "@/lib/queries/imports";

const MAX_PREVIEW_COUNT = 3;

function CustomerPreviewRow({ customer: { name, phone, email, addresses } }: { customer: ImportedCustomerPreview }) {
  const { formatPhone } = useFormatters();
  return (
    <ListRow title={name} subtitle={joinDetails(phone && formatPhone(phone), email)} leading={<Avatar name={name} />}>
      {addresses[0] && <Text variant="secondary">{addresses[0].line}</Text>}
    </ListRow>
  );
}

/** The first records that the import would add. */
export function RecordPreview({ result: { preview, addedCount } }: { result: ImportResult }) {
  const records = preview.slice(0, MAX_PREVIEW_COUNT);
  if (records.length === 0) return null;
  return (
    <Section title={t("dataTransfer.import.preview", { shownCount: records.length, addedCount })}>
      <RowGroup>
        {records.map((record, index) =>
          "addresses" in record ? (
            <CustomerPreviewRow key={index} customer={record} />
          ) : (
            <CatalogItemRow key={index} item={record} />
          ),
        )}
      </RowGroup>
    </Section>
  );
}
