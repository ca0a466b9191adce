import { navigateBack } from "@/components/navigation/useCloseScreen";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/lib/i18n";

export function CancelledJobScreen() {
  return (
    <Screen title={t("jobForm.edit")}>
      <EmptyState
        icon="close-circle-outline"
        tone="neutral"
        title={t("jobForm.cancelledTitle")}
        message={t("errors.job_cancelled")}
      >
        <Button label={t("common.close")} onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
