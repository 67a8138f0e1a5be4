import { createPermissionHook } from "expo-modules-core";
import { useEffect } from "react";
import { View } from "react-native";
import { askPermission, listen, readPermission } from "../support/phone";

export const useCameraPermissions = createPermissionHook({
  getMethod: () => readPermission("camera"),
  requestMethod: () => askPermission("camera"),
});

export function CameraView({ onBarcodeScanned, ...props }) {
  useEffect(() => listen("barcode", (code) => onBarcodeScanned?.(code)).remove, [onBarcodeScanned]);
  return <View testID="camera" {...props} />;
}
