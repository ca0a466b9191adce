import { router } from "expo-router";

import { OptionSheet } from "@/components/forms/OptionSheet";
import { SwitchRow } from "@/components/forms/SwitchField";
import { CHANNEL_ICONS } from "@/components/messages/channelIcons";
import { describeLeadTime } from "@/components/notificationRules/describeLeadTime";
import { RowGroup } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListRow, ValueRow } from "@/components/ui/ListRow";
import type { NotificationRuleDetail } from "@/lib/api/schema.generated";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";
import { useUpdateNotificationRule } from "@/lib/queries/notificationRules";

export function RuleCard({ rule }: { rule: NotificationRuleDetail }) {
  const { event, channel, leadMinutes } = rule;
  const updateRule = useUpdateNotificationRule(rule.id);
  const leadTimeSheet = useDisclosure();
  const headingProps = {
    title: t(`settings.rules.recipients.${channel}`),
    leading: <Icon name={CHANNEL_ICONS[channel]} color="accent" />,
  };

  return (
    <>
      <RowGroup>
        {rule.isAutomatic ? (
          <SwitchRow
            {...headingProps}
            value={rule.enabled}
            needsConnection
            onChange={(enabled) => updateRule({ enabled })}
          />
        ) : (
          <ListRow {...headingProps} />
        )}
        {leadMinutes !== null && (
          <ValueRow
            title={t("settings.rules.when")}
            value={describeLeadTime(event, leadMinutes)}
            needsConnection
            onPress={leadTimeSheet.open}
          />
        )}
        <ListRow
          aria-label={t("settings.rules.editMessage", { channel: t(`settings.rules.channels.${channel}`) })}
          title={t("settings.rules.message")}
          titleVariant="body"
          subtitle={rule.template}
          hasChevron
          onPress={() => router.push(`/settings/messages/templates/${rule.id}`)}
        />
      </RowGroup>
      {leadTimeSheet.isOpen && (
        <OptionSheet
          title={t("settings.rules.when")}
          options={rule.leadMinutesOptions.map((value) => ({ value, label: describeLeadTime(event, value) }))}
          value={leadMinutes}
          onSelect={(value) => updateRule({ leadMinutes: value })}
          onClose={leadTimeSheet.close}
        />
      )}
    </>
  );
}
