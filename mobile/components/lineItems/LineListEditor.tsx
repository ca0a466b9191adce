import { useState } from "react";

import { FieldErrorText } from "@/components/forms/FieldFrame";
import { CatalogPicker, CatalogSuggestions } from "@/components/lineItems/CatalogPicker";
import { LineItemRow } from "@/components/lineItems/LineItemRow";
import { LineItemSheet } from "@/components/lineItems/LineItemSheet";
import { createLine, type EditableLine, type LineValues } from "@/components/lineItems/pricing";
import { RowGroup } from "@/components/ui/Card";
import { AddRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";

interface LineListEditorProps {
  lines: EditableLine[];
  allowsOptionalLines?: boolean;
  error?: string;
  onChange: (lines: EditableLine[]) => void;
}

export function LineListEditor({ lines, allowsOptionalLines, error, onChange }: LineListEditorProps) {
  const picker = useDisclosure();
  const [editedLine, setEditedLine] = useState<LineValues>();
  const closeSheet = () => setEditedLine(undefined);
  const addLine = (values: LineValues) => onChange([...lines, createLine(values)]);

  function removeEditedLine() {
    onChange(lines.filter((line) => line !== editedLine));
    closeSheet();
  }

  return (
    <Section title={t("lineItems.items")}>
      <RowGroup>
        {lines.map((line) => (
          <LineItemRow key={line.key} line={line} onPress={setEditedLine} />
        ))}
        <AddRow title={t("lineItems.add")} onPress={picker.open} />
      </RowGroup>
      <FieldErrorText message={error} />
      <CatalogSuggestions lines={lines} onAdd={addLine} />
      {picker.isOpen && <CatalogPicker canBeOptional={allowsOptionalLines} onAdd={addLine} onClose={picker.close} />}
      {editedLine && (
        <LineItemSheet
          line={editedLine}
          canBeOptional={allowsOptionalLines}
          onSubmit={(values) => onChange(lines.map((line) => (line === editedLine ? { ...line, ...values } : line)))}
          onRemove={removeEditedLine}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
