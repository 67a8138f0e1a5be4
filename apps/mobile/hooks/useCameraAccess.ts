import { useQuery } from "@tanstack/react-query";
import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { onForeground } from "@/device/appEvents";
import { openAppSettings } from "@/device/appSettings";
import { prepareQrDecoder } from "@/device/qrDecoder";

export interface CameraAccess {
  /** "blocked" is a refusal that only the system's settings can lift. */
  state: "asking" | "granted" | "denied" | "blocked" | "unavailable";
  allow: () => void;
}

/** Asks for the camera at once, and looks again on return from Settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, request, check] = useCameraPermissions({ request: true });
  const decoder = useQuery({
    queryKey: ["qrDecoder"],
    queryFn: () => prepareQrDecoder().then(() => null),
    staleTime: Infinity,
  });
  useEffect(() => onForeground(() => void check()), [check]);

  const allow = (): void => void request();
  if (permission === null || decoder.isPending) return { state: "asking", allow };
  if (permission.granted) return { state: decoder.isError ? "unavailable" : "granted", allow };
  return permission.canAskAgain ? { state: "denied", allow } : { state: "blocked", allow: openAppSettings };
}
