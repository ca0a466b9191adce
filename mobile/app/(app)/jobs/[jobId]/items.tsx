import { JobItemsScreen } from "@/components/jobs/JobItemsScreen";
import { JobLoader } from "@/components/jobs/JobLoader";
import { t } from "@/lib/i18n";

export default function JobItemsRoute() {
  return <JobLoader title={t("jobs.work.title")}>{(job) => <JobItemsScreen job={job} />}</JobLoader>;
}
