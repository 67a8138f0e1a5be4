import { useNavigation } from "@react-navigation/native";
import type { TabParams } from "@/types/navigation";

/** Closes every drill-down screen and shows a tab. */
export function useGoToTab(): (screen: keyof TabParams) => void {
  const navigation = useNavigation();
  return (screen) => navigation.navigate("Tabs", { screen }, { pop: true });
}
