import { memoise } from "../services/search/memoise.js";
import { serbianInLatin } from "../services/search/text/otherSpellings.js";
import { phraseOf, splitWords } from "../services/search/text/splitWords.js";

const ACCENTED_LATIN = /^[\p{sc=Latin} ]+$/u;

/** An English word or label as senses name it, and as it is found in the index. */
export const targetOf = memoise(Infinity, (text) => phraseOf(splitWords(text)));

const idOf = ({ kind, language, target }) => `${kind} ${language} ${target}`;

function keep(entries, key, sense) {
  if (!entries.has(key)) entries.set(key, new Map());
  const senses = entries.get(key);
  const earlier = senses.get(idOf(sense));
  if (!earlier || earlier.strength < sense.strength) senses.set(idOf(sense), sense);
}

const PRECEDENCE = [
  "filler",
  "label",
  "synonym",
  "narrower",
  "broader",
  "guess",
  "related",
  "common"
];

/** One sense for each language and target, and no guess where the language has a sure meaning. */
function withoutRedundant(senses) {
  const kept = [];
  for (const kind of PRECEDENCE) {
    for (const sense of senses.filter((each) => each.kind === kind)) {
      const isRedundant = kept.some(
        (other) =>
          other.language === sense.language &&
          ((other.target && other.target === sense.target) ||
            (kind === "guess" && other.kind === "filler" && !sense.isAccented) ||
            (kind === "common" && PRECEDENCE.indexOf(other.kind) < 3))
      );
      if (!isRedundant) kept.push(sense);
    }
  }
  return kept;
}

// Turkish "su" (water) must not become filler because "şu" (that) folds to it.
const hidesAWord = (sense, senses) =>
  sense.kind === "filler" &&
  sense.isAccented &&
  senses.some(
    (other) => other.kind === "label" && other.language === sense.language && !other.isAccented
  );

/** Collects the senses of words under their folded keys. */
export function createEntries() {
  const folded = new Map();
  const accented = new Map();
  const foldedOf = new Map();

  function add(text, sense) {
    const words = splitWords(text);
    const [key, typed] = [phraseOf(words), phraseOf(words, "typed")];
    if (!key) return;
    const isAccented = typed !== key && ACCENTED_LATIN.test(typed);
    const full = { strength: 1, ...sense, isAccented };
    keep(folded, key, full);
    if (sense.language === "sr") keep(folded, serbianInLatin(key).replaceAll("dj", "d"), full);
    if (!isAccented) return;
    keep(accented, typed, full);
    foldedOf.set(typed, key);
  }

  /** `[key, senses]` in key order. An accented spelling is a key only if it narrows the senses. */
  function sorted() {
    const narrowing = [...accented].filter(
      ([typed, senses]) => senses.size < folded.get(foldedOf.get(typed)).size
    );
    return [...folded, ...narrowing]
      .map(([key, found]) => {
        const senses = [...found.values()];
        return [key, withoutRedundant(senses.filter((sense) => !hidesAWord(sense, senses)))];
      })
      .sort(([a], [b]) => (a < b ? -1 : 1));
  }

  return { add, sorted };
}
