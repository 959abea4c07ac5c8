import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { TabBar } from "./TabBar";
import { wrapInErrorBoundary } from "./wrap-in-error-boundary";

export function TabNavigator(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={wrapInErrorBoundary}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    />
  );
}
