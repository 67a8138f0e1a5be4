// The sheet's own input throws in a browser, so the plain one stays.
export const sheetInputProps = {};
