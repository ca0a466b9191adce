import { Stack } from "expo-router";

import { useStackOptions } from "@/components/navigation/useStackOptions";

export const unstable_settings = { anchor: "sign-in" };

export default function AuthStack() {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="sign-in" />
    </Stack>
  );
}
