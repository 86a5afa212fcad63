import "../platform/pluralRules";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { firstSupportedLanguage } from "../constants/languages.js";
import translations from "./index";

export const deviceLanguage = () =>
  firstSupportedLanguage(getLocales().map((locale) => locale.languageTag));

const i18n = createInstance();

i18n
  .use(initReactI18next)
  .use({
    type: "backend",
    init() {},
    read: (language, _, done) => done(null, translations[language]())
  })
  .init({
    lng: deviceLanguage(),
    fallbackLng: "en",
    initAsync: false,
    // React Native draws text as text.
    interpolation: { escapeValue: false },
    react: { useSuspense: false }
  });

export default i18n;
