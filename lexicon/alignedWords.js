import { isCharacter, phraseOf, splitWords } from "../services/search/text/splitWords.js";
import { FILLERS } from "./fillers.js";
import { contentWords } from "./vocabularySenses.js";

const LEAST_OVERLAP = 0.3;
const LONGEST_RUN = { han: 2, hangul: 3, kana: 4, thai: 5 };

/** The words of a label; where the script has no spaces, every short run of characters. */
function partsOf(label) {
  const words = splitWords(label);
  return words.flatMap((word, from) => {
    if (!isCharacter(word)) return word.text.length > 1 ? word.typed : [];
    const shortest = word.script === "han" ? 1 : Math.min(3, LONGEST_RUN[word.script] - 1);
    const runs = [];
    for (
      let to = from + shortest;
      to <= Math.min(words.length, from + LONGEST_RUN[word.script]);
      to++
    ) {
      runs.push(phraseOf(words.slice(from, to), "typed"));
    }
    return runs;
  });
}

function countUp(counts, key) {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

/**
 * Translations of the words inside longer labels. If "roja" is in the Spanish labels of the ideas
 * whose English labels have "red", and in few others, it means red.
 */
export function alignedWords(ideas, language) {
  const fillers = new Set(FILLERS[language]);
  const englishCounts = new Map();
  const parts = new Map();
  for (const idea of ideas) {
    const labels = idea.words[language] ?? [];
    if (labels[0] === idea.label) continue;
    const english = new Set(contentWords(idea.label));
    for (const word of english) countUp(englishCounts, word);
    for (const part of new Set(labels.flatMap(partsOf))) {
      if (fillers.has(part) || english.has(part)) continue;
      if (!parts.has(part)) parts.set(part, { count: 0, beside: new Map() });
      parts.get(part).count++;
      for (const word of english) countUp(parts.get(part).beside, word);
    }
  }
  return [...parts].flatMap(([word, { count, beside }]) => {
    const [best, next] = [...beside]
      .map(([target, both]) => ({
        target,
        both,
        share: both / count,
        dice: (2 * both) / (count + englishCounts.get(target))
      }))
      .sort((a, b) => b.share - a.share || b.dice - a.dice);
    const isSpaced = !isCharacter(splitWords(word)[0]);
    if (!best || best.share < 0.6 || (best.both < 2 && (!isSpaced || best.dice < LEAST_OVERLAP)))
      return [];
    const isSure = best.both > 1 && best.both > (next?.both ?? 0);
    if (!isSure && !isSpaced) return [];
    return { language, word, targets: [{ target: best.target, strength: isSure ? 0.9 : 0.55 }] };
  });
}
