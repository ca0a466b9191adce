import { useLocalSearchParams } from "expo-router";

import { ScheduleScreen } from "@/components/schedule/ScheduleScreen";

export default function ScheduleRoute() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <ScheduleScreen initialDate={date} />;
}
