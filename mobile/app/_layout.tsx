import { Stack } from "expo-router";

import { useStackOptions } from "@/components/navigation/useStackOptions";
import { ThemedRoot } from "@/components/shell/ThemedRoot";
import { useSession } from "@/lib/store/session";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

export default function RootLayout() {
  const isSignedIn = useSession((session) => session.token !== null);
  return (
    <ThemedRoot>
      <Stack screenOptions={useStackOptions()}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
          <Stack.Screen name="setup" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </ThemedRoot>
  );
}
