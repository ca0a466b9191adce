import { SettingsRow } from "@/components/settings/SettingsRow";
import { Icon, type IconName } from "@/components/ui/Icon";
import { getToday } from "@/lib/domain/dates";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";
import { type ExportKind, shareExport } from "@/lib/queries/exports";

const ICONS: Record<ExportKind, IconName> = {
  customers: "people-outline",
  invoices: "receipt-outline",
  payments: "cash-outline",
  catalog: "pricetags-outline",
  business: "archive-outline",
};

export function ExportRow({ kind }: { kind: ExportKind }) {
  const { timeZone } = useAccount().business;
  return (
    <SettingsRow
      icon={ICONS[kind]}
      title={t(`dataTransfer.export.files.${kind}.title`)}
      subtitle={t(`dataTransfer.export.files.${kind}.description`)}
      trailing={<Icon name="download-outline" color="accent" />}
      hasChevron={false}
      needsConnection
      onPress={() => shareExport(kind, getToday(timeZone))}
    />
  );
}
