import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { UserNameField } from "@/components/auth/UserNameField";
import { FormSheet } from "@/components/forms/FormSheet";
import { requiredText } from "@/components/forms/schemas";
import { TextField } from "@/components/forms/TextField";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";
import { useUpdateProfile } from "@/lib/queries/profile";

const profileSchema = z.object({ name: requiredText, phone: z.string() });

export function ProfileSheet({ onClose }: { onClose: () => void }) {
  const { name, phone } = useAccount().member;
  const { formatPhone } = useFormatters();
  const updateProfile = useUpdateProfile();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { name, phone: phone ? formatPhone(phone) : "" },
  });

  return (
    <FormSheet
      title={t("account.profile.title")}
      form={form}
      submitLabel={t("common.save")}
      needsConnection
      onSubmit={updateProfile}
      onClose={onClose}
    >
      <UserNameField control={form.control} name="name" hint={t("account.profile.nameHint")} />
      <TextField
        control={form.control}
        name="phone"
        kind="phone"
        label={t("customers.fields.phone")}
        isOptional
        inputProps={{ autoComplete: "tel" }}
      />
    </FormSheet>
  );
}
