import { router } from "expo-router";

import { MemberPanel } from "@/components/account/MemberPanel";
import { PasswordSheet } from "@/components/account/PasswordSheet";
import { ProfileSheet } from "@/components/account/ProfileSheet";
import { SettingsRow } from "@/components/settings/SettingsRow";
import { confirmSignOut } from "@/components/sync/confirmSignOut";
import { RowGroup } from "@/components/ui/Card";
import { ChoiceGroup } from "@/components/ui/ChoiceGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { useAccount } from "@/lib/queries/account";
import { APPEARANCES, usePreferences } from "@/lib/store/preferences";

const APPEARANCE_CHOICES = APPEARANCES.map((value) => ({ value, label: t(`account.appearance.${value}`) }));

export function AccountScreen() {
  const { user, member } = useAccount();
  const { formatPhone } = useFormatters();
  const { hasSidebar } = useLayout();
  const { appearance } = usePreferences();
  const profileSheet = useDisclosure();
  const passwordSheet = useDisclosure();

  return (
    <Screen title={t("navigation.account")} isRoot={hasSidebar}>
      <ScrollContent>
        <MemberPanel detail={user.email} />
        <RowGroup>
          <SettingsRow
            icon="person-outline"
            title={t("account.profile.title")}
            subtitle={joinDetails(member.name, member.phone && formatPhone(member.phone))}
            onPress={profileSheet.open}
          />
          <SettingsRow icon="key-outline" title={t("account.password.title")} onPress={passwordSheet.open} />
          <SettingsRow
            icon="log-out-outline"
            title={t("account.signOut")}
            hasChevron={false}
            onPress={confirmSignOut}
          />
        </RowGroup>
        <Section title={t("account.appearance.title")}>
          <ChoiceGroup
            choices={APPEARANCE_CHOICES}
            value={appearance}
            onChange={(value) => void usePreferences.setState({ appearance: value })}
          />
        </Section>
        <Section title={t("account.privacy.section")}>
          <RowGroup>
            <SettingsRow
              icon="shield-checkmark-outline"
              title={t("account.privacy.title")}
              onPress={() => router.push("/account/privacy")}
            />
            <SettingsRow
              icon="trash-outline"
              title={t("account.delete.title")}
              isDestructive
              onPress={() => router.push("/account/delete")}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
      {profileSheet.isOpen && <ProfileSheet onClose={profileSheet.close} />}
      {passwordSheet.isOpen && <PasswordSheet onClose={passwordSheet.close} />}
    </Screen>
  );
}
