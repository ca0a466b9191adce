import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import type { FieldProps } from "@/components/forms/FieldFrame";
import { TextField } from "@/components/forms/TextField";
import { Chip } from "@/components/ui/Chip";
import { Column, Row } from "@/components/ui/Flex";

/** A message template, with a chip that inserts each placeholder at the cursor. */
export function TemplateField<Values extends FieldValues, Output>({
  placeholders,
  ...fieldProps
}: FieldProps<Values, Output> & { placeholders: string[] }) {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const template: string = field.value;
  const [cursorIndex, setCursorIndex] = useState<number>();

  function insertPlaceholder(placeholder: string) {
    const index = cursorIndex ?? template.length;
    const textBeforeCursor = `${template.slice(0, index)}{${placeholder}}`;
    field.onChange(textBeforeCursor + template.slice(index));
    setCursorIndex(textBeforeCursor.length);
  }

  return (
    <Column gap="sm">
      <TextField
        kind="multiline"
        inputProps={{ onSelectionChange: (event) => setCursorIndex(event.nativeEvent.selection.end) }}
        {...fieldProps}
      />
      <Row gap="sm" wrap>
        {placeholders.map((placeholder) => (
          <Chip key={placeholder} icon="add" label={placeholder} onPress={() => insertPlaceholder(placeholder)} />
        ))}
      </Row>
    </Column>
  );
}
