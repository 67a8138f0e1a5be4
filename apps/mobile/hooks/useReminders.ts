import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { usePreferences } from "@/context/preferences";
import { useStore } from "@/context/store";
import { useToday } from "@/context/today";
import { systemClock } from "@/device/clock";
import { askToNotify, notifier, onReminderTapped } from "@/device/notifier";
import { refreshReminders } from "@/storage/reminders";
import { useBackgroundTask } from "./useBackgroundTask";
import { useGarage } from "./useGarage";
import { useMayNotify } from "./useMayNotify";

export function useReminders(): void {
  const store = useStore();
  const today = useToday();
  const garage = useGarage();
  const navigation = useNavigation();
  const { refetch: checkPermission } = useMayNotify();
  const [{ hasAskedToNotify }, changePreferences] = usePreferences();
  // The prompt itself causes a foreground, whose refresh starts before the preference has changed.
  const hasAsked = useRef(hasAskedToNotify);
  const hasRefreshed = useRef(false);

  async function refresh(): Promise<void> {
    const shouldAsk = garage.length > 0 && !hasAsked.current;
    if (shouldAsk) {
      await askToNotify();
      hasAsked.current = true;
    }
    const { data: mayNotify } = await checkPermission();
    if (shouldAsk) changePreferences({ hasAskedToNotify: true });
    // Without permission nothing enters the ledger, so what is due notifies once it is granted.
    if (!mayNotify) return;
    // After a force stop, Android still lists reminders whose alarms it has dropped.
    await refreshReminders(store, notifier, systemClock(), { renewAll: !hasRefreshed.current });
    hasRefreshed.current = true;
  }
  useBackgroundTask(refresh, JSON.stringify([today, garage.map(({ bike, items }) => [bike.name, items])]));

  const openItem = useEffectEvent((itemId: string) => {
    const tracked = garage.find(({ items }) => items.some(({ id }) => id === itemId));
    if (tracked === undefined) return;
    changePreferences({ selectedBikeId: tracked.bike.id });
    navigation.navigate("ServiceDetail", { itemId });
  });
  useEffect(() => onReminderTapped((itemId) => openItem(itemId)), []);
}
