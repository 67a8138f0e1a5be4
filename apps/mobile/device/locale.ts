import currencyByRegion from "country-to-currency";
import { getLocales } from "expo-localization";

const [{ languageTag, regionCode }] = getLocales();
const currencies: Partial<Record<string, string>> = currencyByRegion;

export const deviceLocale: string = languageTag;
export const regionCurrency: string = currencies[regionCode ?? ""] ?? "EUR";
