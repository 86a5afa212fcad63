import { LANGUAGES } from "../constants/languages.js";
import { alignedWords } from "./alignedWords.js";
import { addEmoji } from "./emojiSenses.js";
import { createEntries, targetOf } from "./entries.js";
import { FILLERS } from "./fillers.js";
import { readTable } from "./modelTables.js";
import { packLexicon } from "./packLexicon.js";
import { addKinds, addMentions, addNames } from "./vocabularySenses.js";

// Further down the list of English words, common misspellings turn up.
const SURELY_SPELT_WORDS = 22_000;
// Past these, "en" and "des" are in the list only as other languages' filler.
const EVERYDAY_WORDS = 2500;
const THING_FACETS = ["subject", "object"];

/** A dog is near a cat in any model, but whoever types "cat" does not want it. */
function areAlternatives(idea, other) {
  if (idea.rivals && idea.rivals === other.rivals) return true;
  return THING_FACETS.includes(idea.facet) && idea.facet === other.facet;
}

function addRelated(entries, ideas) {
  const fillers = new Set(Object.values(FILLERS).flat());
  const byLabel = new Map(ideas.map((idea) => [idea.label, idea]));
  const bySynonym = new Map(ideas.flatMap((idea) => idea.synonyms.map((word) => [word, idea])));
  for (const [rank, { word, targets }] of readTable("related").entries()) {
    if (rank > EVERYDAY_WORDS && fillers.has(word)) continue;
    if (rank < SURELY_SPELT_WORDS) entries.add(word, { kind: "common", language: "en" });
    const own = byLabel.get(word) ?? byLabel.get(word.replace(/s$/, "")) ?? bySynonym.get(word);
    for (const { target, strength } of targets) {
      const idea = byLabel.get(target);
      if (!idea) continue;
      const kind = own && areAlternatives(own, idea) ? "alternative" : "related";
      entries.add(word, { kind, language: "en", target: targetOf(target), strength });
    }
  }
}

function addGuesses(entries, rows) {
  for (const { language, word, targets } of rows) {
    for (const { target, strength } of targets) {
      entries.add(word, { kind: "guess", language, target: targetOf(target), strength });
    }
  }
}

/** The lexicon file's bytes, from the vocabulary's ideas and the tables in `data/`. */
export function buildLexicon(ideas) {
  const entries = createEntries();
  for (const [language, words] of Object.entries(FILLERS)) {
    for (const word of words) entries.add(word, { kind: "filler", language });
  }
  addNames(entries, ideas);
  addKinds(entries, ideas);
  addMentions(entries, ideas);
  addRelated(entries, ideas);
  addEmoji(entries, ideas);
  addGuesses(entries, readTable("translations"));
  for (const language of LANGUAGES.slice(1)) addGuesses(entries, alignedWords(ideas, language));
  return packLexicon(entries.sorted());
}
