import { useLocalSearchParams } from "expo-router";

import { JobLoader } from "@/components/jobs/JobLoader";
import { PhotoViewerScreen } from "@/components/jobs/photos/PhotoViewerScreen";
import { t } from "@/lib/i18n";

export default function JobPhotosRoute() {
  const { index = "0" } = useLocalSearchParams<{ index?: string }>();
  return (
    <JobLoader title={t("jobs.photos.title")}>
      {(job) => <PhotoViewerScreen job={job} initialIndex={Number(index)} />}
    </JobLoader>
  );
}
