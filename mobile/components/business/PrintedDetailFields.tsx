import type { BusinessControl } from "@/components/business/businessForm";
import { TextField } from "@/components/forms/TextField";
import { Section } from "@/components/ui/Section";
import { t } from "@/lib/i18n";

export function PrintedDetailFields({ control }: { control: BusinessControl }) {
  return (
    <Section title={t("business.sections.contact")}>
      <TextField control={control} name="phone" kind="phone" label={t("business.fields.phone")} isOptional />
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t("business.fields.email")}
        hint={t("business.fields.emailHint")}
        isOptional
      />
      <TextField control={control} name="address" kind="name" label={t("business.fields.address")} isOptional />
      <TextField control={control} name="taxNumber" label={t("business.fields.taxNumber")} isOptional />
      <TextField
        control={control}
        name="terms"
        kind="multiline"
        label={t("business.fields.terms")}
        hint={t("business.fields.termsHint")}
        isOptional
      />
    </Section>
  );
}
