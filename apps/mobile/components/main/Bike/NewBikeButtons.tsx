import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PillButton } from "../shared/PillButton";

export function NewBikeButtons(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <PillButton icon="plus" label={t("bike.add")} onPress={() => navigation.navigate("BikeForm")} />
      <PillButton
        look="outlined"
        icon="qrcode-scan"
        label={t("scan.title")}
        onPress={() => navigation.navigate("Scan")}
      />
    </>
  );
}
