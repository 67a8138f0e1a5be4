import { useRef, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import type { IconName } from "@/types/icon";
import { palette } from "@/utils/palette";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { RoundButton } from "./RoundButton";
import { Stack } from "./Stack";

interface Props {
  name: string;
  onOpen: (row: SwipeableMethods | null) => void;
  onEdit: () => void;
  onDelete: () => void;
}

export function SwipeRow({ name, onOpen, onEdit, onDelete, children }: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const row = useRef<SwipeableMethods>(null);

  // Screen readers use the row's own buttons instead.
  function underlay(icon: IconName, label: string, backgroundColor: string, onPress: () => void): ReactNode {
    return (
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={[styles.underlay, { backgroundColor }]}
        onPress={() => {
          row.current?.close();
          onPress();
        }}
      >
        <Icon name={icon} color={palette.onFill} />
        <AppText kind="badge" style={styles.underlayText}>
          {label}
        </AppText>
      </Pressable>
    );
  }

  return (
    <Swipeable
      ref={row}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableWillOpen={() => onOpen(row.current)}
      renderLeftActions={() => underlay("pencil", t("common.edit"), palette.greenText, onEdit)}
      renderRightActions={() => underlay("delete", t("common.delete"), palette.redText, onDelete)}
    >
      <Card style={styles.card}>
        <Stack grow gap={2} accessible>
          {children}
        </Stack>
        <RoundButton
          icon="pencil-outline"
          color={palette.mutedText}
          label={t("common.editNamed", { name })}
          onPress={onEdit}
        />
        <RoundButton
          icon="delete-outline"
          color={palette.mutedText}
          label={t("common.deleteNamed", { name })}
          onPress={onDelete}
        />
      </Card>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, paddingVertical: 12, paddingRight: 4 },
  underlay: { minWidth: 80, alignItems: "center", justifyContent: "center", gap: 2, borderRadius: 6 },
  underlayText: { color: palette.onFill },
});
