import { OptionSheet } from "@/components/forms/OptionSheet";
import { useOnMyWay } from "@/components/jobs/useOnMyWay";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";
import { formatDuration } from "@/lib/i18n/formatters";

const ARRIVAL_MINUTES = [5, 10, 15, 20, 30, 45, 60];

export function ArrivalTimeRow({ jobId }: { jobId: string }) {
  const notifyCustomer = useOnMyWay(jobId);
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        title={t("jobs.onMyWay.withArrival")}
        titleColor="accent"
        leading={<Icon name="time-outline" color="accent" />}
        needsConnection
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t("jobs.onMyWay.arrivalTitle")}
          options={ARRIVAL_MINUTES.map((minutes) => ({
            value: minutes,
            label: t("jobs.onMyWay.arrivalOption", { duration: formatDuration(minutes) }),
          }))}
          onSelect={notifyCustomer}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
