import type { JobSummary } from "@/lib/api/schema.generated";
import { getDevice } from "@/lib/device/device";
import type { ImageEncoding, SourceImage } from "@/lib/device/images";
import { queueJobPhoto } from "@/lib/queries/jobWrites";

// Keeps a serial number legible, at a few hundred kilobytes.
const PHOTO_ENCODING: ImageEncoding = { format: "jpeg", maxSidePixels: 1600 };

export async function addPhoto(job: JobSummary, image: SourceImage): Promise<void> {
  await queueJobPhoto(job, await getDevice().images.resize(image, PHOTO_ENCODING));
}
