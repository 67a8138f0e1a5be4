import { useTranslation } from "react-i18next";
import { useConfirmation } from "@/context/confirmation";

/** Asks before typed text is dropped, and calls back if the rider agrees. */
export function useDiscardQuestion(): (onDiscard: () => void) => void {
  const { t } = useTranslation();
  const ask = useConfirmation();
  return (onDiscard) => {
    const question = { title: t("form.discardTitle"), confirmLabel: t("form.discard"), isDestructive: true };
    void ask(question).then((agreed) => agreed && onDiscard());
  };
}
