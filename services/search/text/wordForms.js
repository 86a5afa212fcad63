import { memoise } from "../memoise.js";
import { ENDINGS, ENGLISH_IRREGULARS, STACKING_LANGUAGES } from "./endings.js";
import { fold } from "./fold.js";
import { serbianInLatin } from "./otherSpellings.js";

const KEPT_WORDS = 1000;
const SHORTEST_STEM = 3;
const SHORTEST_HINDI_STEM = 2;

export const INFLECTED_LANGUAGES = ["en", ...Object.keys(ENDINGS)];

const alphabetOf = (text) => text.charCodeAt(0) >> 7;

const endingsByAlphabet = memoise(Infinity, (language) => {
  const endings = ENDINGS[language]?.split(/\s+/).map(fold) ?? [];
  if (language === "sr") endings.push(...endings.map(serbianInLatin));
  const byAlphabet = {};
  for (const ending of new Set(endings)) (byAlphabet[alphabetOf(ending)] ??= []).push(ending);
  return byAlphabet;
});

// One vowel and one consonant at the end of a short word: "hop" makes "hopping", never "hoping".
const DOUBLES_ITS_END = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

function inflectEnglish(base) {
  if (/[^aeiou]y$/.test(base)) {
    const stem = base.slice(0, -1);
    return [`${base}ing`, ...["ies", "ied", "ier", "iest"].map((ending) => stem + ending)];
  }
  const plural = /(s|x|z|ch|sh|o)$/.test(base) ? [`${base}es`, `${base}s`] : [`${base}s`];
  if (base.endsWith("ee")) return [...plural, `${base}ing`];
  const doubled = base + base[base.length - 1];
  const stems = DOUBLES_ITS_END.test(base) ? [doubled] : [base.replace(/e$/, ""), doubled];
  return [...plural, ...stems.flatMap((stem) => [`${stem}ing`, `${stem}ed`])];
}

const NOT_INFLECTED = /^(news|wedding|evening|morning|during|pants|james|need|seed|feed|weed)$/;

function englishForms(word) {
  if (!/^[a-z]+$/.test(word) || NOT_INFLECTED.test(word)) return [];
  const irregulars = ENGLISH_IRREGULARS.filter((forms) => forms.includes(word));
  const cut = [1, 2, 3, 4].map((length) => word.slice(0, -length));
  const bases = cut
    .flatMap((stem) => [stem, `${stem}e`, `${stem}y`])
    .filter((base) => /[aeiouy]/.test(base.slice(0, -1)) || base.endsWith("y"))
    .filter((base) => base.length >= SHORTEST_STEM && inflectEnglish(base).includes(word));
  const regular = [word, ...bases, ...irregulars.map(([base]) => base)]
    .filter((base) => base.length >= SHORTEST_STEM)
    .flatMap((base) => [base, ...inflectEnglish(base)]);
  const ofBases = ENGLISH_IRREGULARS.filter(([base]) => bases.includes(base));
  return [...regular, ...irregulars.flat(), ...ofBases.flat()].filter(
    (form) => !NOT_INFLECTED.test(form)
  );
}

const otherEnglishForms = memoise(KEPT_WORDS, (word) =>
  [...new Set(englishForms(word))].filter((form) => form !== word)
);

function stemsOf(word, endings, shortest) {
  return endings
    .filter((ending) => word.length - ending.length >= shortest && word.endsWith(ending))
    .map((ending) => word.slice(0, -ending.length));
}

/**
 * What other forms this folded word could have in a language. Most are not words, which is harmless:
 * they are only looked up. `isWorthTrying(stem)` can rule a stem out before its forms are made.
 */
export function wordForms(word, language, isWorthTrying = () => true) {
  if (language === "en") return otherEnglishForms(word);
  const endings = endingsByAlphabet(language)[alphabetOf(word)];
  const shortest = language === "hi" ? SHORTEST_HINDI_STEM : SHORTEST_STEM;
  if (!endings || word.length < shortest) return [];
  let stems = stemsOf(word, endings, shortest);
  if (STACKING_LANGUAGES.includes(language)) {
    stems = stems.flatMap((stem) => [stem, ...stemsOf(stem, endings, shortest + 1)]);
  }
  return [...new Set([word, ...stems])]
    .filter(isWorthTrying)
    .flatMap((stem) => [stem, ...endings.map((ending) => stem + ending)])
    .filter((form) => form !== word);
}
