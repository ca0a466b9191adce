import { Redirect } from "expo-router";

import { SetupScreen } from "@/components/business/SetupScreen";
import { QueryScreen } from "@/components/ui/QueryBoundary";
import { t } from "@/lib/i18n";
import { useAccountQuery } from "@/lib/queries/account";
import { useSetupOptionsQuery } from "@/lib/queries/business";

export default function SetupRoute() {
  const { data: account } = useAccountQuery();
  const optionsQuery = useSetupOptionsQuery();
  if (account?.business) return <Redirect href="/" />;
  return (
    <QueryScreen isRoot title={t("business.setupTitle")} query={optionsQuery}>
      {(options) => <SetupScreen options={options} formerBusinessName={account?.formerBusinessName} />}
    </QueryScreen>
  );
}
