import { useLocalSearchParams } from "expo-router";

import { JoinScreen } from "@/components/join/JoinScreen";

// The root layout guards this route in neither direction: `dayrig://join?code=` opens with or without a session.
export default function JoinRoute() {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return <JoinScreen code={code} />;
}
