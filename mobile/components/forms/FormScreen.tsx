import { type FieldValues, useFormState } from "react-hook-form";

import { type Form, submitForm } from "@/components/forms/submitForm";
import { useDiscardGuard } from "@/components/forms/useDiscardGuard";
import { Button } from "@/components/ui/Button";
import { ActionBar, Screen, type ScreenProps } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { t } from "@/lib/i18n";

interface FormScreenProps<Values extends FieldValues, Output> extends Omit<ScreenProps, "footer"> {
  form: Form<Values, Output>;
  /** Saves, then leaves the screen. The discard guard is off from then on. */
  onSubmit: (output: Output) => Promise<unknown>;
  submitLabel?: string;
}

export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel = t("common.save"),
  children,
  ...screenProps
}: FormScreenProps<Values, Output>) {
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  useDiscardGuard(isDirty && !isSubmitting && !isSubmitSuccessful);

  const footer = (
    <ActionBar>
      <Button fill needsConnection label={submitLabel} variant="primary" onPress={() => submitForm(form, onSubmit)} />
    </ActionBar>
  );
  return (
    <Screen footer={footer} {...screenProps}>
      <ScrollContent gap="lg">{children}</ScrollContent>
    </Screen>
  );
}
