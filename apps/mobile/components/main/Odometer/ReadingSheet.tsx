import { isJump } from "@ebike/core/odometer/readingRules";
import type { Bike } from "@ebike/core/schemas/records";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useConfirmation } from "@/context/confirmation";
import type { ReadingTask } from "@/context/readingSheet";
import { useToday } from "@/context/today";
import { useAction } from "@/hooks/useAction";
import { useDiscardQuestion } from "@/hooks/useDiscardQuestion";
import { useNeighbours, useReadingActions } from "@/hooks/useReadings";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { distanceFieldText } from "@/utils/format";
import { AppText } from "../shared/AppText";
import { DateField } from "../shared/form/DateField";
import { NumberField } from "../shared/form/NumberField";
import { sheetInputProps } from "../shared/form/sheetInputProps";
import { PillButton } from "../shared/PillButton";
import { Row } from "../shared/Row";
import { Sheet } from "../shared/Sheet";
import { describeGain, jumpQuestion, readingFormSchema, type CheckedReading } from "./readingFormRules";

interface Props {
  task: ReadingTask;
  bike: Bike;
  onClose: () => void;
}

export function ReadingSheet({ task, bike, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const navigation = useNavigation();
  const ask = useConfirmation();
  const askToDiscard = useDiscardQuestion();
  const actions = useReadingActions(task);
  const setting = { bike, today, initialKm: task.initial?.km };
  const form = useSchemaForm(readingFormSchema(setting, actions.neighbours), {
    reading: distanceFieldText(task.initial?.km, bike.units),
    date: task.initial?.date ?? today,
  });
  const { control } = form;
  const { isDirty, errors } = useFormState({ control });
  const [typedReading, typedDate] = useWatch({ control, name: ["reading", "date"] });
  const neighbours = useNeighbours(task, typedDate || today);

  async function save({ point, before }: CheckedReading): Promise<void> {
    if (isJump(point, before) && !(await ask(jumpQuestion(point, before, setting)))) return;
    await actions.save(point);
    onClose();
  }
  const submit = useAction(() => form.handleSubmit(save)());

  function openLog(): void {
    onClose();
    navigation.navigate("OdometerLog", { bikeId: bike.id });
  }

  return (
    <Sheet
      title={t(task.correctingId === undefined ? "odometer.sheet" : "odometer.correct")}
      name={t("odometer.label")}
      holdsInput={isDirty}
      onShown={() => form.setFocus("reading")}
      onClose={isDirty ? () => askToDiscard(onClose) : onClose}
    >
      <NumberField
        {...sheetInputProps}
        control={control}
        name="reading"
        label={t("odometer.reading")}
        unit={bike.units}
        onSubmitEditing={submit.run}
      />
      <Row spread gap={0}>
        <AppText kind="label" aria-live="polite">
          {neighbours ? describeGain(typedReading, neighbours, setting) : " "}
        </AppText>
        {errors.reading?.message === t("odometer.goesDown") && (
          <PillButton look="text" label={t("odometer.fixEarlier")} onPress={openLog} />
        )}
      </Row>
      <DateField
        control={control}
        name="date"
        label={t("odometer.date")}
        min={bike.purchaseDate}
        max={today}
      />
      <PillButton label={t("common.save")} busy={submit.isRunning} onPress={submit.run} />
    </Sheet>
  );
}
