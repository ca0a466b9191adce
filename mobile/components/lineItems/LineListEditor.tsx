import { memo, useState } from "react";

import { FieldErrorText } from "@/components/forms/FieldFrame";
import { CatalogPicker } from "@/components/lineItems/CatalogPicker";
import { CatalogSuggestions } from "@/components/lineItems/CatalogSuggestions";
import { LineItemRow } from "@/components/lineItems/LineItemRow";
import { LineItemSheet } from "@/components/lineItems/LineItemSheet";
import { createLine, type EditableLine, type LineValues } from "@/components/lineItems/pricing";
import { RowGroup } from "@/components/ui/Card";
import { AddRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";

interface EditableLineRowProps extends LineValues {
  lineKey: string;
  onEdit: (lineKey: string) => void;
}

// React Hook Form clones every line on a change, so `memo` must compare a line's fields, not its identity.
const EditableLineRow = memo(function EditableLineRow({ lineKey, onEdit, ...line }: EditableLineRowProps) {
  return <LineItemRow line={line} onPress={() => onEdit(lineKey)} />;
});

interface LineListEditorProps {
  lines: EditableLine[];
  allowsOptionalLines?: boolean;
  error?: string;
  onChange: (lines: EditableLine[]) => void;
}

export function LineListEditor({ lines, allowsOptionalLines, error, onChange }: LineListEditorProps) {
  const picker = useDisclosure();
  const [editedKey, setEditedKey] = useState<string>();
  const editedLine = lines.find((line) => line.key === editedKey);
  const closeSheet = () => setEditedKey(undefined);
  const addLine = (values: LineValues) => onChange([...lines, createLine(values)]);

  function removeEditedLine() {
    onChange(lines.filter((line) => line !== editedLine));
    closeSheet();
  }

  return (
    <Section title={t("lineItems.items")}>
      <RowGroup>
        {lines.map(({ key, ...values }) => (
          <EditableLineRow key={key} lineKey={key} onEdit={setEditedKey} {...values} />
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
