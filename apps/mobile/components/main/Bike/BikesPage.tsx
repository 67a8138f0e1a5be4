import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { useBikeActions } from "@/hooks/useBikeActions";
import { useGarage, useSelectedBike } from "@/hooks/useGarage";
import type { RouteProps } from "@/types/navigation";
import { pageContent, PageFrame } from "../shared/PageFrame";
import { Row } from "../shared/Row";
import { BikeChoice } from "./BikeChoice";
import { NewBikeButtons } from "./NewBikeButtons";

export function BikesPage({ navigation }: RouteProps<"Bikes">): ReactNode {
  const { t } = useTranslation();
  const garage = useGarage();
  const selected = useSelectedBike();
  const { select } = useBikeActions();

  function switchTo(bikeId: string): void {
    select(bikeId);
    navigation.goBack();
  }

  return (
    <PageFrame title={t("bike.list")}>
      <FlatList
        data={garage}
        keyExtractor={({ bike }) => bike.id}
        contentContainerStyle={pageContent}
        renderItem={({ item }) => (
          <BikeChoice
            tracked={item}
            isSelected={item === selected}
            onSelect={() => switchTo(item.bike.id)}
            onEdit={() => navigation.navigate("BikeForm", { bikeId: item.bike.id })}
          />
        )}
        ListFooterComponent={
          <Row wrap gap={12}>
            <NewBikeButtons />
          </Row>
        }
      />
    </PageFrame>
  );
}
