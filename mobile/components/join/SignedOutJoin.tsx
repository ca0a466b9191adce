import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { UserNameField } from "@/components/auth/UserNameField";
import { newPassword, requiredText } from "@/components/forms/schemas";
import { submitForm } from "@/components/forms/submitForm";
import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import type { InvitationPreview, JoinInput } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";

export type JoinCredentials = Omit<JoinInput, "code">;

const credentialsSchema = z.object({ name: z.optional(requiredText), password: newPassword });

interface SignedOutJoinProps {
  invitation: InvitationPreview;
  onSubmit: (credentials: JoinCredentials) => Promise<void>;
}

/** Asks for the password of the invited address's account, or for a name and password to create one. */
export function SignedOutJoin({ invitation: { email, hasAccount }, onSubmit }: SignedOutJoinProps) {
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { name: hasAccount ? undefined : "", password: "" },
  });
  const submitCredentials = () => submitForm(form, onSubmit);
  const openPasswordReset = () => router.push({ pathname: "/forgot-password", params: { email } });

  return (
    <>
      <Text color="secondaryText">
        {t(hasAccount ? "auth.join.existingAccount" : "auth.join.newAccount", { email })}
      </Text>
      {!hasAccount && <UserNameField control={form.control} name="name" />}
      <TextField
        control={form.control}
        name="password"
        kind={hasAccount ? "password" : "newPassword"}
        label={t("auth.password")}
        hint={hasAccount ? undefined : t("auth.passwordHint")}
        labelAction={hasAccount && { label: t("auth.forgotPassword"), onPress: openPasswordReset }}
        onSubmit={submitCredentials}
      />
      <Button label={t("auth.join.submit")} variant="primary" needsConnection onPress={submitCredentials} />
    </>
  );
}
