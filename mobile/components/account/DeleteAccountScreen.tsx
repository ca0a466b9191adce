import { router } from "expo-router";

import { DeletionBar } from "@/components/settings/DeletionBar";
import { SettingsRow } from "@/components/settings/SettingsRow";
import { RowGroup } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { PageSkeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";
import { useMembersQuery } from "@/lib/queries/members";
import { deleteAccount } from "@/lib/queries/profile";

function LastAdminOptions() {
  const { business } = useAccount();
  return (
    <ScrollContent>
      <Text variant="title" role="heading">
        {t("account.delete.lastAdminHeading")}
      </Text>
      <Text color="secondaryText">{t("account.delete.lastAdminText", { business: business.name })}</Text>
      <RowGroup>
        <SettingsRow
          icon="people-outline"
          title={t("account.delete.appointAdmin")}
          subtitle={t("account.delete.appointAdminText")}
          onPress={() => router.push("/settings/staff")}
        />
        <SettingsRow
          icon="trash-outline"
          title={t("settings.deleteBusiness.title")}
          subtitle={t("account.delete.deleteBusinessText")}
          isDestructive
          onPress={() => router.push("/settings/delete")}
        />
      </RowGroup>
    </ScrollContent>
  );
}

function DeletionEffects() {
  const { business } = useAccount();
  return (
    <ScrollContent>
      <Text variant="title" role="heading">
        {t("account.delete.heading")}
      </Text>
      <RowGroup>
        <SettingsRow
          icon="trash-outline"
          title={t("account.delete.deletedTitle")}
          subtitle={t("account.delete.deletedText")}
          isDestructive
        />
        <SettingsRow
          icon="calendar-outline"
          title={t("account.delete.jobsTitle")}
          subtitle={t("account.delete.jobsText")}
        />
        <SettingsRow
          icon="archive-outline"
          title={t("account.delete.retainedTitle", { business: business.name })}
          subtitle={t("account.delete.retainedText")}
        />
      </RowGroup>
    </ScrollContent>
  );
}

export function DeleteAccountScreen() {
  const { member } = useAccount();
  const { data: members, isLoading } = useMembersQuery();
  const isLastAdmin = member.role === "admin" && members?.filter(({ role }) => role === "admin").length === 1;
  const title = t("account.delete.title");

  if (isLoading || isLastAdmin) {
    return <Screen title={title}>{isLoading ? <PageSkeleton hasPanel={false} /> : <LastAdminOptions />}</Screen>;
  }
  return (
    <Screen
      title={title}
      footer={<DeletionBar label={title} successMessage={t("account.delete.done")} onDelete={deleteAccount} />}
    >
      <DeletionEffects />
    </Screen>
  );
}
