import { v5 } from "uuid";
import type { ServiceKind } from "./schedule";

/** Derived rather than random, so that every device gives a bike's item the same id. */
export function serviceItemId(bikeId: string, kind: ServiceKind): string {
  return v5(kind, bikeId);
}
