import "@expo/metro-runtime";
import "@/lib/device/intlPolyfills";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "@/App";
import { nativeDevice } from "@/lib/device/nativeDevice";

void preventAutoHideAsync();
registerRootComponent(() => <App device={nativeDevice} />);
