import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { ToastCard } from "./ToastCard";

// Leaves Back and the page's main action free.
const BELOW_TITLE = 58;

const renderToast: ToastConfig[string] = (params) => <ToastCard {...params} />;
const config: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={config} position="top" topOffset={insets.top + BELOW_TITLE} />;
}
