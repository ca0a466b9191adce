import { JobLoader } from "@/components/jobs/JobLoader";
import { CameraScreen } from "@/components/jobs/photos/CameraScreen";
import { t } from "@/lib/i18n";

export default function JobCameraRoute() {
  return <JobLoader title={t("jobs.camera.title")}>{(job) => <CameraScreen job={job} />}</JobLoader>;
}
