import { laterDay, plusDays } from "@ebike/core/day";
import { contactSchema } from "@ebike/core/schemas/contact";
import { SERVICE_KINDS } from "@ebike/core/service/schedule";
import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { usePreferences } from "@/context/preferences";
import { useToday } from "@/context/today";
import { apiAddress } from "@/device/apiAddress";
import type { TrackedBike } from "@/hooks/useGarage";
import { useRequestActions } from "@/hooks/useRequests";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import type { StackParams } from "@/types/navigation";
import { typedDay } from "@/utils/formFields";
import { SubjectCard } from "../Service/SubjectCard";
import { AppText } from "../shared/AppText";
import { ContactFields, NO_CONTACT } from "../shared/form/ContactFields";
import { DateField } from "../shared/form/DateField";
import { FormPage } from "../shared/form/FormPage";
import { Notice } from "../shared/Notice";
import { bikePage } from "../shared/recordPages";
import { SameVisitChoices } from "./SameVisitChoices";

type Params = StackParams["ServiceRequest"];

function ServiceRequestForm({ tracked, kind, requestId }: Params & { tracked: TrackedBike }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const navigation = useNavigation();
  const [preferences, changePreferences] = usePreferences();
  const actions = useRequestActions(tracked);
  // One id for as long as the form is open, however often it is submitted.
  const [id] = useState(() => randomUUID());
  const refused = tracked.requests.find((request) => request.id === requestId);
  const { contactName, contactEmail, contactPhone } = refused?.body ?? preferences.contact ?? NO_CONTACT;
  const schema = contactSchema.extend({
    extraKinds: z.array(z.enum(SERVICE_KINDS)),
    preferredDate: typedDay().refine((day) => day >= today, t("booking.pastDate")),
  });
  const form = useSchemaForm(schema, {
    contactName,
    contactEmail,
    contactPhone,
    extraKinds: SERVICE_KINDS.filter((other) => other !== kind && refused?.kinds.includes(other)),
    preferredDate: laterDay(today, refused?.body.preferredDate ?? plusDays(today, 1)),
  });
  const { control } = form;
  const { field: extras } = useController({ control, name: "extraKinds" });

  async function send({ extraKinds, preferredDate, ...contact }: z.output<typeof schema>): Promise<void> {
    const { id: bikeId, brand, model, serial } = tracked.bike;
    const bike = { brand, model, serial, odometerKm: tracked.riding.latest.km };
    await actions.submit({ id, bikeId, bike, kind, extraKinds, preferredDate, ...contact }, requestId);
    changePreferences({ contact });
    navigation.goBack();
  }

  return (
    <FormPage
      title={t("booking.title")}
      form={form}
      onSubmit={send}
      submitLabel={t("booking.send")}
      isBlocked={apiAddress === undefined}
      footer={<AppText kind="detail">{t("booking.privacy")}</AppText>}
    >
      {apiAddress === undefined && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={t("booking.noServer")}
          detail={t("booking.noServerDetail")}
        />
      )}
      <SubjectCard tracked={tracked} kind={kind} />
      <SameVisitChoices tracked={tracked} kind={kind} chosen={extras.value} onChange={extras.onChange} />
      <DateField
        control={control}
        name="preferredDate"
        label={t("booking.preferredDate")}
        hint={t("booking.preferredDateHint")}
        min={today}
      />
      <ContactFields control={control} />
    </FormPage>
  );
}

export const ServiceRequestPage = bikePage<Params>(ServiceRequestForm);
