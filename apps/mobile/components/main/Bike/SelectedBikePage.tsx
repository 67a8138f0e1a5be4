import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSelectedBike, type TrackedBike } from "@/hooks/useGarage";
import { Page } from "../shared/Page";
import { PillButton } from "../shared/PillButton";
import { NoBikePage } from "./NoBikePage";

interface Props {
  title: string;
  children: (tracked: TrackedBike) => ReactNode;
}

/** A tab about the selected bike, with the way to switch bikes beside its title. */
export function SelectedBikePage({ title, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tracked = useSelectedBike();
  if (tracked === undefined) return <NoBikePage title={title} />;
  return (
    <Page
      key={tracked.bike.id}
      title={title}
      action={
        <PillButton
          look="outlined"
          icon="bicycle"
          label={t("bike.list")}
          onPress={() => navigation.navigate("Bikes")}
        />
      }
    >
      {children(tracked)}
    </Page>
  );
}
