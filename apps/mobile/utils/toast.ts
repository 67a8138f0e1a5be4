import Toast from "react-native-toast-message";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showSuccess(message: string, action?: ToastAction): void {
  Toast.show({ type: "success", text1: message, props: { action }, visibilityTime: action ? 8_000 : 2_500 });
}

export function showFailure(message: string): void {
  Toast.show({ type: "error", text1: message, props: {}, visibilityTime: 6_000 });
}
