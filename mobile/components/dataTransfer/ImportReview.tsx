import { ColumnMapping } from "@/components/dataTransfer/ColumnMapping";
import { RecordPreview } from "@/components/dataTransfer/RecordPreview";
import { RowReports } from "@/components/dataTransfer/RowReports";
import type { ImportFlow, ImportRun } from "@/components/dataTransfer/useImportFlow";
import { FieldFrame } from "@/components/forms/FieldFrame";
import { useDiscardGuard } from "@/components/forms/useDiscardGuard";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { type Choice, ChoiceGroup } from "@/components/ui/ChoiceGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ActionBar, Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { TextButton } from "@/components/ui/TextButton";
import { IconTile } from "@/components/ui/Tile";
import { t } from "@/lib/i18n";
import type { ImportRequest } from "@/lib/queries/imports";

const SEPARATOR_CHOICES: Choice<ImportRequest["decimalSeparator"]>[] = [
  { value: ".", label: "1,250.00" },
  { value: ",", label: "1.250,00" },
];

export function ImportReview({ run: { request, result }, flow }: { run: ImportRun; flow: ImportFlow }) {
  const { kind, file, columnMapping, decimalSeparator } = request;
  const [missingField] = result.missingFields;
  const asksForSeparator =
    decimalSeparator !== undefined || result.rows.some(({ cause }) => cause === "ambiguous_price");
  const submitLabel = missingField
    ? t("dataTransfer.import.title")
    : t(`dataTransfer.import.${kind}.submit`, { count: result.addedCount });
  useDiscardGuard(columnMapping !== undefined);

  const footer = (
    <ActionBar>
      <Button
        fill
        label={flow.isRevising ? t("dataTransfer.import.reading") : submitLabel}
        variant="primary"
        disabled={flow.isRevising || missingField !== undefined || result.addedCount === 0}
        needsConnection
        onPress={() => flow.confirmImport(request)}
      />
    </ActionBar>
  );
  return (
    <Screen title={t("dataTransfer.import.reviewTitle")} footer={footer}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            title={file.name}
            leading={<IconTile icon="document-text-outline" />}
            trailing={
              !flow.isRevising && (
                <TextButton label={t("dataTransfer.import.changeFile")} onPress={() => flow.chooseFile(kind)} />
              )
            }
          />
        </RowGroup>
        {missingField ? (
          <Banner
            tone="warning"
            message={t("dataTransfer.import.missingField", { field: t(`dataTransfer.import.fields.${missingField}`) })}
          />
        ) : null}
        {asksForSeparator && (
          <FieldFrame label={t("dataTransfer.import.decimalSeparator")}>
            <ChoiceGroup
              choices={SEPARATOR_CHOICES}
              value={decimalSeparator}
              onChange={(value) => flow.reviseRequest({ ...request, decimalSeparator: value })}
            />
          </FieldFrame>
        )}
        <RecordPreview result={result} />
        <ColumnMapping
          columns={result.columns}
          availableFields={result.availableFields}
          disabled={flow.isRevising}
          onChange={(fields) => flow.reviseRequest({ ...request, columnMapping: fields })}
        />
        {!missingField && <RowReports result={result} />}
      </ScrollContent>
    </Screen>
  );
}
