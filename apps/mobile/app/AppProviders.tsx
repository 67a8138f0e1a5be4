import { QueryClientProvider } from "@tanstack/react-query";
import type { PropsWithChildren, ReactNode } from "react";
import { ThemeProvider } from "react-native-paper";
import { ConfirmationHost } from "@/components/main/shared/ConfirmationHost";
import { ToastHost } from "@/components/main/shared/ToastHost";
import { AccountProvider } from "@/context/account";
import { PreferencesProvider } from "@/context/preferences";
import { StoreContext } from "@/context/store";
import { TodayProvider } from "@/context/today";
import { KeyboardProvider } from "@/device/keyboard";
import type { OpenedApp } from "@/hooks/useLaunch";
import { materialTheme } from "@/utils/appTheme";

export function AppProviders({
  store,
  queryClient,
  preferences,
  children,
}: PropsWithChildren<OpenedApp>): ReactNode {
  return (
    <KeyboardProvider>
      <QueryClientProvider client={queryClient}>
        <StoreContext value={store}>
          <PreferencesProvider stored={preferences}>
            <TodayProvider>
              <ThemeProvider theme={materialTheme}>
                <AccountProvider>
                  <ConfirmationHost>{children}</ConfirmationHost>
                </AccountProvider>
                <ToastHost />
              </ThemeProvider>
            </TodayProvider>
          </PreferencesProvider>
        </StoreContext>
      </QueryClientProvider>
    </KeyboardProvider>
  );
}
