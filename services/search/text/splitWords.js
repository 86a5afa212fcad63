import { fold } from "./fold.js";

const MAX_WORD_LENGTH = 48;

const HAN = "\\u3005-\\u3007\\u3400-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{323af}";
const HANGUL = "\\u1100-\\u11ff\\uac00-\\ud7a3";
const KANA = "\\u3041-\\u3096\\u309d\\u309e\\u30a1-\\u30fa\\u30fc-\\u30fe";
const THAI = "\\u0e01-\\u0e30\\u0e32\\u0e33\\u0e40-\\u0e46";
const LETTER = `(?![${HAN}${HANGUL}${KANA}${THAI}])[\\p{L}\\p{N}]\\p{M}*`;

const SCRIPT_BY_GROUP = [null, "emoji", "han", "hangul", "kana", "thai", "spaced"];
const WORD = new RegExp(
  [
    "([\\u{1f1e6}-\\u{1f1ff}]{2}|\\p{Extended_Pictographic})",
    `([${HAN}])`,
    `([${HANGUL}])`,
    `([${KANA}])`,
    `([${THAI}]\\p{M}{0,3})`,
    `((?:${LETTER}){1,500}(?:'(?:${LETTER}){1,500}){0,8})`
  ].join("|"),
  "gu"
);
const ASCII_TEXT = /^[\t-~]*$/;
const ASCII_WORD = /[a-z0-9]{1,500}(?:'[a-z0-9]{1,500}){0,8}/g;

// Persian's half space, the Hebrew geresh and the Catalan middle dot join a word as apostrophes do.
const JOINERS = /[`´‘’ʼ′·\u05f3\u05f4\u200c]/g;
const INVISIBLE =
  // eslint-disable-next-line no-misleading-character-class
  /\u200d[♀♂]|[©®™\u00ad\u0640\u200b\u200d-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff\u{1f3fb}-\u{1f3ff}]/gu;
const STRETCHED = /(\D)\1{3,}/g;
const HALF_A_CHARACTER = /[\ud800-\udbff]$/;

function spacedWord(typed, start) {
  const folded = fold(typed.replaceAll("'", "")).replace(STRETCHED, "$1$1$1");
  const text =
    folded.length > MAX_WORD_LENGTH
      ? folded.slice(0, MAX_WORD_LENGTH).replace(HALF_A_CHARACTER, "")
      : folded;
  return { text, typed, start, script: "spaced" };
}

function wordOf(match) {
  const script = SCRIPT_BY_GROUP[match.indexOf(match[0], 1)] ?? "spaced";
  if (script === "spaced") return spacedWord(match[0], match.index);
  return { text: fold(match[0]), typed: match[0], start: match.index, script };
}

/**
 * Splits text into `{ text, typed, start, script }`, where `text` is folded. In scripts written
 * without spaces (and in Korean, whose particles stick to nouns) each character is a word.
 */
export function splitWords(text) {
  if (ASCII_TEXT.test(text)) {
    return Array.from(text.toLowerCase().replaceAll("`", "'").matchAll(ASCII_WORD), wordOf);
  }
  const clean = text.replace(JOINERS, "'").replace(INVISIBLE, "").normalize("NFKC").toLowerCase();
  return Array.from(clean.matchAll(WORD), wordOf).filter((word) => word.text);
}

export const isCharacter = (word) => word.script !== "spaced" && word.script !== "emoji";

/** Words run together, so that "sponge bob" and "SpongeBob" are one key. */
export const joinWords = (words) => words.map((word) => word.text).join("");

export const keyOf = (text) => joinWords(splitWords(text));

export const touches = (word, next) => word.start + word.typed.length === next.start;

/** The words as they were written, in lower case. */
export function spell(words) {
  return words
    .map((word, at) => (at && !touches(words[at - 1], word) ? ` ${word.typed}` : word.typed))
    .join("");
}

/** The lexicon's key: spaces are kept only where the script has them. */
export function phraseOf(words, spelling = "text") {
  const isSpaced = (at) => at && !isCharacter(words[at - 1]) && !isCharacter(words[at]);
  return words.map((word, at) => (isSpaced(at) ? " " : "") + word[spelling]).join("");
}
