import { JobLoader } from "@/components/jobs/JobLoader";
import { AddressPinScreen } from "@/components/map/AddressPinScreen";
import { NotFoundState } from "@/components/ui/ErrorStates";
import { t } from "@/lib/i18n";

export default function JobPinRoute() {
  return (
    <JobLoader title={t("map.pin.title")}>
      {({ address }) => (address ? <AddressPinScreen address={address} /> : <NotFoundState />)}
    </JobLoader>
  );
}
