import { INTERVAL_KM } from "@ebike/core/limits";
import { hasAnInterval, scheduleEntryShape } from "@ebike/core/schemas/fields";
import { GENERIC_INTERVALS, isSameInterval, type Interval } from "@ebike/core/service/schedule";
import { shownWhole } from "@ebike/core/units";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useAction } from "@/hooks/useAction";
import type { TrackedItem } from "@/hooks/useGarage";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useServiceActions } from "@/hooks/useServiceRecords";
import { toFieldText } from "@/utils/format";
import { orBlank, typedNumber, typedWholeDistance } from "@/utils/formFields";
import { describeInterval } from "@/utils/serviceText";
import { AppText } from "../shared/AppText";
import { FormPage } from "../shared/form/FormPage";
import { NumberField } from "../shared/form/NumberField";
import { PillButton } from "../shared/PillButton";
import { itemPage } from "../shared/recordPages";
import { SubjectCard } from "./SubjectCard";

function IntervalsForm({ tracked, item }: TrackedItem): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useServiceActions(item);
  const { units } = tracked.bike;
  const standard = GENERIC_INTERVALS[item.kind];
  const form = useSchemaForm(
    z
      .object({
        intervalKm: orBlank(typedWholeDistance(units, INTERVAL_KM, item.intervalKm)),
        intervalDays: orBlank(typedNumber().pipe(scheduleEntryShape.intervalDays.unwrap())),
      })
      .refine(hasAnInterval, { path: ["intervalDays"], error: t("service.needsAnInterval") }),
    {
      intervalKm: toFieldText(item.intervalKm && shownWhole(item.intervalKm, units)),
      intervalDays: toFieldText(item.intervalDays),
    },
  );

  async function save(interval: Interval): Promise<void> {
    await actions.changeInterval(interval);
    navigation.goBack();
  }

  const reset = useAction(() => {
    form.reset();
    return save(standard);
  });
  const resetLabel = t("service.resetIntervals", {
    interval: describeInterval(standard, units).toLowerCase(),
  });

  return (
    <FormPage
      title={t("service.intervals")}
      form={form}
      onSubmit={save}
      footer={
        !isSameInterval(item, standard) && <PillButton look="text" label={resetLabel} onPress={reset.run} />
      }
    >
      <SubjectCard tracked={tracked} kind={item.kind} />
      <AppText tone="neutral">{t("service.intervalsHint")}</AppText>
      <NumberField
        control={form.control}
        name="intervalKm"
        label={t("service.intervalDistance")}
        unit={units}
      />
      <NumberField
        control={form.control}
        name="intervalDays"
        label={t("service.intervalDays")}
        unit={t("service.daysUnit")}
      />
    </FormPage>
  );
}

export const IntervalsPage = itemPage<{ itemId: string }>(IntervalsForm);
