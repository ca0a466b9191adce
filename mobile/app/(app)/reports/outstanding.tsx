import { useLocalSearchParams } from "expo-router";

import { OutstandingScreen } from "@/components/reports/OutstandingScreen";

export default function OutstandingRoute() {
  const { age } = useLocalSearchParams<{ age?: string }>();
  return <OutstandingScreen age={age} />;
}
