import { BusinessProfileScreen } from "@/components/business/BusinessProfileScreen";
import { QueryScreen } from "@/components/ui/QueryBoundary";
import { t } from "@/lib/i18n";
import { useSetupOptionsQuery } from "@/lib/queries/business";

export default function BusinessProfileRoute() {
  return (
    <QueryScreen title={t("business.profileTitle")} query={useSetupOptionsQuery()}>
      {(options) => <BusinessProfileScreen options={options} />}
    </QueryScreen>
  );
}
