import { laterDay } from "@ebike/core/day";
import { READING_KM } from "@ebike/core/limits";
import { serviceRecordSchema, type ServiceRecord } from "@ebike/core/schemas/records";
import { kmBetween } from "@ebike/core/units";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useReadingSheet } from "@/context/readingSheet";
import { useToday } from "@/context/today";
import { reportFailedSave } from "@/hooks/useAction";
import type { TrackedItem } from "@/hooks/useGarage";
import { useCurrency } from "@/hooks/useImpactSettings";
import { useOdometerOn } from "@/hooks/useReadings";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useServiceActions, type RecordDetails } from "@/hooks/useServiceRecords";
import { distanceFieldText, formatDistance, toFieldText } from "@/utils/format";
import { orBlank, pastDay, typedDistance, typedNumber } from "@/utils/formFields";
import { kindName } from "@/utils/serviceText";
import { showSuccess } from "@/utils/toast";
import { DateField } from "../shared/form/DateField";
import { FormPage } from "../shared/form/FormPage";
import { NumberField } from "../shared/form/NumberField";
import { TextField } from "../shared/form/TextField";
import { PillButton } from "../shared/PillButton";
import { SubjectCard } from "./SubjectCard";

/** Mark done, and the correction of a record. */
export function ServiceRecordForm({
  tracked,
  item,
  record,
}: TrackedItem & { record?: ServiceRecord }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const navigation = useNavigation();
  const actions = useServiceActions(item);
  const openSheet = useReadingSheet();
  const currency = useCurrency();
  const { units } = tracked.bike;
  const { latest } = tracked.riding;
  const distance = typedDistance(units, READING_KM, [latest.km, record?.doneKm ?? latest.km]);
  const isReached = (km: number): boolean => kmBetween(km, latest.km) >= 0;
  const form = useSchemaForm(
    z.object({
      doneDate: pastDay(today),
      doneKm: distance.refine(
        isReached,
        t("service.aboveOdometer", { distance: formatDistance(latest.km, units) }),
      ),
      notes: serviceRecordSchema.shape.notes,
      cost: orBlank(typedNumber().pipe(serviceRecordSchema.shape.cost.unwrap())),
    }),
    {
      doneDate: record?.doneDate ?? today,
      doneKm: distanceFieldText(record?.doneKm ?? latest.km, units),
      notes: record?.notes ?? "",
      cost: toFieldText(record?.cost ?? null),
    },
  );
  const { control, setValue, trigger } = form;
  const { isSubmitted } = useFormState({ control });
  const [typedDate, typedKm] = useWatch({ control, name: ["doneDate", "doneKm"] });
  const km = distance.safeParse(typedKm).data ?? 0;
  const [followsDate, setFollowsDate] = useState(record === undefined);
  const loggedKm = useOdometerOn(
    item.bikeId,
    followsDate ? pastDay(today).safeParse(typedDate).data : undefined,
  );
  const isFromLog = loggedKm !== undefined && typedDate < latest.date;

  // Today's figure on an earlier service would put the next one off, so it follows the date until edited.
  useEffect(() => {
    if (loggedKm !== undefined) setValue("doneKm", distanceFieldText(loggedKm, units));
  }, [loggedKm, units, setValue]);

  // Updating the odometer from here lifts the refusal.
  useEffect(() => {
    if (isSubmitted) void trigger("doneKm");
  }, [latest.km, loggedKm, isSubmitted, trigger]);

  async function markDone(details: RecordDetails): Promise<void> {
    const id = await actions.markDone(details);
    const undo = {
      label: t("common.undo"),
      onPress: () => void actions.removeRecord(id).catch(reportFailedSave),
    };
    showSuccess(t("service.markedDone", { item: kindName(item.kind) }), undo);
  }

  async function save(details: RecordDetails): Promise<void> {
    await (record ? actions.editRecord(record.id, details) : markDone(details));
    navigation.goBack();
  }

  return (
    <FormPage title={t(record ? "service.editRecord" : "service.markDone")} form={form} onSubmit={save}>
      <SubjectCard tracked={tracked} kind={item.kind} />
      <DateField control={control} name="doneDate" label={t("service.date")} max={today} />
      <NumberField
        control={control}
        name="doneKm"
        label={t("service.odometer")}
        unit={units}
        hint={isFromLog ? t(loggedKm === null ? "service.beforeLog" : "service.fromLog") : undefined}
        onFocus={() => setFollowsDate(false)}
      />
      {isSubmitted && !isReached(km) && (
        <PillButton
          look="outlined"
          label={t("service.updateOdometer", { distance: formatDistance(km, units) })}
          onPress={() =>
            openSheet({ bikeId: item.bikeId, initial: { km, date: laterDay(typedDate, latest.date) } })
          }
        />
      )}
      <TextField
        control={control}
        name="notes"
        label={t("service.notes")}
        placeholder={t("service.optional")}
        multiline
      />
      <NumberField
        control={control}
        name="cost"
        label={t("service.cost")}
        unit={currency}
        placeholder={t("service.optional")}
      />
    </FormPage>
  );
}
