import { openSettings } from "expo-linking";

export function openAppSettings(): void {
  void openSettings();
}
