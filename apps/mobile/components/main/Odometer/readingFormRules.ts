import type { Day } from "@ebike/core/day";
import { READING_KM } from "@ebike/core/limits";
import type { OdometerPoint } from "@ebike/core/odometer/point";
import { misfitOf, type Neighbours } from "@ebike/core/odometer/readingRules";
import type { Bike } from "@ebike/core/schemas/records";
import { kmBetween } from "@ebike/core/units";
import { t } from "i18next";
import { z } from "zod";
import type { Question } from "@/context/confirmation";
import { formatDay, formatDistance, formatNearDay } from "@/utils/format";
import { pastDay, typedDistance } from "@/utils/formFields";

interface Setting {
  bike: Bike;
  today: Day;
  initialKm?: number;
}

export interface CheckedReading {
  point: OdometerPoint;
  before: OdometerPoint;
}

function readKm(text: string, { before, after }: Neighbours, setting: Setting): z.ZodSafeParseResult<number> {
  const known = [setting.initialKm, before.km, after?.km].filter((km) => km !== undefined);
  return typedDistance(setting.bike.units, READING_KM, known).safeParse(text);
}

function wordsFor({ km, date }: OdometerPoint, { bike, today }: Setting): { distance: string; day: string } {
  return { distance: formatDistance(km, bike.units), day: formatNearDay(date, today) };
}

export function readingFormSchema(
  setting: Setting,
  neighboursOn: (date: Day) => Promise<Neighbours>,
): z.ZodType<CheckedReading, { reading: string; date: string }> {
  const { purchaseDate } = setting.bike;
  const beforePurchase = t("odometer.beforePurchase", { day: formatDay(purchaseDate) });
  return z
    .object({
      reading: z.string(),
      date: pastDay(setting.today).refine((day) => day >= purchaseDate, beforePurchase),
    })
    .transform(async ({ reading, date }, context) => {
      function refuse(message: string | undefined): never {
        context.addIssue({ code: "custom", path: ["reading"], message });
        return z.NEVER;
      }
      const neighbours = await neighboursOn(date);
      const { data: km, error } = readKm(reading, neighbours, setting);
      if (error) return refuse(error.issues[0]?.message);
      const misfit = misfitOf(km, neighbours);
      if (misfit === "goesDown") return refuse(t("odometer.goesDown"));
      if (misfit && neighbours.after)
        return refuse(t("odometer.aboveLater", wordsFor(neighbours.after, setting)));
      return { point: { km, date }, before: neighbours.before };
    });
}

/** "+42 km since 3 Jan", or the previous reading while the text is not yet one that can follow it. */
export function describeGain(text: string, neighbours: Neighbours, setting: Setting): string {
  const { before } = neighbours;
  const { data: km } = readKm(text, neighbours, setting);
  if (km === undefined || misfitOf(km, neighbours)) return t("odometer.previous", wordsFor(before, setting));
  return t("odometer.gainSince", wordsFor({ ...before, km: kmBetween(before.km, km) }, setting));
}

export function jumpQuestion(point: OdometerPoint, before: OdometerPoint, setting: Setting): Question {
  return {
    title: t("odometer.jumpTitle", wordsFor(point, setting)),
    detail: t("odometer.jumpDetail", wordsFor({ ...before, km: kmBetween(before.km, point.km) }, setting)),
    confirmLabel: t("common.confirm"),
  };
}
