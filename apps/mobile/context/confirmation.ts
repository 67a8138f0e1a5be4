import { createContext } from "react";
import { useRequiredContext } from "./useRequiredContext";

export interface Question {
  title: string;
  detail?: string;
  confirmLabel: string;
  /** "Cancel" unless given. */
  declineLabel?: string;
  isDestructive?: boolean;
}

/** Shows a dialog, and resolves to whether the rider agreed. */
export type AskToConfirm = (question: Question) => Promise<boolean>;

export const ConfirmationContext = createContext<AskToConfirm | null>(null);

export function useConfirmation(): AskToConfirm {
  return useRequiredContext(ConfirmationContext);
}
