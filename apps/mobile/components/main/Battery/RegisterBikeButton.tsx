import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PillButton } from "../shared/PillButton";

export function RegisterBikeButton({ bikeId }: { bikeId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PillButton
      look="text"
      icon="qrcode-scan"
      label={t("warranty.register")}
      onPress={() => navigation.navigate("Scan", { bikeId })}
    />
  );
}
