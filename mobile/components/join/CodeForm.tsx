import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { requiredText } from "@/components/forms/schemas";
import { submitForm } from "@/components/forms/submitForm";
import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { t } from "@/lib/i18n";
import { fetchInvitationPreview } from "@/lib/queries/invitations";

export function CodeForm({ onValidCode }: { onValidCode: (code: string) => void }) {
  const form = useForm({ resolver: zodResolver(z.object({ code: requiredText })), defaultValues: { code: "" } });

  function submitCode() {
    return submitForm(form, async ({ code }) => {
      await fetchInvitationPreview(code);
      onValidCode(code);
    });
  }

  return (
    <>
      <TextField
        control={form.control}
        name="code"
        label={t("auth.join.code")}
        hint={t("auth.join.codeHint")}
        inputProps={{ autoCapitalize: "characters", autoCorrect: false, placeholder: t("auth.join.codePlaceholder") }}
        onSubmit={submitCode}
      />
      <Button label={t("auth.join.continue")} variant="primary" needsConnection onPress={submitCode} />
    </>
  );
}
