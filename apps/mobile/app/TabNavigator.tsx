import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { TabBar } from "@/components/main/shared/TabBar";
import type { TabParams } from "@/types/navigation";
import { tabRoutes } from "./routes";

const { Navigator, Screen } = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  return (
    <Navigator
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabRoutes} />}
    >
      {tabRoutes.map(({ name, page }) => (
        <Screen key={name} name={name} component={page} />
      ))}
    </Navigator>
  );
}
