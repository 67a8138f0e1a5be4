import { RANGE_PER_CHARGE_KM } from "@ebike/core/limits";
import { shownWhole } from "@ebike/core/units";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useBattery } from "@/hooks/useBattery";
import { useBikeActions } from "@/hooks/useBikeActions";
import type { TrackedBike } from "@/hooks/useGarage";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { formatNumber, toFieldText } from "@/utils/format";
import { typedWholeDistance } from "@/utils/formFields";
import { BikeCaption } from "../Bike/BikeCaption";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { FactRow } from "../shared/FactRow";
import { FormPage } from "../shared/form/FormPage";
import { NumberField } from "../shared/form/NumberField";
import { bikePage } from "../shared/recordPages";

function ChargingAssumptionsForm({ tracked }: { tracked: TrackedBike }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useBikeActions();
  const { bike, riding } = tracked;
  const range = typedWholeDistance(bike.units, RANGE_PER_CHARGE_KM, bike.rangePerChargeKm);
  const form = useSchemaForm(z.object({ rangePerChargeKm: range }), {
    rangePerChargeKm: toFieldText(shownWhole(bike.rangePerChargeKm, bike.units)),
  });
  const typed = useWatch({ control: form.control, name: "rangePerChargeKm" });
  const rangePerChargeKm = range.safeParse(typed).data ?? bike.rangePerChargeKm;
  const { estimate: saved } = useBattery(tracked);
  const { estimate: previewed } = useBattery({ bike: { ...bike, rangePerChargeKm }, riding });

  const change = (from: string, to: string): string => (from === to ? to : t("battery.change", { from, to }));
  const percent = (value: number): string => t("battery.percent", { value });

  return (
    <FormPage
      title={t("battery.assumptions")}
      form={form}
      onSubmit={(changes) => actions.edit(bike.id, changes).then(() => navigation.goBack())}
    >
      <BikeCaption tracked={tracked} />
      <NumberField
        control={form.control}
        name="rangePerChargeKm"
        label={t("battery.range")}
        unit={bike.units}
        hint={t("battery.rangeHint")}
      />
      <Card tone="info" aria-live="polite" testID="assumptions-preview">
        <AppText kind="subheading">{t("battery.preview")}</AppText>
        <FactRow
          label={t("battery.cycles")}
          value={change(formatNumber(saved.cycles), formatNumber(previewed.cycles))}
        />
        <FactRow
          label={t("battery.capacity")}
          value={change(percent(saved.percent), percent(previewed.percent))}
        />
      </Card>
    </FormPage>
  );
}

export const ChargingAssumptionsPage = bikePage<{ bikeId: string }>(ChargingAssumptionsForm);
