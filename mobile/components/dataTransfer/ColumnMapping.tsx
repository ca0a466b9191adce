import { OptionSheet } from "@/components/forms/OptionSheet";
import { Badge } from "@/components/ui/Badge";
import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { ImportColumn, ImportField } from "@/lib/api/schema.generated";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";

interface ColumnRowProps {
  column: ImportColumn;
  index: number;
  availableFields: ImportField[];
  disabled: boolean;
  onChange: (field: ImportField) => Promise<void>;
}

function ColumnRow({ column: { header, field, samples }, index, availableFields, disabled, onChange }: ColumnRowProps) {
  const sheet = useDisclosure();
  const title = header || t("dataTransfer.import.numberedColumn", { number: index + 1 });
  return (
    <>
      <ListRow
        title={title}
        trailing={
          <Badge label={t(`dataTransfer.import.fields.${field}`)} tone={field === "ignore" ? "neutral" : "accent"} />
        }
        hasChevron
        disabled={disabled}
        onPress={sheet.open}
      >
        <Text variant="secondary" numberOfLines={1}>
          {joinDetails(...samples) || t("dataTransfer.import.emptyColumn")}
        </Text>
      </ListRow>
      {sheet.isOpen && (
        <OptionSheet
          title={title}
          options={availableFields.map((value) => ({ value, label: t(`dataTransfer.import.fields.${value}`) }))}
          value={field}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

interface ColumnMappingProps extends Pick<ColumnRowProps, "availableFields" | "disabled"> {
  columns: ImportColumn[];
  onChange: (columnMapping: ImportField[]) => Promise<void>;
}

export function ColumnMapping({ columns, onChange, ...rowProps }: ColumnMappingProps) {
  const emptyColumns = useDisclosure();
  const emptyCount = columns.filter(({ samples }) => samples.length === 0).length;

  function changeField(changedIndex: number, field: ImportField) {
    return onChange(columns.map((column, index) => (index === changedIndex ? field : column.field)));
  }

  return (
    <Section title={t("dataTransfer.import.columns")}>
      <Text variant="secondary">{t("dataTransfer.import.columnsHint")}</Text>
      <RowGroup>
        {columns.map(
          (column, index) =>
            (emptyColumns.isOpen || column.samples.length > 0) && (
              <ColumnRow
                key={index}
                column={column}
                index={index}
                onChange={(field) => changeField(index, field)}
                {...rowProps}
              />
            ),
        )}
        {emptyCount > 0 && !emptyColumns.isOpen && (
          <ListRow
            title={t("dataTransfer.import.showEmptyColumns", { count: emptyCount })}
            titleColor="accent"
            onPress={emptyColumns.open}
          />
        )}
      </RowGroup>
    </Section>
  );
}
