// Takes away what Node has and a phone lacks, so that code which leans on it fails here too.
const MISSING_FROM_INTL = "DisplayNames ListFormat Locale PluralRules RelativeTimeFormat Segmenter";

for (const name of MISSING_FROM_INTL.split(" ")) delete Intl[name];
if (process.env.EXPO_OS === "ios") delete Intl.NumberFormat.prototype.formatToParts;
delete globalThis.crypto;

// The test tools need Buffer, but this library chooses its code by whether there is one.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
require("@exodus/bytes/encoding-lite.js");
globalThis.Buffer = Buffer;
