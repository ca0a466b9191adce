import type { CameraAdapter } from "@/lib/device/camera";

export const browserCamera: CameraAdapter = {};
