import { type FieldValues, get, type Path, type UseFormReturn } from "react-hook-form";

import { ApiError } from "@/lib/api/errors";
import { describeFieldError } from "@/lib/i18n/errors";

export type Form<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

/**
 * Validates `form` and passes its output to `onSubmit`. The server's errors appear under the fields of the same
 * name. Any other failure rejects, for the calling control to show.
 */
export async function submitForm<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  onSubmit: (output: Output) => unknown,
): Promise<void> {
  try {
    await form.handleSubmit((output) => onSubmit(output))();
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const fieldErrors = error.fieldErrors.filter(({ field }) => get(form.getValues(), field) !== undefined);
    if (fieldErrors.length === 0) throw error;
    for (const [index, fieldError] of fieldErrors.entries()) {
      const message = describeFieldError(error, fieldError);
      form.setError(fieldError.field as Path<Values>, { message }, { shouldFocus: index === 0 });
    }
  }
}
