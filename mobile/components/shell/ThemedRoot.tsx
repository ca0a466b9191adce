import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { PaperProvider, Portal } from "react-native-paper";

import { ConfirmationDialog } from "@/components/shell/ConfirmationDialog";
import { ToastHost } from "@/components/shell/ToastHost";
import { getDevice } from "@/lib/device/device";
import { usePreferences } from "@/lib/store/preferences";
import { darkPaperTheme, lightPaperTheme, useIsDark } from "@/lib/theme/theme";

export function ThemedRoot({ children }: { children: ReactNode }) {
  const { appearance } = usePreferences();
  useEffect(() => getDevice().system.setColorScheme(appearance), [appearance]);

  // The inner host keeps sheets below the dialog and the toast.
  return (
    <PaperProvider theme={useIsDark() ? darkPaperTheme : lightPaperTheme}>
      <StatusBar style="light" />
      <Portal.Host>{children}</Portal.Host>
      <ConfirmationDialog />
      <ToastHost />
    </PaperProvider>
  );
}
