import { t } from "i18next";
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { savePreferences, type Preferences } from "@/storage/preferences";
import { showFailure } from "@/utils/toast";
import { useRequiredContext } from "./useRequiredContext";

type PreferencesState = readonly [Preferences, (changes: Partial<Preferences>) => void];

const PreferencesContext = createContext<PreferencesState | null>(null);

export function PreferencesProvider({
  stored,
  children,
}: PropsWithChildren<{ stored: Preferences }>): ReactNode {
  const [preferences, setPreferences] = useState(stored);

  useEffect(() => {
    if (preferences !== stored)
      savePreferences(preferences).catch(() => showFailure(t("common.settingNotSaved")));
  }, [preferences, stored]);

  function change(changes: Partial<Preferences>): void {
    setPreferences((current) => ({ ...current, ...changes }));
  }

  return <PreferencesContext value={[preferences, change]}>{children}</PreferencesContext>;
}

export function usePreferences(): PreferencesState {
  return useRequiredContext(PreferencesContext);
}
