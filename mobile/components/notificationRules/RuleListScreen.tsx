import { router } from "expo-router";

import { SettingsRow } from "@/components/settings/SettingsRow";
import { Badge } from "@/components/ui/Badge";
import { RowGroup } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { PageSkeleton } from "@/components/ui/Skeleton";
import type { MessageEvent, NotificationRuleDetail } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { useNotificationRulesQuery } from "@/lib/queries/notificationRules";

const EVENT_GROUPS = [
  { name: "jobs", events: ["booking_received", "job_reminder", "job_rescheduled", "en_route"] },
  { name: "billing", events: ["estimate_sent", "invoice_sent", "payment_received"] },
  { name: "followUps", events: ["estimate_follow_up", "invoice_follow_up"] },
] as const;

const EVENT_ICONS: Record<MessageEvent, IconName> = {
  booking_received: "mail-outline",
  job_reminder: "alarm-outline",
  job_rescheduled: "calendar-outline",
  en_route: "car-outline",
  estimate_sent: "document-text-outline",
  invoice_sent: "receipt-outline",
  payment_received: "cash-outline",
  estimate_follow_up: "hourglass-outline",
  invoice_follow_up: "time-outline",
};

function describeDelivery(rules: NotificationRuleDetail[]): string {
  if (!rules.some((rule) => rule.isAutomatic)) return t("settings.rules.manual");
  const channelNames = rules.map((rule) => rule.enabled && t(`settings.rules.channels.${rule.channel}`));
  return joinDetails(...channelNames) || t("settings.rules.notSent");
}

function EventRow({ event, rules }: { event: MessageEvent; rules: NotificationRuleDetail[] }) {
  const badge = rules.some((rule) => rule.enabled) ? (
    <Badge label={t("settings.rules.on")} tone="success" />
  ) : (
    <Badge label={t("settings.rules.off")} tone="neutral" />
  );
  return (
    <SettingsRow
      icon={EVENT_ICONS[event]}
      title={t(`settings.rules.events.${event}.title`)}
      subtitle={describeDelivery(rules)}
      trailing={rules.some((rule) => rule.isAutomatic) && badge}
      onPress={() => router.push(`/settings/messages/${event}`)}
    />
  );
}

export function RuleListScreen() {
  const rulesQuery = useNotificationRulesQuery();
  return (
    <Screen title={t("settings.rules.title")}>
      <QueryBoundary query={rulesQuery} skeleton={<PageSkeleton hasPanel={false} />}>
        {(rules) => (
          <ScrollContent query={rulesQuery}>
            {EVENT_GROUPS.map(({ name, events }) => (
              <Section key={name} title={t(`settings.rules.groups.${name}`)}>
                <RowGroup>
                  {events.map((event) => {
                    const eventRules = rules.filter((rule) => rule.event === event);
                    return eventRules.length > 0 && <EventRow key={event} event={event} rules={eventRules} />;
                  })}
                </RowGroup>
              </Section>
            ))}
            <RowGroup>
              <SettingsRow
                icon="paper-plane-outline"
                title={t("settings.rules.log")}
                subtitle={t("settings.rules.logHint")}
                onPress={() => router.push("/messages")}
              />
            </RowGroup>
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
