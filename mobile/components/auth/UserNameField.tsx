import type { FieldValues } from "react-hook-form";

import type { FieldProps } from "@/components/forms/FieldFrame";
import { TextField } from "@/components/forms/TextField";
import { t } from "@/lib/i18n";

export function UserNameField<Values extends FieldValues, Output>(props: Omit<FieldProps<Values, Output>, "label">) {
  return <TextField kind="name" label={t("auth.name")} inputProps={{ autoComplete: "name" }} {...props} />;
}
