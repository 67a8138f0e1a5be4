import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactNode } from "react";
import { ReadingSheetHost } from "@/components/main/Odometer/ReadingSheetHost";
import { deferred } from "@/components/main/shared/deferred";
import { usePreferences } from "@/context/preferences";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import type { StackParams } from "@/types/navigation";
import { navigationTheme } from "@/utils/appTheme";
import { stackRoutes } from "./routes";
import { TabNavigator } from "./TabNavigator";

const { Navigator, Screen } = createNativeStackNavigator<StackParams>();
const BackgroundWork = deferred("BackgroundWork");

export function RootNavigator(): ReactNode {
  const [{ isOnboarded }] = usePreferences();
  const animation = useReducedMotion() ? "none" : "default";
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <ReadingSheetHost>
        <Navigator
          initialRouteName={isOnboarded ? "Tabs" : "Onboarding"}
          // From iOS 26 a swipe anywhere goes back, which would compete with a row's swipe to Edit.
          screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
        >
          <Screen name="Tabs" component={TabNavigator} />
          {Object.entries(stackRoutes).map(([name, page]) => (
            <Screen key={name} name={name as keyof StackParams} component={page as ComponentType} />
          ))}
        </Navigator>
      </ReadingSheetHost>
      <BackgroundWork />
    </NavigationContainer>
  );
}
