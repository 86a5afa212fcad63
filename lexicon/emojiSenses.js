import { createRequire } from "node:module";
import { splitWords } from "../services/search/text/splitWords.js";
import { targetOf } from "./entries.js";

const KEYWORDS_BY_EMOJI = createRequire(import.meta.url)("emojilib");
const KEYWORDS_USED = 4;
const SAYS_NOTHING = [
  "face",
  "flag",
  "nature",
  "animal",
  "food",
  "people",
  "person",
  "hand",
  "hands"
];

/** Emoji by their Unicode names and first keywords, unless the vocabulary lists them. */
export function addEmoji(entries, ideas) {
  const listed = new Set(ideas.flatMap((idea) => idea.emoji.map(targetOf)));
  for (const [emoji, [name, ...keywords]] of Object.entries(KEYWORDS_BY_EMOJI)) {
    if (splitWords(emoji).length !== 1 || listed.has(targetOf(emoji))) continue;
    const plainName = name.replace(/^(flag|person|face_with)_|_face$/g, "");
    const telling = keywords.filter((word) => !SAYS_NOTHING.includes(word) && word.length > 2);
    [plainName, ...telling.slice(0, KEYWORDS_USED)].forEach((word, at) => {
      const target = targetOf(word);
      if (target)
        entries.add(emoji, { kind: "guess", language: "en", target, strength: at ? 0.67 : 0.9 });
    });
  }
}
