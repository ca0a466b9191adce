import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { BrandingFields } from "@/components/business/BrandingFields";
import { businessSchema, type ValidBusinessValues } from "@/components/business/businessForm";
import { PrintedDetailFields } from "@/components/business/PrintedDetailFields";
import { RegionFields } from "@/components/business/RegionFields";
import { FormScreen } from "@/components/forms/FormScreen";
import { SelectField } from "@/components/forms/SelectField";
import { navigateBack } from "@/components/navigation/useCloseScreen";
import { Section } from "@/components/ui/Section";
import type { SetupOptions } from "@/lib/api/schema.generated";
import { toServerUrl } from "@/lib/api/transport";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { formatDecimal } from "@/lib/i18n/locale";
import { useAccount } from "@/lib/queries/account";
import { useSetLogo, useUpdateBusiness } from "@/lib/queries/business";
import { showToast } from "@/lib/store/toast";

const TERM_DAY_COUNTS = [7, 14, 21, 30, 45, 60, 90];
const VALIDITY_OPTIONS = TERM_DAY_COUNTS.map((count) => ({ value: count, label: t("business.days", { count }) }));
const DUE_OPTIONS = [
  { value: 0, label: t("business.dueOnReceipt") },
  ...TERM_DAY_COUNTS.map((count) => ({ value: count, label: t("business.dueIn", { count }) })),
];

export function BusinessProfileScreen({ options }: { options: SetupOptions }) {
  const { business } = useAccount();
  const { formatPhone } = useFormatters();
  const updateBusiness = useUpdateBusiness();
  const setLogo = useSetLogo();
  const form = useForm({
    resolver: zodResolver(businessSchema),
    defaultValues: {
      ...business,
      logo: business.logoUrl && toServerUrl(business.logoUrl),
      taxRatePct: formatDecimal(business.taxRatePct),
      phone: business.phone ? formatPhone(business.phone) : "",
      email: business.email ?? "",
    },
  });

  async function saveAndClose({ logo, enRouteTemplate, ...profile }: ValidBusinessValues) {
    await updateBusiness(profile);
    if (typeof logo !== "string") await setLogo(logo);
    showToast(t("common.saved"));
    navigateBack();
  }

  return (
    <FormScreen title={t("business.profileTitle")} form={form} onSubmit={saveAndClose}>
      <BrandingFields control={form.control} />
      <PrintedDetailFields control={form.control} />
      <Section title={t("business.sections.terms")}>
        <SelectField
          control={form.control}
          name="estimateValidDays"
          label={t("business.fields.estimateValidDays")}
          options={VALIDITY_OPTIONS}
        />
        <SelectField
          control={form.control}
          name="invoiceDueDays"
          label={t("business.fields.invoiceDueDays")}
          options={DUE_OPTIONS}
        />
      </Section>
      <RegionFields form={form} options={options} isCurrencyLocked={business.currencyLocked} />
    </FormScreen>
  );
}
