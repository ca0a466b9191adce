import { router } from "expo-router";

import { addPhoto } from "@/components/jobs/photos/addPhoto";
import { MenuSheet } from "@/components/ui/Menu";
import type { JobSummary } from "@/lib/api/schema.generated";
import { getDevice } from "@/lib/device/device";
import { t } from "@/lib/i18n";

const GALLERY_SELECTION_LIMIT = 10;

export function AddPhotoSheet({ job, onClose }: { job: JobSummary; onClose: () => void }) {
  async function openCamera() {
    await getDevice().camera.requestPermission();
    router.push(`/jobs/${job.id}/camera`);
  }

  async function addFromGallery() {
    // One at a time: each resize decodes a full-size bitmap.
    for (const image of await getDevice().images.pickFromGallery(GALLERY_SELECTION_LIMIT)) await addPhoto(job, image);
  }

  return (
    <MenuSheet
      title={t("jobs.photos.add")}
      items={[
        { label: t("jobs.photos.take"), icon: "camera-outline", onPress: openCamera },
        { label: t("jobs.photos.choose"), icon: "images-outline", onPress: addFromGallery },
      ]}
      onClose={onClose}
    />
  );
}
