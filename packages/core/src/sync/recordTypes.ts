/** Records that belong to a bike, and go when it goes. */
export const BIKE_RECORD_TYPES = ["serviceItems", "readings", "serviceRecords"] as const;

/** Everything that is synced and exported, bikes before what belongs to them. */
export const RECORD_TYPES = ["bikes", ...BIKE_RECORD_TYPES, "impactSettings"] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const PUSH_PATHS: Record<RecordType, string> = {
  bikes: "/sync/bikes",
  serviceItems: "/sync/service-items",
  readings: "/sync/readings",
  serviceRecords: "/sync/service-records",
  impactSettings: "/sync/impact-settings",
};
