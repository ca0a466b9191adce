import type { ComponentType } from "react";

import type { CameraAdapter } from "@/lib/device/camera";
import type { DatePickerProps } from "@/lib/device/DatePicker";
import type { FileAdapter } from "@/lib/device/files";
import type { ImageAdapter } from "@/lib/device/images";
import type { LocationAdapter } from "@/lib/device/location";
import type { MapAdapter } from "@/lib/device/map";
import type { NetworkAdapter } from "@/lib/device/network";
import type { PdfAdapter } from "@/lib/device/pdf";
import type { PushAdapter } from "@/lib/device/push";
import type { SecureStorageAdapter } from "@/lib/device/secureStorage";
import type { SystemAdapter } from "@/lib/device/system";
import type { WebContentProps } from "@/lib/device/WebContent";

/** Everything that needs a real phone. The entry point hands an implementation to `<App>`. */
export interface Device {
  serverUrl: string;
  camera: CameraAdapter;
  files: FileAdapter;
  images: ImageAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  network: NetworkAdapter;
  pdf: PdfAdapter;
  push: PushAdapter;
  secureStorage: SecureStorageAdapter;
  system: SystemAdapter;
  DatePicker: ComponentType<DatePickerProps>;
  WebContent: ComponentType<WebContentProps>;
}

let installedDevice: Device | undefined;

export function installDevice(device: Device): void {
  installedDevice = device;
}

export function getDevice(): Device {
  if (!installedDevice) throw new Error("getDevice was called before installDevice.");
  return installedDevice;
}
