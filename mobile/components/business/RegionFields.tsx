import { useWatch } from "react-hook-form";

import type { BusinessForm } from "@/components/business/businessForm";
import type { Option } from "@/components/forms/OptionSheet";
import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import { Section } from "@/components/ui/Section";
import type { SetupOptions, TimeZoneOption } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";

/** Lists the country's zones first, and includes `currentName` even if the phone reports it under an older alias. */
function buildTimeZoneOptions(timeZones: TimeZoneOption[], country: string, currentName: string): Option<string>[] {
  const isListed = timeZones.some(({ name }) => name === currentName);
  return [
    ...(isListed ? [] : [{ name: currentName, description: undefined }]),
    ...timeZones.filter((zone) => zone.country === country),
    ...timeZones.filter((zone) => zone.country !== country),
  ].map(({ name, description }) => ({
    value: name,
    label: name.replace(/.*\//, "").replaceAll("_", " "),
    description,
  }));
}

interface RegionFieldsProps {
  form: BusinessForm;
  options: SetupOptions;
  isCurrencyLocked?: boolean;
}

export function RegionFields({ form, options, isCurrencyLocked }: RegionFieldsProps) {
  const { control } = form;
  const [country, timeZone] = useWatch({ control, name: ["country", "timeZone"] });

  function applyCountryDefaults(code: string) {
    const currency = options.countries.find((option) => option.code === code)?.currency;
    if (currency && !isCurrencyLocked) form.setValue("currency", currency);
    const zoneNames = options.timeZones.filter((zone) => zone.country === code).map((zone) => zone.name);
    if (zoneNames[0] && !zoneNames.includes(timeZone)) form.setValue("timeZone", zoneNames[0]);
  }

  return (
    <Section title={t("business.sections.region")}>
      <TextField control={control} name="taxRatePct" kind="decimal" label={t("lineItems.taxRateField")} />
      <SelectField
        control={control}
        name="country"
        label={t("business.fields.country")}
        options={options.countries.map(({ code, name }) => ({ value: code, label: name }))}
        onSelect={applyCountryDefaults}
      />
      <SelectField
        control={control}
        name="currency"
        label={t("business.fields.currency")}
        hint={isCurrencyLocked ? t("business.fields.currencyLocked") : undefined}
        disabled={isCurrencyLocked}
        options={options.currencies.map(({ code, name }) => ({ value: code, label: `${name} (${code})` }))}
      />
      <SelectField
        control={control}
        name="timeZone"
        label={t("business.fields.timeZone")}
        options={buildTimeZoneOptions(options.timeZones, country, timeZone)}
      />
    </Section>
  );
}
