// The order is also the column order of vocabulary/labels/.
export const LANGUAGES =
  "en tr es pt fr de it nl pl cs sk ro hu hr sv da nb fi ca el ru uk bg sr ar fa he hi bn th vi id ms ja ko zh".split(
    " "
  );

export const RIGHT_TO_LEFT_LANGUAGES = ["ar", "fa", "he"];

const OTHER_CODES = { no: "nb", nn: "nb", iw: "he", in: "id" };

/** The first of these BCP 47 tags ("pt-BR") that we support, or English. */
export function firstSupportedLanguage(tags) {
  const codes = tags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]);
  return codes.map((code) => OTHER_CODES[code] ?? code).find((c) => LANGUAGES.includes(c)) ?? "en";
}

export const LANGUAGE_NAMES = {
  en: "English",
  tr: "Türkçe",
  es: "Español",
  pt: "Português",
  fr: "Français",
  de: "Deutsch",
  it: "Italiano",
  nl: "Nederlands",
  pl: "Polski",
  cs: "Čeština",
  sk: "Slovenčina",
  ro: "Română",
  hu: "Magyar",
  hr: "Hrvatski",
  sv: "Svenska",
  da: "Dansk",
  nb: "Norsk bokmål",
  fi: "Suomi",
  ca: "Català",
  el: "Ελληνικά",
  ru: "Русский",
  uk: "Українська",
  bg: "Български",
  sr: "Српски",
  ar: "العربية",
  fa: "فارسی",
  he: "עברית",
  hi: "हिन्दी",
  bn: "বাংলা",
  th: "ไทย",
  vi: "Tiếng Việt",
  id: "Bahasa Indonesia",
  ms: "Bahasa Melayu",
  ja: "日本語",
  ko: "한국어",
  zh: "中文"
};
