import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useBikeActions } from "@/hooks/useBikeActions";
import { useGarage, type TrackedBike } from "@/hooks/useGarage";
import { palette } from "@/utils/palette";
import { Card } from "../shared/Card";
import { IconLine } from "../shared/IconLine";

/** Keeps an all-clear on one bike from hiding what is due on another. */
export function OtherBikesCard({ selected }: { selected: TrackedBike }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { select } = useBikeActions();
  const others = useGarage().filter(
    ({ bike, attention }) => bike.id !== selected.bike.id && attention.length > 0,
  );
  const [first] = others;
  if (first === undefined) return null;
  return (
    <Card onPress={() => (others.length === 1 ? select(first.bike.id) : navigation.navigate("Bikes"))}>
      <IconLine
        chevron
        icon="alert-circle"
        color={palette.red}
        title={t("home.otherBikes", { count: others.length, name: first.bike.name })}
      />
    </Card>
  );
}
