import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { FormSheet } from "@/components/forms/FormSheet";
import { newPassword, password } from "@/components/forms/schemas";
import { TextField } from "@/components/forms/TextField";
import type { PasswordChangeInput } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { changePassword } from "@/lib/queries/profile";
import { showToast } from "@/lib/store/toast";

async function submitPasswordChange(change: PasswordChangeInput) {
  await changePassword(change);
  showToast(t("account.password.done"));
}

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const form = useForm({
    resolver: zodResolver(z.object({ password, newPassword })),
    defaultValues: { password: "", newPassword: "" },
  });
  return (
    <FormSheet
      title={t("account.password.title")}
      form={form}
      submitLabel={t("common.save")}
      needsConnection
      onSubmit={submitPasswordChange}
      onClose={onClose}
    >
      <TextField control={form.control} name="password" kind="password" label={t("account.password.current")} />
      <TextField
        control={form.control}
        name="newPassword"
        kind="newPassword"
        label={t("account.password.new")}
        hint={t("account.password.hint")}
      />
    </FormSheet>
  );
}
