export const MEGABYTE = 1024 * 1024;

export const PUSH_RECORDS = 1_000;
export const PUSH_BYTES = MEGABYTE / 2;

export const PAGE_RECORDS = 2_000;
export const PAGE_BYTES = MEGABYTE / 2;

/** The JSON of one account's records: about 180,000 readings. */
export const ACCOUNT_BYTES = 32 * MEGABYTE;

/** Above `ACCOUNT_BYTES`, so that the export of a full account can be restored. */
export const EXPORT_FILE_BYTES = 50 * MEGABYTE;
export const EXPORT_FILE_BIKES = 500;
