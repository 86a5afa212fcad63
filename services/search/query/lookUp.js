import { isVocabulary } from "../lexicon/senses.js";
import { otherSpellings } from "../text/otherSpellings.js";
import { joinWords, phraseOf } from "../text/splitWords.js";
import { countTypos, typosAllowedIn } from "../text/typos.js";
import { INFLECTED_LANGUAGES, wordForms } from "../text/wordForms.js";

const STRENGTH = { form: 0.94, completion: 0.85, typo: 0.75, compound: 0.65 };
const SHORTEST_JOINED_PART = 3;
const SHORTEST_TO_COMPLETE = 3;
const SHORTEST_COMPOUND_HEAD = 4;
const KEYS_SCANNED = 120;
const COMPLETIONS = 4;

export const hasMeaning = (sense) => isVocabulary(sense) || sense.kind === "guess";

const weakened = (senses, way) =>
  senses.map((sense) => ({ ...sense, way, strength: sense.strength * STRENGTH[way] }));

export const startsAKey = (lexicon, prefix) => lexicon.keysStartingWith(prefix, 1).length > 0;

/** Accents decide where the lexicon knows the difference ("chó" and "cho", "thé" and "the"). */
export function exactSenses(lexicon, words) {
  const [typed, folded] = [phraseOf(words, "typed"), phraseOf(words)];
  const keys = new Set([typed, folded]);
  if (words.every((word) => word.text.length >= SHORTEST_JOINED_PART)) keys.add(joinWords(words));
  for (const key of keys) {
    const senses = lexicon.sensesOf(key);
    if (senses.length) return senses;
  }
  return [];
}

export function sensesOfForms(lexicon, text, language) {
  const forms = wordForms(text, language, (stem) => startsAKey(lexicon, stem));
  const senses = forms.flatMap(lexicon.sensesOf);
  return weakened(
    senses.filter(
      (sense) => sense.language === language && (isVocabulary(sense) || sense.kind === "related")
    ),
    "form"
  );
}

/** A single word's own senses, and those of its other forms and spellings. */
export function sensesOfWord(lexicon, word) {
  const exact = exactSenses(lexicon, [word]);
  if (word.script !== "spaced") return exact;
  const languagesOf = (senses) => new Set(senses.map((sense) => sense.language));
  const isEnglishFiller = exact.some((sense) => sense.kind === "filler" && sense.language === "en");
  if (isEnglishFiller) return exact;
  const settled = languagesOf(exact.filter((sense) => ["label", "filler"].includes(sense.kind)));
  const known = languagesOf(exact);
  const languages = (known.size ? [...known] : INFLECTED_LANGUAGES).filter(
    (language) => language === "en" || !settled.has(language)
  );
  const spellings = otherSpellings(word, false);
  const respelled = spellings
    .flatMap((spelling) => lexicon.sensesOf(spelling))
    .filter((sense) => hasMeaning(sense) && !settled.has(sense.language));
  const ofForms = [word.text, ...spellings].flatMap((text) =>
    languages.flatMap((language) => sensesOfForms(lexicon, text, language))
  );
  return [...exact, ...weakened(respelled, "form"), ...ofForms];
}

/** For a word that the lexicon lacks: the words that it starts, misspells or is a compound of. */
export function sensesOfUnknownWord(lexicon, text, isUnfinished) {
  const vocabularyOf = (key) => lexicon.sensesOf(key).filter(isVocabulary);
  const senses = [];
  if (isUnfinished && text.length >= SHORTEST_TO_COMPLETE) {
    const completions = lexicon
      .keysStartingWith(text, KEYS_SCANNED)
      .filter((key) => key.length <= 2 * text.length)
      .sort((a, b) => a.length - b.length)
      .map(vocabularyOf)
      .filter((found) => found.length);
    senses.push(...weakened(completions.slice(0, COMPLETIONS).flat(), "completion"));
  }
  if (!typosAllowedIn(text.slice(1))) return senses;
  const half = Math.ceil(text.length / 2);
  const misspelt = lexicon
    .keysStartingWith(text.slice(0, half), KEYS_SCANNED)
    .filter((key) => countTypos(text, key) === 1);
  senses.push(...weakened(misspelt.flatMap(vocabularyOf), "typo"));
  const shortestHead = Math.max(SHORTEST_COMPOUND_HEAD, half);
  for (let length = text.length - 1; !senses.length && length >= shortestHead; length--) {
    senses.push(...weakened(vocabularyOf(text.slice(0, length)), "compound"));
  }
  return senses;
}
