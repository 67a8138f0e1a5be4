import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { palette } from "@/utils/palette";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({ label, checked, onChange }: Props): ReactNode {
  return (
    <TouchableRipple
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <Row gap={12}>
        <Icon
          name={checked ? "checkbox-marked" : "checkbox-blank-outline"}
          size={24}
          color={checked ? palette.blueFill : palette.muted}
        />
        <AppText>{label}</AppText>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: 44, justifyContent: "center" },
});
