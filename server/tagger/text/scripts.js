import { LANGUAGES } from "../../../constants/languages.js";

/**
 * The scripts that Tesseract reads because PP-OCR cannot, in the order in which they are tried.
 * `models` names the Tesseract data for each language; the first is the one to probe with.
 */
export const TESSERACT_SCRIPTS = [
  {
    name: "Cyrillic",
    letters: /\p{sc=Cyrillic}/gu,
    models: { ru: "rus", uk: "ukr", bg: "bul", sr: "srp" },
    resemblesLatin: true
  },
  {
    name: "Arabic",
    letters: /\p{scx=Arabic}/gu,
    models: { ar: "ara", fa: "fas" },
    // The Arabic model is the surer of the two even on Persian, so what each one reads counts too.
    signs: {
      ara: /[ةأإ]|(?<!\p{L})(ال|(في|على)(?!\p{L}))/gu,
      fas: /[پچژگ\u200c]|(?<!\p{L})(از|را|رو|که|در|این|است|یه|تو|وقتی)(?!\p{L})/gu
    }
  },
  { name: "Devanagari", letters: /\p{sc=Devanagari}/gu, models: { hi: "hin" } },
  { name: "Bengali", letters: /\p{sc=Bengali}/gu, models: { bn: "ben" } },
  { name: "Hangul", letters: /\p{sc=Hangul}/gu, models: { ko: "kor" } },
  { name: "Thai", letters: /\p{sc=Thai}/gu, models: { th: "tha" } },
  { name: "Hebrew", letters: /\p{sc=Hebrew}/gu, models: { he: "heb" } },
  { name: "Greek", letters: /\p{sc=Greek}/gu, models: { el: "ell" }, resemblesLatin: true }
];

const named = (name) => TESSERACT_SCRIPTS.find((script) => script.name === name);
export const [CYRILLIC, GREEK] = [named("Cyrillic"), named("Greek")];

/** Latin, but PP-OCR has no class for most of its vowels. */
export const VIETNAMESE = {
  name: "Vietnamese",
  letters: /\p{sc=Latin}/gu,
  models: { vi: "vie" }
};

export const TESSERACT_LANGUAGES = [...TESSERACT_SCRIPTS, VIETNAMESE].flatMap(({ models }) =>
  Object.values(models)
);

export const PADDLE_SCRIPTS = ["Chinese", "Japanese"];

export const LATIN_LANGUAGES = LANGUAGES.filter(
  (language) =>
    !["zh", "ja"].includes(language) && !TESSERACT_SCRIPTS.some(({ models }) => language in models)
);
