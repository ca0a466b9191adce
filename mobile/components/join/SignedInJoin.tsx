import { useState } from "react";

import { navigateBack } from "@/components/navigation/useCloseScreen";
import { confirmSignOut } from "@/components/sync/confirmSignOut";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import type { Account } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useAccountQuery } from "@/lib/queries/account";
import { joinWithSession } from "@/lib/queries/invitations";

function JoinAction({ code, account }: { code: string; account: Account }) {
  // Held from the first render, because a successful join also sets `account.business`.
  const [existingBusiness] = useState(account.business);

  // Without a business, the only screen below this one is Business setup, which redirects a member to Today.
  async function joinAndClose() {
    await joinWithSession(code);
    navigateBack();
  }

  if (existingBusiness) {
    return (
      <>
        <Banner tone="warning" message={t("auth.join.alreadyMember", { business: existingBusiness.name })} />
        <Button label={t("account.signOut")} variant="primary" onPress={confirmSignOut} />
      </>
    );
  }
  return (
    <>
      <Text color="secondaryText">{t("auth.join.currentAccount", { email: account.user.email })}</Text>
      <Button label={t("auth.join.submit")} variant="primary" needsConnection onPress={joinAndClose} />
    </>
  );
}

export function SignedInJoin({ code }: { code: string }) {
  return (
    <QueryBoundary query={useAccountQuery()} skeleton={<RowsSkeleton rowCount={1} />}>
      {(account) => <JoinAction code={code} account={account} />}
    </QueryBoundary>
  );
}
