import { BackHandler } from "react-native";

/** Takes over Android's Back. Returns the way to stop. */
export function onBack(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
