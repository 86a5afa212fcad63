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
const THING_FACETS = ["subject", "object"];
const STRONGEST_SIBLING = 0.5;

function addRelated(entries, ideas) {
  const byLabel = new Map(ideas.map((idea) => [idea.label, idea]));
  for (const [rank, { word, targets }] of readTable("related").entries()) {
    if (rank < SURELY_SPELT_WORDS) entries.add(word, { kind: "common", language: "en" });
    const own = byLabel.get(word) ?? byLabel.get(word.replace(/s$/, ""));
    for (const { target, strength } of targets) {
      const idea = byLabel.get(target);
      if (!idea) continue;
      // A dog is near a cat in any model, but whoever types "cat" does not want it.
      const isSibling =
        own &&
        ((own.rivals && own.rivals === idea.rivals) ||
          (THING_FACETS.includes(own.facet) && own.facet === idea.facet));
      entries.add(word, {
        kind: "related",
        language: "en",
        target: targetOf(target),
        strength: isSibling ? Math.min(strength, STRONGEST_SIBLING) : strength
      });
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
  addEmoji(entries);
  addGuesses(entries, readTable("translations"));
  for (const language of LANGUAGES.slice(1)) addGuesses(entries, alignedWords(ideas, language));
  return packLexicon(entries.sorted());
}
