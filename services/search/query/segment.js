import { MAX_TAG_LENGTH } from "../../../constants/limits.js";
import { isVocabulary } from "../lexicon/senses.js";
import { isCharacter, phraseOf, touches } from "../text/splitWords.js";
import { exactSenses, startsAKey } from "./lookUp.js";

/** Every run of words, `{ from, to, senses }`, that the lexicon knows; single spaced words aside. */
export function knownPhrases(lexicon, words) {
  const phrases = [];
  for (let from = 0; from < words.length; from++) {
    const last = Math.min(words.length, from + MAX_TAG_LENGTH);
    for (let to = from + (isCharacter(words[from]) ? 1 : 2); to <= last; to++) {
      const run = words.slice(from, to);
      const senses = exactSenses(lexicon, run);
      if (senses.length) phrases.push({ from, to, senses });
      if (!startsAKey(lexicon, phraseOf(run))) break;
    }
  }
  return phrases;
}

const continuesRun = (words, at) =>
  at > 0 &&
  isCharacter(words[at - 1]) &&
  isCharacter(words[at]) &&
  touches(words[at - 1], words[at]);

/** The split of one run that prefers long known words, and the vocabulary's among those. */
function splitRun(from, to, phrases) {
  const best = { [to]: { score: 0, parts: [] } };
  for (let at = to - 1; at >= from; at--) {
    const options = [
      ...phrases.filter((phrase) => phrase.from === at && phrase.to <= to),
      { from: at, to: at + 1, senses: [] }
    ].map((part) => {
      const bonus = part.senses.some(isVocabulary) ? 0.5 : 0;
      const score = part.senses.length ? (part.to - at) ** 1.5 + bonus : 0;
      return { score: score + best[part.to].score, parts: [part, ...best[part.to].parts] };
    });
    best[at] = options.reduce((a, b) => (b.score > a.score ? b : a));
  }
  const parts = [];
  for (const part of best[from].parts) {
    const before = parts[parts.length - 1];
    if (before && !before.senses.length && !part.senses.length) before.to = part.to;
    else parts.push({ ...part });
  }
  return parts.map((part) => ({ ...part, run: { from, to } }));
}

/**
 * Splits a query into terms, `{ from, to, senses, run }`. A spaced word is a term; a run of
 * characters is split into the words that the lexicon knows, and what lies between them.
 */
export function segment(words, phrases) {
  const terms = [];
  for (let from = 0, to = 1; from < words.length; from = to++) {
    while (to < words.length && continuesRun(words, to)) to++;
    terms.push(...splitRun(from, to, phrases));
  }
  return terms;
}
