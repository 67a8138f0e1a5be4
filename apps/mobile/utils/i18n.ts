import "@/device/pluralRules";
import { use as withPlugin } from "i18next";
import { initReactI18next } from "react-i18next";
import * as english from "@/locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

void withPlugin(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: { ...english } } },
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});
