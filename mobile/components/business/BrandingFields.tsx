import { BrandColorField } from "@/components/business/BrandColorField";
import type { BusinessControl } from "@/components/business/businessForm";
import { DocumentHeaderPreview } from "@/components/business/DocumentHeaderPreview";
import { LogoField } from "@/components/business/LogoField";
import { TextField } from "@/components/forms/TextField";
import { Section } from "@/components/ui/Section";
import { t } from "@/lib/i18n";

export function BrandingFields({ control }: { control: BusinessControl }) {
  return (
    <>
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t("business.fields.name")}
        inputProps={{ autoComplete: "organization" }}
      />
      <Section title={t("business.preview.label")}>
        <DocumentHeaderPreview control={control} />
      </Section>
      <BrandColorField control={control} />
      <LogoField control={control} />
    </>
  );
}
