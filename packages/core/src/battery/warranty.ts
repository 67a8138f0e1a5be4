import { daysBetween, plusMonths, wholeMonthsBetween, type Day } from "../day";
import type { Model, Registration } from "../schemas/catalogue";
import type { Bike } from "../schemas/records";

const ENDS_SOON_DAYS = 60;

export type MakerFacts = Pick<
  Bike,
  "isMakerBike" | "serial" | "modelId" | "saleDate" | "warrantyEnd" | "makerModel"
>;

export const ANY_BRAND: MakerFacts = {
  isMakerBike: false,
  serial: null,
  modelId: null,
  saleDate: null,
  warrantyEnd: null,
  makerModel: null,
};

/** What a successful look-up caches with a bike. */
export function makerFacts(registration: Registration, model: Model): MakerFacts {
  return {
    isMakerBike: true,
    serial: registration.serial,
    modelId: model.id,
    saleDate: registration.saleDate,
    warrantyEnd: plusMonths(registration.saleDate, model.warrantyMonthsBattery),
    makerModel: model,
  };
}

export interface Cover {
  /** The last covered day. */
  end: Day;
  state: "active" | "endsSoon" | "expired";
  daysLeft: number;
  monthsLeft: number;
  /** How far today lies between the sale and the end, from 0 to 1. */
  shareUsed: number;
}

export interface Warranty {
  model: Model;
  serial: string;
  saleDate: Day;
  battery: Cover;
  frame: Cover;
}

function coverOf(saleDate: Day, end: Day, today: Day): Cover {
  const daysLeft = daysBetween(today, end);
  const length = Math.max(1, daysBetween(saleDate, end));
  return {
    end,
    state: daysLeft < 0 ? "expired" : daysLeft <= ENDS_SOON_DAYS ? "endsSoon" : "active",
    daysLeft,
    monthsLeft: wholeMonthsBetween(today, end),
    shareUsed: Math.min(1, Math.max(0, 1 - daysLeft / length)),
  };
}

/** Null for every bike but the maker's. It runs from the sale, whatever purchase date the rider enters. */
export function warrantyOf(bike: MakerFacts, today: Day): Warranty | null {
  const { isMakerBike, serial, saleDate, warrantyEnd, makerModel } = bike;
  if (!isMakerBike || !serial || !saleDate || !warrantyEnd || !makerModel) return null;
  return {
    model: makerModel,
    serial,
    saleDate,
    battery: coverOf(saleDate, warrantyEnd, today),
    frame: coverOf(saleDate, plusMonths(saleDate, makerModel.warrantyMonthsFrame), today),
  };
}
