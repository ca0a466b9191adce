import { NotFoundState } from "@/components/ui/ErrorStates";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/lib/i18n";

export default function NotFoundRoute() {
  return (
    <Screen title={t("common.appName")}>
      <NotFoundState />
    </Screen>
  );
}
