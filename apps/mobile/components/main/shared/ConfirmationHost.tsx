import { useState, type PropsWithChildren, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { ConfirmationContext, type Question } from "@/context/confirmation";
import { ConfirmationDialog } from "./ConfirmationDialog";
import { Layer } from "./Layer";

export function ConfirmationHost({ children }: PropsWithChildren): ReactNode {
  const [asked, setAsked] = useState<{ question: Question; answer: (agreed: boolean) => void } | null>(null);

  function ask(question: Question): Promise<boolean> {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      function answer(agreed: boolean): void {
        setAsked(null);
        resolve(agreed);
      }
      setAsked({ question, answer });
    });
  }

  return (
    <ConfirmationContext value={ask}>
      <Layer isCovered={asked !== null}>{children}</Layer>
      {asked && <ConfirmationDialog question={asked.question} onAnswer={asked.answer} />}
    </ConfirmationContext>
  );
}
