import { ENGLISH_FILLERS } from "./fillers.js";
import { targetOf } from "./entries.js";

const SHORTEST_JOINED_NAME = 6;
const MENTION = { ofName: 1, other: 0.5 };
const CUE = { likely: 1, possible: 0.55 };

export const contentWords = (text) =>
  targetOf(text)
    .split(" ")
    .filter((word) => word.length > 2 && !ENGLISH_FILLERS.has(word));

/** Labels in every language, synonyms and emoji. */
export function addNames(entries, ideas) {
  for (const idea of ideas) {
    const target = targetOf(idea.label);
    for (const [language, words] of Object.entries(idea.words)) {
      words.forEach((word, at) => {
        const isEnglish = language === "en";
        if (!isEnglish && idea.facet === "who" && targetOf(word) === target) return;
        const sense = { kind: isEnglish && at > 0 ? "synonym" : "label", language, target };
        entries.add(word, sense);
        const joined = word.replace(/[ -]/g, "");
        if (isEnglish && joined.length >= SHORTEST_JOINED_NAME) entries.add(joined, sense);
      });
    }
    for (const emoji of idea.emoji) entries.add(emoji, { kind: "label", language: "en", target });
  }
}

/** "dog" finds an item tagged only "pit bull", and "pit bull" finds dogs after that. */
export function addKinds(entries, ideas) {
  const byLabel = new Map(ideas.map((idea) => [idea.label, idea]));
  for (const idea of ideas) {
    let above = byLabel.get(idea.broader);
    if (above) {
      entries.add(idea.label, { kind: "broader", language: "en", target: targetOf(above.label) });
    }
    for (let steps = 0; above && steps < 4; steps++, above = byLabel.get(above.broader)) {
      entries.add(above.label, { kind: "narrower", language: "en", target: targetOf(idea.label) });
    }
  }
}

/** "bald" and "dilemma" lead to an idea whose cues, other names or looks mention them. */
export function addMentions(entries, ideas) {
  for (const idea of ideas) {
    const isName = idea.facet === "who";
    const target = targetOf(idea.label);
    const senseOf = (strength) => ({ kind: "related", language: "en", target, strength });
    const mention = (text, strength) => {
      for (const word of contentWords(text ?? "")) entries.add(word, senseOf(strength));
    };
    for (const synonym of idea.synonyms) mention(synonym, isName ? MENTION.ofName : MENTION.other);
    mention(idea.looks, isName ? MENTION.ofName : MENTION.other);
    if (isName) mention(idea.broader, MENTION.ofName);
    for (const [likelihood, strength] of Object.entries(CUE)) {
      for (const cue of idea.cues[likelihood]) entries.add(cue, senseOf(strength));
    }
  }
}
