export interface Bounds {
  readonly min: number;
  readonly max: number;
}

export const BIKE_NAME_LENGTH = 40;
export const LABEL_LENGTH = 80;
export const NOTES_LENGTH = 2_000;
export const EARLIEST_DAY = "1990-01-01";

export const START_KM: Bounds = { min: 0, max: 200_000 };
export const READING_KM: Bounds = { min: 0, max: 1_000_000 };
export const BATTERY_WH: Bounds = { min: 100, max: 2_000 };
export const RANGE_PER_CHARGE_KM: Bounds = { min: 5, max: 500 };
export const INTERVAL_KM: Bounds = { min: 10, max: 100_000 };
export const INTERVAL_DAYS: Bounds = { min: 1, max: 3_650 };
export const SERVICE_COST: Bounds = { min: 0, max: 100_000_000 };
export const WARRANTY_MONTHS: Bounds = { min: 0, max: 600 };

export const CAR_SHARE: Bounds = { min: 0, max: 1 };
export const FUEL_L_PER_100: Bounds = { min: 0.5, max: 50 };
export const FUEL_PRICE: Bounds = { min: 0, max: 100_000 };
export const CAR_CO2_KG_PER_L: Bounds = { min: 0, max: 10 };
