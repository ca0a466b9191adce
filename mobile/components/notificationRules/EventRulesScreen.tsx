import { RuleCard } from "@/components/notificationRules/RuleCard";
import { NotFoundState } from "@/components/ui/ErrorStates";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { PageSkeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { t } from "@/lib/i18n";
import { useNotificationRulesQuery } from "@/lib/queries/notificationRules";

/** The rules of one event, one for each channel. */
export function EventRulesScreen({ eventName }: { eventName: string }) {
  const rulesQuery = useNotificationRulesQuery();
  const rules = rulesQuery.data?.filter((rule) => rule.event === eventName) ?? [];
  const event = rules[0]?.event;

  return (
    <Screen title={event ? t(`settings.rules.events.${event}.title`) : t("settings.rules.title")}>
      <QueryBoundary query={rulesQuery} skeleton={<PageSkeleton hasPanel={false} />}>
        {() =>
          event ? (
            <ScrollContent query={rulesQuery} gap="lg">
              <Text color="secondaryText">{t(`settings.rules.events.${event}.description`)}</Text>
              {rules.map((rule) => (
                <RuleCard key={rule.id} rule={rule} />
              ))}
            </ScrollContent>
          ) : (
            <NotFoundState />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
