import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { AuthLayout } from "@/components/auth/AuthLayout";
import { email, password } from "@/components/forms/schemas";
import { submitForm } from "@/components/forms/submitForm";
import { TextField } from "@/components/forms/TextField";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { t } from "@/lib/i18n";
import { signIn } from "@/lib/queries/session";
import { useSession } from "@/lib/store/session";

const signInSchema = z.object({ email, password });

export function SignInScreen() {
  const { hasExpired } = useSession();
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: "", password: "" } });
  const submit = () => submitForm(form, signIn);
  const openPasswordReset = () =>
    router.push({ pathname: "/forgot-password", params: { email: form.getValues("email") } });

  return (
    <AuthLayout tagline={t("auth.tagline")}>
      {hasExpired && <Banner tone="warning" message={t("auth.sessionExpired")} />}
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t("auth.email")}
        inputProps={{ autoComplete: "username" }}
      />
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t("auth.password")}
        labelAction={{ label: t("auth.forgotPassword"), onPress: openPasswordReset }}
        onSubmit={submit}
      />
      <Column gap="md">
        <Button label={t("auth.signIn")} variant="primary" needsConnection onPress={submit} />
        <Button label={t("auth.createAccount")} onPress={() => router.push("/sign-up")} />
        <Button label={t("auth.join.action")} onPress={() => router.push("/join")} />
      </Column>
    </AuthLayout>
  );
}
