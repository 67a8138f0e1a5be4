import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectedBikePage } from "../Bike/SelectedBikePage";
import { RequestProgress } from "../Booking/RequestProgress";
import { Card } from "../shared/Card";
import { BikeCaption } from "../Bike/BikeCaption";
import { ItemHeading } from "./ItemHeading";
import { ItemProgress } from "./ItemProgress";

export function ServicesPage(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SelectedBikePage title={t("tabs.Services")}>
      {(tracked) => (
        <>
          <BikeCaption tracked={tracked} />
          {tracked.items.map((item) => (
            <Card
              key={item.id}
              testID={`service-${item.kind}`}
              onPress={() => navigation.navigate("ServiceDetail", { itemId: item.id })}
            >
              <ItemHeading item={item} />
              <ItemProgress item={item} unit={tracked.bike.units} />
              <RequestProgress tracked={tracked} kind={item.kind} />
            </Card>
          ))}
        </>
      )}
    </SelectedBikePage>
  );
}
