import { Banner } from "@/components/ui/Banner";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { t } from "@/lib/i18n";

export function SyncBanner() {
  if (useIsOnline()) return null;
  return <Banner tone="warning" icon="cloud-offline-outline" message={t("common.states.offlineTitle")} />;
}
