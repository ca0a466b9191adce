import { Redirect, Stack } from "expo-router";

import { useStackOptions } from "@/components/navigation/useStackOptions";
import { MemberShell } from "@/components/shell/MemberShell";
import { QueryScreen } from "@/components/ui/QueryBoundary";
import { t } from "@/lib/i18n";
import { isMemberAccount, useAccountQuery } from "@/lib/queries/account";

export const unstable_settings = { anchor: "(tabs)" };

export default function MemberStack() {
  const accountQuery = useAccountQuery();
  const stackOptions = useStackOptions();
  return (
    <QueryScreen isRoot title={t("common.appName")} query={accountQuery}>
      {(account) =>
        isMemberAccount(account) ? (
          <MemberShell account={account}>
            <Stack screenOptions={stackOptions}>
              <Stack.Screen name="(tabs)" />
            </Stack>
          </MemberShell>
        ) : (
          <Redirect href="/setup" />
        )
      }
    </QueryScreen>
  );
}
