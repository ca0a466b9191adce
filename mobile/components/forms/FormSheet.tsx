import type { ReactNode } from "react";
import { type FieldValues, useFormState } from "react-hook-form";

import { type Form, submitForm } from "@/components/forms/submitForm";
import { confirmDiscard } from "@/components/forms/useDiscardGuard";
import { Button } from "@/components/ui/Button";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";
import { t } from "@/lib/i18n";

interface FormSheetProps<Values extends FieldValues, Output> extends Omit<SheetProps, "footer" | "layout"> {
  form: Form<Values, Output>;
  /** The sheet closes once this succeeds. */
  onSubmit: (output: Output) => unknown;
  submitLabel?: string;
  isDestructive?: boolean;
  needsConnection?: boolean;
  secondaryButton?: ReactNode;
}

export function FormSheet<Values extends FieldValues, Output>({
  form,
  onSubmit,
  onClose,
  submitLabel = t("common.done"),
  isDestructive,
  needsConnection,
  secondaryButton,
  ...sheetProps
}: FormSheetProps<Values, Output>) {
  const { isDirty } = useFormState({ control: form.control });

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  async function submitAndClose(output: Output) {
    await onSubmit(output);
    onClose();
  }

  const footer = (
    <>
      {secondaryButton}
      <Button
        fill
        label={submitLabel}
        variant={isDestructive ? "destructive" : "primary"}
        needsConnection={needsConnection}
        onPress={() => submitForm(form, submitAndClose)}
      />
    </>
  );
  return <Sheet footer={footer} onClose={requestClose} {...sheetProps} />;
}
