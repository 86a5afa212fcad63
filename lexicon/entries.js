import { Converter } from "opencc-js/cn2t";
import { memoise } from "../services/search/memoise.js";
import { serbianInLatin } from "../services/search/text/otherSpellings.js";
import { phraseOf, splitWords } from "../services/search/text/splitWords.js";

const LATIN = /^[\p{sc=Latin} ]+$/u;
const KINDS_BY_PRECEDENCE =
  "filler label synonym narrower broader guess alternative related common".split(" ");
const traditional = Converter({ from: "cn", to: "tw" });
const precedenceOf = (sense) => KINDS_BY_PRECEDENCE.indexOf(sense.kind);

/** An English word or label as senses name it, and as it is found in the index. */
export const targetOf = memoise(Infinity, (text) => phraseOf(splitWords(text)));

function append(lists, key, values) {
  if (lists.has(key)) lists.get(key).push(...values);
  else lists.set(key, [...values]);
}

/** The surest sense for each language and target; no guess at what is filler. */
function withoutRedundant(senses) {
  const kept = [];
  const surestFirst = (a, b) => precedenceOf(a) - precedenceOf(b) || b.strength - a.strength;
  for (const sense of senses.sort(surestFirst)) {
    const makesItRedundant = (other) =>
      other.language === sense.language &&
      (other.target === sense.target ||
        (sense.kind === "guess" && other.kind === "filler") ||
        (sense.kind === "common" && ["label", "synonym"].includes(other.kind)));
    if (!kept.some(makesItRedundant)) kept.push(sense);
  }
  return kept;
}

// Turkish "su" (water) must not become filler because "şu" (that) folds to it.
const hides = (accented, plain) =>
  accented.kind === "filler" && plain.kind === "label" && accented.language === plain.language;

/** Collects the senses of words, and files them under their folded keys. */
export function createEntries() {
  const byText = new Map();

  function add(text, { kind, language, target, strength = 1 }) {
    const spellings = language === "zh" ? new Set([text, traditional(text)]) : [text];
    for (const spelling of spellings)
      append(byText, spelling, [{ kind, language, target, strength }]);
  }

  /** `[key, senses]` in key order. An accented spelling is a key only if it narrows the senses. */
  function sorted() {
    const byKey = new Map();
    const accented = [];
    for (const [text, senses] of byText) {
      const words = splitWords(text);
      const [key, typed] = [phraseOf(words), phraseOf(words, "typed")];
      if (typed !== key && LATIN.test(typed)) accented.push({ key, typed, senses });
      else if (key) append(byKey, key, senses);
      const serbian = senses.filter((sense) => sense.language === "sr");
      if (key && serbian.length) append(byKey, serbianInLatin(key).replaceAll("dj", "d"), serbian);
    }
    for (const { key, senses } of accented) {
      const others = byKey.get(key) ?? [];
      append(
        byKey,
        key,
        senses.filter((sense) => !others.some((other) => hides(sense, other)))
      );
    }
    for (const { key, typed, senses } of accented) {
      if (byKey.get(key).some((sense) => !senses.includes(sense))) append(byKey, typed, senses);
    }
    return [...byKey.keys()].sort().map((key) => [key, withoutRedundant(byKey.get(key))]);
  }

  return { add, sorted };
}
