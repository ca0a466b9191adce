import { InvitationRow } from "@/components/staff/InvitationRow";
import { InviteSheet } from "@/components/staff/InviteSheet";
import { MemberRow } from "@/components/staff/MemberRow";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { ActionBar, Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { PageSkeleton, RowsSkeleton } from "@/components/ui/Skeleton";
import type { InvitationDetail } from "@/lib/api/schema.generated";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";
import { useInvitationsQuery } from "@/lib/queries/invitations";
import { useMembersQuery } from "@/lib/queries/members";

function InvitationSection({ invitations, memberCount }: { invitations: InvitationDetail[]; memberCount: number }) {
  if (invitations.length === 0) {
    if (memberCount > 1) return null;
    return (
      <EmptyState icon="people-outline" title={t("staff.singleMemberTitle")} message={t("staff.singleMemberMessage")} />
    );
  }
  return (
    <Section title={t("staff.invited", { count: invitations.length })}>
      <RowGroup>
        {invitations.map((invitation) => (
          <InvitationRow key={invitation.id} invitation={invitation} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function StaffScreen() {
  const membersQuery = useMembersQuery();
  const invitationsQuery = useInvitationsQuery();
  const inviteSheet = useDisclosure();

  const footer = (
    <ActionBar>
      <Button
        fill
        label={t("staff.invite.title")}
        icon="person-add-outline"
        variant="primary"
        needsConnection
        onPress={inviteSheet.open}
      />
    </ActionBar>
  );
  return (
    <Screen title={t("staff.title")} footer={footer}>
      <QueryBoundary query={membersQuery} skeleton={<PageSkeleton hasPanel={false} />}>
        {(members) => (
          <ScrollContent query={membersQuery}>
            <Section title={t("staff.team", { count: members.length })}>
              <RowGroup>
                {members.map((member) => (
                  <MemberRow key={member.id} member={member} />
                ))}
              </RowGroup>
            </Section>
            <QueryBoundary query={invitationsQuery} skeleton={<RowsSkeleton rowCount={1} />}>
              {(invitations) => <InvitationSection invitations={invitations} memberCount={members.length} />}
            </QueryBoundary>
          </ScrollContent>
        )}
      </QueryBoundary>
      {inviteSheet.isOpen && <InviteSheet onClose={inviteSheet.close} />}
    </Screen>
  );
}
