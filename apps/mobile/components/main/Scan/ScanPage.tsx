import { readSerial } from "@ebike/core/serial";
import { selectionAsync } from "expo-haptics";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useAction } from "@/hooks/useAction";
import { useBikeActions } from "@/hooks/useBikeActions";
import { useGarage } from "@/hooks/useGarage";
import { useGoToTab } from "@/hooks/useGoToTab";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useSerialLookup, type LookupProblem } from "@/hooks/useSerialLookup";
import type { RouteProps } from "@/types/navigation";
import { showSuccess } from "@/utils/toast";
import { FormScroll } from "../shared/form/FormScroll";
import { TextField } from "../shared/form/TextField";
import { Notice } from "../shared/Notice";
import { pageContent, PageFrame } from "../shared/PageFrame";
import { PillButton } from "../shared/PillButton";
import { Viewfinder } from "./Viewfinder";

export function ScanPage({ navigation, route }: RouteProps<"Scan">): ReactNode {
  const { t } = useTranslation();
  const bikeId = route.params?.bikeId;
  const garage = useGarage();
  const { select } = useBikeActions();
  const goToTab = useGoToTab();
  const { mutateAsync: lookUp } = useSerialLookup();
  const [problem, setProblem] = useState<LookupProblem | "noSerial" | null>(null);
  const serialField = z
    .string()
    .transform(readSerial)
    .pipe(z.string(t("scan.badSerial")));
  const form = useSchemaForm(z.object({ serial: serialField }), { serial: "" });

  async function register({ serial }: { serial: string }): Promise<void> {
    const held = garage.find(({ bike }) => bike.serial === serial)?.bike;
    if (held) {
      select(held.id);
      showSuccess(t("scan.alreadyHeld", { name: held.name }));
      return goToTab("Home");
    }
    setProblem(null);
    const found = await lookUp(serial);
    if (typeof found === "string") return setProblem(found);
    if (navigation.isFocused()) navigation.replace("BikeForm", { bikeId, maker: found });
  }
  const submit = useAction(() => form.handleSubmit(register)());

  function takeCode(text: string): void {
    const serial = readSerial(text);
    if (serial === null) return setProblem("noSerial");
    void selectionAsync();
    form.setValue("serial", serial);
    submit.run();
  }

  return (
    <PageFrame title={t("scan.title")}>
      <FormScroll contentContainerStyle={pageContent}>
        <Viewfinder onCode={takeCode} />
        {problem && (
          <Notice
            alert
            tone="warning"
            icon="alert-outline"
            title={t(`scan.problems.${problem}`)}
            detail={t(`scan.problemDetails.${problem}`)}
          >
            {problem !== "noSerial" && (
              <>
                <PillButton look="outlined" label={t("common.retry")} onPress={submit.run} />
                {bikeId === undefined && (
                  <PillButton
                    look="text"
                    label={t("scan.addUnregistered")}
                    onPress={() => navigation.replace("BikeForm")}
                  />
                )}
              </>
            )}
          </Notice>
        )}
        <TextField
          control={form.control}
          name="serial"
          label={t("scan.serial")}
          hint={t("scan.serialHint")}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="search"
          onSubmitEditing={submit.run}
        />
        <PillButton label={t("scan.lookUp")} busy={submit.isRunning} onPress={submit.run} />
      </FormScroll>
    </PageFrame>
  );
}
