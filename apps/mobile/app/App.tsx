import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { CrashBoundary } from "@/components/main/Crash/CrashBoundary";
import { LaunchGate } from "@/components/main/Launch/LaunchGate";
import { AppProviders } from "./AppProviders";
import { RootNavigator } from "./RootNavigator";

export function App(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <View role="main" style={StyleSheet.absoluteFill}>
        <LaunchGate>
          {(opened) => (
            <AppProviders {...opened}>
              <CrashBoundary>
                <RootNavigator />
              </CrashBoundary>
            </AppProviders>
          )}
        </LaunchGate>
      </View>
    </SafeAreaProvider>
  );
}
