import type { FuelUnit } from "@ebike/core/impact/fuelUnits";
import type { Contact } from "@ebike/core/schemas/contact";
import type { Unit } from "@ebike/core/units";
import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "preferences";

/** Settings that stay on this device. */
export interface Preferences {
  isOnboarded: boolean;
  selectedBikeId: string | null;
  /** The default for new bikes, and the unit of totals across bikes. */
  units: Unit;
  contact: Contact | null;
  hasAskedToNotify: boolean;
  /** How fuel is shown beside miles. Beside km it is always in litres. */
  fuelUnit: FuelUnit;
  /** The ids of the milestones dismissed on Home, by bike. */
  seenMilestones: Record<string, string[]>;
}

const DEFAULTS: Preferences = {
  isOnboarded: false,
  selectedBikeId: null,
  units: "km",
  contact: null,
  hasAskedToNotify: false,
  fuelUnit: "litre",
  seenMilestones: {},
};

export async function readPreferences(): Promise<Preferences> {
  const stored = await AsyncStorage.getItem(KEY);
  return { ...DEFAULTS, ...(JSON.parse(stored ?? "{}") as Partial<Preferences>) };
}

export async function savePreferences(preferences: Preferences): Promise<void> {
  await AsyncStorage.setItem(KEY, JSON.stringify(preferences));
}
