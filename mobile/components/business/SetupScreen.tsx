import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { BrandingFields } from "@/components/business/BrandingFields";
import { businessSchema, type BusinessValues, type ValidBusinessValues } from "@/components/business/businessForm";
import { PrintedDetailFields } from "@/components/business/PrintedDetailFields";
import { RegionFields } from "@/components/business/RegionFields";
import { SetupMenu } from "@/components/business/SetupMenu";
import { listStarterItems, StarterCatalog, type StarterSelection } from "@/components/business/StarterCatalog";
import { FormScreen } from "@/components/forms/FormScreen";
import { TemplateField } from "@/components/messages/TemplateField";
import { Banner } from "@/components/ui/Banner";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { SetupOptions } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { getPhoneLocale } from "@/lib/i18n/locale";
import { useCreateBusiness, useSetLogo } from "@/lib/queries/business";
import { showToast } from "@/lib/store/toast";
import { BRAND_PALETTE } from "@/lib/theme/brandPalette";

function buildDefaultValues({ countries, enRouteTemplate }: SetupOptions): BusinessValues {
  const locale = getPhoneLocale();
  const country = countries.find(({ code }) => code === locale.country);
  return {
    name: "",
    logo: null,
    brandColor: BRAND_PALETTE[1].color,
    taxRatePct: "0",
    country: country?.code ?? "US",
    currency: country?.currency ?? "USD",
    timeZone: locale.timeZone,
    phone: "",
    email: "",
    address: "",
    taxNumber: "",
    terms: "",
    estimateValidDays: 30,
    invoiceDueDays: 14,
    enRouteTemplate,
  };
}

interface SetupScreenProps {
  options: SetupOptions;
  formerBusinessName?: string | null;
}

export function SetupScreen({ options, formerBusinessName }: SetupScreenProps) {
  const form = useForm({ resolver: zodResolver(businessSchema), defaultValues: buildDefaultValues(options) });
  const [starterSelection, setStarterSelection] = useState<StarterSelection | null>(null);
  const currencyCode = useWatch({ control: form.control, name: "currency" });
  const currency = options.currencies.find(({ code }) => code === currencyCode);
  const createBusiness = useCreateBusiness();
  const setLogo = useSetLogo();

  // The route leaves this screen once the account has a business.
  async function submitSetup({ logo, ...profile }: ValidBusinessValues) {
    const catalogItems = currency && listStarterItems(starterSelection, options.trades, currency);
    await createBusiness({ ...profile, trade: starterSelection?.trade, catalogItems });
    if (logo && typeof logo !== "string") {
      await setLogo(logo).catch(() => showToast(t("business.logoFailed"), { isError: true }));
    }
  }

  return (
    <FormScreen
      isRoot
      title={t("business.setupTitle")}
      actions={<SetupMenu />}
      form={form}
      submitLabel={t("business.finishSetup")}
      onSubmit={submitSetup}
    >
      {formerBusinessName && <Banner tone="warning" message={t("auth.removed", { business: formerBusinessName })} />}
      <Banner
        tone="info"
        icon="people-outline"
        message={t("auth.join.prompt")}
        action={{ label: t("auth.join.promptAction"), onPress: () => router.push("/join") }}
      />
      <Text color="secondaryText">{t("business.setupIntro")}</Text>
      <BrandingFields control={form.control} />
      {currency && (
        <StarterCatalog
          trades={options.trades}
          currency={currency}
          selection={starterSelection}
          onChange={setStarterSelection}
        />
      )}
      <RegionFields form={form} options={options} />
      <PrintedDetailFields control={form.control} />
      <Section title={t("business.sections.text")}>
        <TemplateField
          control={form.control}
          name="enRouteTemplate"
          label={t("business.fields.enRouteTemplate")}
          placeholders={options.enRoutePlaceholders}
        />
      </Section>
    </FormScreen>
  );
}
