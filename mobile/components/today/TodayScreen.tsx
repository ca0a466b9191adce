import { Screen } from "@/components/ui/Screen";
import { t } from "@/lib/i18n";

export function TodayScreen() {
  return (
    <Screen isRoot title={t("navigation.today")}>
      {null}
    </Screen>
  );
}
