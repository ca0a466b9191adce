import Ionicons from "@expo/vector-icons/Ionicons";
import { QueryClientProvider } from "@tanstack/react-query";
import { loadAsync } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { queryClient } from "@/lib/api/queryClient";
import { type Device, installDevice } from "@/lib/device/device";
import { monitorDevice, restoreSession } from "@/lib/queries/session";
import { fontAssets } from "@/lib/theme/typography";

/** Keeps the splash screen up until the fonts and the stored session are loaded. */
export function AppProviders({ device, children }: { device: Device; children: ReactNode }) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    installDevice(device);
    const stopMonitoring = monitorDevice();
    // The app still opens if a step fails: with the system font, or at Sign in.
    void Promise.allSettled([loadAsync({ ...fontAssets, ...Ionicons.font }), restoreSession()]).then(() => {
      setIsReady(true);
      return hideAsync();
    });
    return stopMonitoring;
  }, [device]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
