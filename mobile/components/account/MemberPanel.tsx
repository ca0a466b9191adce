import { SummaryPanel } from "@/components/ui/SummaryPanel";
import { Text } from "@/components/ui/Text";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";

/** The signed-in member's role and name, above one line of `detail`. */
export function MemberPanel({ detail }: { detail: string }) {
  const { member } = useAccount();
  return (
    <SummaryPanel label={t(`statuses.role.${member.role}`)}>
      <Text variant="title" color="onPanel">
        {member.name}
      </Text>
      <Text color="onPanelSecondary">{detail}</Text>
    </SummaryPanel>
  );
}
