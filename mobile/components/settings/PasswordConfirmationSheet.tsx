import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { FormSheet } from "@/components/forms/FormSheet";
import { password } from "@/components/forms/schemas";
import { TextField } from "@/components/forms/TextField";
import type { PasswordConfirmationInput } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { showToast } from "@/lib/store/toast";

export interface DeletionProps {
  label: string;
  successMessage: string;
  onDelete: (confirmation: PasswordConfirmationInput) => Promise<void>;
}

export function PasswordConfirmationSheet({
  label,
  successMessage,
  onDelete,
  onClose,
}: DeletionProps & { onClose: () => void }) {
  const form = useForm({ resolver: zodResolver(z.object({ password })), defaultValues: { password: "" } });

  async function submitDeletion(confirmation: PasswordConfirmationInput) {
    await onDelete(confirmation);
    showToast(successMessage);
  }

  return (
    <FormSheet
      title={label}
      form={form}
      submitLabel={t("settings.deletion.submit")}
      isDestructive
      needsConnection
      onSubmit={submitDeletion}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t("settings.deletion.passwordLabel")}
        hint={t("settings.deletion.passwordHint")}
        inputProps={{ autoFocus: true }}
      />
    </FormSheet>
  );
}
