import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TrackedItem } from "@/hooks/useGarage";
import { describeInterval } from "@/utils/serviceText";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { IconLine } from "../shared/IconLine";
import { ItemActions } from "./ItemActions";
import { ItemHeading } from "./ItemHeading";
import { ItemProgress } from "./ItemProgress";

export function ItemOverview({ tracked, item }: TrackedItem): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, units, isMakerBike } = tracked.bike;
  return (
    <>
      <AppText tone="neutral">{t(`service.about.${item.kind}`)}</AppText>
      <Card>
        <ItemHeading item={item} title={name} />
        <ItemProgress item={item} unit={units} />
        <ItemActions tracked={tracked} item={item} />
      </Card>
      <Card onPress={isMakerBike ? undefined : () => navigation.navigate("Intervals", { itemId: item.id })}>
        <IconLine
          icon="repeat"
          title={describeInterval(item, units)}
          detail={t(isMakerBike ? "service.makerIntervals" : "service.changeIntervals")}
          chevron={!isMakerBike}
        />
      </Card>
    </>
  );
}
