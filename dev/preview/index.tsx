import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { App } from "@/App";
import type { Device } from "@/lib/device/device";

import { browserCamera } from "./standIns/camera";
import { BrowserDatePicker } from "./standIns/DatePicker";
import { browserFiles } from "./standIns/files";
import { browserImages } from "./standIns/images";
import { browserLocation } from "./standIns/location";
import { browserMap } from "./standIns/map";
import { browserPush } from "./standIns/push";
import { browserNetwork, browserPdf, browserSecureStorage, browserSystem } from "./standIns/system";
import { BrowserWebContent } from "./standIns/WebContent";

const browserDevice: Device = {
  serverUrl: `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
  camera: browserCamera,
  files: browserFiles,
  images: browserImages,
  location: browserLocation,
  map: browserMap,
  network: browserNetwork,
  pdf: browserPdf,
  push: browserPush,
  secureStorage: browserSecureStorage,
  system: browserSystem,
  DatePicker: BrowserDatePicker,
  WebContent: BrowserWebContent,
};

registerRootComponent(() => <App device={browserDevice} />);
