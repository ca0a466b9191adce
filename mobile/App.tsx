import { ExpoRoot } from "expo-router";

import { AppProviders } from "@/components/shell/AppProviders";
import type { Device } from "@/lib/device/device";

const routes = require.context("./app", true, /\.tsx$/);

export function App({ device }: { device: Device }) {
  return (
    <AppProviders device={device}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
