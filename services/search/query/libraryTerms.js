import { backwards, RUN_TOGETHER_LENGTH } from "../searchIndex.js";
import { typosAllowedIn } from "../text/typos.js";
import { TERM_MARKS } from "../tokens.js";

const MOST_LISTED_COMPLETIONS = 40;
const SAMPLED_ITEMS = 2000;
// A word that this many items have is not a typo, and its misreadings would rank after them all.
const COMMON_WORD_ITEMS = 100;

const startsWith = (column, prefix) =>
  `${column} >= ${prefix} AND ${column} < ${prefix} || char(1114111)`;

// One slip leaves a word's start or its end intact, and brings in at most one foreign letter.
const NEARLY_THE_WORD = `length(word) BETWEEN near.shortest AND near.longest
  AND (near.slips = 2 OR length(trim(word, near.letters)) <= 1)`;

const LIBRARY_TERMS = `
  WITH near AS MATERIALIZED (
    SELECT value ->> 'typed' AS typed, value ->> 'reversed' AS reversed, value ->> 'head' AS head,
      value ->> 'tail' AS tail, value ->> 'slips' AS slips, value ->> 'letters' AS letters,
      value ->> 'shortest' AS shortest, value ->> 'longest' AS longest
    FROM json_each(?)
    WHERE (SELECT total(items) FROM searchTerms WHERE word = value ->> 'typed') < ${COMMON_WORD_ITEMS}
  ), similar AS (
    SELECT word FROM near CROSS JOIN searchTerms
    WHERE ${startsWith("word", "near.head")} AND ${NEARLY_THE_WORD}
    UNION SELECT word FROM near CROSS JOIN searchTerms
    WHERE ${startsWith("backwards", "near.tail")} AND ${NEARLY_THE_WORD}
    UNION SELECT word FROM near CROSS JOIN searchTerms
    WHERE ${startsWith("backwards", "near.reversed")}
    UNION SELECT word FROM near CROSS JOIN searchTerms INDEXED BY searchTermsRunTogether
    WHERE length(word) >= ${RUN_TOGETHER_LENGTH} AND instr(word, near.typed) > 1
  ), completed AS MATERIALIZED (
    SELECT prefix.value AS prefix, (
      SELECT json_group_array(json_array(mark || word, items)) FROM (
        SELECT mark, word, items FROM searchTerms
        WHERE word > prefix.value AND word < prefix.value || char(1114111)
        LIMIT ${MOST_LISTED_COMPLETIONS + 1})
    ) AS completions FROM json_each(?) AS prefix
  )
  SELECT
    (SELECT max(seq) FROM items) AS size,
    (SELECT json_group_array(word) FROM similar) AS similar,
    (SELECT json_group_array(json_array(mark || word, items))
     FROM (SELECT word AS wanted FROM similar UNION ALL SELECT value FROM json_each(?))
     CROSS JOIN searchTerms ON word = wanted) AS counts,
    (SELECT json_group_array(json_array(prefix, json(completions))) FROM completed) AS completed,
    (SELECT json_group_array(json_array(mark.value || prefix, (
       SELECT count(*) FROM searchIndex
       WHERE searchIndex MATCH '"' || mark.value || prefix || '"*'
         AND rowid > (SELECT max(seq) FROM items) - ${SAMPLED_ITEMS})))
     FROM completed CROSS JOIN json_each('${JSON.stringify(TERM_MARKS)}') AS mark
     WHERE json_array_length(completions) > ${MOST_LISTED_COMPLETIONS}) AS sampled`;

// In a word of four letters, swapping the middle two changes both its start and its end.
const withMiddleSwap = (word) => [...new Set([word, word.replace(/^(.)(.)(.)(.)$/u, "$1$3$2$4")])];

function nearWord(typed) {
  const letters = Array.from(typed);
  const slips = typosAllowedIn(typed);
  const head = slips === 2 ? 3 : Math.max(2, (letters.length - 1) >> 1);
  const tail = slips === 2 ? 3 : Math.max(2, letters.length - head - 1);
  return {
    typed,
    reversed: backwards(typed),
    head: letters.slice(0, head).join(""),
    tail: backwards(letters.slice(-tail).join("")),
    slips,
    letters: `${typed}rnvl`,
    shortest: letters.length - slips,
    longest: letters.length + slips
  };
}

/**
 * Asks the table of terms, in one round trip, how many items have each of some `words`, which words
 * complete each of some `prefixes`, and which words resemble those in `near`.
 */
export async function readLibraryTerms(db, { words, prefixes, near }) {
  const nearWords = [...new Set(near)].filter(typosAllowedIn).flatMap(withMiddleSwap).map(nearWord);
  const lists = [nearWords, [...new Set(prefixes)], [...new Set(words)]];
  const row = await db.get(
    LIBRARY_TERMS,
    lists.map((list) => JSON.stringify(list))
  );
  const size = row.size ?? 0;
  const completed = new Map(JSON.parse(row.completed));
  const counts = new Map([...JSON.parse(row.counts), ...[...completed.values()].flat()]);
  const sampled = new Map(JSON.parse(row.sampled));
  const present = new Set(Array.from(counts.keys(), (token) => token.slice(1)));
  return {
    size,
    similar: JSON.parse(row.similar),
    hasWord: (word) => present.has(word),
    countOf: (token) => counts.get(token) ?? 0,
    /** The longer tokens that start with this one, or null if they are too many to list. */
    completionsOf(token) {
      if (sampled.has(token)) return null;
      const all = completed.get(token.slice(1)).map(([completion]) => completion);
      return all.filter((completion) => completion[0] === token[0]);
    },
    /** Judged by the newest items; older ones may match where these do not, so it is never 0. */
    estimateStarting: (token) => sampled.get(token) * Math.max(1, size / SAMPLED_ITEMS) || 0.5
  };
}
