import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { decode } from "@msgpack/msgpack";
import { unzipSync } from "fflate";

const WORDFREQ_CODES = { hr: "sh", sr: "sh" };
const SCRIPTS = {
  el: "Greek",
  ru: "Cyrillic",
  uk: "Cyrillic",
  bg: "Cyrillic",
  ar: "Arabic",
  fa: "Arabic",
  he: "Hebrew",
  hi: "Devanagari",
  bn: "Bengali",
  th: "Thai",
  ko: "Hangul",
  zh: "Han",
  ja: "Han}\\p{scx=Hiragana}\\p{scx=Katakana"
};

function readWordfreq(wheel, language) {
  const size = language === "en" ? "large" : "small";
  const name = `wordfreq/data/${size}_${WORDFREQ_CODES[language] ?? language}.msgpack.gz`;
  const files = unzipSync(readFileSync(wheel), { filter: (file) => file.name === name });
  const [, ...wordsByFrequency] = decode(gunzipSync(files[name]));
  return wordsByFrequency.flat().map((word) => word.replace(/σ$/, "ς"));
}

/**
 * A language's words, most frequent first. wordfreq has no Thai, so those come from the multilingual
 * tokenizer's `pieces`, which for Thai are mostly whole words.
 */
export function commonWords(language, count, { wheel, pieces }) {
  const words =
    language === "th"
      ? pieces.map(([piece]) => piece.replace("▁", "")).filter((piece) => piece.length > 2)
      : readWordfreq(wheel, language);
  const inScript = new RegExp(`^[\\p{scx=${SCRIPTS[language] ?? "Latin"}}]+$`, "u");
  return [...new Set(words.filter((word) => inScript.test(word)))].slice(0, count);
}
