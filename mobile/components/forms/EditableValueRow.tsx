import type { ComponentProps } from "react";

import { ValueSheet } from "@/components/forms/ValueSheet";
import { ValueRow } from "@/components/ui/ListRow";
import { useDisclosure } from "@/lib/hooks/useDisclosure";

type EditableValueRowProps<T> = Omit<ComponentProps<typeof ValueSheet<T>>, "onClose"> & { valueText: string };

/** A row that shows a value and edits it in a sheet. */
export function EditableValueRow<T>({ valueText, ...sheetProps }: EditableValueRowProps<T>) {
  const sheet = useDisclosure();
  return (
    <>
      <ValueRow title={sheetProps.title} value={valueText} onPress={sheet.open} />
      {sheet.isOpen && <ValueSheet {...sheetProps} onClose={sheet.close} />}
    </>
  );
}
