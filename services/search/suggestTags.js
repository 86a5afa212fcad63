import { cutQuery } from "./cutQuery.js";
import { spacedOut } from "./searchIndex.js";
import { isCharacter, keyOf, spell, splitWords, touches } from "./text/splitWords.js";

const MAX_SUGGESTIONS = 8;
const LONGEST_ENDING = 6;

// Labels that take in more of the query come first, then those that start with it, then the common.
const COMPLETIONS = `
  SELECT label, min(ending.key) AS ending
  FROM searchLabels CROSS JOIN json_each(?) AS ending
  WHERE instr(words, ?) AND instr(words, ending.value)
  GROUP BY label
  ORDER BY ending, instr(words, ending.value) > 1, items DESC, length(label), label
  LIMIT ?`;

/** Where a tag that is being typed could start: not in the middle of a Thai or kana word. */
function possibleStarts(words) {
  const startsAWord = (at) =>
    at === 0 ||
    words[at].script !== words[at - 1].script ||
    words[at].script === "han" ||
    !(isCharacter(words[at]) && touches(words[at - 1], words[at]));
  return [...words.keys()].filter(startsAWord).slice(-LONGEST_ENDING);
}

/** This library's tags that complete the query's last word, each with the completed query. */
export async function suggestTags(db, typed) {
  const text = cutQuery(typed);
  const words = splitWords(text);
  if (!words.length || /\s$/.test(text)) return [];
  const starts = possibleStarts(words);
  const endings = starts.map((start) => spacedOut(words.slice(start)));
  const rows = await db.all(COMPLETIONS, [
    JSON.stringify(endings),
    endings[endings.length - 1],
    MAX_SUGGESTIONS + words.length
  ]);
  const typedKeys = words.map((word) => word.text);
  return rows
    .map(({ label, ending }) => ({
      label,
      query: `${spell(words.slice(0, starts[ending]))} ${label}`.trim()
    }))
    .filter(
      ({ label, query }) => query !== spell(words) && !typedKeys.slice(0, -1).includes(keyOf(label))
    )
    .slice(0, MAX_SUGGESTIONS);
}
