import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Modal } from "react-native-paper";
import type { Question } from "@/context/confirmation";
import { palette } from "@/utils/palette";
import { AppText } from "./AppText";
import { PillButton } from "./PillButton";
import { Stack } from "./Stack";

interface Props {
  question: Question;
  onAnswer: (agreed: boolean) => void;
}

export function ConfirmationDialog({ question, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Modal
      visible
      onDismiss={() => onAnswer(false)}
      overlayAccessibilityLabel={t("common.close")}
      contentContainerStyle={styles.dialog}
    >
      <ScrollView>
        <Stack role="dialog" aria-modal aria-label={question.title}>
          <AppText kind="heading" level={1}>
            {question.title}
          </AppText>
          {question.detail !== undefined && <AppText selectable>{question.detail}</AppText>}
          <Stack gap={4}>
            <PillButton
              label={question.confirmLabel}
              danger={question.isDestructive}
              onPress={() => onAnswer(true)}
            />
            <PillButton
              look="text"
              label={question.declineLabel ?? t("common.cancel")}
              onPress={() => onAnswer(false)}
            />
          </Stack>
        </Stack>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: "90%", margin: 20, padding: 20, borderRadius: 8, backgroundColor: palette.page },
});
