import { Tabs } from "expo-router/js-tabs";

import { TabBar } from "@/components/navigation/TabBar";
import { useLayout } from "@/lib/hooks/useLayout";

export default function TabsLayout() {
  const { hasSidebar } = useLayout();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !hasSidebar && <TabBar selectedRouteName={state.routes[state.index]?.name} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
