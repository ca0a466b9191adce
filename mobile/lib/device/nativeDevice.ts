import { nativeCamera } from "@/lib/device/camera";
import { NativeDatePicker } from "@/lib/device/DatePicker";
import type { Device } from "@/lib/device/device";
import { nativeFiles } from "@/lib/device/files";
import { nativeImages } from "@/lib/device/images";
import { nativeLocation } from "@/lib/device/location";
import { nativeMap } from "@/lib/device/map";
import { nativeNetwork } from "@/lib/device/network";
import { nativePdf } from "@/lib/device/pdf";
import { nativePush } from "@/lib/device/push";
import { nativeSecureStorage } from "@/lib/device/secureStorage";
import { resolveServerUrl } from "@/lib/device/serverUrl";
import { nativeSystem } from "@/lib/device/system";
import { NativeWebContent } from "@/lib/device/WebContent";

export const nativeDevice: Device = {
  serverUrl: resolveServerUrl(__DEV__),
  camera: nativeCamera,
  files: nativeFiles,
  images: nativeImages,
  location: nativeLocation,
  map: nativeMap,
  network: nativeNetwork,
  pdf: nativePdf,
  push: nativePush,
  secureStorage: nativeSecureStorage,
  system: nativeSystem,
  DatePicker: NativeDatePicker,
  WebContent: NativeWebContent,
};
