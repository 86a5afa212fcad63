import { eld } from "eld/medium";
import { COMMON_WORDS } from "./commonWords.js";
import { countOf } from "./reading.js";
import { LATIN_LANGUAGES, TESSERACT_SCRIPTS } from "./scripts.js";

const MAX_LENGTH = 1000;
const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/gu;
const HAN_AND_KANA = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu;
const ADDRESS = /@|:\/\/|^[ur]\/|\.(com|net|org)\b/i;

// Memes in any language borrow Latin words, so the letters of other scripts count for more.
const SCRIPTS = [
  { letters: /\p{sc=Latin}/gu, weight: 1, languages: [...LATIN_LANGUAGES, "sr"], isLatin: true },
  { letters: HAN_AND_KANA, weight: 5, languages: ["zh", "ja"] },
  ...TESSERACT_SCRIPTS.map(({ name, letters, models }) => ({
    letters,
    weight: name === "Hangul" ? 5 : 2.5,
    languages: Object.keys(models)
  }))
];

// The letters that a language has beyond a to z, or beyond those that its whole script shares.
const ALPHABETS = {
  en: "", tr: "çğıöşüâ", es: "áéíñóúü", pt: "àáâãçéêíóôõú", fr: "àâçèéêëîïôùûœ", de: "äöüß",
  it: "àèéìòù", nl: "éëï", pl: "ąćęłńóśźż", cs: "áčďéěíňóřšťúůýž", sk: "áäčďéíĺľňóôŕšťúýž",
  ro: "ăâîșțşţ", hu: "áéíóöőúüű", hr: "čćđšž", sv: "åäöé", da: "åæøé", nb: "åæøé", fi: "äö",
  ca: "àçèéíïòóúü", vi: "àáâãèéêìíòóôõùúýăđĩũơư", id: "", ms: "",
  sr: "čćđšžђјљњћџ", ru: "ёйщъыьэюя", uk: "ґєіїйщьюя", bg: "йщъьюяѝ",
  ar: "ةكيىأإ", fa: "پچژگکی"
}; // prettier-ignore
const TELLING_LETTERS = new Set(Object.values(ALPHABETS).join(""));

// eld takes Indonesian for Malay, and knows Serbian only in Cyrillic.
const ELD_NAMES = { id: "ms", nb: "no" };
const RELATIVES = [["id", "ms"], ["hr", "sr"], ["da", "nb", "sv"], ["cs", "sk"]]; // prettier-ignore

// eld's scores lie closer together outside Latin, where its byte patterns span fewer letters.
const STATISTICS_WEIGHT = { latin: 12, other: 30 };
const WORD_WEIGHT = 1.4;
const FOREIGN_LETTER_WEIGHT = 2;
// Most memes are in a widely spoken language or in their owner's.
const HEAD_STARTS = { en: 2, es: 0.6, pt: 0.6, de: 0.6, fr: 0.6, tr: 0.6, id: 0.3, ru: 1, ar: 0.5 };
const HINT_HEAD_START = 1.2;
const MIN_LEAD = 1.3;
const MIN_LIKENESS = 0.6;

/** The language of a text, as one of LANGUAGES, or null where the text says too little. */
export function detectLanguage(fullText, hint) {
  const chunks = fullText.slice(0, MAX_LENGTH).normalize("NFC").split(/\s+/);
  const text = chunks.filter((chunk) => !ADDRESS.test(chunk)).join(" ");
  const [script] = SCRIPTS.map((s) => ({ ...s, size: countOf(s.letters, text) * s.weight })).sort(
    (a, b) => b.size - a.size
  );
  if (script.size < 4) return null;
  if (script.languages.length === 1) return script.languages[0];
  if (script.languages.includes("ja")) return chineseOrJapanese(text, hint);

  const words = (
    text
      .replaceAll("İ", "i")
      .toLowerCase()
      .replaceAll("’", "'")
      .match(/[\p{L}\p{M}']+/gu) ?? []
  ).filter((word) => countOf(script.letters, word) > 0);
  const ranked = rank(words, script, hint);
  const [best] = ranked;
  if (!script.isLatin) return best.language;
  // Tags in a near relative are still readable, so only other languages count as rivals.
  const family = RELATIVES.find((group) => group.includes(best.language)) ?? [best.language];
  const rival = ranked.find(({ language }) => !family.includes(language));
  return best.score - rival.score >= MIN_LEAD && best.hasEvidence ? best.language : null;
}

function chineseOrJapanese(text, hint) {
  const [kana, all] = [countOf(KANA, text), countOf(HAN_AND_KANA, text)];
  return kana > 0.1 * all || (hint === "ja" && all <= 6) ? "ja" : "zh";
}

function rank(words, { languages, isLatin }, hint) {
  const distinct = [...new Set(words)];
  const statistics = eld.detect(words.join(" ")).getScores();
  const longWords = distinct.filter((word) => word.length > 2).length;
  // Only Bulgarian writes ъ before a consonant, so there it counts as a letter of its own.
  const spelling = words.join(" ").replace(/ъ(?![еёюя])/g, "ѝ");
  const letters = [...new Set(spelling)].filter((letter) => TELLING_LETTERS.has(letter));
  const sureness = Math.sqrt(Math.min(distinct.length, 30));
  return languages
    .map((language) => {
      const name = isLatin && language === "sr" ? "hr" : (ELD_NAMES[language] ?? language);
      const likeness = statistics[name] ?? 0;
      const common = distinct.filter((word) => COMMON_WORDS[language].has(word));
      const wordScore = common.reduce((sum, word) => sum + (word.length > 1 ? 1 : 0.5), 0);
      const foreign = letters.filter((letter) => !ALPHABETS[language].includes(letter));
      const score =
        STATISTICS_WEIGHT[isLatin ? "latin" : "other"] * sureness * likeness +
        WORD_WEIGHT * wordScore -
        FOREIGN_LETTER_WEIGHT * foreign.length +
        (HEAD_STARTS[language] ?? 0) +
        (language === hint ? HINT_HEAD_START : 0);
      // A name or a lone word fits some language best by chance.
      const isExpected = language === "en" || language === hint || letters.length > foreign.length;
      const hasEvidence = common.some((word) => word.length > 1)
        ? isExpected || distinct.length > 2
        : likeness >= MIN_LIKENESS && (isExpected || longWords > 3);
      return { language, score, hasEvidence };
    })
    .sort((a, b) => b.score - a.score);
}
