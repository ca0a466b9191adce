import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { navigateBack } from "@/components/navigation/useCloseScreen";
import { ConnectionCard } from "@/components/payments/ConnectionCard";
import { Banner } from "@/components/ui/Banner";
import { Section } from "@/components/ui/Section";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";
import { useSavePaymentSettings } from "@/lib/queries/payments";
import { showToast } from "@/lib/store/toast";

const OPTIONAL_HTTPS_URL_PATTERN = /^(https:\/\/\S+\.\S+)?$/i;

/** Payment services print their links without a scheme. */
function addDefaultScheme(link: string): string {
  return link === "" || link.includes(":") ? link : `https://${link}`;
}

const settingsSchema = z.object({
  paymentInstructions: z.string(),
  paymentLink: z
    .string()
    .check(
      z.trim(),
      z.overwrite(addDefaultScheme),
      z.regex(OPTIONAL_HTTPS_URL_PATTERN, t("payments.settings.linkInvalid")),
    ),
});

export function PaymentSettingsScreen() {
  const { business, capabilities } = useAccount();
  const { paymentAccountId, paymentInstructions, paymentLink } = business;
  const saveSettings = useSavePaymentSettings();
  const form = useForm({
    resolver: zodResolver(settingsSchema),
    defaultValues: { paymentInstructions, paymentLink: paymentLink ?? "" },
  });

  async function saveAndClose(values: z.output<typeof settingsSchema>) {
    await saveSettings({ ...values, paymentAccountId });
    navigateBack();
    showToast(t("common.saved"));
  }

  return (
    <FormScreen title={t("payments.settings.title")} form={form} onSubmit={saveAndClose}>
      {capabilities.cardPayments ? (
        <ConnectionCard
          service="cards"
          accountId={paymentAccountId}
          onChange={(accountId) => saveSettings({ paymentAccountId: accountId, paymentInstructions, paymentLink })}
        />
      ) : (
        <Banner tone="neutral" icon="card-outline" message={t("payments.settings.cardsUnavailable")} />
      )}
      <Section title={t("payments.settings.otherWays")}>
        <TextField
          control={form.control}
          name="paymentInstructions"
          kind="multiline"
          label={t("payments.settings.instructions")}
          hint={t("payments.settings.instructionsHint")}
          isOptional
        />
      </Section>
      <TextField
        control={form.control}
        name="paymentLink"
        kind="url"
        label={t("payments.settings.link")}
        hint={t("payments.settings.linkHint")}
        isOptional
      />
    </FormScreen>
  );
}
