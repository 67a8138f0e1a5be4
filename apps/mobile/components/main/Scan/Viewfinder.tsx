import { CameraView } from "expo-camera";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCameraAccess } from "@/hooks/useCameraAccess";
import { palette } from "@/utils/palette";
import { AppText } from "../shared/AppText";
import { Notice } from "../shared/Notice";
import { PillButton } from "../shared/PillButton";
import { RoundButton } from "../shared/RoundButton";

/** The camera, or why there is none. Reports each code once, though the camera reports it many times. */
export function Viewfinder({ onCode }: { onCode: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { state, allow } = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const seen = useRef(new Set<string>());

  function latch({ data }: { data: string }): void {
    if (seen.current.has(data)) return;
    seen.current.add(data);
    onCode(data);
  }

  const detail = t("scan.typeInstead");
  if (state === "asking")
    return <Notice tone="info" icon="camera-outline" title={t("scan.asking")} detail={detail} />;
  if (state === "unavailable" || hasFailed) {
    return <Notice tone="warning" icon="camera-off-outline" title={t("scan.unavailable")} detail={detail} />;
  }
  if (state !== "granted") {
    return (
      <Notice tone="info" icon="camera-off-outline" title={t("scan.denied")} detail={detail}>
        <PillButton
          look="outlined"
          label={t(state === "blocked" ? "common.openSettings" : "scan.allow")}
          onPress={allow}
        />
      </Notice>
    );
  }
  return (
    <>
      <View style={styles.window}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <CameraView
            facing="back"
            enableTorch={isTorchOn}
            barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
            onBarcodeScanned={latch}
            onMountError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View style={styles.target} />
        <RoundButton
          icon={isTorchOn ? "flashlight-off" : "flashlight"}
          label={t(isTorchOn ? "scan.torchOff" : "scan.torchOn")}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.torch}
        />
      </View>
      <AppText tone="neutral" centered>
        {t("scan.aim")}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  window: {
    height: 280,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 6,
    overflow: "hidden",
    backgroundColor: palette.text,
  },
  target: { width: 180, height: 180, borderRadius: 16, borderWidth: 3, borderColor: palette.blue },
  torch: { position: "absolute", right: 8, bottom: 8, backgroundColor: palette.page },
});
