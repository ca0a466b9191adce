import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { AuthLayout } from "@/components/auth/AuthLayout";
import { UserNameField } from "@/components/auth/UserNameField";
import { email, newPassword, requiredText } from "@/components/forms/schemas";
import { submitForm } from "@/components/forms/submitForm";
import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { t } from "@/lib/i18n";
import { signUp } from "@/lib/queries/session";

const signUpSchema = z.object({ name: requiredText, email, password: newPassword });

export function SignUpScreen() {
  const form = useForm({ resolver: zodResolver(signUpSchema), defaultValues: { name: "", email: "", password: "" } });
  const submit = () => submitForm(form, signUp);

  return (
    <AuthLayout tagline={t("auth.signUpTagline")}>
      <UserNameField control={form.control} name="name" />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t("auth.email")}
        inputProps={{ autoComplete: "email" }}
      />
      <TextField
        control={form.control}
        name="password"
        kind="newPassword"
        label={t("auth.password")}
        hint={t("auth.passwordHint")}
        onSubmit={submit}
      />
      <Column gap="md">
        <Button label={t("auth.signUp")} variant="primary" needsConnection onPress={submit} />
        <Button label={t("auth.haveAccount")} onPress={() => router.dismissTo("/sign-in")} />
      </Column>
    </AuthLayout>
  );
}
