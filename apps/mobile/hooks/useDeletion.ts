import { useTranslation } from "react-i18next";
import { useConfirmation, type Question } from "@/context/confirmation";
import { reportFailedSave } from "./useAction";

type Deletion = (question: Pick<Question, "title" | "detail">, remove: () => Promise<void>) => void;

/** Asks, then deletes, and shows a failure. */
export function useDeletion(): Deletion {
  const { t } = useTranslation();
  const ask = useConfirmation();
  return (question, remove) => {
    ask({ ...question, confirmLabel: t("common.delete"), isDestructive: true })
      .then((agreed) => (agreed ? remove() : undefined))
      .catch(reportFailedSave);
  };
}
