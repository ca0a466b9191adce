import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useState } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { FormScreen } from "@/components/forms/FormScreen";
import { email } from "@/components/forms/schemas";
import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { t } from "@/lib/i18n";
import { requestPasswordReset } from "@/lib/queries/session";

export function ForgotPasswordScreen({ initialEmail }: { initialEmail: string }) {
  const form = useForm({ resolver: zodResolver(z.object({ email })), defaultValues: { email: initialEmail } });
  const [recipient, setRecipient] = useState<string>();

  async function requestLink(values: { email: string }) {
    await requestPasswordReset(values.email);
    setRecipient(values.email);
  }

  if (recipient) {
    return (
      <Screen title={t("auth.reset.title")}>
        <EmptyState
          icon="mail-open-outline"
          title={t("auth.reset.sentTitle")}
          message={t("auth.reset.sentMessage", { email: recipient })}
        >
          <Button label={t("auth.reset.backToSignIn")} variant="primary" onPress={() => router.dismissTo("/sign-in")} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <FormScreen title={t("auth.reset.title")} form={form} submitLabel={t("auth.reset.submit")} onSubmit={requestLink}>
      <Text color="secondaryText">{t("auth.reset.intro")}</Text>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t("auth.email")}
        inputProps={{ autoComplete: "email" }}
      />
    </FormScreen>
  );
}
