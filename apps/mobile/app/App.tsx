import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { CrashBoundary } from "@/components/main/Crash/CrashBoundary";
import { LaunchGate } from "@/components/main/Launch/LaunchGate";
import { AppProviders } from "./AppProviders";
import { RootNavigator } from "./RootNavigator";

export function App(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} role="main">
      <StatusBar style="dark" />
      <LaunchGate>
        {(opened) => (
          <AppProviders {...opened}>
            <CrashBoundary>
              <RootNavigator />
            </CrashBoundary>
          </AppProviders>
        )}
      </LaunchGate>
    </SafeAreaProvider>
  );
}
