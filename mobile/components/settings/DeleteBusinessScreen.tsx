import { ExportRow } from "@/components/dataTransfer/ExportRow";
import { DeletionBar } from "@/components/settings/DeletionBar";
import { SettingsRow } from "@/components/settings/SettingsRow";
import { RowGroup } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";
import { deleteBusiness } from "@/lib/queries/business";

export function DeleteBusinessScreen() {
  const { business } = useAccount();
  const title = t("settings.deleteBusiness.title");
  return (
    <Screen
      title={title}
      footer={
        <DeletionBar label={title} successMessage={t("settings.deleteBusiness.done")} onDelete={deleteBusiness} />
      }
    >
      <ScrollContent>
        <Text variant="title" role="heading">
          {t("settings.deleteBusiness.heading", { business: business.name })}
        </Text>
        <RowGroup>
          <SettingsRow
            icon="lock-closed-outline"
            title={t("settings.deleteBusiness.immediateTitle")}
            subtitle={t("settings.deleteBusiness.immediateText")}
            isDestructive
          />
          <SettingsRow
            icon="trash-outline"
            title={t("settings.deleteBusiness.purgeTitle")}
            subtitle={t("settings.deleteBusiness.purgeText")}
            isDestructive
          />
        </RowGroup>
        <Section title={t("settings.deleteBusiness.exportSection")}>
          <RowGroup>
            <ExportRow kind="business" />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
