import type { Bike } from "@ebike/core/schemas/records";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useBikeActions } from "@/hooks/useBikeActions";
import { useDeletion } from "@/hooks/useDeletion";
import { useGoToTab } from "@/hooks/useGoToTab";
import { showSuccess } from "@/utils/toast";
import { PillButton } from "../shared/PillButton";

export function RemoveBikeButton({ bike, onAgreed }: { bike: Bike; onAgreed: () => void }): ReactNode {
  const { t } = useTranslation();
  const actions = useBikeActions();
  const askThenDelete = useDeletion();
  const goToTab = useGoToTab();

  function remove(): void {
    askThenDelete(
      { title: t("bike.removeTitle", { name: bike.name }), detail: t("bike.removeDetail") },
      async () => {
        onAgreed();
        await actions.remove(bike.id);
        goToTab("Home");
        showSuccess(t("bike.removed"));
      },
    );
  }

  return <PillButton look="text" danger icon="delete-outline" label={t("bike.remove")} onPress={remove} />;
}
