import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useEffectEvent, useRef, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { onBack } from "@/device/backButton";
import { palette } from "@/utils/palette";
import { AppText } from "./AppText";
import { RoundButton } from "./RoundButton";
import { Row } from "./Row";
import { Stack } from "./Stack";

const SLIDE = { duration: 180 };

interface Props {
  title: string;
  /** What screen readers call the sheet. */
  name: string;
  /** Called once, when the sheet has slid into place. Focusing a field sooner scrolls the page. */
  onShown: () => void;
  onClose: () => void;
  /** While there is typed text, only the Close button and Back dismiss the sheet. */
  holdsInput: boolean;
}

export function Sheet({
  title,
  name,
  onShown,
  onClose,
  holdsInput,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasShown = useRef(false);

  // The newest listener gets Back, so subscribing again would take it from a dialog above the sheet.
  const close = useEffectEvent(onClose);
  useEffect(() => onBack(() => close()), []);

  function announceShown(): void {
    if (!hasShown.current && !holdsInput) onShown();
    hasShown.current = true;
  }

  return (
    <GestureHandlerRootView style={styles.scrim}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={holdsInput}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        // By default the library folds its content into one element for screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE}
        backgroundComponent={null}
        handleComponent={null}
        enablePanDownToClose={!holdsInput}
        keyboardBlurBehavior="restore"
        onChange={announceShown}
        onClose={onClose}
        topInset={insets.top}
        style={styles.sheet}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Stack
            role="dialog"
            aria-modal
            aria-label={name}
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: insets.bottom + 16 }]}
          >
            <View style={styles.grip} />
            <Row>
              <AppText kind="title" level={1} style={styles.title}>
                {title}
              </AppText>
              <RoundButton icon="close" label={t("common.close")} onPress={onClose} />
            </Row>
            {children}
          </Stack>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", inset: 0, backgroundColor: palette.scrim },
  sheet: { backgroundColor: palette.page, borderTopLeftRadius: 16, borderTopRightRadius: 16 },
  content: { padding: 16, paddingTop: 8 },
  grip: { alignSelf: "center", width: 36, height: 4, borderRadius: 2, backgroundColor: palette.border },
  title: { flex: 1 },
});
