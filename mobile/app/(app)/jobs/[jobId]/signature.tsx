import { JobLoader } from "@/components/jobs/JobLoader";
import { JobSignatureScreen } from "@/components/jobs/JobSignatureScreen";
import { t } from "@/lib/i18n";

export default function JobSignatureRoute() {
  return <JobLoader title={t("jobs.signatures.capture")}>{(job) => <JobSignatureScreen job={job} />}</JobLoader>;
}
