import { startCall, startEmail } from "@/components/customers/contactLinks";
import { navigateBack } from "@/components/navigation/useCloseScreen";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { ActionBar, Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { SummaryPanel } from "@/components/ui/SummaryPanel";
import { Text } from "@/components/ui/Text";
import { Avatar } from "@/components/ui/Tile";
import type { CustomerContact, DayMoveResult } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";

function ContactButton({ customer: { name, phone, email } }: { customer: CustomerContact }) {
  if (phone) {
    const label = t("schedule.moveDay.call", { name });
    return <IconButton icon="call-outline" label={label} variant="tinted" onPress={() => startCall(phone)} />;
  }
  if (!email) return null;
  const label = t("schedule.moveDay.email", { name });
  return <IconButton icon="mail-outline" label={label} variant="tinted" onPress={() => startEmail(email)} />;
}

/** Reports which customers were told about a moved day, and offers to contact the others. */
export function DayMoveResultScreen({ result }: { result: DayMoveResult }) {
  const { formatPhone, formatLongDate, toBusinessDate } = useFormatters();
  const { jobs, notifiedCustomers, unreachedCustomers } = result;
  const firstStart = jobs[0]?.start;

  function describeContact({ phone, email }: CustomerContact): string {
    return phone ? formatPhone(phone) : (email ?? t("schedule.moveDay.noContact"));
  }

  const footer = (
    <ActionBar>
      <Button fill label={t("common.done")} variant="primary" onPress={navigateBack} />
    </ActionBar>
  );
  return (
    <Screen title={t("schedule.moveDay.title")} footer={footer}>
      <ScrollContent>
        <SummaryPanel
          label={firstStart ? formatLongDate(toBusinessDate(firstStart)) : t("common.done")}
          amount={t("schedule.moveDay.done", { count: jobs.length })}
          detail={t("schedule.moveDay.notified", { count: notifiedCustomers.length })}
        />
        {unreachedCustomers.length > 0 && (
          <Section title={t("schedule.moveDay.unreached")}>
            <RowGroup>
              {unreachedCustomers.map((customer) => (
                <ListRow
                  key={customer.id}
                  title={customer.name}
                  subtitle={describeContact(customer)}
                  leading={<Avatar name={customer.name} />}
                  trailing={<ContactButton customer={customer} />}
                />
              ))}
            </RowGroup>
            <Text variant="secondary">{t("schedule.moveDay.unreachedHint")}</Text>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
