import { router } from "expo-router";

import { DocumentNumbersRow } from "@/components/settings/DocumentNumbersRow";
import { SettingsRow } from "@/components/settings/SettingsRow";
import { useSettingsSummaries } from "@/components/settings/useSettingsSummaries";
import { RowGroup } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";

export function SettingsScreen() {
  const { hasSidebar } = useLayout();
  const summaries = useSettingsSummaries();
  return (
    <Screen title={t("navigation.settings")} isRoot={hasSidebar}>
      <ScrollContent>
        <Section title={t("settings.sections.business")}>
          <RowGroup>
            <SettingsRow
              icon="storefront-outline"
              title={t("business.profileTitle")}
              subtitle={summaries.profile}
              onPress={() => router.push("/settings/business")}
            />
            <SettingsRow
              icon="pricetags-outline"
              title={t("catalog.title")}
              subtitle={summaries.catalog}
              onPress={() => router.push("/settings/catalog")}
            />
            <SettingsRow
              icon="people-outline"
              title={t("staff.title")}
              subtitle={summaries.staff}
              onPress={() => router.push("/settings/staff")}
            />
          </RowGroup>
        </Section>
        <Section title={t("settings.sections.customers")}>
          <RowGroup>
            <SettingsRow
              icon="chatbubbles-outline"
              title={t("settings.rules.title")}
              subtitle={summaries.rules}
              onPress={() => router.push("/settings/messages")}
            />
            <SettingsRow
              icon="globe-outline"
              title={t("bookings.settings.title")}
              subtitle={summaries.booking}
              onPress={() => router.push("/settings/booking")}
            />
          </RowGroup>
        </Section>
        <Section title={t("settings.sections.money")}>
          <RowGroup>
            <SettingsRow
              icon="card-outline"
              title={t("settings.payments.title")}
              subtitle={summaries.payments}
              onPress={() => router.push("/settings/payments")}
            />
            <SettingsRow
              icon="calculator-outline"
              title={t("settings.accounting.title")}
              subtitle={summaries.accounting}
              onPress={() => router.push("/settings/accounting")}
            />
            <DocumentNumbersRow />
          </RowGroup>
        </Section>
        <Section title={t("settings.sections.data")}>
          <RowGroup>
            <SettingsRow
              icon="push-outline"
              title={t("dataTransfer.import.title")}
              subtitle={t("dataTransfer.import.summary")}
              onPress={() => router.push("/settings/import")}
            />
            <SettingsRow
              icon="download-outline"
              title={t("dataTransfer.export.title")}
              subtitle={t("dataTransfer.export.summary")}
              onPress={() => router.push("/settings/export")}
            />
          </RowGroup>
        </Section>
        <Section title={t("settings.sections.danger")}>
          <RowGroup>
            <SettingsRow
              icon="trash-outline"
              title={t("settings.deleteBusiness.title")}
              subtitle={t("settings.deleteBusiness.summary")}
              isDestructive
              onPress={() => router.push("/settings/delete")}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
