import { SettingsRow } from "@/components/settings/SettingsRow";
import { RowGroup } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { t } from "@/lib/i18n";
import type accountTexts from "@/lib/i18n/en/account.json";

function TopicRow({ topic, icon }: { topic: keyof typeof accountTexts.privacy.topics; icon: IconName }) {
  return (
    <SettingsRow
      icon={icon}
      title={t(`account.privacy.topics.${topic}.title`)}
      subtitle={t(`account.privacy.topics.${topic}.text`)}
    />
  );
}

export function PrivacyScreen() {
  return (
    <Screen title={t("account.privacy.section")}>
      <ScrollContent>
        <Section title={t("account.privacy.title")}>
          <RowGroup>
            <TopicRow topic="account" icon="person-outline" />
            <TopicRow topic="customers" icon="people-outline" />
            <TopicRow topic="location" icon="location-outline" />
            <TopicRow topic="photos" icon="camera-outline" />
            <TopicRow topic="payments" icon="card-outline" />
            <TopicRow topic="notifications" icon="notifications-outline" />
          </RowGroup>
        </Section>
        <Section title={t("account.privacy.control")}>
          <RowGroup>
            <TopicRow topic="encryption" icon="lock-closed-outline" />
            <TopicRow topic="sharing" icon="eye-off-outline" />
            <TopicRow topic="deletion" icon="trash-outline" />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
